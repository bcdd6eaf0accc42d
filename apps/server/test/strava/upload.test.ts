import { squareRun } from '@orienteering/core/testing';
import { expect, test } from 'vitest';
import { follow, outcome } from '../support/racing.ts';
import { HOUR_MS, MINUTE_MS, startServer } from '../support/server.ts';
import { FIRST_ACTIVITY_ID } from '../support/stravaMock.ts';
import { stravaScene } from './scene.ts';

const ACTIVITY_ID = String(FIRST_ACTIVITY_ID);

async function linkedAfterRace() {
  const scene = await stravaScene();
  await scene.phone.race();
  await scene.link();
  const inThreeSteps = async () => [
    await scene.upload(),
    await scene.upload(),
    await scene.upload(),
  ];
  return { ...scene, inThreeSteps };
}

test('a run goes up as GPX, is polled, and keeps its activity id', async () => {
  const { server, strava, event, phone, upload, inThreeSteps } = await linkedAfterRace();
  expect(await inThreeSteps()).toEqual([null, null, ACTIVITY_ID]);

  const [{ fields, gpx }] = strava.uploads as [(typeof strava.uploads)[0]];
  expect(fields).toMatchObject({ data_type: 'gpx', sport_type: 'Run', name: 'Hill & <dale>' });
  expect(gpx).toMatch(/<name>Hill &[#\w]+; &[#\w]+;dale/);
  const times = [...gpx.matchAll(/<trkpt[^>]*>\s*<time>(.*?)</g)].map(([, at]) => Date.parse(at!));
  const { elapsedS, stravaActivityId } = await phone.run();
  expect(times[0]).toBe(event.opensAt + squareRun()[0]!.atMs);
  expect(Math.floor((times.at(-1)! - event.opensAt) / 1000)).toBe(elapsedS);
  expect(stravaActivityId).toBe(ACTIVITY_ID);

  strava.calls = [];
  expect(await upload()).toBe(ACTIVITY_ID);
  expect(strava.calls).toEqual([]);

  const follower = await server.addUser();
  await follow(follower, event);
  expect(await outcome(upload(follower.api))).toBe('not_found');
  expect((await follower.api.getRun({ params: phone.params })).stravaActivityId).toBeNull();
});

test('a run waits for its start, its finish and its whole track, and then for a link', async () => {
  const { phone, upload } = await stravaScene();
  for (const sync of [phone.start, phone.finish, phone.track]) {
    expect(await outcome(upload())).toBe('pending_sync');
    await sync();
  }
  expect(await outcome(upload())).toBe('strava_unlinked');
});

test.each([
  'run.gpx duplicate of activity 8319193780',
  "run.gpx duplicate of <a href='/activities/8319193780' target='_blank'>Morning Run</a>",
])('a duplicate counts as uploaded: %s', async (error) => {
  const { strava, inThreeSteps } = await linkedAfterRace();
  strava.uploadError = error;
  expect(await inThreeSteps()).toEqual([null, null, '8319193780']);
});

test('a duplicate that Strava refuses at once counts too', async () => {
  const { strava, upload } = await linkedAfterRace();
  Object.assign(strava, { failsAtOnce: true, uploadError: 'duplicate of activity 8319193780' });
  expect(await upload()).toBe('8319193780');
});

test('an activity that was deleted before its id was read can be sent again', async () => {
  const { strava, inThreeSteps } = await linkedAfterRace();
  strava.activitiesDeleted = true;
  expect(await outcome(inThreeSteps())).toBe('upstream');
  strava.activitiesDeleted = false;
  expect((await inThreeSteps()).at(-1)).toBe(String(FIRST_ACTIVITY_ID + 1n));
});

test('a file that Strava fails on, or has forgotten, is sent again', async () => {
  const { strava, upload, inThreeSteps } = await linkedAfterRace();
  strava.uploadError = 'There was an error processing your activity.';
  expect(await outcome(inThreeSteps())).toBe('upstream');
  strava.uploadError = null;
  await upload();
  expect(strava.uploads).toHaveLength(2);

  strava.uploads = [];
  expect(await upload()).toBeNull();
  expect(await inThreeSteps()).toEqual([null, null, ACTIVITY_ID]);
});

test('requests to two processes at once refresh the token once and send one file', async () => {
  const { server, runner, strava, upload, inThreeSteps } = await linkedAfterRace();
  const second = await startServer({ beside: server, env: strava.env });
  server.clock.now += 7 * HOUR_MS;
  strava.calls = [];

  const apis = [runner.api, second.apiFor(runner.token)];
  await Promise.all(Array.from({ length: 12 }, (_, index) => upload(apis[index % 2])));
  expect((await inThreeSteps()).at(-1)).toBe(ACTIVITY_ID);
  expect(strava.calls.filter((call) => call.startsWith('POST'))).toEqual([
    'POST /oauth/token',
    'POST /api/v3/uploads',
  ]);
});

test.each([0, 7])('a link revoked at Strava is forgotten, %i hours on', async (hours) => {
  const { server, strava, upload, isLinked } = await linkedAfterRace();
  strava.grant = null;
  server.clock.now += hours * HOUR_MS;
  expect(await outcome(upload())).toBe('strava_unlinked');
  expect(await isLinked()).toBe(false);
});

test('a wrong client secret keeps the link, and a new token key asks for another', async () => {
  const { server, runner, strava, upload, isLinked } = await linkedAfterRace();
  server.clock.now += 7 * HOUR_MS;
  async function uploadWith(changes: Record<string, string>) {
    const changed = await startServer({ beside: server, env: { ...strava.env, ...changes } });
    return [await outcome(upload(changed.apiFor(runner.token))), await isLinked()];
  }
  expect(await uploadWith({ STRAVA_CLIENT_SECRET: 'wrong' })).toEqual(['upstream', true]);
  expect(await uploadWith({ STRAVA_TOKEN_KEY: 'k'.repeat(32) })).toEqual([
    'strava_unlinked',
    false,
  ]);
});

test('after a rate limit, Strava is left alone until the next quarter of an hour', async () => {
  const { server, strava, upload, inThreeSteps } = await linkedAfterRace();
  server.clock.now += 4 * MINUTE_MS;
  strava.failWith = 429;
  strava.headers = { 'x-ratelimit-limit': '200,2000', 'x-ratelimit-usage': '201,1999' };
  await expect(upload()).rejects.toThrow('Strava is busy. Try again in 11 min.');

  Object.assign(strava, { failWith: null, calls: [] });
  server.clock.now += 10 * MINUTE_MS;
  expect(await outcome(upload())).toBe('rate_limited');
  expect(strava.calls).toEqual([]);
  server.clock.now += MINUTE_MS;
  expect(await inThreeSteps()).toEqual([null, null, ACTIVITY_ID]);
});

test.each([
  { 'x-ratelimit-limit': '200,2000', 'x-ratelimit-usage': '3,2001' },
  { 'x-readratelimit-limit': '100, 1000', 'x-readratelimit-usage': '3, 1000' },
])("once the day's allowance is spent, the wait is until midnight UTC: %j", async (headers) => {
  const { server, strava, upload } = await linkedAfterRace();
  Object.assign(strava, { failWith: 429, headers });
  await expect(upload()).rejects.toThrow('Strava is busy. Try again in 14 h.');

  strava.failWith = null;
  server.clock.now += 14 * HOUR_MS - 1;
  expect(await outcome(upload())).toBe('rate_limited');
  server.clock.now += 1;
  expect(await outcome(upload())).toBe('ok');
});

test('a Strava that is down or gone loses nothing', async () => {
  const { strava, upload, isLinked } = await linkedAfterRace();
  strava.failWith = 500;
  expect(await outcome(upload())).toBe('upstream');
  await strava.close();
  expect(await outcome(upload())).toBe('upstream');
  expect(await isLinked()).toBe(true);
});
