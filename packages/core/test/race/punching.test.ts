import { describe, expect, test } from 'vitest';
import { toRaceCourse, toStoredPrecision, type RaceInput } from '../../src/index.ts';
import { at, controlsAt, fixAt, qrTextOf, raceCourse, savedCourse } from '../support/index.ts';
import { fix, play, scatter, square } from './play.ts';

describe('fixes', () => {
  test.each([
    ['no latitude', { lat: NaN }],
    ['a longitude out of range', { lon: 181 }],
    ['unknown accuracy', { accuracyM: null }],
    ['negative accuracy', { accuracyM: -1 }],
    ['accuracy over 50 m', { accuracyM: 50.1 }],
    ['the time of the last one', { atMs: 10_000 }],
  ])('a fix with %s changes nothing', (_, flaw) => {
    const flawed: RaceInput = { kind: 'fix', ...fixAt(60, 200, 0), ...flaw };
    expect(play(square, fix(10, 0, 0), flawed).state).toEqual(play(square, fix(10, 0, 0)).state);
  });

  test('a fix counts from Start, at up to 50 m of accuracy', () => {
    expect(play(square, fix(-1, 0, 0)).state.lastFix).toBeNull();
    expect(play(square, fix(0, 0, 0, 50)).state.lastFix).toMatchObject({ accuracyM: 50 });
  });

  test('a fix is rounded to what is stored', () => {
    const raw = { atMs: 1.6, lat: 59.1234567, lon: -1e-8, accuracyM: 4.26 };
    expect(toStoredPrecision(raw)).toEqual({ atMs: 2, lat: 59.123457, lon: 0, accuracyM: 4.3 });
  });
});

describe('GPS punches', () => {
  test('need a fix within the radius, at an accuracy of at most twice the radius', () => {
    const { punches } = play(square, fix(60, 184, 0), fix(61, 200, 0, 31), fix(62, 186, 0, 30));
    expect(punches).toEqual([{ seq: 1, atMs: 62_000, method: 'gps', distanceM: 14 }]);
  });

  test('come in order on a standard course, and in any order on a scatter', () => {
    const backwards = [fix(60, 0, 200), fix(120, 200, 200), fix(180, 200, 0)];
    expect(play(square, ...backwards).punched).toEqual([1]);
    expect(play(scatter, ...backwards).punched).toEqual([3, 2, 1]);
  });

  test('take overlapping controls from one fix', () => {
    const course = raceCourse({ controls: controlsAt([200, 10], [200, -10]) });
    expect(play(course, fix(60, 200, 0)).punched).toEqual([1, 2]);
  });

  test('do not count on a QR course', () => {
    expect(play(raceCourse({ punchMethod: 'qr' }), fix(60, 200, 0)).punched).toEqual([]);
  });
});

describe('scans', () => {
  const saved = savedCourse({ punchMethod: 'both' });
  const course = toRaceCourse(saved);
  const [first, second] = [qrTextOf(saved, 1), qrTextOf(saved, 2)];
  const scan = (seconds: number, text: string): RaceInput => ({
    kind: 'scan',
    atMs: seconds * 1000,
    text,
  });

  test.each([
    ['wrongCourse', [scan(60, qrTextOf({ ...saved, id: 'another' }, 1))]],
    ['notNext', [scan(60, second)]],
    ['alreadyPunched', [scan(59, first), scan(60, first)]],
    ['tooFar', [fix(30, 0, 0), scan(60, first)]],
    ['notAControl', [scan(60, 'a shopping list')]],
    ['notAControl', [scan(60, `${first}x`)]],
  ])('are refused as %s', (reason, inputs) => {
    expect(play(course, ...inputs).cues.at(-1)).toEqual({
      kind: 'scanRefused',
      atMs: 60_000,
      reason,
    });
  });

  test('are refused on a GPS course', () => {
    expect(play(square, scan(60, first)).cues).toMatchObject([{ reason: 'gpsOnly' }]);
  });

  test.each([
    ['over 30 s old', fix(29, 0, 0)],
    ['within 100 m, given its accuracy', fix(59, 60, 0, 45)],
  ])('punch when the last fix is %s', (_, lastFix) => {
    expect(play(course, lastFix, scan(60, first)).punches).toMatchObject([
      { seq: 1, method: 'qr' },
    ]);
  });

  test('of a loop’s one printed code punch the visit that is due', () => {
    const controls = [
      ...controlsAt([200, 0], [200, 200]),
      { code: '101', points: 10, ...at(200, 0) },
    ];
    const loop = savedCourse({ punchMethod: 'qr', controls });
    const scans = [1, 1, 2, 1].map((seq, index) => scan(60 * index, qrTextOf(loop, seq)));
    const race = play(toRaceCourse(loop), ...scans);
    expect(race.punched).toEqual([1, 2, 3]);
    expect(race.secondsOf('scanRefused')).toEqual([60]);
  });

  test('are checked without giving runners the secret', () => {
    expect(JSON.stringify(course)).not.toContain(saved.controls[0]!.qrSecret);
  });
});
