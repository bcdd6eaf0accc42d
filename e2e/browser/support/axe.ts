import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on anything on the page that axe rates serious or critical. */
export async function expectAccessible(page: Page): Promise<void> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'] }),
  );
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect(faults).toEqual([]);
  await expect(page.getByRole('heading', { level: 1 }).nth(1), 'a second title').toBeHidden();
}
