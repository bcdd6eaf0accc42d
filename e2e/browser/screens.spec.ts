import { expect, expectAccessible, test } from './support/index.ts';
import { layoutFaults, scaleText } from './support/layout.ts';
import { setScene, tour } from './support/tour.ts';

const SMALL_PHONE = { width: 360, height: 640 };

const SETTINGS = [
  { name: 'a small phone', viewport: SMALL_PHONE, colorScheme: 'light', textScale: 1 },
  { name: 'twice the text size', viewport: SMALL_PHONE, colorScheme: 'dark', textScale: 2 },
  { name: 'a desk', viewport: { width: 1280, height: 800 }, colorScheme: 'light', textScale: 1 },
] as const;

test.describe.configure({ mode: 'parallel' });

for (const { name, textScale, ...context } of SETTINGS) {
  test(`every screen fits, is translated and passes axe: ${name}`, async ({
    newAccount,
    openApp,
  }) => {
    const scene = await setScene(newAccount);
    const page = await openApp({ context });
    await scaleText(page, textScale);
    await tour(page, scene, (stop) =>
      test.step(stop, async () => {
        await expect.poll(() => layoutFaults(page)).toEqual([]);
        await expectAccessible(page);
      }),
    );
  });
}

test('text follows the size that the user has set', async ({ openApp }) => {
  const page = await openApp();
  await scaleText(page, 2);
  await page.reload();
  await expect(page.getByText('Forgot password?')).toHaveCSS('font-size', '28px');
});
