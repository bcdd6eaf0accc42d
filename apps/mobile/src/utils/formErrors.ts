import { isApiError } from '@orienteering/core';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { describeError } from './format';

function faultyFields(error: Error): [name: string, message: string][] {
  if (!isApiError(error)) return [];
  if (error.code === 'wrong_password') return [['password', error.message]];
  if (error.code === 'email_taken') return [['email', error.message]];
  return Object.entries(error.details.fields ?? {});
}

/** Puts a refusal beside the fields that it names, and any other failure at `errors.root`. */
export function showOnForm<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: Error,
): void {
  // Upgrade opens instead.
  if (isApiError(error, 'premium_required')) return;
  const shown = faultyFields(error).filter(([name]) => name in form.getValues());
  for (const [name, message] of shown) form.setError(name as FieldPath<Values>, { message });
  if (shown.length === 0) form.setError('root', { message: describeError(error) });
}
