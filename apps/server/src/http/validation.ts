import { ApiError, MOST_RUNNER_ACTIONS } from '@orienteering/core';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** The longest list that any request needs, and all the items of the largest import. */
const LONGEST_LIST = MOST_RUNNER_ACTIONS;
const MOST_ITEMS = 60_000;

function hasTooManyItems(body: unknown): boolean {
  const pending = [body];
  let items = 0;
  while (pending.length > 0) {
    const value = pending.pop() as Record<string, unknown> | null;
    if (Array.isArray(value)) {
      items += value.length;
      if (value.length > LONGEST_LIST || items > MOST_ITEMS) return true;
      pending.push(...value);
    } else if (typeof value === 'object') {
      for (const key in value) if (typeof value[key] === 'object') pending.push(value[key]);
    }
  }
  return false;
}

/** zod describes every faulty item of a list before it looks at the length, so that comes first. */
export const compileValidator: typeof validatorCompiler = (route) => {
  // Interpreting the schema would be an eighth of the cost of a track upload.
  const validate = validatorCompiler({ ...route, schema: z.compile(route.schema) });
  if (route.httpPart !== 'body') return validate;
  const message = `A list holds at most ${LONGEST_LIST} items, and a request ${MOST_ITEMS}.`;
  return (body) =>
    hasTooManyItems(body) ? { error: new ApiError('too_large', message) } : validate(body);
};
