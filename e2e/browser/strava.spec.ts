import type { Page } from '@playwright/test';
import { race } from '../../apps/server/test/support/racing.ts';
import { FIRST_ACTIVITY_ID, startStravaMock } from '../../apps/server/test/support/stravaMock.ts';
import type { StravaMock } from '../../apps/server/test/support/stravaMock.ts';
import { launchServer } from '../support/serverProcess.ts';
import { expect, publishCourse, test as base } from './support/index.ts';

const test = base.extend<object, { strava: StravaMock }>({
  strava: [
    async ({}, use) => {
      const strava = await startStravaMock();
      await use(strava);
      await strava.close();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ strava }, use) => {
      const server = await launchServer({ demo: true, env: strava.env });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

async function answerStrava(page: Page, opener: string, answer: string): Promise<void> {
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: opener }).click();
  const popup = await opening;
  const closing = popup.waitForEvent('close');
  await popup.getByRole('link', { name: answer }).click({ noWaitAfter: true });
  await closing;
}

test('acceptance 11: Upload connects to Strava first, then stores the activity id', async ({
  newAccount,
  openApp,
  strava,
}) => {
  const account = await newAccount();
  const event = await publishCourse(account, {}, { opensAt: Date.now() - 600_000 });
  const phone = await race({ id: account.user.id, api: account.api }, event);
  const page = await openApp({ as: account, path: `/run/${phone.params.id}` });

  await answerStrava(page, 'Upload to Strava', 'Cancel');
  expect((await account.api.getMe()).stravaLinked).toBe(false);

  await answerStrava(page, 'Upload to Strava', 'Authorize');
  await expect(page.getByText('Uploaded to Strava')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByRole('button', { name: 'View on Strava' })).toBeVisible();
  expect((await phone.run()).stravaActivityId).toBe(String(FIRST_ACTIVITY_ID));
  expect(strava.uploads).toHaveLength(1);

  await page.goto('/profile');
  await page.getByRole('button', { name: 'Disconnect Strava' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Connect with Strava' })).toBeVisible();
  expect(strava.grant).toBeNull();
});
