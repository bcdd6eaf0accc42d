import fc from 'fast-check';
import { expect, test } from 'vitest';
import { prepareRules, RACE_AT_START, stepRace } from '../../src/index.ts';
import type { RaceCourse, RaceInput } from '../../src/index.ts';
import { at, qrTextOf, savedCourse } from '../support/index.ts';
import { play, rogaining, scatter, square } from './play.ts';

const saved = savedCourse();
const side = fc.constantFrom(0, 100, 200);
const seq = fc.integer({ min: 1, max: 3 });
const move = fc.oneof(
  fc.tuple(side, side).map((place) => ({ kind: 'fix' as const, ...at(...place), accuracyM: 5 })),
  seq.map((control) => ({ kind: 'scan' as const, text: qrTextOf(saved, control) })),
  seq.map((control) => ({ kind: 'grant' as const, seq: control })),
  fc.constant({ kind: 'keepGoing' as const }),
);
const races = fc
  .array(move, { maxLength: 60, size: 'max' })
  .map((moves) => moves.map((input, index): RaceInput => ({ ...input, atMs: index * 20_000 })));

function inAnyRace(
  courses: RaceCourse[],
  check: (course: RaceCourse, inputs: RaceInput[]) => void,
) {
  const course = fc
    .constantFrom(...courses)
    .map((one): RaceCourse => ({ ...one, punchMethod: 'both' }));
  fc.assert(fc.property(course, races, check), { seed: 1 });
}

test('a step never changes the state that it is given', () => {
  inAnyRace([square, scatter, rogaining], (course, inputs) => {
    const rules = prepareRules(course);
    let state = RACE_AT_START;
    for (const input of inputs) {
      const before = JSON.stringify(state);
      const next = stepRace(rules, state, input).state;
      expect(JSON.stringify(state)).toBe(before);
      state = next;
    }
  });
});

test('no control punches twice', () => {
  inAnyRace([square, scatter, rogaining], (course, inputs) => {
    const { punched } = play(course, ...inputs);
    expect(punched).toEqual([...new Set(punched)]);
  });
});

test('a standard course punches in order', () => {
  inAnyRace([square], (course, inputs) => {
    const { punched } = play(course, ...inputs);
    expect(punched).toEqual([1, 2, 3].slice(0, punched.length));
  });
});
