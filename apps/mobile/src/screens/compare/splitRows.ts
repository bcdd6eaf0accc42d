import type { RaceCourse, Result } from '@orienteering/core';
import { legsOf } from '../results/legs';

export interface SplitCell {
  atS: number;
  legS: number;
  /** Its place in the runner's own order, from 1. */
  order: number;
  isFastest: boolean;
}

export interface SplitRow {
  /** Null for the finish. */
  seq: number | null;
  /** One for each runner, or null where they did not punch. */
  cells: (SplitCell | null)[];
}

/** A standard course lists every control; the others, those that someone took, as first reached. */
export function splitRowsOf(
  course: RaceCourse,
  runs: readonly Pick<Result, 'splits' | 'elapsedS'>[],
): SplitRow[] {
  const isOrdered = course.type === 'standard';
  const legsByRun = runs.map(legsOf);
  const taken = runs.flatMap(({ splits }) => splits.map(([seq]) => seq));
  const seqs = isOrdered ? course.controls.map(({ seq }) => seq) : [...new Set(taken)];

  return [...seqs, null].map((seq) => {
    const legs = legsByRun.map((own) => own.find((leg) => leg.seq === seq));
    // After a missed control, the run-in starts somewhere else and is no match for the others.
    const key = seq === null ? `${course.controls.length}-finish` : legs.find(Boolean)?.key;
    const rivals = isOrdered ? legs.filter((leg) => leg && leg.key === key) : [];
    const bestS = rivals.length > 1 ? Math.min(...rivals.map((leg) => leg!.legS)) : null;
    const cells = legs.map((leg, runner) => {
      if (!leg) return null;
      const order = legsByRun[runner]!.indexOf(leg) + 1;
      return {
        atS: leg.atS,
        legS: leg.legS,
        order,
        isFastest: leg.key === key && leg.legS === bestS,
      };
    });
    return { seq, cells };
  });
}
