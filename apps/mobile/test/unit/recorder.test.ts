import { cleanTrack, judgeRun, pathLengthM } from '@orienteering/core';
import { fixAt, qrTextOf, raceCourse, savedCourse, squareRun } from '@orienteering/core/testing';
import { describe, expect, it } from 'vitest';
import { createFreshnessCheck } from '../../src/services/race/freshness';
import { Phone } from '../support/phone';

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const lap = squareRun();

async function started(setup = {}) {
  const phone = new Phone();
  await phone.start(setup);
  return phone;
}

const race = (phone) => phone.engine.recorder.get().race;
const punchTimesS = (phone) => race(phone).state.punches.map(({ atMs }) => atMs / 1000);
const stored = async (phone) => (await phone.engine.localRuns.read('run')).evidence;

describe('the recorder', () => {
  it('resumes the same race, clock and punches after a kill at control 3', async () => {
    const phone = await started();
    await phone.run(lap.slice(0, 150));
    phone.relaunch();
    phone.time.ms = 170_000;
    await phone.engine.recorder.restore();

    expect(phone.engine.recorder.get().phase).toBe('racing');
    expect(phone.engine.recorder.nowMs()).toBe(170_000);
    expect(punchTimesS(phone)).toEqual([47, 97, 147]);
    await phone.run(lap.slice(170));
    expect(await phone.latestRun()).toMatchObject({ status: 'finished', elapsedS: 197 });
  });

  it('punches two controls at their own times from 120 unsorted fixes', async () => {
    const phone = await started();
    await phone.deliver(lap.slice(0, 120).reverse());
    expect(punchTimesS(phone)).toEqual([47, 97]);
    expect((await stored(phone)).fixes).toEqual(lap.slice(0, 120));
  });

  it('stores each fix and punch once when callbacks overlap or repeat', async () => {
    const phone = await started();
    const three = lap.slice(47, 50);
    await Promise.all([...three, ...three].map((fix) => phone.deliver([fix])));
    for (const fix of three) {
      phone.time.ms += 1000;
      await phone.deliver([fix]);
    }
    expect((await stored(phone)).fixes).toEqual(three);
    expect(phone.cues.filter(({ kind }) => kind === 'punch')).toHaveLength(1);
  });

  it('counts fixes from before a tap on Finish that arrive after it, and no later ones', async () => {
    const phone = await started();
    await phone.run(lap.slice(0, 140));
    phone.time.ms = 150_500;
    await phone.engine.recorder.finish();
    await phone.deliver(lap.slice(140, 155));

    expect(await phone.latestRun()).toMatchObject({ status: 'finished', elapsedS: 150 });
    expect((await stored(phone)).fixes).toEqual(lap.slice(0, 151));
  });

  it('lets an accurate fix that is ten minutes old neither enable Start nor punch', async () => {
    const phone = await started();
    const old = fixAt(-600, 200, 0);
    let monotonicMs = 0;
    const check = createFreshnessCheck({ monotonicMs: () => monotonicMs } as never);
    const isFreshAfter = (fix) => {
      check.observe(phone.stamped(fix));
      monotonicMs += 1000;
      return check.current() !== null;
    };
    expect([old, lap[0], lap[1]].map(isFreshAfter)).toEqual([false, false, true]);

    await phone.deliver([old]);
    expect(punchTimesS(phone)).toEqual([]);
  });

  it('leaves a fix 1 km off out of the drawn track and its length', async () => {
    const phone = await started();
    await phone.run([...lap.slice(0, 20), fixAt(20, 80, 1000), ...lap.slice(21, 41)]);
    const drawn = cleanTrack((await stored(phone)).fixes);
    expect(drawn).toHaveLength(40);
    expect(pathLengthM(drawn)).toBeCloseTo(160, 0);
  });

  it('makes one punch, or one message, of a scan that fires five callbacks', async () => {
    const phone = await started({ course: raceCourse({ punchMethod: 'qr' }) });
    for (const seq of [3, 1]) {
      const text = qrTextOf(savedCourse(), seq);
      await Promise.all(Array.from({ length: 5 }, () => phone.engine.recorder.scan(text)));
    }
    expect(phone.cues).toMatchObject([{ reason: 'notNext' }, { kind: 'punch', seq: 1 }]);
  });

  it('accepts a refused scan once late fixes punch the control before it', async () => {
    const course = raceCourse({ punchMethod: 'both' });
    const phone = await started({ course });
    phone.time.ms = 90_000;
    await phone.engine.recorder.scan(qrTextOf(savedCourse(), 2));
    await phone.deliver(lap.slice(0, 92));

    expect(punchTimesS(phone)).toEqual([47, 90]);
    expect(judgeRun(course, await stored(phone)).punches).toEqual(race(phone).state.punches);
  });

  it('says when storage is full, keeps earlier data, and catches up when there is room', async () => {
    const phone = await started();
    await phone.run(lap.slice(0, 60));
    phone.beforeWrite = () => {
      throw new Error('database or disk is full');
    };
    await phone.run(lap.slice(60, 110));
    expect(phone.engine.recorder.get().storageFull).toBe(true);
    expect(punchTimesS(phone)).toEqual([47, 97]);
    expect((await stored(phone)).fixes).toEqual(lap.slice(0, 60));

    phone.beforeWrite = () => {};
    await phone.run(lap.slice(110));
    expect(phone.engine.recorder.get().storageFull).toBe(false);
    expect((await stored(phone)).fixes).toEqual(lap.slice(0, 198));
  });

  it('holds the fixes that arrive while the database will not open after a kill', async () => {
    const phone = await started();
    await phone.run(lap.slice(0, 40));
    const { execAsync } = phone.sql;
    phone.sql.execAsync = () => Promise.reject(new Error('disk I/O error'));
    phone.relaunch();
    await phone.run(lap.slice(40, 60));
    expect(phone.engine.recorder.get().phase).toBe('unavailable');

    phone.sql.execAsync = execAsync;
    await phone.run(lap.slice(60));
    expect(punchTimesS(phone)).toEqual([47, 97, 147]);
    expect((await stored(phone)).fixes).toEqual(lap.slice(0, 198));
  });
});

describe('the race clock', () => {
  const shift =
    (wallErrorMs, fixErrorMs) =>
    ({ time }) =>
      Object.assign(time, { wallErrorMs, fixErrorMs });
  const whileDead = (wallErrorMs) => (phone) => {
    shift(wallErrorMs, 0)(phone);
    phone.relaunch();
  };

  describe.each(['the finish', 'a tap'])('in a race ended by %s', (ending) => {
    it.each([
      ['the date jumps an hour ahead', shift(HOUR_MS, 0)],
      ['the date jumps an hour back', shift(-HOUR_MS, 0)],
      ['the date jumps an hour ahead, and the fixes with it', shift(HOUR_MS, HOUR_MS)],
      ['the date jumps an hour back, and the fixes with it', shift(-HOUR_MS, -HOUR_MS)],
      ['the fixes switch to a clock that is ahead', shift(0, HOUR_MS)],
      ['the fixes switch to a clock that is behind', shift(0, -30_000)],
      ['the date is put forward while the app is dead', whileDead(HOUR_MS)],
      ['the date is put back while the app is dead', whileDead(-HOUR_MS)],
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

      expect(punchTimesS(phone)).toEqual([47, 97, 147]);
      expect((await phone.latestRun()).elapsedS).toBe(ending === 'a tap' ? 170 : 197);
    });
  });

  describe.each([
    ['in batches', { size: 20, sleeps: false, lateMs: [0] }],
    ['in batches, to a phone that sleeps between them', { size: 20, sleeps: true, lateMs: [0] }],
    ['at uneven delays', { size: 1, sleeps: false, lateMs: [0, 900, 0, 900, 0, 900, 0, 0, 0] }],
  ])('with fixes that come %s', (_, { size, sleeps, lateMs }) => {
    it.each([
      ['the date is put back 10 s', shift(-10_000, 0)],
      ['the date is put back an hour', shift(-HOUR_MS, 0)],
      ['the date is put forward an hour', shift(HOUR_MS, 0)],
      ['the date is put back 10 s while the app is dead', whileDead(-10_000)],
      ['the date is put back an hour while the app is dead', whileDead(-HOUR_MS)],
      ['the fixes switch to a clock that is an hour ahead', shift(0, HOUR_MS)],
    ])('loses no fix and keeps the time when %s', async (_, mishap) => {
      const phone = await started();
      await phone.run(lap.slice(0, 45));
      mishap(phone);
      for (let from = 45, turn = 0; from < lap.length; from += size) {
        const batch = lap.slice(from, from + size);
        if (sleeps) phone.time.sleptMs += batch.length * 1000 - 100;
        phone.time.ms = batch.at(-1)!.atMs + lateMs[turn++ % lateMs.length]!;
        await phone.deliver(batch);
      }

      expect(punchTimesS(phone)).toEqual([47, 97, 147]);
      expect((await stored(phone)).fixes).toEqual(lap.slice(0, 198));
    });
  });

  it('keeps the time when every fix is years off', async () => {
    const phone = new Phone();
    phone.time.fixErrorMs = -19 * YEAR_MS;
    await phone.start();
    await phone.run(lap);
    expect(await phone.latestRun()).toMatchObject({ status: 'finished', elapsedS: 197 });
  });

  it('counts the time that a locked phone sleeps, between fixes and through a gap', async () => {
    const phone = await started();
    for (const fix of [...lap.slice(0, 60), ...lap.slice(90, 171)]) {
      phone.time.sleptMs = 0.9 * fix.atMs;
      await phone.deliver([fix]);
    }
    await phone.engine.recorder.finish();
    expect(await phone.latestRun()).toMatchObject({ status: 'finished', elapsedS: 170 });
  });

  it.each([1200, 1900, 3000, 8000])(
    'keeps the time through sleep and a kill when each fix comes %i ms late',
    async (lateMs) => {
      const phone = await started();
      for (const fix of lap.slice(0, 171)) {
        Object.assign(phone.time, { ms: fix.atMs + lateMs, sleptMs: 0.9 * fix.atMs });
        if (fix === lap[120]) phone.relaunch();
        await phone.deliver([fix]);
      }
      expect(punchTimesS(phone)).toEqual([47, 97, 147]);
      expect(phone.engine.recorder.nowMs()).toBe(170_000 + lateMs);
    },
  );

  it.each([
    ['locked', shift(5000, 0)],
    ['dead', whileDead(5000)],
  ])('corrects a date put forward 5 s while %s, once on screen', async (_, mishap) => {
    const phone = await started();
    await phone.run(lap.slice(0, 80));
    mishap(phone);
    await phone.run(lap.slice(80, 100));
    phone.awakeSinceMs = phone.monotonicMs();
    await phone.run(lap.slice(100, 101));
    expect(phone.engine.recorder.nowMs()).toBe(100_000);
  });

  it('ignores a change of date in the foreground, with no fix to go by', async () => {
    const phone = await started();
    phone.awakeSinceMs = 0;
    Object.assign(phone.time, { ms: 60_000, wallErrorMs: HOUR_MS });
    expect(phone.engine.recorder.nowMs()).toBe(60_000);
  });
});
