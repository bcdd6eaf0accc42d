import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { httpUrlSchema, settingsGroup } from '../settingsGroup.ts';

function fileHolding<Content>(what: string, read: (bytes: Buffer) => Content) {
  return z.string().transform((path, issues) => {
    try {
      return read(readFileSync(path));
    } catch {
      issues.addIssue(`Give the path of ${what}.`);
      return z.NEVER;
    }
  });
}

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: httpUrlSchema,
});

const appleGroup = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_ROOT_CERT_FILE: fileHolding("Apple's root certificate", (der) => new X509Certificate(der)),
});

const googleGroup = z.object({
  GOOGLE_PLAY_PACKAGE: z.string(),
  GOOGLE_PLAY_API_URL: httpUrlSchema,
  GOOGLE_PLAY_KEY_FILE: fileHolding("a service account's JSON key", (json) =>
    serviceAccountSchema.parse(JSON.parse(json.toString())),
  ),
  GOOGLE_PLAY_PUSH_SECRET: z.string().min(16),
});
export type GoogleSettings = z.output<typeof googleGroup>;

export const billingSettingsSchema = z.preprocess(
  (env: Record<string, unknown>) => ({ ...env, apple: env, google: env }),
  z.object({
    apple: settingsGroup(appleGroup),
    google: settingsGroup(googleGroup),
    /** Such purchases cost nothing, so anyone with a test account gets Premium while it is on. */
    ALLOW_SANDBOX_PURCHASES: z.stringbool().default(false),
  }),
);
