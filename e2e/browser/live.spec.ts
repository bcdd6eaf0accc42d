import { at } from '@orienteering/core/testing';
import { expect, expectAccessible, publishCourse, register, test } from './support/index.ts';
import { punchAt, skipTime, startRace } from './support/racing.ts';

const WITHIN_10_S = { timeout: 10_000 };

test('acceptance 10: a follower sees the marker of a runner update within 10 s', async ({
  newAccount,
  openApp,
}) => {
  const follower = await newAccount({ name: 'Follower', plan: 'premium' });
  const runner = await newAccount({ name: 'Live runner', plan: 'premium' });
  const event = await publishCourse(follower, {}, { liveEnabled: true });
  await register(runner, event);

  const watching = await openApp({ as: follower, path: `/event/${event.id}/live` });
  await expect(watching.getByRole('heading', { name: event.name })).toBeVisible();
  await expect(watching.getByRole('status').filter({ hasText: 'Nobody is out' })).toContainText(
    'Live',
  );

  const racing = await openApp({ as: runner, path: `/event/${event.id}/start` });
  await startRace(racing);
  const marker = watching.getByRole('img', { name: /^Live runner/ });
  await expect(marker).toBeVisible(WITHIN_10_S);
  const atStart = (await marker.boundingBox())!;

  await punchAt(racing, at(200, 0), 1);
  await expect(marker).toHaveAccessibleName('Live runner · 1', WITHIN_10_S);
  expect((await marker.boundingBox())!.x - atStart.x).toBeGreaterThan(200);
  const row = watching.getByRole('button', { name: /Live runner/ });
  await expect(row).toContainText('Last control: 1');
  await expect(row).not.toContainText('Stale');

  await skipTime(watching, 61_000);
  await expect(row).toContainText('Stale');
  await expectAccessible(watching);
});
