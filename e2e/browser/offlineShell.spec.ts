import type { Page } from '@playwright/test';
import { redKmz, whenTiled } from '../../apps/server/test/support/maps.ts';
import { expect, publishCourse, register, test } from './support/index.ts';

function showsRedMap(page: Page): Promise<boolean> {
  return page.evaluate(() =>
    [...document.querySelectorAll('canvas')].some((tile) => {
      const { data } = tile.getContext('2d')!.getImageData(0, 0, tile.width, tile.height);
      return data.some((red, at) => at % 4 === 0 && red > 240 && data[at + 1]! < 20);
    }),
  );
}

test('after one visit, the app and a saved map open with no network', async ({
  newAccount,
  openApp,
}) => {
  const account = await newAccount();
  const { id: mapId } = await account.api.uploadMap({ name: 'Red', bytes: await redKmz() });
  await whenTiled(account.api, mapId);
  const event = await publishCourse(account, { mapId });
  await register(account, event);

  const page = await openApp({ as: account, path: `/event/${event.id}/start` });
  await expect(page.getByText(/Course and map saved/)).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);

  await page.goto(`/event/${event.id}`);
  await expect.poll(() => showsRedMap(page)).toBe(true);
  const statusOf = (path: string) =>
    page.evaluate(
      (url) =>
        fetch(url).then(
          ({ status }) => status,
          () => 'unreachable',
        ),
      path,
    );
  expect(await statusOf('/zxing_reader.wasm')).toBe(200);
  expect(await statusOf('/info')).toBe('unreachable');
});
