import type { Api, Course, LatLng } from '@orienteering/core';
import { expect, type Locator, type Page } from '@playwright/test';

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Pixels from the map's top left: the start, then five controls, all clear of its buttons. */
const TAPS = [
  [150, 520],
  [60, 400],
  [70, 240],
  [190, 170],
  [300, 250],
  [240, 390],
] as const;

/** Taps out a start and controls on a phone-sized map. */
export async function tapOutCourse(page: Page, controlCount: number): Promise<void> {
  await expect(page.getByText('tap the map to place the start')).toBeVisible();
  for (const [index, [x, y]] of TAPS.slice(0, controlCount + 1).entries()) {
    await page.getByRole('region', { name: 'Course map' }).click({ position: { x, y } });
    await expect(button(page, index === 0 ? 'Start point' : `Control ${index}`)).toBeVisible();
  }
}

export async function editPoint(
  page: Page,
  fields: Record<string, string | LatLng>,
): Promise<void> {
  await button(page, 'Edit').click();
  for (const [label, value] of Object.entries(fields)) {
    const text = typeof value === 'string' ? value : `${value.lat}, ${value.lon}`;
    await page.getByRole('dialog').getByLabel(label).fill(text);
  }
  await button(page, 'Done').click();
}

export async function latestCourse(api: Api): Promise<Course> {
  const { courses } = await api.listCourses();
  return api.getCourse({ params: { id: courses[0]!.id } });
}

export async function pickFile(
  page: Page,
  label: string,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
