import { onTestFinished } from 'vitest';
import { openFor, publish, register } from '../support/racing.ts';
import { HOUR_MS, startServer, type TestUser } from '../support/server.ts';
import { startStravaMock } from '../support/stravaMock.ts';

/** A server with Strava set up, and a runner who has registered for an event. */
export async function stravaScene() {
  const strava = await startStravaMock((): number => server.clock.now);
  onTestFinished(() => strava.close());
  const server = await startServer({ env: { ...strava.env, PUBLIC_URL: 'https://club.example' } });
  const runner = await server.addUser();
  const event = await publish(runner, { ...openFor(24, server.clock.now), name: 'Hill & <dale>' });
  const phone = await register(runner, event);
  server.clock.now += HOUR_MS;

  /** What the app is handed once the user has agreed. */
  async function consent(user: TestUser = runner, scope?: string) {
    const { url } = await user.api.connectStrava({ body: { client: 'phone' } });
    const back = new URL(strava.consent(Object.fromEntries(new URL(url).searchParams), scope));
    const { headers } = await server.app.inject(back.pathname + back.search);
    const answer = new URL(headers.location!).searchParams;
    return { state: answer.get('state')!, code: answer.get('code')!, scope: answer.get('scope')! };
  }
  const link = async () => runner.api.linkStrava({ body: await consent() });
  const upload = async (api = runner.api) =>
    (await api.uploadToStrava({ body: { participantId: phone.params.id } })).activityId;
  const isLinked = async () => (await runner.api.getMe()).stravaLinked;
  return { strava, server, runner, event, phone, consent, link, upload, isLinked };
}
