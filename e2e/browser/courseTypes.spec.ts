import type { Course } from '@orienteering/core';
import type { Page } from '@playwright/test';
import { button, latestCourse, openTab, tapOutCourse } from './support/editing.ts';
import { expect, test, type Person } from './support/index.ts';
import {
  finishAt,
  moveTo,
  punchAt,
  resultCard,
  skipTime,
  startRace,
  tapFinish,
} from './support/racing.ts';

interface Recipe {
  type: string;
  controlCount: number;
  fields?: Record<string, string>;
}

const ROGAINING: Recipe = {
  type: 'Rogaining',
  controlCount: 5,
  fields: { 'Time limit': '60', 'Penalty per minute': '2' },
};

/** From an empty editor to Manage Event. */
async function setAndPublish({ page, api }: Person, recipe: Recipe): Promise<Course> {
  await tapOutCourse(page, recipe.controlCount);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: recipe.type }).click();
  for (const [label, text] of Object.entries(recipe.fields ?? {}))
    await page.getByLabel(label).fill(text);
  await button(page, 'Publish').click();
  await expect(page.getByLabel('Event name')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(page.getByText('Event code')).toBeVisible();
  return latestCourse(api);
}

/** A minute a leg, so that no move looks like a GPS spike. */
async function race({ page, api }: Person, course: Course, seqs: number[]): Promise<void> {
  const { events } = await api.listEvents();
  const { id, code } = events[0]!;
  await api.register({ params: { id }, body: { code } });
  await moveTo(page, course.start);
  await page.goto(`/event/${id}/start`);
  await startRace(page);
  for (const seq of seqs) {
    const control = course.controls[seq - 1]!;
    await skipTime(page, 60_000);
    await punchAt(page, control, course.type === 'standard' ? seq : control.code);
  }
}

async function expectRankedFirst({ page, api }: Person, result: object): Promise<void> {
  const params = { id: (await api.listEvents()).events[0]!.id };
  await expect
    .poll(async () => (await api.getResults({ params })).results)
    .toMatchObject([{ rank: 1, status: 'finished', provisional: false, ...result }]);
  await button(page, 'View results').click();
  await expect(firstPlace(page)).toBeVisible();
}

const firstPlace = (page: Page) => button(page, /^1.*Runner/);

test('acceptance 3: a premium user publishes a rogaining and gets a code', async ({
  newPerson,
}) => {
  const owner = await newPerson({ plan: 'premium', path: '/course' });
  expect(await setAndPublish(owner, ROGAINING)).toMatchObject({
    type: 'rogaining',
    status: 'published',
    timeLimitMin: 60,
    penaltyPerMin: 2,
    controls: Array(5).fill({ points: 10 }),
  });
  const { code } = (await owner.api.listEvents()).events[0]!;
  expect(code).toMatch(/^[A-Z0-9]{6}$/);
  await expect(owner.page.getByText(code, { exact: true })).toBeVisible();
});

test('acceptance 7: four controls in 62 min 10 s of a 60-minute rogaining score 34', async ({
  newPerson,
}) => {
  const owner = await newPerson({ plan: 'premium', path: '/course' });
  const { page } = owner;
  await race(owner, await setAndPublish(owner, ROGAINING), [2, 1, 4, 5]);
  // The timer shows skipped time only from its next tick.
  const timer = page.getByRole('timer');
  await expect(timer).not.toHaveText(await timer.innerText(), { useInnerText: true });
  const [minutes, seconds] = (await timer.innerText()).match(/\d+/g)!.map(Number);
  await skipTime(page, (62 * 60 + 10 - (minutes! * 60 + seconds!)) * 1000);
  await tapFinish(page);

  await expect(resultCard(page)).toContainText(/1:02:\d\d/);
  await expect(resultCard(page).getByText('34 points')).toBeVisible();
  await expectRankedFirst(owner, { points: 34 });
});

for (const { seqs, ...recipe } of [
  { type: 'Standard', controlCount: 2, seqs: [1, 2] },
  { type: 'Free order', controlCount: 2, seqs: [2, 1] },
  { type: 'Scatter', controlCount: 4, fields: { 'Controls needed': '2' }, seqs: [3, 1] },
]) {
  test(`${recipe.type}: a course is set, published, raced and ranked`, async ({ newPerson }) => {
    const owner = await newPerson({ plan: 'premium', path: '/course' });
    const course = await setAndPublish(owner, recipe);
    await race(owner, course, seqs);
    await skipTime(owner.page, 120_000);
    await finishAt(owner.page, course.finish);
    await expectRankedFirst(owner, { splits: seqs.map((seq) => [seq, expect.any(Number)]) });
  });
}
