import { describe, expect, test } from 'vitest';
import { fix, play, rogaining, scatter, square, tap } from './play.ts';

const allControls = [fix(60, 200, 0), fix(120, 200, 200), fix(180, 0, 200)];
const homeEarly = [fix(60, 200, 0), fix(120, 0, 0)];

describe('the finish', () => {
  test('ends a complete course, rounds the time down and lets nothing count afterwards', () => {
    const race = play(square, ...allControls, fix(240.9, 0, 0), tap('quit', 250));
    expect(race).toMatchObject({ status: 'finished', elapsedS: 240, points: null });
  });

  test('ignores a runner who waits at a shared start', () => {
    expect(play(square, fix(0, 0, 0), fix(400, 0, 0))).toMatchObject({
      status: 'running',
      cues: [],
    });
  });

  test('ignores a spike onto it', () => {
    expect(play(square, ...allControls, fix(181, 0, 0)).status).toBe('running');
  });

  test('signals once when controls are missing, and ends at the arrival after 300 s', () => {
    const waiting = play(square, ...homeEarly, fix(419, 0, 0));
    expect(waiting.status).toBe('running');
    expect(waiting.secondsOf('atFinishEarly')).toEqual([120]);
    expect(play(square, ...homeEarly, fix(420, 0, 0))).toMatchObject({
      status: 'mispunch',
      elapsedS: 120,
    });
  });

  test('is disarmed by Keep going', () => {
    const race = play(
      square,
      ...homeEarly,
      tap('keepGoing', 125),
      fix(130, 0, 0),
      fix(500, 0, 0),
      tap('finish', 510),
    );
    expect(race.elapsedS).toBe(510);
  });

  test('keeps the arrival of a runner who walks off only in a rogaining', () => {
    const walksOff = [...homeEarly, fix(200, -100, 0), tap('finish', 300)];
    expect(play(square, ...walksOff).elapsedS).toBe(300);
    expect(play(rogaining, ...walksOff).elapsedS).toBe(120);
  });

  test('comes by itself after 48 hours', () => {
    const limitS = 48 * 3600;
    expect(play(square, fix(limitS, 100, 0)).status).toBe('running');
    expect(play(square, fix(limitS + 60, 200, 0))).toMatchObject({
      status: 'mispunch',
      elapsedS: limitS,
      punched: [],
    });
  });
});

describe('scoring', () => {
  test.each([
    [600, 10],
    [601, 7],
    [660, 7],
    [661, 4],
    [1200, 0],
  ])('a 10-minute rogaining ended at %i s scores %i', (seconds, points) => {
    expect(play(rogaining, fix(60, 200, 0), fix(seconds, 0, 0))).toMatchObject({
      status: 'finished',
      points,
    });
  });

  test('a scatter course needs only its required count', () => {
    expect(play(scatter, ...allControls.slice(1), fix(240, 0, 0)).status).toBe('finished');
    expect(play(scatter, ...homeEarly, tap('finish', 130)).status).toBe('mispunch');
  });

  test('a runner who quits has no time or points', () => {
    expect(play(rogaining, ...homeEarly, tap('quit', 130))).toMatchObject({
      status: 'dnf',
      elapsedS: null,
      points: null,
    });
  });
});

describe('coaching', () => {
  const offLineAt = (...seconds: number[]) => seconds.map((second) => fix(second, 100, -90));

  test('“off line” comes after 15 s over 80 m out, and at most once a minute', () => {
    expect(play(square, ...offLineAt(30, 44, 45, 104, 105)).secondsOf('offLine')).toEqual([
      45, 105,
    ]);
  });

  test('one fix near the leg restarts the 15 s', () => {
    const race = play(square, ...offLineAt(30), fix(40, 100, -70), ...offLineAt(45, 59, 60));
    expect(race.secondsOf('offLine')).toEqual([60]);
  });

  test('halfway is half the controls, or half a rogaining’s time', () => {
    expect(play(square, ...allControls).secondsOf('halfway')).toEqual([120]);
    expect(play(rogaining, ...offLineAt(299, 300, 301)).secondsOf('halfway')).toEqual([300]);
  });

  test('a punch is called by number on a standard course, and by code on the others', () => {
    expect(play(square, fix(60, 200, 0)).cues[0]).toMatchObject({ label: '1' });
    expect(play(scatter, fix(60, 200, 0)).cues[0]).toMatchObject({ label: '101' });
  });
});
