import { distanceM, parseCoordinates, type LatLng } from '@orienteering/core';
import { readCourseFile } from '@orienteering/core/formats';
import { at, squareDraft } from '@orienteering/core/testing';
import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { button, editPoint, latestCourse, openTab, tapOutCourse } from './support/editing.ts';
import { expect, expectAccessible, test } from './support/index.ts';

async function drag(page: Page, target: Locator, right: number, down: number): Promise<void> {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 10 });
  await page.mouse.up();
}

/** The map glides to a new place, so the start is placed until it lands there. */
async function expectCrossNear(page: Page, place: LatLng, withinM: number): Promise<void> {
  await expect(async () => {
    await button(page, 'Place at the cross').click();
    await button(page, /^Start(?! point)/).click();
    await button(page, 'Edit').click();
    const start = parseCoordinates(await page.getByLabel('Latitude').inputValue())!;
    await button(page, 'Close').click();
    await button(page, 'Undo').click();
    expect(distanceM(start, place)).toBeLessThan(withinM);
  }).toPass();
}

const rowsOf = (page: Page): Locator => page.getByText(/^Code \d{3}$/);
const codes = (...list: (number | string)[]): string[] => list.map((code) => `Code ${code}`);

test('a course is shaped by pointer and by form, undone, saved and exported', async ({
  newPerson,
}) => {
  const { page, api } = await newPerson({ path: '/course' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Place the start on the map.');
  await openTab(page, 'Map');
  await tapOutCourse(page, 4);
  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeVisible();
  const first = await latestCourse(api);

  await button(page, 'Control 1').click();
  await button(page, 'Revisit').click();
  await drag(page, button(page, /^Control 1\b/), 50, 0);
  await button(page, 'Control 2').click();
  await editPoint(page, { Code: '103' });
  await expect(page.getByText('Code 103 is already used at another place.')).toBeVisible();
  await page.getByRole('dialog').getByLabel('Code').fill('31');
  await button(page, 'Done').click();
  await button(page, 'Control 3').click();
  await button(page, 'Insert').click();
  await button(page, 'Place at the cross').click();

  await openTab(page, 'Controls');
  await button(page, 'Move control 2 earlier').click();
  await expect(rowsOf(page)).toHaveText(codes('031', 101, 105, 103, 104, 101));
  await drag(page, button(page, /Code 105/), -125, 0);
  await expect(rowsOf(page)).toHaveText(codes('031', 101, 103, 104, 101));
  await button(page, 'Delete control 3').click();
  await page.keyboard.press('Control+z');
  await button(page, 'Undo').click();
  await button(page, 'Redo').click();
  await expect(rowsOf(page)).toHaveText(codes('031', 101, 103, 104, 101));
  await expectAccessible(page);

  await openTab(page, 'Settings');
  await page.getByLabel('Punch radius').fill('4');
  await expectAccessible(page);
  await openTab(page, 'Map');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a whole number from 5 to 50.')).toBeVisible();
  await page.getByLabel('Punch radius').fill('10');
  await expect(page.getByText(/Phones err by 5 to 12\sm/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeVisible();

  const { controls, punchRadiusM } = await latestCourse(api);
  expect(punchRadiusM).toBe(10);
  expect(controls.map(({ qrSecret }) => qrSecret)).toEqual(
    [1, 0, 2, 3, 0].map((index) => first.controls[index]!.qrSecret),
  );
  expect(distanceM(controls[1]!, first.controls[0]!)).toBeGreaterThan(20);
  expect(distanceM(controls[1]!, controls[4]!)).toBe(0);

  const download = page.waitForEvent('download');
  await button(page, 'More actions').click();
  await button(page, 'Export as IOF XML').click();
  const [exported] = readCourseFile(await readFile(await (await download).path())).courses;
  expect(exported!.controls.map(({ code }) => code)).toEqual(['031', '101', '103', '104', '101']);
});

test('a course is placed with no pointer on the map, by search, position and coordinates', async ({
  newPerson,
}) => {
  const context = { viewport: { width: 1280, height: 800 } };
  const { page, api } = await newPerson({ path: '/course', context });
  await button(page, 'Add your map').click();
  await expect(page.getByText(/This server has no background map/)).toBeVisible();
  await button(page, 'Done').click();

  await page.getByLabel('Search a town').fill('vasteras');
  await expect(page.getByText(/GeoNames/)).toBeVisible();
  await button(page, /^Västerås/)
    .first()
    .click();
  await expectCrossNear(page, { lat: 59.61, lon: 16.55 }, 3000);
  await button(page, 'Go to my position').click();
  await expectCrossNear(page, at(0, 0), 10);

  await button(page, 'Place at the cross').click();
  await button(page, /^Start(?! point)/).click();
  await editPoint(page, { Latitude: at(0, 0) });
  await button(page, 'Place at the cross').click();
  await button(page, /Code 101/).click();
  await editPoint(page, { Latitude: at(200, 0) });
  await button(page, /^Finish.+At the start/).click();
  await editPoint(page, { Latitude: at(200, 10) });
  await expect(page.getByText('Inside the finish circle.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeVisible();
  expect(await latestCourse(api)).toMatchObject({
    start: at(0, 0),
    finish: at(200, 10),
    controls: [at(200, 0)],
  });
});

test('unsaved work comes back after a failed save and a reload', async ({ newPerson }) => {
  const { page, api } = await newPerson({ path: '/course' });
  await tapOutCourse(page, 2);
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByText(/Your changes are kept on this device/)).toBeVisible();
  await page.context().setOffline(false);

  await page.goto('/my-courses');
  await button(page, 'Carry on with it').click();
  await expect(page.getByText('Your unsaved changes are back.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Save and leave').click();
  await expect(button(page, /^Course 1.*2 controls/)).toBeVisible();
  await expect(button(page, 'Carry on with it')).toBeHidden();
  expect((await api.listCourses()).courses).toHaveLength(1);
});

test('a save over a newer version can replace it, give way or become a copy', async ({
  newAccount,
  openApp,
}) => {
  const owner = await newAccount({ plan: 'premium' });
  const { api } = owner;
  const params = { id: (await api.createCourse({ body: squareDraft() })).id };
  const page = await openApp({ as: owner, path: `/course/${params.id}` });
  const radius = page.getByLabel('Punch radius');

  async function clash(mineM: number, theirsM: number, choice: string): Promise<void> {
    await radius.fill(String(mineM));
    await api.updateCourse({
      params,
      body: { ...(await api.getCourse({ params })), punchRadiusM: theirsM },
    });
    await button(page, 'Save').click();
    await button(page, choice).click();
    await expect(button(page, 'Saved')).toBeVisible();
  }

  await openTab(page, 'Settings');
  await clash(20, 21, 'Replace it with mine');
  expect((await api.getCourse({ params })).punchRadiusM).toBe(20);
  await clash(30, 31, 'Use the newer version');
  await expect(radius).toHaveValue('31');
  await clash(40, 41, 'Keep both: save mine as a copy');
  await expect(page.getByRole('heading', { name: 'Square (copy)' })).toBeVisible();
  expect(await latestCourse(api)).toMatchObject({ name: 'Square (copy)', punchRadiusM: 40 });
  expect((await api.getCourse({ params })).punchRadiusM).toBe(41);
});
