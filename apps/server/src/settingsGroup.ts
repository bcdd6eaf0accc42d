import { z } from 'zod';

export const httpUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/+$/, ''));

/** An address that may hold a password, whose `#`, `/` or `?` would end it early. */
export function loginUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  const error = `Give an address such as ${example}, with any punctuation in the password percent-encoded.`;
  return z.url({ protocol, error });
}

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
