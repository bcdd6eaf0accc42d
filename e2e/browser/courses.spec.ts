import { mapToKmz } from '@orienteering/core/formats';
import { at, qrTextOf, squareDraft } from '@orienteering/core/testing';
import type { Route } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { redKmz } from '../../apps/server/test/support/maps.ts';
import { button, latestCourse, openTab, pickFile, tapOutCourse } from './support/editing.ts';
import { expect, expectAccessible, test } from './support/index.ts';
import { resultCard } from './support/racing.ts';

function courseFile(): string {
  const places = { S1: at(0, 0), 31: at(200, 0), 32: at(200, 200), A: at(0, 200), F1: at(20, 0) };
  const controls = Object.entries(places).map(
    ([id, { lat, lon }]) =>
      `<Control><Id>${id}</Id><Position lat="${lat}" lng="${lon}"/></Control>`,
  );
  const visit = (type: string, id: string) =>
    `<CourseControl type="${type}"><Control>${id}</Control></CourseControl>`;
  const course = (name: string, ...ids: string[]) =>
    `<Course><Name>${name}</Name>${visit('Start', 'S1')}${ids.map((id) => visit('Control', id)).join('')}${visit('Finish', 'F1')}</Course>`;
  const courses = [
    course('Long', '31', '32', 'A', '31'),
    course('Short', '31', '32'),
    course('Spare', '32'),
  ];
  return `<CourseData iofVersion="3.0"><RaceCourseData>${controls.join('')}${courses.join('')}</RaceCourseData></CourseData>`;
}

async function scan(picture: Uint8Array): Promise<string | undefined> {
  // Left alone, the decoder would fetch itself from a CDN.
  const wasm = await readFile(
    createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });
  return (await readBarcodes(picture))[0]?.text;
}

test('acceptance 2: a second course on the free plan opens Upgrade', async ({ newPerson }) => {
  const { page, api } = await newPerson({ path: '/my-courses' });
  await button(page, 'Create course').click();
  await tapOutCourse(page, 1);
  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Actions for Course 1')).toBeVisible();

  await button(page, 'Create course').click();
  await expect(page).toHaveURL(/\/upgrade/);
  await expect(button(page, /^Subscribe/)).toBeVisible();
  expect((await api.listCourses()).courses).toHaveLength(1);
});

test('a premium type opens Upgrade, and the work is there afterwards', async ({ newPerson }) => {
  const { page, api } = await newPerson({ path: '/course' });
  await tapOutCourse(page, 2);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Free order' }).click();
  await button(page, /^Subscribe/).click();
  await page.getByRole('radio', { name: 'Free order' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Saved')).toBeVisible();
  expect((await api.listCourses()).courses).toMatchObject([{ type: 'freeOrder', controlCount: 2 }]);
});

test('an upgrade imports a whole file with one map, and two events share a window', async ({
  newPerson,
}) => {
  const { page, api } = await newPerson({ path: '/my-courses' });
  await button(page, 'Import a file').click();
  await pickFile(
    page,
    'Choose a file',
    'grid.xml',
    courseFile().replaceAll(/<Position [^>]+>/g, ''),
  );
  await expect(page.getByRole('alert')).toContainText(/latitude/i);

  await pickFile(page, 'Choose a file', 'club.xml', courseFile());
  await expect(page.getByText('About this file')).toBeVisible();
  await expect(button(page, 'Import 1 course')).toBeVisible();
  await button(page, 'See Premium').click();
  await button(page, /^Subscribe/).click();
  await expect(button(page, 'Import 3 courses')).toBeVisible();
  await page.getByRole('checkbox', { name: /Spare/ }).click();
  await page.getByRole('radio', { name: 'GPS or QR' }).click();
  await button(page, 'Change the name or type of Short').click();
  await page.getByRole('radio', { name: 'Scatter' }).click();
  await button(page, 'Done').click();
  await pickFile(page, 'Upload a KMZ map', 'empty.kmz', mapToKmz([]));
  await expect(page.getByText('This KMZ holds no map image')).toBeVisible();
  await pickFile(page, 'Upload a KMZ map', 'club.kmz', await redKmz());
  await expect(page.getByRole('radio', { name: /club.*Added/ })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Import 2 courses').click();

  await expect(button(page, /^Short.*Scatter · 2 controls/)).toBeVisible();
  const tile = page.waitForResponse(
    (reply) => reply.url().includes('/tiles/') && reply.status() === 200,
  );
  await button(page, /^Long.*Standard · 4 controls/).click();
  await tile;
  const [{ courses }, { maps }] = await Promise.all([api.listCourses(), api.listMaps()]);
  const imported = await Promise.all(courses.map(({ id }) => api.getCourse({ params: { id } })));
  const { id } = maps.find(({ status }) => status === 'ready')!;
  const shared = { mapId: id, punchMethod: 'both' };
  expect(imported).toMatchObject([shared, shared]);

  await button(page, 'Back').click();
  for (const [name, window] of [
    ['Long', 'Tomorrow'],
    ['Short', 'Same as Long'],
  ]) {
    await button(page, `Actions for ${name}`).click();
    await button(page, 'Publish').click();
    await page.getByRole('radio', { name: window }).click();
    await button(page, 'Publish').click();
    await expect(page.getByText('Event code')).toBeVisible();
    await button(page, 'Back').click();
  }
  const [long, short] = (await api.listEvents()).events;
  expect(short).toMatchObject({ name: 'Short', opensAt: long!.opensAt, closesAt: long!.closesAt });
  await button(page, 'Actions for Short').click();
  await button(page, 'Manage event').click();
  await expect(page.getByText(short!.code, { exact: true })).toBeVisible();
});

test('a test run of several track chunks has its summary, and locks nothing', async ({
  newAccount,
  openApp,
}) => {
  const owner = await newAccount({ plan: 'premium' });
  const body = squareDraft({ type: 'rogaining', timeLimitMin: 60, penaltyPerMin: 1 });
  const { id } = await owner.api.createCourse({ body });
  const page = await openApp({ as: owner, path: `/course/${id}` });
  await openTab(page, 'Controls');
  await button(page, 'More points for control 102').click();
  await button(page, 'More actions').click();
  await button(page, 'Test run').click();
  await button(page, 'Try it with a simulated runner').click();
  await expect(resultCard(page)).toContainText(/40\s*points/i, { timeout: 60_000 });
  expect(await latestCourse(owner.api)).toMatchObject({ status: 'draft', locked: false });
});

test('courses are searched, duplicated, archived, restored and deleted', async ({
  newAccount,
  openApp,
}) => {
  const owner = await newAccount({ plan: 'premium' });
  const names = ['Skärgård', ...Array.from({ length: 30 }, (_, index) => `Park ${index}`)];
  await owner.api.importCourses({ body: { courses: names.map((name) => squareDraft({ name })) } });
  const page = await openApp({ as: owner, path: '/my-courses' });
  const rows = button(page, /^Actions for/);
  async function choose(name: string, action: string): Promise<void> {
    await button(page, `Actions for ${name}`).click();
    await button(page, action).click();
  }

  await page.getByLabel('Search your courses').fill('SKARG');
  await expect(rows).toHaveCount(1);
  await expectAccessible(page);
  await choose('Skärgård', 'Duplicate');
  await expect(rows).toHaveCount(2);
  await choose('Skärgård', 'Archive');
  await expect(rows).toHaveCount(1);
  await page.getByRole('radio', { name: 'Archived' }).click();
  await choose('Skärgård', 'Restore');
  await expect(rows).toHaveCount(2);
  await choose('Skärgård (copy)', 'Delete');
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(rows).toHaveCount(1);
  expect(await latestCourse(owner.api)).toMatchObject({ name: 'Skärgård', status: 'draft' });
});

test('a double click, Back and a lost reply each do one thing', async ({ newAccount, openApp }) => {
  const owner = await newAccount({ plan: 'premium' });
  await owner.api.createCourse({ body: squareDraft() });
  const page = await openApp({ as: owner, path: '/my-courses' });
  const rows = button(page, /^Actions for/);
  async function duplicate(): Promise<void> {
    await button(page, 'Actions for Square').dblclick();
    await button(page, 'Duplicate').click();
  }

  await page.route('**/duplicate', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await duplicate();
  await expect(page.getByRole('alert')).toContainText('Cannot reach the server');
  await duplicate();
  await expect(rows).toHaveCount(2);
  await duplicate();
  await expect(rows).toHaveCount(3);

  // The form's Publish appears just where the editor's was.
  await button(page, /^Square Standard/).click();
  await button(page, 'Publish').click();
  await expect(page.getByLabel('Event name')).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await page.goBack();

  await button(page, 'More actions').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(rows).toHaveCount(3);
  expect((await owner.api.listEvents()).events).toEqual([]);
});

test('a map that fails to upload after its sheet is closed is named', async ({ newPerson }) => {
  const { page } = await newPerson({ path: '/course' });
  const upload = new Promise<Route>((hold) => {
    void page.route(
      (url) => url.pathname.endsWith('/maps'),
      (route) => (route.request().method() === 'POST' ? hold(route) : route.continue()),
    );
  });
  await button(page, /your map$/)
    .first()
    .click();
  await pickFile(page, 'Upload a KMZ map', 'club.kmz', await redKmz());
  const held = await upload;
  await button(page, 'Close').click();
  await held.abort();
  await expect(page.getByRole('alert')).toContainText('club.kmz was not uploaded. Cannot reach');
});

test('a QR code downloads as a picture, and the sheet prints them all', async ({
  newAccount,
  openApp,
}) => {
  const owner = await newAccount();
  const { id } = await owner.api.createCourse({ body: squareDraft({ name: '<i>Square</i>' }) });
  const page = await openApp({ as: owner, path: `/course/${id}/qr` });
  await expect(page.getByText('This course punches by GPS only')).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await button(page, 'Share code 102').click();
  const picture = await readFile(await (await download).path());
  expect(await scan(picture)).toBe(qrTextOf(await latestCourse(owner.api), 2));

  await button(page, 'Print all 3 codes').click();
  const cards = page.frameLocator('#print-frame').locator('figure');
  await expect(cards).toHaveText([1, 2, 3].map((seq) => `10${seq}<i>Square</i>Control ${seq}`));
  const printed = await cards
    .last()
    .locator('svg')
    .evaluate((svg) => new XMLSerializer().serializeToString(svg));
  const onPaper = await sharp(Buffer.from(printed), { density: 400 })
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
  expect(await scan(onPaper)).toBe(qrTextOf(await latestCourse(owner.api), 3));
});
