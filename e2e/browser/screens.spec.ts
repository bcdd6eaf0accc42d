import { squareRun } from '@orienteering/core/testing';
import { uploadRun } from '../support/clients.ts';
import { expect, expectAccessible, publishCourse, register, test } from './support/index.ts';

const LONG_NAME = 'Midwinter night championships of the northern forest clubs';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`long names fit a small phone, and axe finds nothing serious: ${colorScheme}`, async ({
    newAccount,
    openApp,
  }, testInfo) => {
    const owner = await newAccount({ name: LONG_NAME.slice(0, 40), plan: 'premium' });
    const event = await publishCourse(
      owner,
      { name: LONG_NAME, punchMethod: 'both' },
      { name: LONG_NAME, liveEnabled: true },
    );
    const runId = await register(owner, event);
    await uploadRun(owner, runId, squareRun().slice(0, 120));
    const page = await openApp({
      as: owner,
      context: { colorScheme, viewport: { width: 360, height: 640 } },
    });

    const paths = [
      ...['', 'my-courses', 'history', 'profile', 'upgrade', 'import', `join/${event.code}`],
      ...['', '/results', '/live', '/manage'].map((end) => `event/${event.id}${end}`),
      ...['', '/compare', '/review'].map((end) => `run/${runId}${end}`),
      ...['', '/test', '/qr', '/publish'].map((end) => `course/${event.courseId}${end}`),
    ];
    for (const [index, path] of paths.entries()) {
      await test.step(`/${path}`, async () => {
        await page.goto(new URL(`/${path}`, page.url()).href);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await expectAccessible(page);
        await page.screenshot({ path: testInfo.outputPath(`${index}.png`) });
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
      });
    }
  });
}
