import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import type { CourseDraft, Result } from '../../src/index.ts';
import { courseToGpx, courseToIofXml, resultsToCsv, trackToGpx } from '../../src/formats/index.ts';
import { fixAt, raceCourse, squareDraft } from '../support/index.ts';
import { read } from './samples.ts';

const { controls } = squareDraft();

describe.each([courseToIofXml, courseToGpx])('%o', (write) => {
  test.each<[string, Partial<CourseDraft>]>([
    [
      'a loop and an awkward name',
      { name: 'Å <&> "PXAS" 🌲', controls: [...controls, controls[0]!] },
    ],
    ['free order by QR', { type: 'freeOrder', punchMethod: 'qr', punchRadiusM: 25 }],
    ['scatter', { type: 'scatter', requiredCount: 2, start: { lat: 59.33, lon: 18.071 } }],
    [
      'rogaining',
      {
        ...{ type: 'rogaining', timeLimitMin: 45, penaltyPerMin: 0 },
        controls: controls.map((control, index) => ({ ...control, points: index * 20 })),
      },
    ],
  ])('reads back unchanged, for %s', (_, overrides) => {
    const draft = squareDraft(overrides);
    expect(read(write(draft))).toMatchObject({ courses: [draft], notes: [] });
  });
});

test('a track is GPX with a UTC time at each point', () => {
  const fixes = [fixAt(0, 0, 0), { atMs: 1500, lat: 0.0000001, lon: 180 }];
  const text = trackToGpx({ name: 'Tom & Åsa', startedAt: Date.UTC(2027, 4, 1, 9), fixes });
  expect(text).toContain('<name>Tom &#38; Åsa</name>');
  expect(text.replace(/\n */g, '')).toContain(
    '<trkpt lat="59.33" lon="18.07"><time>2027-05-01T09:00:00.000Z</time></trkpt>' +
      '<trkpt lat="0.0000001" lon="-180"><time>2027-05-01T09:00:01.500Z</time></trkpt>',
  );
});

describe('results as CSV', () => {
  const result: Result = {
    ...{ id: 'run', userId: 'user', displayName: 'Åsa, "the fox"', status: 'finished' },
    ...{
      startedAt: Date.UTC(2027, 4, 1, 9),
      finishedAt: null,
      elapsedS: 3725,
      points: null,
      rank: 1,
    },
    ...{ provisional: false, adjusted: true, notes: [{ kind: 'startedAway', distanceM: 80 }] },
    splits: [
      [3, 147],
      [1, 47],
    ],
  };

  test('have a row for each runner and a column for each control', () => {
    expect(resultsToCsv(raceCourse(), [result])).toBe(
      '\uFEFFRank,Name,Status,Time,Seconds,Points,Controls,Start (UTC),Notes,' +
        'Control 1 (101),Control 2 (102),Control 3 (103)\r\n' +
        '1,"Åsa, ""the fox""",finished,1:02:05,3725,,2,2027-05-01 09:00:00,' +
        '"began away from the start (80 m), control granted on review",0:00:47,,0:02:27\r\n',
    );
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['+46 70', "'+46 70"],
    ['-x', "'-x"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['a;=1+1', "a;'=1+1"],
    ['Anna-Lena', 'Anna-Lena'],
  ])('keep the name %s from running as a formula', (displayName, cell) => {
    const csv = resultsToCsv(raceCourse(), [{ ...result, displayName }]);
    expect(Papa.parse<string[]>(csv, { delimiter: ',' }).data[1]![1]).toBe(cell);
  });
});
