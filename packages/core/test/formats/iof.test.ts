import { describe, expect, test } from 'vitest';
import { codesOf, iof, iofControls, iofCourse, placeOf, read, visit, visits } from './samples.ts';

const scored = (label: string, score: string) => visit(label, '', `<Score>${score}</Score>`);

describe('IOF XML', () => {
  test('gives every course in file order, with its loops', () => {
    const file = read(
      iof(iofCourse('Long', visits('31 32 31 33')) + iofCourse('Short', visits('33'))),
    );
    expect(codesOf(file)).toEqual(['031 032 031 033', '033']);
    expect(file.notes).toEqual([]);
    expect(file.courses[1]).toMatchObject({
      name: 'Short',
      type: 'standard',
      start: placeOf('K'),
      finish: placeOf('M'),
      controls: [{ seq: 1, code: '033', points: 10, ...placeOf('33') }],
    });
  });

  test.each(['CrossingPoint', 'EndOfMarkedRoute', 'Start', 'Finish'])(
    'leaves out a %s in mid-course, whether the course or the control says so',
    (type) => {
      const byCourse = iof(
        iofCourse('A', visits('31'), visit('X1', `type="${type}"`), visits('32')),
      );
      const byControl = iof(iofCourse('A', visits('31 X1 32'))).replace(
        '<Control><Id>X1',
        `<Control type="${type}"><Id>X1`,
      );
      for (const file of [read(byCourse), read(byControl)]) {
        expect(codesOf(file)).toEqual(['031 032']);
        expect(file.courses[0]).toMatchObject({ start: placeOf('K'), finish: placeOf('M') });
        expect(file.notes).toEqual([expect.stringMatching(/“X1” is .* left out/)]);
      }
    },
  );

  test('keeps a control once when a map exchange lists it twice in a row', () => {
    const file = read(
      iof(iofCourse('A', visits('31'), visit('X1', 'type="Start"'), visits('31 32'))),
    );
    expect(codesOf(file)).toEqual(['031 032']);
    expect(file.notes).toContain('“31” is listed twice in a row, and is kept once.');
  });

  test('makes a rogaining of a course with scores, and says what it assumed', () => {
    const file = read(iof(iofCourse('A', scored('31', '30.0'), scored('32', '2.5'), visits('33'))));
    expect(file.courses[0]).toMatchObject({
      type: 'rogaining',
      timeLimitMin: 60,
      penaltyPerMin: 1,
    });
    expect(file.courses[0]!.controls.map(({ points }) => points)).toEqual([30, 3, 10]);
    expect(file.notes.join(' ')).toMatch(/2.5, becomes 3.*worth 10 points.*60 minutes.*no penalty/);
  });

  test('keeps both when a course has scores and loops', () => {
    const [course] = read(
      iof(iofCourse('A', scored('31', '5'), scored('32', '7'), scored('31', '5'))),
    ).courses;
    expect(course).toMatchObject({
      type: 'standard',
      controls: [{ points: 5 }, { points: 7 }, { points: 5 }],
    });
  });

  test('is free order only when every control is', () => {
    const free = (labels: string) => visits(labels, 'randomOrder="true"');
    const file = read(
      iof(iofCourse('All', free('31 32 31')) + iofCourse('Part', visits('31'), free('32 33'))),
    );
    expect(file.courses.map(({ type }) => type)).toEqual(['freeOrder', 'standard']);
    expect(file.notes).toEqual([
      'All: “31” is listed twice, and is kept once.',
      'Part: The free-order part of the course is run in the order of the file.',
    ]);
  });

  test('knows a Purple Pen score course without points by its lack of lengths', () => {
    const courses =
      iofCourse('Score', visits('31 32')) +
      iofCourse('Line', '<Length>900</Length>', visits('31 32'));
    const types = read(iof(courses, 'Purple Pen version 3.5')).courses.map(({ type }) => type);
    expect(types).toEqual(['freeOrder', 'standard']);
  });

  test('takes the first of alternative controls', () => {
    const file = read(iof(iofCourse('A', visit('32', '', '<Control>33</Control>'))));
    expect(codesOf(file)).toEqual(['032']);
    expect(file.notes).toEqual([expect.stringContaining('only “32” is used')]);
  });

  test('keeps each race’s controls to itself', () => {
    const second = `</RaceCourseData><RaceCourseData raceNumber="2">${iofControls('K 31 M').replaceAll('-1.25', '-1.5')}`;
    const { courses } = read(
      iof(iofCourse('A', visits('31')) + second + iofCourse('', visits('31'))),
    );
    expect(courses.map(({ name, controls }) => [name, controls[0]!.lon])).toEqual([
      ['A (race 1)', -1.25],
      ['Spring cup (race 2)', -1.5],
    ]);
  });

  test('makes one free-order course of a file with controls alone', () => {
    const file = read(iof(''));
    expect(file.courses).toMatchObject([
      { name: 'Spring cup', type: 'freeOrder', start: placeOf('K') },
    ]);
    expect(codesOf(file)).toEqual(['031 032 033 001']);
  });

  test('skips a course with no controls, and says so', () => {
    const file = read(iof(iofCourse('Empty') + iofCourse('A', visits('31'))));
    expect(codesOf(file)).toEqual(['031']);
    expect(file.notes).toEqual(['“Empty” has no controls, and is left out.']);
  });

  test.each<[string, string | RegExp, string, RegExp]>([
    [
      'paper positions alone',
      /<Position /g,
      '<MapPosition ',
      /no latitude and longitude.*Georeference/,
    ],
    ['positions of zero', /l(at|ng)="[^"]*"/g, 'l$1="0"', /no latitude and longitude/],
    ['grid metres', /lng="[^"]*"/g, 'lng="516218.97"', /out of range.*grid metres/],
    ['degrees and minutes', /lng="[^"]*"/g, 'lng="1°15W"', /decimal degrees/],
    ['version 2', '<Event>', '<IOFVersion version="2.0.3"/><Event>', /IOF XML 2.*IOF XML 3\.0/],
    ['an unlisted control', '<Id>31', '<Id>99', /control “31”, which the file does not list/],
    ['results in place of courses', /CourseData/g, 'ResultList', /“resultlist”, not courses/],
  ])('with %s is refused with the cause', (_, from, to, cause) => {
    expect(() => read(iof(iofCourse('A', visits('31'))).replace(from, to))).toThrow(cause);
  });
});
