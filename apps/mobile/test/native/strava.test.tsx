import { ApiError, type Api } from '@orienteering/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';
import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';
import { ToastHost } from '../../src/components/kit';
import { StravaUploadButton } from '../../src/screens/summary/StravaUploadButton';
import { queryClient } from '../../src/services/queryClient';
import { session } from '../../src/services/session';
import { connectTo } from './support/connect';
import { renderApp } from './support/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const AGREED = {
  type: 'success',
  url: 'gpsorienteering://strava?state=s&code=c&scope=read%2Cactivity%3Awrite',
} as const;

async function showButton({ strava = true, stravaLinked = false } = {}) {
  const { api, user } = await renderApp();
  screen.unmount();
  const server = {
    getServerInfo: async () => ({ ...(await api.getServerInfo()), strava }),
    connectStrava: async ({ body }) => ({ url: `https://strava.test/${body.client}` }),
    linkStrava: jest.fn(async () => ({ ...user, stravaLinked: true })),
    uploadToStrava: jest.fn(async () => ({ activityId: '12' })),
  } satisfies Partial<Api>;
  connectTo(() => ({ ...api, ...server }));
  queryClient.clear();
  session.updateUser({ ...user, stravaLinked });
  jest.mocked(openAuthSessionAsync).mockReset().mockResolvedValue(AGREED);
  render(
    <QueryClientProvider client={queryClient}>
      <StravaUploadButton runId="run" />
      <ToastHost />
    </QueryClientProvider>,
  );
  return server;
}

const button = (disabled: boolean) =>
  screen.findByRole('button', { name: 'Upload to Strava', disabled });
const pressUpload = async () => userEvent.press(await button(false));

test('a revoked link opens the system browser, and the upload then carries on', async () => {
  const server = await showButton({ stravaLinked: true });
  server.uploadToStrava.mockRejectedValueOnce(new ApiError('strava_unlinked', 'Connect first.'));
  await pressUpload();

  await screen.findByRole('button', { name: 'View on Strava' });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://strava.test/phone',
    'gpsorienteering://strava',
  );
  expect(server.linkStrava).toHaveBeenCalledWith({
    body: { state: 's', code: 'c', scope: 'read,activity:write' },
  });
});

test.each([
  { type: 'cancel' },
  { type: 'success', url: 'gpsorienteering://strava?state=s&error=access_denied' },
])('backing out of the browser links nothing: %j', async (result) => {
  const server = await showButton();
  jest.mocked(openAuthSessionAsync).mockResolvedValueOnce(result as WebBrowserAuthSessionResult);
  await pressUpload();
  await pressUpload();

  await screen.findByRole('button', { name: 'View on Strava' });
  expect(openAuthSessionAsync).toHaveBeenCalledTimes(2);
  expect(server.linkStrava).toHaveBeenCalledTimes(1);
});

test('a run that is pending sync says so, and can be tried again', async () => {
  const server = await showButton({ stravaLinked: true });
  server.uploadToStrava.mockRejectedValueOnce(new ApiError('pending_sync', 'Pending sync.'));
  await pressUpload();
  await screen.findByText('Pending sync.');

  await pressUpload();
  await screen.findByRole('button', { name: 'View on Strava' });
  expect(server.uploadToStrava).toHaveBeenCalledTimes(2);
});

test('on a server without Strava, the button is off and says why', async () => {
  await showButton({ strava: false });
  await screen.findByText(/not set up on this server/);
  expect(await button(true)).toBeOnTheScreen();
});
