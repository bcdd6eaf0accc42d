import type { Result } from '@orienteering/core';
import { expect, test } from 'vitest';
import { windowPresets } from '../../src/screens/publish/windowPresets';
import { fastestLegs } from '../../src/screens/results/legs';
import { safeFileName } from '../../src/services/sharing/file';
import { readEventCode } from '../../src/utils/joinLink';

test.each([
  ['ab3 - xy9', '', 'AB3XY9'],
  [
    'Join Club night with the code AB3XY9: https://example.test/join/AB3XY9?from=chat',
    '',
    'AB3XY9',
  ],
  ['gpsorienteering://join/ab3xy9', '', 'AB3XY9'],
  ['QQab3xy9', 'QQ', 'AB3XY9'],
  ['AB3XY9Z', 'AB3XY9', 'AB3XY9'],
  ['AB3!', 'AB3', 'AB3'],
])('the text %j over %j reads as the code %s', (text, before, code) => {
  expect(readEventCode(text, before)).toBe(code);
});

test.each([
  ['../Final: 1/2?', 'Final 1 2.csv'],
  ['Åre 100% #1', 'Åre 100 1.csv'],
  ['...', 'file.csv'],
  ['🧭'.repeat(80), `${'🧭'.repeat(60)}.csv`],
])('a file named after %j is safe to write', (name, fileName) => {
  expect(safeFileName({ name, extension: 'csv' })).toBe(fileName);
});

test('the weekend is the coming one, or what is left of this one', () => {
  const june = (day: number, hour: number, minute = 0) => +new Date(2030, 5, day, hour, minute);
  const [wednesday, sunday] = [june(5, 14), june(9, 9, 15)];
  expect(windowPresets(wednesday).weekend).toEqual({
    opensAt: june(8, 0),
    closesAt: june(9, 23, 59),
  });
  expect(windowPresets(sunday).weekend).toEqual({ opensAt: sunday, closesAt: june(9, 23, 59) });
});

test('only ranked runs set the fastest legs', () => {
  const run = (rank: number | null, atS: number, elapsedS: number) =>
    ({ rank, elapsedS, splits: [[1, atS]] }) as Result;
  const fastest = fastestLegs([run(1, 50, 80), run(2, 40, 90), run(null, 5, 10)]);
  expect(Object.fromEntries(fastest)).toEqual({ 'start-1': 40, '1-finish': 30 });
});
