import { expect, onTestFinished, test } from 'vitest';
import { createStorage } from '../../apps/server/test/support/storage.ts';
import { apiAt, signUp } from '../support/clients.ts';
import { builtServer, launchServer } from '../support/serverProcess.ts';

test('processes that start together on an empty database all come up and share it', async () => {
  const { env, remove } = await createStorage();
  onTestFinished(remove);
  const command = await builtServer();
  const servers = await Promise.all(
    [1, 2, 3].map(async () => {
      const server = await launchServer({ command, env });
      onTestFinished(async () => void (await server.stop()));
      return server;
    }),
  );

  const { token } = await signUp(servers[0]!.url);
  const users = await Promise.all(servers.map(({ url }) => apiAt(url, token).getMe()));
  expect(users).toEqual(Array(3).fill(users[0]));
});
