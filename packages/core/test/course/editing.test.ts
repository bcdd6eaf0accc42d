import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addControl,
  beginHistory,
  changePlace,
  courseProblems,
  emptyCourse,
  finishesAtStart,
  movePoint,
  recordEdit,
  redoEdit,
  removeControl,
  reorderControl,
  revisitControl,
  sealControls,
  undoEdit,
  withoutRevisits,
  withType,
  workingCourseSchema,
} from '../../src/index.ts';
import type { WorkingCourse } from '../../src/index.ts';
import { at, savedCourse } from '../support/index.ts';

const square = () => workingCourseSchema.parse(savedCourse());
const loop = () => revisitControl(square(), 'again', 1);
const codes = (course: WorkingCourse) => course.controls.map(({ code }) => code).join(' ');

describe('editing a course', () => {
  it('says what an empty course lacks', () => {
    expect(courseProblems(emptyCourse('New'))).toEqual({
      start: 'Place the start on the map.',
      finish: 'Place the finish on the map.',
      controls: 'Add at least one control.',
    });
  });

  it('keeps the finish on the start until the finish is moved', () => {
    const placed = movePoint(emptyCourse('New'), 'start', at(0, 0));
    expect(movePoint(placed, 'start', at(10, 0)).finish).toEqual(at(10, 0));

    const parted = movePoint(movePoint(placed, 'finish', at(50, 0)), 'start', at(10, 0));
    expect(parted).toMatchObject({ start: at(10, 0), finish: at(50, 0) });
    expect(finishesAtStart(parted)).toBe(false);
  });

  it('numbers a new control after the highest code, wherever it is inserted', () => {
    expect(codes(addControl(removeControl(square(), 1), 'new', at(9, 9), 1))).toBe('101 104 103');
  });

  it('takes the lowest free code after 999', () => {
    const course = changePlace(square(), 1, { code: '999' });
    expect(codes(addControl(course, 'new', at(9, 9)))).toBe('101 999 103 102');
  });

  it('brings a tap on a repeated copy of the world back into range', () => {
    const { controls } = addControl(square(), 'new', { lat: 1.23456789, lon: 190 });
    expect(controls.at(-1)).toMatchObject({ lat: 1.234568, lon: -170 });
  });

  it('adds nothing to a course of 500 controls', () => {
    let course = square();
    for (let count = 0; count < 510; count++)
      course = addControl(course, `id${count}`, at(count, 0));
    expect(course.controls).toHaveLength(500);
    expect(courseProblems(course)).toEqual({});
  });

  it('moves and renames all visits to a place together', () => {
    const course = changePlace(movePoint(loop(), 3, at(300, 300)), 1, { code: '200' });
    expect(codes(course)).toBe('101 200 103 200');
    expect(course.controls[1]).toMatchObject(at(300, 300));
  });

  it('refuses to revisit the last control, or any on a free order course', () => {
    expect(codes(revisitControl(square(), 'again', 2))).toBe('101 102 103');
    expect(codes(revisitControl(withType(square(), 'freeOrder'), 'again', 0))).toBe('101 102 103');
  });

  it('drops the return visit when a loop loses its only control', () => {
    expect(codes(removeControl(loop(), 2))).toBe('101 102');
  });

  it('names the control that a reordering puts twice in a row', () => {
    expect(courseProblems(reorderControl(loop(), 3, 2))).toEqual({
      'controls.2.code': 'A course cannot visit a control twice in a row.',
    });
  });

  it('makes each type valid as it is chosen, once revisits are gone', () => {
    const rogaining = withoutRevisits(withType(loop(), 'rogaining'));
    expect(rogaining).toMatchObject({ timeLimitMin: 60, penaltyPerMin: 10 });
    const scatter = withType(rogaining, 'scatter');
    expect(scatter).toMatchObject({ timeLimitMin: null, requiredCount: 2 });
    expect([rogaining, scatter].map(courseProblems)).toEqual([{}, {}]);
  });

  it('undoes a run of typing as one step, and forgets the redo after a new edit', () => {
    const typed = ['P', 'Pa', 'Park'].reduce(
      (history, text) => recordEdit(history, text, 'name'),
      beginHistory(''),
    );
    expect(undoEdit(typed).present).toBe('');
    expect(redoEdit(recordEdit(undoEdit(typed), 'Wood')).present).toBe('Wood');
  });
});

describe('any series of edits', () => {
  const metres = fc.integer({ min: -2000, max: 2000 });
  const stepsOf = (...kinds: string[]) =>
    fc.array(
      fc.record({
        kind: fc.constantFrom(...kinds),
        a: fc.nat(),
        b: fc.nat(),
        east: metres,
        north: metres,
      }),
      { maxLength: 40 },
    );
  const safeSteps = stepsOf('add', 'move', 'revisit', 'remove');
  const anySteps = stepsOf('add', 'move', 'revisit', 'remove', 'reorder');
  type Step = { kind: string; a: number; b: number; east: number; north: number };

  function apply(course: WorkingCourse, { kind, a, b, east, north }: Step, turn: number) {
    const count = course.controls.length;
    const index = a % count;
    if (kind === 'add') return addControl(course, `id${turn}`, at(east, north), a % (count + 1));
    if (kind === 'move') return movePoint(course, index, at(east, north));
    if (kind === 'revisit') return revisitControl(course, `id${turn}`, index);
    if (kind === 'reorder') return reorderControl(course, index, b % count);
    return count > 2 ? removeControl(course, index) : course;
  }
  const holds = (steps: fc.Arbitrary<Step[]>, check: (steps: Step[]) => void) =>
    fc.assert(
      fc.property(steps, (series) => void check(series)),
      { seed: 4, numRuns: 300 },
    );

  it('leaves a course that can be saved, unless it reorders', () => {
    holds(safeSteps, (steps) => expect(courseProblems(steps.reduce(apply, square()))).toEqual({}));
  });

  it('keeps the printed code of each control that remains', () => {
    const saved = savedCourse();
    holds(anySteps, (steps) => {
      let count = 0;
      const random = { id: () => 'unused', secret: () => `fresh-${++count}` };
      const sealed = sealControls(steps.reduce(apply, square()).controls, saved.controls, random);
      for (const { id, qrSecret } of saved.controls) {
        expect(sealed.find((control) => control.id === id)?.qrSecret ?? qrSecret).toBe(qrSecret);
      }
    });
  });

  it('undoes to where it began and redoes to where it ended', () => {
    holds(anySteps, (steps) => {
      const edited = steps.reduce(
        (history, step, turn) => recordEdit(history, apply(history.present, step, turn)),
        beginHistory(square()),
      );
      const undone = steps.reduce(undoEdit, edited);
      expect(undone.present).toEqual(square());
      expect(steps.reduce(redoEdit, undone).present).toBe(edited.present);
    });
  });
});
