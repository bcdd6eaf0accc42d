import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  courseToGpx,
  courseToIofXml,
  readCourseFile,
  trackToGpx,
} from '@orienteering/core/formats';
import { squareDraft, squareRun } from '@orienteering/core/testing';
import { describe, expect, test } from 'vitest';

interface Expectation {
  refuse?: string;
  courses?: { codes: string[]; start: [number, number]; finish: [number, number] }[];
}

const DATA = join(process.env.FIELD_DIR!, 'data');
const expectations: Record<string, Expectation> = JSON.parse(
  readFileSync(join(DATA, 'courses.expected.json'), 'utf8'),
);
const files = Object.entries(expectations);

const readSample = (name: string) =>
  readCourseFile(readFileSync(join(DATA, 'courses', name)), name);
const near = (lat: number, lon: number) => ({
  lat: expect.closeTo(lat, 8),
  lon: expect.closeTo(lon, 8),
});

function expectValid(xml: string, schema: string): void {
  const args = ['--nonet', '--noout', '--schema', join(DATA, 'schemas', schema), '-'];
  const { error, stderr } = spawnSync('xmllint', args, { input: xml, encoding: 'utf8' });
  expect(error, 'xmllint comes with libxml2-utils').toBeUndefined();
  expect(stderr).toBe('- validates\n');
}

test('every sample has an expectation', () => {
  expect(readdirSync(join(DATA, 'courses')).sort()).toEqual(Object.keys(expectations).sort());
});

test.each(files.filter(([, { refuse }]) => refuse))('%s is refused, with the remedy', (name) => {
  expect(() => readSample(name)).toThrow(/latitude and longitude.*IOF XML 3\.0/);
});

describe.each(files.filter(([, { courses }]) => courses))('%s', (name, { courses }) => {
  test('reads as expected', () => {
    expect(readSample(name).courses).toMatchObject(
      courses!.map(({ codes, start, finish }) => ({
        start: near(...start),
        finish: near(...finish),
        controls: codes.map((code, index) => ({
          seq: index + 1,
          code: code.replace(/\D/g, '').padStart(3, '0'),
        })),
      })),
    );
  });

  test.each([
    ['IOF.xsd', courseToIofXml],
    ['gpx-1.1.xsd', courseToGpx],
  ])('exports valid against %s, and reads back', (schema, write) => {
    for (const course of readSample(name).courses) {
      expectValid(write(course), schema);
      expect(readCourseFile(Buffer.from(write(course))).courses).toMatchObject([
        {
          name: course.name,
          controls: course.controls.map((control) => ({
            ...control,
            ...near(control.lat, control.lon),
          })),
        },
      ]);
    }
  });
});

test('a rogaining and a track export valid', () => {
  const rogaining = squareDraft({
    name: '<Å & Ö>',
    type: 'rogaining',
    timeLimitMin: 60,
    penaltyPerMin: 2,
  });
  expectValid(courseToIofXml(rogaining), 'IOF.xsd');
  expectValid(courseToGpx(rogaining), 'gpx-1.1.xsd');
  expectValid(
    trackToGpx({ name: rogaining.name, startedAt: 0, fixes: squareRun() }),
    'gpx-1.1.xsd',
  );
});

test('read-course prints JSON, or exits 1 with the cause', () => {
  const run = (name: string) =>
    spawnSync('npm', ['run', '-s', 'read-course', '--', join(DATA, 'courses', name)], {
      encoding: 'utf8',
    });
  expect(JSON.parse(run('ocad11-ellenbrook.xml').stdout)).toEqual(
    readSample('ocad11-ellenbrook.xml'),
  );
  expect(run('iof203-ellenbrook-grid.xml')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('IOF XML 2'),
  });
});
