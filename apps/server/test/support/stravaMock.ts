import { randomUUID } from 'node:crypto';
import Fastify, { type FastifyReply } from 'fastify';

const CLIENT = { id: '4242', secret: 'client-secret' };
const TOKEN_LIFE_S = 21_600;
/** Past 2 ** 53, as Strava's 64-bit ids may be. */
export const FIRST_ACTIVITY_ID = 9_007_199_254_740_993n;

type Query = Record<string, string>;
export type StravaMock = Awaited<ReturnType<typeof startStravaMock>>;

function refuse(reply: FastifyReply, status: number, resource: string, field: string) {
  return reply
    .status(status)
    .send({ message: 'Error', errors: [{ resource, field, code: 'invalid' }] });
}

/** Strava on loopback, with one athlete, as its documentation describes it. */
export async function startStravaMock(now: () => number = Date.now) {
  const app = Fastify({ forceCloseConnections: true });
  const codes = new Set<string>();
  const state = {
    grant: null as { access_token: string; refresh_token: string; expires_at: number } | null,
    calls: [] as string[],
    uploads: [] as { fields: Query; gpx: string; polls: number }[],
    /** Answers every call with this status. */
    failWith: null as number | null,
    /** How the next uploads end, in place of an activity. */
    uploadError: null as string | null,
    /** The error comes in a 400, in answer to the file itself. */
    failsAtOnce: false,
    /** The athlete has deleted what the uploads became. */
    activitiesDeleted: false,
    /** On every reply. */
    headers: {} as Query,
  };

  function issueTokens() {
    const expires_at = Math.floor(now() / 1000) + TOKEN_LIFE_S;
    state.grant = { access_token: randomUUID(), refresh_token: randomUUID(), expires_at };
    return { token_type: 'Bearer', expires_in: TOKEN_LIFE_S, ...state.grant };
  }

  /** Where Strava sends the browser when the athlete agrees to this scope. */
  function consent({ redirect_uri, state: theirState }: Query, scope = 'read,activity:write') {
    const code = randomUUID();
    codes.add(code);
    return `${redirect_uri}?${new URLSearchParams({ state: theirState!, code, scope })}`;
  }

  function describeUpload(id: number, isDone: boolean): string {
    const error = isDone ? state.uploadError : null;
    const isDeleted = isDone && state.activitiesDeleted;
    const activityId = isDone && !error && !isDeleted ? FIRST_ACTIVITY_ID + BigInt(id - 1) : null;
    const status = isDeleted ? 'The created activity has been deleted.' : 'Anything else.';
    const fields = JSON.stringify({ id, id_str: String(id), error, status });
    return `${fields.slice(0, -1)},"activity_id":${activityId}}`;
  }

  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    async ({ headers }: { headers: object }, body: Buffer) => {
      const form = new Response(new Uint8Array(body), { headers: headers as Query });
      return Object.fromEntries(await form.formData());
    },
  );
  app.addHook('onRequest', async ({ method, routeOptions, headers }, reply) => {
    state.calls.push(`${method} ${routeOptions.url}`);
    reply.headers(state.headers);
    if (state.failWith) return reply.status(state.failWith).send('Something else');
    if (!routeOptions.url?.startsWith('/api')) return;
    const { grant } = state;
    const isLive = grant && grant.expires_at * 1000 > now();
    if (isLive && headers.authorization === `Bearer ${grant.access_token}`) return;
    return refuse(reply, 401, 'Athlete', 'access_token');
  });

  app.get<{ Querystring: Query }>('/oauth/authorize', ({ query }, reply) => {
    const cancel = `${query.redirect_uri}?state=${query.state}&error=access_denied`;
    return reply.type('text/html').send(`<link rel="icon" href="data:,">
      <a href="${consent(query)}">Authorize</a> <a href="${cancel}">Cancel</a>`);
  });
  app.post<{ Body: Query }>('/oauth/token', async ({ body }, reply) => {
    if (body.client_id !== CLIENT.id || body.client_secret !== CLIENT.secret) {
      return refuse(reply, 401, 'Application', '');
    }
    if (body.grant_type === 'authorization_code') {
      if (!codes.delete(body.code!)) return refuse(reply, 400, 'AuthorizationCode', 'code');
      return { ...issueTokens(), athlete: { id: 77 } };
    }
    if (body.refresh_token === state.grant?.refresh_token) return issueTokens();
    return refuse(reply, 400, 'RefreshToken', 'refresh_token');
  });
  app.post<{ Body: Query }>('/oauth/revoke', async ({ body, headers }, reply) => {
    if (headers.authorization !== `Basic ${btoa(`${CLIENT.id}:${CLIENT.secret}`)}`) {
      return refuse(reply, 401, 'Application', '');
    }
    if (body.token === state.grant?.refresh_token) state.grant = null;
    return '';
  });
  app.post<{ Body: { file: Blob } }>('/api/v3/uploads', async ({ body }, reply) => {
    const { file, ...fields } = body;
    const id = state.uploads.push({ fields, gpx: await file.text(), polls: 0 });
    reply.status(state.failsAtOnce ? 400 : 201).type('application/json');
    return describeUpload(id, state.failsAtOnce);
  });
  app.get<{ Params: Query }>('/api/v3/uploads/:id', async ({ params }, reply) => {
    const upload = state.uploads[Number(params.id) - 1];
    if (!upload) return refuse(reply, 404, 'Upload', 'id');
    return reply
      .type('application/json')
      .send(describeUpload(Number(params.id), ++upload.polls > 1));
  });

  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  const env = {
    STRAVA_CLIENT_ID: CLIENT.id,
    STRAVA_CLIENT_SECRET: CLIENT.secret,
    STRAVA_TOKEN_KEY: 'a key of thirty-two characters or more',
    STRAVA_OAUTH_URL: `${url}/oauth`,
    STRAVA_API_URL: `${url}/api/v3`,
  };
  return Object.assign(state, { env, consent, close: () => app.close() });
}
