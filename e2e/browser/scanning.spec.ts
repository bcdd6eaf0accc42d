import { encodeControlQr, type Course } from '@orienteering/core';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import QRCode from 'qrcode';
import { findChromium } from '../../scripts/lib/chromium.js';
import { expect, publishCourse, register, test } from './support/index.ts';
import { startRace } from './support/racing.ts';

const VIDEO = join(tmpdir(), `orienteering-camera-${process.pid}.y4m`);
const [WIDTH, HEIGHT, MODULE_PIXELS] = [640, 480, 7];

/** Writes a one-frame video of the first control's code. Chromium reads it as the camera opens. */
function holdUpToCamera({ id: courseId, controls: [control] }: Course): void {
  const text = encodeControlQr({ courseId, controlId: control!.id, secret: control!.qrSecret });
  const { modules } = QRCode.create(text);
  const luma = Buffer.alloc(WIDTH * HEIGHT, 235);
  const side = modules.size * MODULE_PIXELS;
  const corner = Math.floor((HEIGHT - side) / 2) * WIDTH + Math.floor((WIDTH - side) / 2);
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      const isDark = modules.get(Math.floor(y / MODULE_PIXELS), Math.floor(x / MODULE_PIXELS));
      if (isDark) luma[corner + y * WIDTH + x] = 16;
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(VIDEO, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]));
}

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO}`],
  },
});
test.afterAll(() => rmSync(VIDEO, { force: true }));

test('acceptance 8: a QR from another course gives "Wrong course" and no punch', async ({
  newAccount,
  openApp,
}) => {
  const runner = await newAccount({ plan: 'premium' });
  const event = await publishCourse(runner, { punchMethod: 'qr' });
  const other = await publishCourse(runner, { punchMethod: 'qr' });
  const courseOf = ({ courseId }: typeof event) =>
    runner.api.getCourse({ params: { id: courseId } });
  const id = await register(runner, event);
  const ownCourse = await courseOf(event);
  holdUpToCamera(await courseOf(other));
  const page = await openApp({
    as: runner,
    path: `/event/${event.id}/start`,
    context: { permissions: ['geolocation', 'camera'] },
  });
  await startRace(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Scan QR' }).click();
  await expect(page.getByRole('alert')).toContainText('Wrong course');
  await expect(page.getByRole('group', { name: 'Controls: 0/3' })).toBeVisible();
  await page.getByRole('button', { name: 'Back to the map' }).click();

  holdUpToCamera(ownCourse);
  await page.getByRole('button', { name: 'Scan QR' }).click();
  await expect(page.getByText('Control 1 punched')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Scan QR' })).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await runner.api.getRun({ params: { id } })).punches)
    .toMatchObject([{ seq: 1, method: 'qr' }]);
});
