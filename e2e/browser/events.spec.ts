import { squareRun } from '@orienteering/core/testing';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { uploadRun } from '../support/clients.ts';
import { button, openTab, tapOutCourse } from './support/editing.ts';
import { expect, expectAccessible, publishCourse, register, test } from './support/index.ts';
import { finishAt, punchAt, startRace } from './support/racing.ts';
import { field, signUp } from './support/signing.ts';

const clipboardOf = (page: Page) => page.evaluate(() => navigator.clipboard.readText());
const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test('one user sets and publishes a course; another joins, races it and is in the results', async ({
  openApp,
  newAccount,
}) => {
  const organiser = await openApp();
  await signUp(organiser, 'Organiser');
  await button(organiser, 'Create course').click();
  await tapOutCourse(organiser, 2);
  await button(organiser, 'Publish').click();
  await field(organiser, 'Event name').fill('Park sprint');
  await expectAccessible(organiser);
  await button(organiser, 'Publish').click();
  await button(organiser, 'Copy code').click();
  await expect(organiser.getByText('Code copied')).toBeVisible();
  const code = await clipboardOf(organiser);

  // A follower's view of the course says where the runner has to go.
  const { api } = await newAccount();
  const { id } = await api.findEventByCode({ params: { code } });
  const { course } = await api.follow({ params: { id }, body: { code } });

  const runner = await openApp({ position: course.start });
  await signUp(runner, 'Visitor');
  await button(runner, 'Join with code').click();
  await field(runner, 'Event code').pressSequentially(`${code.slice(0, 3).toLowerCase()}x`);
  await runner.keyboard.press('Backspace');
  await runner.keyboard.type(`-${code.slice(3)}`);
  await expect(runner.getByText(/^Standard · 2 controls/)).toBeVisible();
  await button(runner, 'Register').click();
  await expect(runner.getByText('Visit all 2 controls in order')).toBeVisible();
  await expectAccessible(runner);
  await button(runner, 'Start').click();
  await expect(runner).toHaveURL(/\/start$/);
  await startRace(runner);
  for (const control of course.controls) await punchAt(runner, control, control.seq);
  await finishAt(runner, course.finish);
  await button(runner, 'View results').click();
  await expect(button(runner, /^1 Visitor You \d+:\d\d/)).toBeVisible();

  await button(organiser, 'Event page').click();
  await button(organiser, 'Results').click();
  await organiser.getByRole('radio', { name: 'Splits' }).click();
  await expect(button(organiser, /^1 Visitor \d+:\d\d.* 1 ★ .* 2 ★ .* Finish ★/)).toBeVisible();
  await expectAccessible(organiser);
  await button(organiser, /^1 Visitor/).click();
  await expect(organiser).toHaveURL(/\/compare$/);
});

test('a published course leads to its event, and to a second one only on purpose', async ({
  newPerson,
}) => {
  const { page } = await newPerson({ plan: 'premium' });
  await button(page, 'Create course').click();
  await tapOutCourse(page, 2);
  await button(page, 'Publish').click();
  await field(page, 'Event name').fill('Park sprint');
  await button(page, 'Publish').click();
  await expect(button(page, 'Copy code')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Undo').click();
  await expect(button(page, 'Manage event')).toBeDisabled();
  await button(page, 'Save').click();
  await button(page, 'Manage event').click();
  await expect(page.getByRole('heading', { name: 'Park sprint' })).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'More actions').click();
  await confirm(page, 'Publish another event');
  await expect(page.getByText(/^“Park sprint” closes/)).toBeVisible();
});

test('an organiser edits an event, exports it, removes a person, replaces the code and closes it', async ({
  newAccount,
  openApp,
  server,
}) => {
  const owner = await newAccount({ plan: 'premium' });
  const event = await publishCourse(owner, {}, { opensAt: Date.now() - 3_600_000 });
  const [finisher, stray] = [
    await newAccount({ name: 'Finisher' }),
    await newAccount({ name: 'Stray' }),
  ];
  await uploadRun(finisher, await register(finisher, event), squareRun());
  await register(stray, event);
  const saved = () => owner.api.getEvent({ params: { id: event.id } });
  const page = await openApp({ as: owner, path: `/event/${event.id}/manage` });

  await button(page, 'Copy link').click();
  await expect.poll(() => clipboardOf(page)).toBe(`${server.url}/join/${event.code}`);
  await button(page, 'Join QR').click();
  await expect(page.getByRole('img', { name: 'QR code of the join link' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Live tracking' }).click();
  await expect(page.getByRole('switch', { name: 'Live tracking' })).toBeChecked();

  await button(page, /^Edit name and window/).click();
  await field(page, 'Event name').fill('Final: 1/2');
  await field(page, 'Closes').fill('2001-01-01T10:00');
  await button(page, 'Save').click();
  await expect(page.getByText('The window must close after it opens.')).toBeVisible();
  await button(page, 'Cancel').click();
  await confirm(page, 'Cancel');
  await field(page, 'Closes').fill('2099-07-01T18:30');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Final: 1/2' })).toBeVisible();
  // The browser is in Stockholm, two hours ahead of UTC in July.
  expect(await saved()).toMatchObject({
    closesAt: Date.UTC(2099, 6, 1, 16, 30),
    liveEnabled: true,
  });

  const downloading = page.waitForEvent('download');
  await button(page, /^Export results/).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Final 1 2 results.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/1,Finisher,.*3:17/);

  await button(page, /^Replace code/).click();
  await confirm(page, 'Replace code');
  await expect(page.getByText(event.code, { exact: true })).toBeHidden();
  await expect(page.getByText((await saved()).code, { exact: true })).toBeVisible();
  await button(page, /^Close event/).click();
  await confirm(page, 'Close event');
  await expect(page.getByText('Closed', { exact: true }).filter({ visible: true })).toBeVisible();

  await page.getByRole('radio', { name: 'People (2)' }).click();
  await expect(page.getByRole('heading', { name: 'Not started · 1' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Remove Stray').click();
  await confirm(page, 'Remove');
  await expect(page.getByRole('radio', { name: 'People (1)' })).toBeVisible();
  expect((await stray.api.listEvents()).events).toEqual([]);
  await button(page, /^Finisher/).click();
  await expect(page).toHaveURL(/\/review$/);
});

test('long lists of events and runs are searched by name', async ({ newAccount, openApp }) => {
  const owner = await newAccount({ plan: 'premium' });
  for (const name of ['Skärgård', ...Array.from({ length: 8 }, (_, index) => `Park ${index}`)]) {
    const event = await publishCourse(owner, {}, { name });
    await uploadRun(owner, await register(owner, event), squareRun());
  }
  const page = await openApp({ as: owner });

  for (const [tab, label] of [
    ['Events', 'Search your events'],
    ['History', 'Search your runs'],
  ] as const) {
    await openTab(page, tab);
    await field(page, label).pressSequentially('SKARG');
    await expect(button(page, /^(Skärgård|Park)/)).toHaveText([/^Skärgård/]);
    await field(page, label).fill('Moor');
    await expect(page.getByRole('status')).toHaveText('No name matches. Try fewer letters.');
  }
});
