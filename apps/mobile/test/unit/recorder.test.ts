import { cleanTrack, judgeRun, pathLengthM } from '@orienteering/core';
import { fixAt, qrTextOf, raceCourse, savedCourse, squareRun } from '@orienteering/core/testing';
import { describe, expect, it } from 'vitest';
import { createFreshnessCheck } from '../../src/services/race/freshness';
import { started } from '../support/phone';

const lap = squareRun();

describe('the recorder', () => {
  it('resumes the same race, clock and punches after a kill at control 3', async () => {
    const phone = await started();
    await phone.run(lap.slice(0, 150));
    phone.relaunch();
    phone.time.ms = 170_000;
    await phone.engine.recorder.restore();

    expect(phone.engine.recorder.get().phase).toBe('racing');
    expect(phone.engine.recorder.nowMs()).toBe(170_000);
    expect(phone.punchTimesS()).toEqual([47, 97, 147]);
    await phone.run(lap.slice(170));
    expect(await phone.latestRun()).toMatchObject({ status: 'finished', elapsedS: 197 });
  });

  it('punches two controls at their own times from 120 unsorted fixes', async () => {
    const phone = await started();
    await phone.deliver(lap.slice(0, 120).reverse());
    expect(phone.punchTimesS()).toEqual([47, 97]);
    expect((await phone.stored()).fixes).toEqual(lap.slice(0, 120));
  });

  it('stores each fix and punch once when callbacks overlap or repeat', async () => {
    const phone = await started();
    const three = lap.slice(47, 50);
    await Promise.all([...three, ...three].map((fix) => phone.deliver([fix])));
    for (const fix of three) {
      phone.time.ms += 1000;
      await phone.deliver([fix]);
    }
    expect((await phone.stored()).fixes).toEqual(three);
    expect(phone.cues.filter(({ kind }) => kind === 'punch')).toHaveLength(1);
  });

  it('counts fixes from before a tap on Finish that arrive after it, and no later ones', async () => {
    const phone = await started();
    await phone.run(lap.slice(0, 140));
    phone.time.ms = 150_500;
    await phone.engine.recorder.finish();
    await phone.deliver(lap.slice(140, 155));

    expect(await phone.latestRun()).toMatchObject({ status: 'finished', elapsedS: 150 });
    expect((await phone.stored()).fixes).toEqual(lap.slice(0, 151));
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
    expect(phone.punchTimesS()).toEqual([]);
  });

  it('leaves a fix 1 km off out of the drawn track and its length', async () => {
    const phone = await started();
    await phone.run([...lap.slice(0, 20), fixAt(20, 80, 1000), ...lap.slice(21, 41)]);
    const drawn = cleanTrack((await phone.stored()).fixes);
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

    expect(phone.punchTimesS()).toEqual([47, 90]);
    expect(judgeRun(course, await phone.stored()).punches).toEqual(
      phone.engine.recorder.get().race!.state.punches,
    );
  });

  it('says when storage is full, keeps earlier data, and catches up when there is room', async () => {
    const phone = await started();
    await phone.run(lap.slice(0, 60));
    phone.beforeWrite = () => {
      throw new Error('database or disk is full');
    };
    await phone.run(lap.slice(60, 110));
    expect(phone.engine.recorder.get().storageFull).toBe(true);
    expect(phone.punchTimesS()).toEqual([47, 97]);
    expect((await phone.stored()).fixes).toEqual(lap.slice(0, 60));

    phone.beforeWrite = () => {};
    await phone.run(lap.slice(110));
    expect(phone.engine.recorder.get().storageFull).toBe(false);
    expect((await phone.stored()).fixes).toEqual(lap.slice(0, 198));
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
    expect(phone.punchTimesS()).toEqual([47, 97, 147]);
    expect((await phone.stored()).fixes).toEqual(lap.slice(0, 198));
  });
});
