import { squareRun } from '@orienteering/core/testing';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Phone, started } from '../support/phone';

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const lap = squareRun();

const shift =
  (wallErrorMs, fixErrorMs = 0) =>
  ({ time }) =>
    Object.assign(time, { wallErrorMs, fixErrorMs });
const whileDead = (mishap) => (phone) => {
  mishap(phone);
  phone.relaunch();
};
const whileOff = (mishap) => (phone) => {
  mishap(phone);
  phone.reboot();
};

describe.each(['the finish', 'a tap'])('in a race ended by %s', (ending) => {
  it.each([
    ['the date jumps an hour ahead', shift(HOUR_MS)],
    ['the date jumps an hour back', shift(-HOUR_MS)],
    ['the date jumps an hour ahead, and the fixes with it', shift(HOUR_MS, HOUR_MS)],
    ['the date jumps a minute ahead, and the fixes with it', shift(60_000, 60_000)],
    ['the date jumps an hour back, and the fixes with it', shift(-HOUR_MS, -HOUR_MS)],
    ['the fixes switch to a clock that is ahead', shift(0, HOUR_MS)],
    ['the fixes switch to a clock that is behind', shift(0, -30_000)],
    ['the date is put forward while the app is dead', whileDead(shift(HOUR_MS))],
    ['the date is put back while the app is dead', whileDead(shift(-HOUR_MS))],
    ['date and fixes are put forward while the app is dead', whileDead(shift(HOUR_MS, HOUR_MS))],
    ['date and fixes are put back while the app is dead', whileDead(shift(-HOUR_MS, -HOUR_MS))],
    ['the date is put forward while the phone is off', whileOff(shift(HOUR_MS))],
    ['the date is put back while the phone is off', whileOff(shift(-HOUR_MS))],
    [
      'one fix is dated next year',
      (phone) => phone.engine.recorder.receive([phone.stamped({ ...lap[100], atMs: YEAR_MS })]),
    ],
  ])('keeps the time when %s', async (_, mishap) => {
    const phone = await started();
    await phone.run(lap.slice(0, 80));
    await mishap(phone);
    await phone.run(lap.slice(80, ending === 'a tap' ? 171 : undefined));
    await phone.engine.recorder.finish();

    expect(phone.punchTimesS()).toEqual([47, 97, 147]);
    expect((await phone.latestRun()).elapsedS).toBe(ending === 'a tap' ? 170 : 197);
  });
});

describe.each([
  ['in batches', { size: 20, lateMs: [0] }],
  ['at uneven delays', { size: 1, lateMs: [0, 900, 0, 900, 0, 900, 0, 0, 0] }],
])('with fixes that come %s', (_, { size, lateMs }) => {
  it.each([
    ['the date is put back 10 s while the phone is off', whileOff(shift(-10_000))],
    ['the date is put back an hour while the phone is off', whileOff(shift(-HOUR_MS))],
    ['the fixes switch to a clock that is an hour ahead', shift(0, HOUR_MS)],
  ])('loses no fix and keeps the time when %s', async (_, mishap) => {
    const phone = await started();
    await phone.run(lap.slice(0, 45));
    mishap(phone);
    for (let from = 45, turn = 0; from < lap.length; from += size) {
      const batch = lap.slice(from, from + size);
      phone.time.ms = batch.at(-1)!.atMs + lateMs[turn++ % lateMs.length]!;
      await phone.deliver(batch);
    }

    expect(phone.punchTimesS()).toEqual([47, 97, 147]);
    expect((await phone.stored()).fixes).toEqual(lap.slice(0, 198));
  });
});

it('records the same race whenever the date changes, by however much', async () => {
  const mishaps = fc.record({
    atS: fc.integer({ min: 1, max: 160 }),
    byS: fc.oneof(fc.integer({ min: 3, max: 40 }), fc.integer({ min: 3, max: 7 * 86_400 })),
    sign: fc.constantFrom(1, -1),
    fixesCarryDate: fc.boolean(),
    isKilled: fc.boolean(),
    noSignalS: fc.oneof(fc.constant(0), fc.nat(30)),
    batchSize: fc.constantFrom(1, 5, 20),
    lateMs: fc.nat(900),
  });
  const race = fc.asyncProperty(mishaps, async ({ atS, noSignalS, batchSize, ...mishap }) => {
    const changeMs = mishap.sign * mishap.byS * 1000;
    const fixes = lap.slice(0, 195).filter((_, at) => at < atS || at >= atS + noSignalS);
    const phone = await started();
    const batch = [];
    for (const [index, fix] of fixes.entries()) {
      if (index === atS) {
        shift(changeMs, mishap.fixesCarryDate ? changeMs : 0)(phone);
        if (mishap.isKilled) phone.relaunch();
      }
      phone.time.ms = fix.atMs + mishap.lateMs;
      const signalEnds = fixes[index + 1]?.atMs !== fix.atMs + 1000;
      if (batch.push(phone.stamped(fix)) === batchSize || signalEnds) {
        await phone.engine.recorder.receive(batch.splice(0));
      }
    }

    expect(phone.engine.recorder.nowMs()).toBe(phone.time.ms);
    expect((await phone.stored()).fixes).toEqual(fixes);
    phone.close();
  });
  await fc.assert(race, { seed: 7, numRuns: 200 });
});

it('is not misled by a fix that is made before a change of date and arrives after it', async () => {
  const phone = await started();
  await phone.run(lap.slice(0, 60));
  const straggler = phone.stamped(lap[60]);
  Object.assign(phone.time, { ms: 60_500, wallErrorMs: -20_000, fixErrorMs: -20_000 });
  await phone.engine.recorder.receive([straggler]);
  phone.relaunch();
  await phone.run(lap.slice(90));
  expect(phone.punchTimesS()).toEqual([47, 97, 147]);
});

it('keeps the time when every fix is years off', async () => {
  const phone = new Phone();
  phone.time.fixErrorMs = -19 * YEAR_MS;
  await phone.start();
  await phone.run(lap);
  expect(await phone.latestRun()).toMatchObject({ status: 'finished', elapsedS: 197 });
});

describe.each(['relaunch', 'reboot'])('through a %s', (restart) => {
  it.each([1200, 1900, 3000, 8000])('keeps the time when fixes come %i ms late', async (lateMs) => {
    const phone = await started();
    for (const fix of lap.slice(0, 171)) {
      phone.time.ms = fix.atMs + lateMs;
      if (fix === lap[120]) phone[restart]();
      await phone.deliver([fix]);
    }
    expect(phone.punchTimesS()).toEqual([47, 97, 147]);
    expect(phone.engine.recorder.nowMs()).toBe(170_000 + lateMs);
  });
});

it('counts the time that a phone was off, though it has now been on for longer than before', async () => {
  const phone = new Phone();
  phone.bootedAtMs = -60_000;
  await phone.start();
  await phone.run(lap.slice(0, 80));
  phone.time.ms = 300_000;
  phone.reboot();
  phone.time.ms = HOUR_MS;
  await phone.engine.recorder.restore();
  expect(phone.engine.recorder.nowMs()).toBe(HOUR_MS);
});

it.each([HOUR_MS, -HOUR_MS])('ignores a date moved by %i ms, with no fix to go by', async (ms) => {
  const phone = await started();
  phone.time.ms = 60_000;
  whileDead(shift(ms))(phone);
  await phone.engine.recorder.finish();
  expect((await phone.latestRun()).elapsedS).toBe(60);
});
