import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { z } from 'zod';
import { billingSettingsSchema } from './billing/settings.ts';
import { builtFile } from './builtFiles.ts';
import { magicLinkSettingsSchema } from './magicLinks/settings.ts';
import { mapSettingsSchema } from './maps/settings.ts';
import { loginUrlSchema } from './settingsGroup.ts';
import { stravaSettingsSchema } from './strava/settings.ts';

const wholeNumber = (least: number, most: number) =>
  z.coerce.number(`Give a whole number from ${least} to ${most}.`).int().min(least).max(most);

const ORIGIN_HINT = 'Give an address with no path, such as https://race.example.org.';
const originSchema = z
  .url({ protocol: /^https?$/, error: ORIGIN_HINT, abort: true })
  .refine((url) => new URL(url).pathname === '/', ORIGIN_HINT)
  .transform((url) => new URL(url).origin);

/** Where a browser finds a server that listens on `host`. "Every address" is not one. */
function defaultPublicUrl(host: string, port: number): string {
  const onNetwork = () =>
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  const name = ['0.0.0.0', '::'].includes(host) ? (onNetwork() ?? '127.0.0.1') : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${port}`;
}

const serverSettingsSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z
      .union([z.hostname(), z.ipv6()], 'Give a host name or an IP address, such as 0.0.0.0.')
      .default('127.0.0.1'),
    PUBLIC_URL: originSchema.optional(),
    DATA_DIR: z.string().optional(),
    WEB_DIR: z.string().default(builtFile('web')),
    DATABASE_URL: loginUrlSchema(
      /^postgres(ql)?$/,
      'postgres://user:password@host/name',
    ).optional(),
    /** How many reverse proxies stand in front of the server. */
    TRUST_PROXY: wholeNumber(0, 10).default(0),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
    /** For each account. */
    REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(6000),
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL ?? defaultPublicUrl(env.HOST, env.PORT),
    dataDir: env.DATA_DIR,
    webDir: env.WEB_DIR,
    databaseUrl: env.DATABASE_URL,
    trustedProxies: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
  }));

const settingsSchema = z.object({
  server: serverSettingsSchema,
  maps: mapSettingsSchema,
  strava: stravaSettingsSchema,
  billing: billingSettingsSchema,
  magicLinks: magicLinkSettingsSchema,
});
type Groups = z.output<typeof settingsSchema>;

export type Settings = Groups['server'] &
  Omit<Groups, 'server'> & { demo: boolean; dataDir: string };

/** Throws one error that names each variable at fault. An empty variable counts as unset. */
export function readSettings(
  env: Record<string, string | undefined>,
  { demo }: { demo: boolean },
): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(
    Object.fromEntries(Object.keys(settingsSchema.shape).map((group) => [group, given])),
    { error: ({ input }) => (input === undefined ? 'This must be set too.' : undefined) },
  );
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${String(path.at(-1))}: ${message}`);
    throw new Error([...new Set(faults)].join('\n'));
  }
  const { server, ...services } = data;
  // Demo runners and unpaid Premium must not stray into a real club's database.
  const dataDir = server.dataDir ?? (demo ? 'data/demo' : 'data');
  return { ...server, ...services, demo, dataDir };
}
