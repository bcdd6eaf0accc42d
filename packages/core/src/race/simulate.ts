import { z } from 'zod';
import { raceCourseSchema, type RaceCourse } from '../course/schema.ts';
import { toStoredPrecision } from './fix.ts';
import { outcomeOf, type Outcome } from './outcome.ts';
import { encodeControlQr, hashQrSecret } from './qr.ts';
import { prepareRules } from './rules.ts';
import { runRace } from './step.ts';
import type { Punch, RaceInput } from './types.ts';

const COURSE_ID = 'simulated';
const seconds = z.number();
const coordinate = z.number().catch(NaN);
const controlSchema = raceCourseSchema.shape.controls.element.omit({ id: true, qrHash: true });

/** A race written out by hand: a course, and inputs in order of arrival with `t` in seconds. */
export const raceCaseSchema = z.object({
  course: raceCourseSchema
    .omit({ id: true, name: true })
    .extend({ controls: z.array(controlSchema) })
    .refine(
      ({ type, timeLimitMin, penaltyPerMin }) =>
        type !== 'rogaining' || (timeLimitMin !== null && penaltyPerMin !== null),
      'A rogaining needs timeLimitMin and penaltyPerMin.',
    )
    .refine(
      ({ type, requiredCount }) => type !== 'scatter' || requiredCount !== null,
      'A scatter course needs requiredCount.',
    )
    .refine(
      ({ controls }) => controls.every((_, index) => controls.some(({ seq }) => seq === index + 1)),
      'Controls are numbered by seq from 1, with no gaps.',
    ),
  inputs: z.array(
    z.discriminatedUnion('kind', [
      z.object({
        kind: z.literal('fix'),
        t: seconds,
        lat: coordinate,
        lon: coordinate,
        accuracyM: z.number().nullable().catch(null),
      }),
      z.object({
        kind: z.literal('scan'),
        t: seconds,
        code: z.string(),
        foreign: z.boolean().optional(),
      }),
      z.object({ kind: z.enum(['finish', 'keepGoing', 'quit']), t: seconds }),
    ]),
  ),
});
export type RaceCase = z.infer<typeof raceCaseSchema>;

export interface SimulatedOutcome extends Omit<Outcome, 'punches'> {
  punches: { seq: number; atS: number; method: Punch['method'] }[];
  offLineAtS: number[];
}

function toRaceInput(input: RaceCase['inputs'][number]): RaceInput {
  const atMs = Math.round(input.t * 1000);
  switch (input.kind) {
    case 'fix':
      return { kind: 'fix', ...toStoredPrecision({ ...input, atMs }) };
    case 'scan': {
      const courseId = input.foreign ? 'another' : COURSE_ID;
      const text = encodeControlQr({ courseId, controlId: input.code, secret: input.code });
      return { kind: 'scan', atMs, text };
    }
    default:
      return { kind: input.kind, atMs };
  }
}

export function simulateRace(raceCase: RaceCase): SimulatedOutcome {
  const course: RaceCourse = {
    ...raceCase.course,
    id: COURSE_ID,
    name: COURSE_ID,
    controls: raceCase.course.controls
      .map((control) => ({ ...control, id: `${control.seq}`, qrHash: hashQrSecret(control.code) }))
      .sort((a, b) => a.seq - b.seq),
  };
  const { state, cues } = runRace(prepareRules(course), raceCase.inputs.map(toRaceInput));
  const outcome = outcomeOf(course, state);
  return {
    ...outcome,
    punches: outcome.punches.map(({ seq, atMs, method }) => ({ seq, atS: atMs / 1000, method })),
    offLineAtS: cues.filter(({ kind }) => kind === 'offLine').map(({ atMs }) => atMs / 1000),
  };
}
