import type { Api, Plan, User } from '@orienteering/core';
import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../../App';
import { createFakeServer, type FakeServer } from '../../../src/services/api/fake';
import { queryClient } from '../../../src/services/queryClient';
import { session } from '../../../src/services/session';
import { connectTo } from './connect';
import { wipeStorage } from './storage';

export const PASSWORD = 'correct horse battery';

export interface Stage {
  fake: FakeServer;
  user: User;
  /** The fake as that user, for arranging and checking. */
  api: Api;
}

interface AppOptions {
  plan?: Plan;
  /** The user exists either way, with `PASSWORD`. */
  signedIn?: boolean;
  /** Opens the app by a link, such as `join/ABC234`. */
  path?: string;
  /** Runs before the app starts. It may give the path. */
  arrange?: (stage: Stage) => Promise<string | void>;
}

// Unused queries would otherwise keep timers, and with them Jest, alive for minutes.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});

/** The whole app on a new fake server. The phone's race database lasts for the test file. */
export async function renderApp(options: AppOptions = {}): Promise<Stage> {
  const { plan = 'free', signedIn = true, arrange } = options;
  await session.end();
  wipeStorage();
  queryClient.clear();

  const fake = createFakeServer();
  connectTo(fake.connect);
  const account = fake.addUser({ name: 'Runner', premium: plan === 'premium', password: PASSWORD });
  if (signedIn) await session.begin(account);
  const stage = { fake, user: account.user, api: fake.connect(account.token) };

  const path = (await arrange?.(stage)) ?? options.path;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `gpsorienteering://${path}` : null);
  render(<App />);
  return stage;
}
