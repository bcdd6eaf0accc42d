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

  it('ignores a change of date in the foreground, with no fix to go by', async () => {
    const phone = await started();
    phone.inForeground = true;
    Object.assign(phone.time, { ms: 60_000, wallErrorMs: HOUR_MS });
    expect(phone.engine.recorder.nowMs()).toBe(60_000);
  });
});
