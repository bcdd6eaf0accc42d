import { runAlong, squareRun } from '@orienteering/core/testing';
import { uploadRun } from '../support/clients.ts';
import { expect, expectAccessible, publishCourse, register, test } from './support/index.ts';

const slowRun = () =>
  runAlong(
    [
      [0, 0],
      [200, 0],
      [200, 200],
      [0, 200],
      [0, 0],
    ],
    2,
  );

test('a premium runner compares tracks and splits, and replays them', async ({
  newAccount,
  openApp,
}) => {
  const fast = await newAccount({ name: 'Fast runner', plan: 'premium' });
  const slow = await newAccount({ name: 'Slów <b>runner</b>' });
  const event = await publishCourse(fast, {}, { opensAt: Date.now() - 3_600_000 });
  const runId = await register(fast, event);
  await uploadRun(fast, runId, squareRun());
  await uploadRun(slow, await register(slow, event), slowRun());

  const page = await openApp({ as: fast, path: `/run/${runId}/compare` });
  const legend = page.getByRole('list', { name: 'Runners' }).getByRole('listitem');
  await expect(legend).toHaveText([/Fast runner3:17 · 788\sm/]);

  await page.getByRole('button', { name: 'Add a runner' }).click();
  await page.getByRole('button', { name: /Slów <b>runner/ }).click();
  await expect(legend).toHaveText([/Fast runner/, /Slów <b>runner<\/b>6:33 · 786\sm/]);
  const firstLeg = page.getByRole('table', { name: 'Splits' }).getByRole('row').nth(1);
  await expect(firstLeg.getByRole('cell')).toHaveText(['★ 0:470:47', '1:331:33']);

  // After 100 s the fast runner is at the north-east corner, and the slow one at the south-east.
  const map = page.getByRole('region', { name: 'Course map' });
  const scrubber = page.getByRole('slider', { name: 'Replay time' });
  await scrubber.fill('100');
  await expect(scrubber).toHaveAttribute('aria-valuetext', '1:40 of 6:33');
  const ahead = (await map.getByRole('img', { name: 'Fast runner' }).boundingBox())!;
  const behind = (await map.getByRole('img', { name: 'Slów <b>runner</b>' }).boundingBox())!;
  expect(ahead.x).toBeCloseTo(behind.x, -0.5);
  expect(behind.y - ahead.y).toBeGreaterThan(150);
  await expect(map).toContainText('Slów <b>runner</b>');
  await expectAccessible(page);

  await page.getByRole('slider', { name: 'Replay speed' }).press('End');
  await expect(page.getByText('60×')).toBeVisible();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(scrubber).toHaveValue('393');
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await page.getByRole('button', { name: 'Pause' }).click();
  await expect(scrubber).not.toHaveValue('393');
});
