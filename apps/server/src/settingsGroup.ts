import { z } from 'zod';

export const httpUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/+$/, ''));

/** The settings of one outside service. It is off, as null, until any of them is set. */
export function settingsGroup<Group extends z.ZodObject>(
  group: Group,
): z.ZodType<z.output<Group> | null> {
  return z.preprocess(
    (env: Record<string, unknown>) =>
      Object.keys(group.shape).some((name) => env[name]) ? env : null,
    group.nullable(),
  );
}
