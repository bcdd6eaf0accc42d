import { splitsOf, type Result, type Split } from '@orienteering/core';

export interface Leg extends Split {
  /** The same for everyone who ran between the same two points. */
  key: string;
}

export function legsOf({ splits, elapsedS }: Pick<Result, 'splits' | 'elapsedS'>): Leg[] {
  const punches = splits.map(([seq, atS]) => ({ seq, atMs: atS * 1000 }));
  return splitsOf(punches, elapsedS).map((split, index, all) => ({
    ...split,
    key: `${all[index - 1]?.seq ?? 'start'}-${split.seq ?? 'finish'}`,
  }));
}

/** The best time on each leg, in seconds, among ranked runs. */
export function fastestLegs(results: readonly Result[]): Map<string, number> {
  const fastest = new Map<string, number>();
  for (const result of results) {
    if (result.rank === null) continue;
    for (const { key, legS } of legsOf(result)) {
      fastest.set(key, Math.min(legS, fastest.get(key) ?? Infinity));
    }
  }
  return fastest;
}
