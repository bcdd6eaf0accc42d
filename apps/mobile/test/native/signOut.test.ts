import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../src/services/api/fake';
import { signOut } from '../../src/services/leaving';
import { session } from '../../src/services/session';
import { connectTo } from './support/connect';

test('a sign-out with no network takes effect at once, and reaches the server later', async () => {
  const fake = createFakeServer();
  const account = fake.addUser({});
  connectTo(fake.connect);
  await session.begin(account);
  const setOnline = (isOnline: boolean): void => {
    fake.switches.offline = !isOnline;
    onlineManager.setOnline(isOnline);
  };

  setOnline(false);
  await signOut();
  expect([session.get().user, await session.tokenOf(account.user.id)]).toEqual([null, null]);

  await new Promise((resolve) => setTimeout(resolve));
  setOnline(true);
  await waitFor(() =>
    expect(fake.connect(account.token).getMe()).rejects.toMatchObject({ code: 'signed_out' }),
  );
});
