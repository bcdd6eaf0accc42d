import { z } from 'zod';
import { billingSettingsSchema } from './billing/settings.ts';
import { magicLinkSettingsSchema } from './magicLinks/settings.ts';
import { mapSettingsSchema } from './maps/settings.ts';
import { stravaSettingsSchema } from './strava/settings.ts';

const serverSettingsSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    DATA_DIR: z.string().default('data'),
    WEB_DIR: z.string().default('dist/web'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    /** How many reverse proxies stand in front of the server. */
    TRUST_PROXY: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
    /** For each account. */
    REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    publicUrl: (env.PUBLIC_URL ?? `http://${env.HOST}:${env.PORT}`).replace(/\/+$/, ''),
    dataDir: env.DATA_DIR,
    webDir: env.WEB_DIR,
    databaseUrl: env.DATABASE_URL,
    trustedProxies: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
  }));

export type Settings = z.output<typeof serverSettingsSchema> & {
  demo: boolean;
  maps: z.output<typeof mapSettingsSchema>;
  strava: z.output<typeof stravaSettingsSchema>;
  billing: z.output<typeof billingSettingsSchema>;
  magicLinks: z.output<typeof magicLinkSettingsSchema>;
};

export function readSettings(
  env: Record<string, string | undefined>,
  { demo }: { demo: boolean },
): Settings {
  return {
    ...serverSettingsSchema.parse(env),
    demo,
    maps: mapSettingsSchema.parse(env),
    strava: stravaSettingsSchema.parse(env),
    billing: billingSettingsSchema.parse(env),
    magicLinks: magicLinkSettingsSchema.parse(env),
  };
}
