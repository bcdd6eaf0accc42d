import type { LatLng } from '@orienteering/core';
import { expect, type Locator, type Page } from '@playwright/test';

export function moveTo(page: Page, { lat, lon }: LatLng, accuracyM = 5): Promise<void> {
  return page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: accuracyM });
}

/** From Pre-start. Start is enabled once the page has a position. */
export async function startRace(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(page.getByText(/GPS ±\d+\sm/)).toBeVisible();
}

/** Goes to a control, and waits for its punch. Its label is its number, or else its code. */
export async function punchAt(page: Page, place: LatLng, label: string | number): Promise<void> {
  await moveTo(page, place);
  await expect(page.getByText(`Control ${label} punched`)).toBeVisible();
}

/** Moves the page's wall and monotonic clocks on together, until it is reloaded. */
export async function skipTime(page: Page, ms: number): Promise<void> {
  await page.evaluate((skippedMs) => {
    for (const clock of [Date, performance]) {
      const read = clock.now.bind(clock);
      clock.now = () => read() + skippedMs;
    }
  }, ms);
}

/** The top of Finish Summary: status, time, points and controls. */
export function resultCard(page: Page): Locator {
  return page.getByRole('region', { name: 'Your result' });
}

/** With the course complete, reaching the finish ends the race. */
export async function finishAt(page: Page, finish: LatLng): Promise<void> {
  await moveTo(page, finish);
  await expect(resultCard(page)).toBeVisible();
}

export async function tapFinish(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Hold to finish' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Finish now' }).click();
  await expect(resultCard(page)).toBeVisible();
}
