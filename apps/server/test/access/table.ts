import { squareDraft } from '@orienteering/core/testing';
import { openFor } from '../support/racing.ts';
import type { Scene } from './scene.ts';

/** They ask in this order. `stranger` and `free` have no part in the event; `rival` is registered. */
export const ROLES = [
  'signedOut',
  'stranger',
  'free',
  'follower',
  'rival',
  'runner',
  'owner',
] as const;

/** One for each role. */
type Statuses = readonly number[];

const everyone = (status: number): Statuses => ROLES.map(() => status);
const signedIn = (status: number): Statuses => everyone(status).with(0, 401);
const MEMBERS: Statuses = [401, 404, 404, 200, 200, 200, 200];
const ORGANISER: Statuses = [401, 404, 404, 403, 403, 403, 200];
const OWNER: Statuses = [401, 404, 404, 404, 404, 404, 200];
const RUNNER: Statuses = [401, 404, 404, 404, 404, 200, 404];

const recordingId = 'phone';
const end = { recordingId, endedAtMs: 0, finishMs: 0, chunkCount: 0, actions: [] };
const account = { email: 'new@example.test', password: 'north by north', displayName: 'New' };

export interface Row {
  statuses: Statuses;
  /** For the route's `:id`, where it is not the scene's event, draft, run or map. */
  id?: string;
  query?: string;
  body?: object;
}

/** For a server with no mail, Strava, store or base layer. Their own tests cover them when on. */
export function accessTable({ event, draft }: Scene): Record<string, Row> {
  const settings = openFor(2, event.opensAt);
  const controlId = event.course.controls[0]!.id;
  return {
    'GET /*': { statuses: everyone(404) },
    'GET /health': { statuses: everyone(200) },
    'GET /info': { statuses: everyone(200) },
    'GET /openapi.json': { statuses: everyone(200) },

    'POST /auth/signup': { statuses: [200, 409, 409, 409, 409, 409, 409], body: account },
    'POST /auth/signin': { statuses: everyone(401), body: { ...account, password: 'wrong' } },
    'POST /auth/signout': { statuses: signedIn(200) },
    'POST /auth/magic': { statuses: everyone(501), body: account },
    'POST /auth/magic/redeem': { statuses: everyone(400), body: { token: 'unknown' } },
    'GET /me': { statuses: signedIn(200) },
    'PATCH /me': { statuses: signedIn(200), body: account },
    'DELETE /me': { statuses: signedIn(200) },
    'PUT /me/password': { statuses: signedIn(403), body: account },
    'GET /me/runs': { statuses: signedIn(200) },

    'GET /courses': { statuses: signedIn(200) },
    'POST /courses': { statuses: [401, 409, 409, 409, 409, 409, 200], body: draft },
    'POST /courses/import': {
      statuses: [401, 200, 403, 200, 403, 403, 200],
      body: { courses: [squareDraft(), squareDraft()] },
    },
    'GET /courses/:id': { statuses: OWNER, id: event.courseId },
    'PUT /courses/:id': { statuses: OWNER, body: draft },
    'DELETE /courses/:id': { statuses: OWNER },
    'POST /courses/:id/duplicate': { statuses: OWNER, id: event.courseId, body: {} },
    'POST /courses/:id/archive': { statuses: OWNER, id: event.courseId },
    'POST /courses/:id/restore': { statuses: OWNER, id: event.courseId },
    'GET /demo/courses/:id/qr-codes': { statuses: signedIn(501), id: event.courseId },
    'POST /demo/map': { statuses: signedIn(501) },

    'GET /events': { statuses: signedIn(200) },
    'POST /events': {
      statuses: OWNER,
      body: { ...settings, id: event.id, courseId: event.courseId },
    },
    'GET /events/by-code/:code': { statuses: signedIn(200) },
    'GET /events/:id': { statuses: MEMBERS },
    'PUT /events/:id': { statuses: ORGANISER, body: settings },
    'POST /events/:id/close': { statuses: ORGANISER },
    'POST /events/:id/code': { statuses: ORGANISER },
    'POST /events/:id/register': { statuses: MEMBERS, body: { code: 'wrong' } },
    'POST /events/:id/follow': { statuses: MEMBERS, body: { code: 'wrong' } },
    'DELETE /events/:id/register': { statuses: [401, 200, 200, 200, 200, 409, 200] },
    'GET /events/:id/people': { statuses: ORGANISER },
    'DELETE /events/:id/people/:userId': { statuses: ORGANISER },
    'GET /events/:id/results': { statuses: MEMBERS },

    'POST /participants/:id/start': { statuses: RUNNER, body: { recordingId, startedAt: 0 } },
    'POST /participants/:id/punches': {
      statuses: RUNNER,
      body: { recordingId, controlId, atMs: 0, method: 'gps', distanceM: 0 },
    },
    'POST /participants/:id/track': {
      statuses: RUNNER,
      body: { recordingId, index: 0, points: [{ atMs: 0, lat: 0, lon: 0, accuracyM: 5 }] },
    },
    'POST /participants/:id/finish': { statuses: RUNNER, body: end },
    'POST /participants/:id/quit': { statuses: RUNNER, body: end },
    'GET /participants/:id': { statuses: MEMBERS },
    'GET /participants/:id/track': { statuses: MEMBERS },
    'GET /participants/:id/review': { statuses: [401, 404, 404, 403, 403, 200, 200] },
    'POST /participants/:id/review': { statuses: [401, 404, 404, 403, 403, 200, 403] },
    'DELETE /participants/:id/review': { statuses: ORGANISER },
    'PUT /participants/:id/grants/:seq': { statuses: ORGANISER },
    'DELETE /participants/:id/grants/:seq': { statuses: ORGANISER },

    'GET /maps': { statuses: signedIn(200) },
    'POST /maps': { statuses: signedIn(415), query: 'name=Map', body: {} },
    'GET /maps/:id': { statuses: MEMBERS },
    'DELETE /maps/:id': { statuses: [401, 404, 404, 404, 404, 404, 409] },
    'GET /maps/:id/tiles/:z/:x/:y': { statuses: [401, 404, 404, 204, 204, 204, 204] },
    'GET /base-tiles/:z/:x/:y': { statuses: signedIn(501) },
    'GET /places': { statuses: signedIn(200), query: 'q=59.33,18.07' },

    'POST /strava/connect': { statuses: signedIn(501), body: { client: 'phone' } },
    'PUT /strava': { statuses: signedIn(501), body: { state: '', code: '', scope: '' } },
    'DELETE /strava': { statuses: signedIn(200) },
    'POST /strava/upload': { statuses: signedIn(501), body: { participantId: 'run' } },
    'GET /strava/return/phone': { statuses: everyone(302) },
    'GET /strava/return/browser': { statuses: everyone(200) },
    'POST /billing/receipts': { statuses: signedIn(501), body: { store: 'local', receipt: 'any' } },
    'POST /billing/apple': { statuses: everyone(501), body: { signedPayload: '' } },
    'POST /billing/google': {
      statuses: everyone(501),
      query: 'secret=',
      body: { message: { data: '' } },
    },
  };
}
