import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { queryClient } from '../../src/services/queryClient';
import { connectTo } from './support/connect';
import { press, publishedSquare } from './support/events';
import { PASSWORD, renderApp } from './support/renderApp';

async function signIn(email: string, password: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press('Sign in');
}

test('sign-in tells a bad address, a wrong password and no network apart, then opens Home', async () => {
  const { fake, user } = await renderApp({ signedIn: false });
  await signIn('not an address', PASSWORD);
  expect(await screen.findByText('Enter a valid e-mail address.')).toBeVisible();

  await signIn(user.email, 'not the password');
  expect(await screen.findByText('Wrong e-mail address or password.')).toBeVisible();

  fake.switches.offline = true;
  await signIn(user.email, PASSWORD);
  expect(await screen.findByText(/^Cannot reach the server/)).toBeVisible();
  expect(screen.queryByText('Wrong e-mail address or password.')).toBeNull();

  fake.switches.offline = false;
  await signIn(` ${user.email.toUpperCase()} `, PASSWORD);
  expect(await screen.findByText('No events yet')).toBeVisible();
});

test('a 401 returns to sign-in, says why and keeps the address', async () => {
  const { fake, user } = await renderApp();
  await screen.findByText('No events yet');
  fake.switches.refuseWith = 401;
  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText(/^Your session has ended/)).toBeVisible();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(user.email);
});

test('a join link that launches the app while signed out leads to its event after sign-in', async () => {
  const { user } = await renderApp({
    signedIn: false,
    arrange: async ({ fake }) => `join/${(await publishedSquare(fake)).code}`,
  });
  await screen.findByText(/join the event with the code/);
  await signIn(user.email, PASSWORD);
  expect(await screen.findByRole('heading', { name: 'Club night' })).toBeVisible();
});

test('a magic link signs in by deep link and offers a new password', async () => {
  await renderApp({
    signedIn: false,
    async arrange({ fake, api, user }) {
      await api.sendMagicLink({ body: { email: user.email } });
      return `magic?token=${fake.lastMagicLinkToken()}`;
    },
  });
  await press('Continue');
  await press('Not now');
  expect(await screen.findByText('No events yet')).toBeVisible();
});

test('Enter pressed again while a form is being sent does not send it twice', async () => {
  const { fake, user } = await renderApp({ signedIn: false });
  const neverAnswers = jest.fn(() => new Promise<never>(() => {}));
  connectTo((token) => ({ ...fake.connect(token), signIn: neverAnswers }));
  await signIn(user.email, PASSWORD);
  await screen.findByRole('button', { name: 'Sign in', busy: true });
  await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));
  expect(neverAnswers).toHaveBeenCalledTimes(1);
});

test.each([
  ['sign-up', false],
  ['upgrade', true],
  ['profile', true],
])('%s links to the legal pages that the build names', async (path, signedIn) => {
  process.env.EXPO_PUBLIC_PRIVACY_URL = 'https://club.example/privacy';
  await renderApp({ path, signedIn });
  fireEvent.press(await screen.findByRole('link', { name: 'Privacy policy' }));
  delete process.env.EXPO_PUBLIC_PRIVACY_URL;
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://club.example/privacy');
  expect(screen.queryByRole('link', { name: 'Terms of use' })).toBeNull();
});
