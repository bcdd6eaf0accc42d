import type { LatLng } from '@orienteering/core';
import { at, ORIGIN, squareRun } from '@orienteering/core/testing';
import type { Page } from '@playwright/test';
import { uploadRun } from '../support/clients.ts';
import { expect, expectAccessible, publishCourse, register } from './support/index.ts';
import { test as base, type Person } from './support/index.ts';
import { finishAt, moveTo, punchAt, resultCard, skipTime } from './support/racing.ts';
import { startRace, tapFinish } from './support/racing.ts';

const CONTROLS = [at(200, 0), at(200, 200), at(0, 200)] as const;

const test = base.extend<{ atStart: Person & { id: string } }>({
  /** A free runner with Pre-start open, and the id of their run. */
  async atStart({ newAccount, openApp }, use) {
    const runner = await newAccount();
    const event = await publishCourse(runner);
    const id = await register(runner, event);
    await use({
      ...runner,
      id,
      page: await openApp({ as: runner, path: `/event/${event.id}/start` }),
    });
  },
});

const controlCount = (page: Page) => page.getByRole('group', { name: /^Controls:/ });

/** Collects what the page says from now on. */
async function listenTo(page: Page): Promise<string[]> {
  const spoken: string[] = [];
  await page.exposeFunction('hear', (text: string) => spoken.push(text));
  await page.evaluate('speechSynthesis.speak = (utterance) => void hear(utterance.text); null');
  return spoken;
}

/** Each move has an accuracy of its own, by which the screen shows that the rules have seen it. */
async function pass(page: Page, place: LatLng, accuracyM: number) {
  await moveTo(page, place, accuracyM);
  await expect(page.getByText(`GPS ±${accuracyM} m`)).toBeVisible();
}

test('acceptance 4: a fix 12 m from control 1 punches it once, and the voice says so', async ({
  newAccount,
  openApp,
}) => {
  const runner = await newAccount({ plan: 'premium' });
  const event = await publishCourse(runner);
  const id = await register(runner, event);
  const page = await openApp({ as: runner, path: `/event/${event.id}/start` });
  const spoken = await listenTo(page);
  await expect(page.getByText('GPS is ready')).toBeVisible();
  await expect(page.getByRole('switch', { name: /Voice messages/ })).toBeChecked();
  await expectAccessible(page);
  await startRace(page);

  await punchAt(page, at(188, 0), 1);
  await expect.poll(() => spoken).toEqual(['Control 1']);
  await pass(page, at(195, 0), 6);

  await expect(controlCount(page)).toContainText('1/3');
  await expect(page.getByText('Next: 2 (102)')).toBeVisible();
  await expect(page.getByRole('group', { name: '200 m from the control' })).toBeVisible();
  await expect
    .poll(async () => (await runner.api.getRun({ params: { id } })).punches)
    .toMatchObject([{ seq: 1, method: 'gps', distanceM: 12 }]);
  expect(spoken).toEqual(['Control 1']);
  await expectAccessible(page);
});

test('acceptance 5: a fix 20 m from control 1 does not punch it', async ({ atStart }) => {
  const { page, api, id } = atStart;
  await moveTo(page, ORIGIN, 21);
  await expect(page.getByText('GPS is too weak to start')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeDisabled();
  await moveTo(page, ORIGIN, 20);
  await startRace(page);

  await pass(page, at(180, 0), 5);
  await expect(controlCount(page)).toContainText('0/3');

  await page.getByRole('button', { name: 'Quit' }).click();
  await page.getByRole('button', { name: 'Quit the race' }).click();
  await expect(resultCard(page)).toContainText('Did not finish');
  await expect
    .poll(() => api.getRun({ params: { id } }))
    .toMatchObject({ status: 'dnf', punches: [] });
});

test('acceptance 6: control 2 waits for control 1, and finishing without 1 is a mispunch', async ({
  newAccount,
  newPerson,
}) => {
  const event = await publishCourse(await newAccount());
  for (const goesBack of [true, false]) {
    const runner = await newPerson();
    const id = await register(runner, event);
    const { page } = runner;
    await page.goto(`/event/${event.id}/start`);
    await startRace(page);
    await pass(page, CONTROLS[1], 6);
    await expect(controlCount(page)).toContainText('0/3');

    if (goesBack) {
      await punchAt(page, CONTROLS[0], 1);
      await punchAt(page, CONTROLS[1], 2);
      continue;
    }
    await skipTime(page, 60_000);
    await pass(page, at(100, 100), 7);
    await moveTo(page, ORIGIN);
    await expect(page.getByText('Controls 1, 2, 3 are missing.')).toBeVisible();
    await page.getByRole('button', { name: 'Finish now' }).click();
    await expect(resultCard(page)).toContainText('Mispunch');
    await expect
      .poll(() => runner.api.getRun({ params: { id } }))
      .toMatchObject({ status: 'mispunch', provisional: false, punches: [] });
  }
});

test('acceptance 9: a race finished offline is pending sync, then appears in Results', async ({
  newAccount,
  openApp,
}) => {
  const runner = await newAccount({ name: 'Offline runner' });
  const rival = await newAccount({ name: 'Earlier runner' });
  const event = await publishCourse(rival, {}, { opensAt: Date.now() - 600_000 });
  await uploadRun(rival, await register(rival, event), squareRun());
  await register(runner, event);
  const page = await openApp({ as: runner, path: `/event/${event.id}` });
  const rivalsRow = page.getByRole('button', { name: /Earlier runner/ });
  await expect(rivalsRow).toBeVisible();
  await page.goto(`/event/${event.id}/start`);
  await startRace(page);
  await punchAt(page, CONTROLS[0], 1);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await punchAt(page, CONTROLS[1], 2);
  await page.reload();
  await expect(controlCount(page)).toContainText('2/3');
  await punchAt(page, CONTROLS[2], 3);
  await finishAt(page, ORIGIN);

  await expect(resultCard(page)).toContainText('Finished');
  await expect(page.getByText('Pending sync').filter({ visible: true }).first()).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'View results' }).click();
  await expect(page.getByText('Pending sync').filter({ visible: true }).first()).toBeVisible();
  await expect(rivalsRow).toBeVisible();
  async function ownResult() {
    const { results } = await runner.api.getResults({ params: { id: event.id } });
    return results.find(({ userId }) => userId === runner.user.id);
  }
  expect(await ownResult()).toMatchObject({ status: 'running' });

  await page.context().setOffline(false);
  await expect(page.getByText('Pending sync')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Offline runner/ })).toBeVisible();
  const splits = [1, 2, 3].map((seq) => [seq, expect.any(Number)]);
  expect(await ownResult()).toMatchObject({ status: 'finished', rank: 1, splits });
});

test('a second tab cannot race until the first is closed, and then carries the race on', async ({
  atStart: { page: first },
}) => {
  const path = first.url();
  await startRace(first);
  await punchAt(first, CONTROLS[0], 1);

  const second = await first.context().newPage();
  await second.goto(path);
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await expect(second.getByRole('heading', { name: 'Club night' })).toBeVisible();
  await expect(second.getByRole('button', { name: 'Start', exact: true })).toBeDisabled();

  await first.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(controlCount(second)).toContainText('1/3');
  await punchAt(second, CONTROLS[1], 2);
});

test('a browser whose first visit was cut short can still race', async ({
  newAccount,
  openApp,
}) => {
  const runner = await newAccount();
  const event = await publishCourse(runner);
  await register(runner, event);
  const page = await openApp({ as: runner, path: '/health' });
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first-of-six', { create: true });
  });

  await page.goto(`/event/${event.id}/start`);
  await startRace(page);
  await punchAt(page, at(200, 0), 1);
  await page.reload();
  await expect(page.getByText('Next: 2')).toBeVisible();
});

test('a missed punch goes from a request for review to an adjusted result', async ({
  newAccount,
  openApp,
}) => {
  const [owner, runner] = [await newAccount(), await newAccount()];
  const event = await publishCourse(owner);
  const id = await register(runner, event);
  const page = await openApp({ as: runner, path: `/event/${event.id}/start` });
  await startRace(page);
  for (const [index, place] of [at(180, 0), at(200, 175), CONTROLS[2]].entries()) {
    await skipTime(page, 60_000);
    await pass(page, place, 6 + index);
  }
  await tapFinish(page);
  await expect(resultCard(page)).toContainText('Mispunch');
  await expect(page.getByRole('button', { name: /^Control 1 Passed 20\sm away/ })).toBeVisible();
  await page.getByRole('button', { name: 'Ask for a review' }).click();
  await expect(page.getByText('Review requested.')).toBeVisible();

  const desk = await openApp({ as: owner, path: `/run/${id}/review` });
  await desk.getByRole('button', { name: 'Grant control 1' }).click();
  await expect(resultCard(page)).toContainText('Adjusted by the organiser');
  await expect(page.getByRole('button', { name: /^Control 1 Passed/ })).toHaveCount(0);
  await page.getByRole('button', { name: 'View results' }).click();
  await desk.getByRole('button', { name: 'Undo control 1' }).click();
  await desk.getByRole('button', { name: 'Mark as reviewed' }).click();
  await expect
    .poll(() => owner.api.getRun({ params: { id } }))
    .toMatchObject({ reviewRequested: false });

  await desk.goto(`/run/${id}/review`);
  await desk.getByRole('button', { name: 'Grant all' }).click();
  await expect(desk.getByText('No control is missing.')).toBeVisible();
  await expect(desk.getByRole('button', { name: /^Undo control/ })).toHaveCount(2);
  await expectAccessible(desk);

  await page.goBack();
  await expect(resultCard(page)).toContainText('Finished');
  await expect(resultCard(page)).toContainText('Adjusted by the organiser');
  await expect(page.getByRole('table', { name: 'Splits' }).getByRole('row')).toContainText([
    'Control',
    '1 (101), granted',
    '2 (102), granted',
    '3 (103)',
    'Finish',
  ]);
});

test('the clock counts a sleep and ignores a change of date, across a reload', async ({
  atStart,
}) => {
  const { page } = atStart;
  const moveDate = async (minutes: number) => {
    const script = `{ const read = Date.now; Date.now = () => read() + ${minutes * 60_000}; null }`;
    await page.addInitScript(script);
    await page.evaluate(script);
  };
  const setVisibility = (state: string) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await startRace(page);

  await moveDate(-60);
  await punchAt(page, CONTROLS[0], 1);
  await setVisibility('hidden');
  await moveDate(10);
  await setVisibility('visible');
  await punchAt(page, CONTROLS[1], 2);
  await moveDate(30);
  await punchAt(page, CONTROLS[2], 3);
  await page.reload();

  await expect(page.getByRole('timer')).toHaveText(/^1[01]:\d\d$/);
});

test('the simulated runner finishes a QR-only course with no location, across a reload', async ({
  newAccount,
  openApp,
}) => {
  const runner = await newAccount();
  const owner = await newAccount({ plan: 'premium' });
  const event = await publishCourse(owner, { type: 'freeOrder', punchMethod: 'qr' });
  const id = await register(runner, event);
  const path = `/event/${event.id}/start`;
  const page = await openApp({ as: runner, path, context: { permissions: [] } });
  await expect(page.getByText('Start needs your location.')).toBeVisible();

  await page.getByRole('button', { name: 'Try it with a simulated runner' }).click();
  await expect(controlCount(page)).toContainText('1/3', { timeout: 60_000 });
  await page.reload();

  await expect(resultCard(page)).toContainText('Finished', { timeout: 60_000 });
  await expect
    .poll(() => runner.api.getRun({ params: { id } }))
    .toMatchObject({
      status: 'finished',
      rank: 1,
      notes: [{ kind: 'mocked' }],
      punches: [{ method: 'qr' }, { method: 'qr' }, { method: 'qr' }],
    });
});
