import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { onTestFinished } from 'vitest';
import { scratchFile } from './scratchFile.ts';

const PURCHASES = '/androidpublisher/v3/applications/org.example.app/purchases';
const ACCOUNT = 'billing@example.test';
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Google's token endpoint and the Play Developer API on loopback, for the current test. */
export async function startPlayMock(now: () => number) {
  const app = Fastify({ forceCloseConnections: true });
  onTestFinished(() => app.close());
  const state = {
    subscriptions: new Map<string, Record<string, unknown>>(),
    /** Calls with this method get a 503. */
    failing: null as 'GET' | 'POST' | null,
  };

  app.addContentTypeParser('*', { parseAs: 'string' }, (_, text, done) => done(null, text));
  app.post<{ Body: string }>('/token', async ({ body }, reply) => {
    const form = new URLSearchParams(body);
    const { payload } = await jwtVerify(form.get('assertion')!, publicKey, {
      issuer: ACCOUNT,
      audience: `${url}/token`,
      currentDate: new Date(now()),
    });
    return form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
      ? { access_token: 'granted', expires_in: 3599, token_type: 'Bearer' }
      : reply.status(400).send({ error: 'invalid_grant' });
  });
  for (const [method, path] of [
    ['GET', '/subscriptionsv2/tokens/:token'],
    ['POST', '/subscriptions/premium_monthly/tokens/:token'],
  ] as const) {
    app.route<{ Params: { token: string } }>({
      method,
      url: PURCHASES + path,
      async handler({ params, headers }, reply) {
        if (headers.authorization !== 'Bearer granted') return reply.status(401).send();
        if (state.failing === method) return reply.status(503).send();
        const [token, action] = params.token.split(':');
        const found = state.subscriptions.get(token!);
        if (!found) return reply.status(400).send({ error: { message: 'Invalid Value' } });
        if (action !== 'acknowledge') return found;
        found.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        return reply.status(204).send();
      },
    });
  }

  const url: string = await app.listen({ port: 0, host: '127.0.0.1' });
  const key = {
    client_email: ACCOUNT,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  const env = {
    GOOGLE_PLAY_PACKAGE: 'org.example.app',
    GOOGLE_PLAY_API_URL: url,
    GOOGLE_PLAY_KEY_FILE: await scratchFile(JSON.stringify(key)),
    GOOGLE_PLAY_PUSH_SECRET: 'sixteen-or-more-characters',
  };
  return Object.assign(state, { env });
}
