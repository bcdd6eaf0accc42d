import type { Api, CourseDraft } from '@orienteering/core';
import { describe, test } from 'vitest';
import { createFakeServer } from '../../../apps/mobile/src/services/api/fake/index.ts';
import { createHttpApi } from '../../../apps/mobile/src/services/api/httpApi.ts';
import { createLink } from '../../../apps/server/src/magicLinks/links.ts';
import { openFor, publish, type Person } from '../../../apps/server/test/support/racing.ts';
import { startServer } from '../../../apps/server/test/support/server.ts';

export * from '../../../apps/server/test/support/racing.ts';
export { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../apps/server/test/support/server.ts';

export interface Backend {
  clock: { now: number };
  connect(token: string | null): Api;
  /** The token of a new sign-in link to this address. */
  mailLink(email: string): Promise<string>;
  addUser(options?: { name?: string; premium?: boolean }): Promise<Person>;
}

const BACKENDS: Record<string, () => Promise<Backend>> = {
  async 'the server'() {
    const server = await startServer();
    const baseUrl = await server.listen();
    const connect = (token: string | null) => createHttpApi({ baseUrl, token });
    return {
      clock: server.clock,
      connect,
      mailLink: async (email) =>
        new URL(await createLink(server, email)).searchParams.get('token')!,
      async addUser(options) {
        const { id, token } = await server.addUser(options);
        return { id, api: connect(token) };
      },
    };
  },
  async 'the fake'() {
    const clock = { now: Date.UTC(2027, 4, 1, 9) };
    const fake = createFakeServer({ now: () => clock.now });
    return {
      clock,
      connect: fake.connect,
      async mailLink(email) {
        await fake.connect(null).sendMagicLink({ body: { email } });
        return fake.lastMagicLinkToken()!;
      },
      async addUser(options) {
        const { user, token } = fake.addUser(options);
        return { id: user.id, api: fake.connect(token) };
      },
    };
  },
};

/** A test that the real server, over HTTP, and the fake must both pass. */
export function contract(title: string, check: (backend: Backend) => Promise<void>): void {
  describe(title, () => {
    for (const [name, open] of Object.entries(BACKENDS))
      test(name, async () => check(await open()));
  });
}

/** A premium owner's event, open from now for two hours, and a free user who is not in it yet. */
export async function openEvent({ addUser, clock }: Backend, course?: Partial<CourseDraft>) {
  const owner = await addUser({ name: 'Owner', premium: true });
  const runner = await addUser({ name: 'Runner' });
  const event = await publish(owner, openFor(2, clock.now), course);
  return { owner, runner, event, params: { id: event.id } };
}
