import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { showOnForm } from '../utils/formErrors';
import { useAction } from './useApi';

interface ActionForm<Values extends FieldValues, Body, Reply> {
  form: UseFormReturn<Values, unknown, Body>;
  action: UseMutationResult<Reply, Error, Body>;
  submit: () => void;
}

/** A form that sends what its schema accepts, once at a time, and shows a refusal on its fields. */
export function useActionForm<Values extends FieldValues, Body, Reply>(
  schema: z.ZodType<Body, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  perform: (body: NoInfer<Body>) => Promise<Reply>,
  onSuccess?: (reply: Reply) => void,
): ActionForm<Values, Body, Reply> {
  const form = useForm<Values, unknown, Body>({ resolver: zodResolver(schema), defaultValues });
  const action = useAction<Body, Reply>(perform, {
    onSuccess,
    onError: (error) => showOnForm(form, error),
  });
  const send = form.handleSubmit((body) => action.mutate(body));
  return { form, action, submit: () => void (action.isPending || send()) };
}
