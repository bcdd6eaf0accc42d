import { describe, expect, test } from 'vitest';
import { codesOf, folder, gpx, gpxPoints, kml, placemarks, placeOf, read } from './samples.ts';

const readList = (labels: string, fileName?: string) => read(kml(placemarks(labels)), fileName);

describe('a list of named points', () => {
  test.each([
    ['S1 1 2 1 F1', '001 002 001', 'S1', 'F1'],
    ['s1 f1 7 8', '007 008', 's1', 'f1'],
    ['PRSTA1 PR31 PRCROSS1 PRSTA2 PR32 PRFIN1', '031 032', 'PRSTA1', 'PRFIN1'],
    ['Parking Start 31 Finish Toilets', '031', 'Start', 'Finish'],
    ['S1 31 32', '031 032', 'S1', 'S1'],
    ['S1 31 32 S1', '031 032', 'S1', 'S1'],
    ['31 32 F1', '031 032', 'F1', 'F1'],
    ['S1 31 Z1', '031', 'S1', 'Z1'],
    ['1 2 3 4', '002 003', '1', '4'],
  ])('%s has the controls %s, from %s to %s', (labels, codes, start, finish) => {
    const file = readList(labels);
    expect(codesOf(file)).toEqual([codes]);
    expect(file.courses[0]).toMatchObject({ start: placeOf(start), finish: placeOf(finish) });
  });

  test('gives free codes to controls that cannot keep their digits, and says so', () => {
    const file = readList('S1 A31 31 Oak 1234 901 0045 Oak F1');
    expect(codesOf(file)).toEqual(['902 031 903 904 901 045 903']);
    expect(file.notes.filter((note) => /becomes/.test(note))).toEqual([
      '“A31” has no three-digit code of its own, and becomes 902.',
      '“Oak” has no three-digit code of its own, and becomes 903.',
      '“1234” has no three-digit code of its own, and becomes 904.',
    ]);
  });

  test('tells two places with one number apart', () => {
    const file = read(kml(placemarks('S1 31 32 F1')).replace('>32<', '>31<'));
    expect(codesOf(file)).toEqual(['031 901']);
  });

  test('holds up to 500 controls', () => {
    const upTo = (count: number) =>
      `S1 ${Array.from({ length: count }, (_, index) => 1000 + index).join(' ')} F1`;
    expect(readList(upTo(500)).courses[0]!.controls).toHaveLength(500);
    expect(() => readList(upTo(501))).toThrow(/501 controls.*at most 500/);
  });

  test.each([
    ['Park PXAS.kml', { type: 'freeOrder' }, [10, 10, 10]],
    ['Park PXAS02.kml', { type: 'scatter', requiredCount: 2 }, [10, 10, 10]],
    [
      'Park PXAS ScoreN45.kml',
      { type: 'rogaining', timeLimitMin: 45, penaltyPerMin: 10 },
      [20, 20, 30],
    ],
    [
      'Park_PXAS_ScoreQ60.kml',
      { type: 'rogaining', timeLimitMin: 60, penaltyPerMin: 30 },
      [10, 20, 20],
    ],
    [
      'Park PXAS ScoreV30.kml',
      { type: 'rogaining', timeLimitMin: 30, penaltyPerMin: 10 },
      [20, 20, 20],
    ],
    [
      'Park PXAS ScoreB90.kml',
      { type: 'rogaining', timeLimitMin: 90, penaltyPerMin: 1 },
      [10, 10, 10],
    ],
    ['Scores2027 PXAC.kml', { type: 'standard' }, [10, 10, 10]],
  ])('follows MapRun’s codes in %s', (fileName, settings, points) => {
    const controls = points.map((value) => ({ points: value }));
    expect(readList('S1 19 20 21 F1', fileName).courses).toMatchObject([{ ...settings, controls }]);
  });
});

describe('KML', () => {
  test('has a course in each folder that holds one, and in each run from start to finish', () => {
    const file = read(
      kml(
        folder('Long', placemarks('S1 1 2 F1')) +
          folder('Controls', placemarks('S1 3 F1 S1 4 F1')) +
          placemarks('Parking'),
      ),
    );
    expect(codesOf(file)).toEqual(['001 002', '003', '004']);
    expect(file.courses.map(({ name }) => name)).toEqual(['Long', 'Park 1', 'Park 2']);
    expect(file.notes).toContain('Points outside the courses, such as “Parking”, are left out.');
  });

  test('joins folders that hold parts of one course, and ignores lines', () => {
    const line =
      '<Placemark><name>9</name><LineString><coordinates>1,2 3,4</coordinates></LineString></Placemark>';
    const file = read(
      kml(folder('Ends', placemarks('S1 F1')) + folder('Flags', placemarks('1 2') + line)),
    );
    expect(codesOf(file)).toEqual(['001 002']);
  });

  test.each([
    ['a map alone', kml('<GroundOverlay/>'), /map with no course/],
    ['no points', kml(''), /no points/],
    ['no controls', kml(placemarks('S1 F1')), /holds no course/],
    [
      'decimal commas',
      kml(placemarks('S1 1 F1')).replace(/(\d)\.(\d+,)/g, '$1,$2'),
      /decimal points/,
    ],
  ])('with %s is refused with the cause', (_, text, cause) =>
    expect(() => read(text)).toThrow(cause),
  );
});

describe('GPX', () => {
  const waypoints = gpxPoints('wpt', 'S1 F1 31 32 33');
  const track = (points: string) => `<trk><name>Blue</name><trkseg>${points}</trkseg></trk>`;
  const unnamed = () => '';
  const timed = (label: string) => `<name>${label}</name><time>2027-05-01T09:00:${label}Z</time>`;

  test.each([
    ['its routes', `${waypoints}<rte>${gpxPoints('rtept', 'S1 33 31 F1')}</rte>`, '033 031'],
    ['tracks of named points', waypoints + track(gpxPoints('trkpt', 'S1 32 F1')), '032'],
    [
      'tracks that join waypoints',
      waypoints + track(gpxPoints('trkpt', 'S1 33 F1', unnamed)),
      '033',
    ],
    [
      'waypoints beside a route choice',
      waypoints + track(gpxPoints('trkpt', 'S1 7 F1', unnamed)),
      '031 032 033',
    ],
    [
      'waypoints beside a recording',
      waypoints + track(gpxPoints('trkpt', '10 11 12', timed)),
      '031 032 033',
    ],
    [
      'a route of unnamed points',
      `<rte>${gpxPoints('rtept', 'a b c d', unnamed)}</rte>`,
      '901 902',
    ],
  ])('takes its course from %s', (_, content, codes) => {
    expect(codesOf(read(gpx(content)))).toEqual([codes]);
  });

  test('is named after the file when nothing else names it', () => {
    expect(read(gpx(waypoints), 'Night run.GPX').courses[0]!.name).toBe('Night run');
    expect(read(gpx(waypoints)).courses[0]!.name).toBe('Imported course');
  });

  test('with a recorded track alone is refused', () => {
    expect(() => read(gpx(track(gpxPoints('trkpt', '10 11 12', timed))))).toThrow(
      /track but no controls/,
    );
  });
});
