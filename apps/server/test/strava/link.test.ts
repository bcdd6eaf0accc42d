import { expect, test } from 'vitest';
import { createLink as createMagicLink } from '../../src/magicLinks/links.ts';
import { outcome } from '../support/racing.ts';
import { MINUTE_MS } from '../support/server.ts';
import { stravaScene } from './scene.ts';

test("Strava's answer goes to the app, which finishes the link", async () => {
  const { server, runner, strava, link } = await stravaScene();
  const { url } = await runner.api.connectStrava({ body: { client: 'phone' } });
  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    scope: 'activity:write',
    redirect_uri: 'https://club.example/strava/return/phone',
  });
  const back = await server.app.inject('/strava/return/phone?state=s&code=c');
  expect(back.headers.location).toBe('gpsorienteering://strava?state=s&code=c');

  expect((await link()).stravaLinked).toBe(true);
  const row = await server.db.selectFrom('strava_links').selectAll().executeTakeFirstOrThrow();
  expect(row.athlete_id).toBe('77');
  const stored = row.tokens.split('.').map((part) => Buffer.from(part, 'base64url').toString());
  expect(row.tokens + stored.join()).not.toContain(strava.grant!.refresh_token);
});

test('a state works once, for a short time, for the user who asked for it', async () => {
  const { server, runner, consent } = await stravaScene();
  const body = await consent();
  const other = await server.addUser();
  await consent(other);
  expect(await outcome(other.api.linkStrava({ body }))).toBe('bad_link');
  expect(await outcome(runner.api.linkStrava({ body }))).toBe('ok');
  expect(await outcome(runner.api.linkStrava({ body }))).toBe('bad_link');

  const late = await consent();
  server.clock.now += 15 * MINUTE_MS;
  expect(await outcome(runner.api.linkStrava({ body: late }))).toBe('bad_link');
});

test('an unticked scope or a wrong code links nothing', async () => {
  const { runner, consent, isLinked } = await stravaScene();
  await expect(runner.api.linkStrava({ body: await consent(runner, 'read') })).rejects.toThrow(
    /box for uploading/,
  );
  const body = { ...(await consent()), code: 'made-up' };
  expect(await outcome(runner.api.linkStrava({ body }))).toBe('bad_link');
  expect(await isLinked()).toBe(false);
});

test('disconnecting revokes, and keeps the link to try again while Strava is down', async () => {
  const { runner, strava, link, isLinked } = await stravaScene();
  await link();
  strava.failWith = 503;
  expect(await outcome(runner.api.disconnectStrava())).toBe('upstream');
  expect(await isLinked()).toBe(true);

  strava.failWith = null;
  await runner.api.disconnectStrava();
  expect(strava.grant).toBeNull();
  expect(await isLinked()).toBe(false);
});

test.each([null, 503])(
  'deleting the account ends the link (Strava fails with %s)',
  async (status) => {
    const { server, runner, strava, link } = await stravaScene();
    await link();
    strava.failWith = status;
    await runner.api.deleteMe();
    expect(strava.grant === null).toBe(status === null);
    expect(await server.db.selectFrom('strava_links').selectAll().execute()).toEqual([]);
  },
);

test("whoever signed up with another's address leaves no Strava link behind for them", async () => {
  const { server, runner, link } = await stravaScene();
  await link();
  const token = new URL(await createMagicLink(server, runner.email)).searchParams.get('token')!;
  const { user } = await server.apiFor(null).redeemMagicLink({ body: { token } });
  expect(user).toMatchObject({ id: runner.id, stravaLinked: false });
});
