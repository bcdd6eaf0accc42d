import { hashQrSecret } from '../race/qr.ts';
import { raceCourseSchema, type Control, type Course } from './schema.ts';
import type { CourseDraft, RaceCourse } from './schema.ts';

export interface RandomSource {
  id(): string;
  secret(): string;
}

/**
 * Numbers a draft's controls and gives each place one secret, keeping printed codes valid: a place
 * keeps its secret when it is moved, renumbered, reordered, or deleted and added again at once.
 */
export function sealControls(
  controls: CourseDraft['controls'],
  previous: readonly Control[],
  random: RandomSource,
): Control[] {
  const previousById = new Map(
    previous.map((control) => [control.id as string | undefined, control]),
  );
  const previousByCode = new Map(previous.map((control) => [control.code, control]));
  const secretByCode = new Map<string, string>();
  const taken = new Set<string>();
  const claim = (code: string, secret: string | undefined): void => {
    if (!secret || secretByCode.has(code) || taken.has(secret)) return;
    secretByCode.set(code, secret);
    taken.add(secret);
  };

  for (const { id, code } of controls) {
    if (previousById.get(id)?.code === code) claim(code, previousById.get(id)?.qrSecret);
  }
  for (const { id, code } of controls) claim(code, previousById.get(id)?.qrSecret);
  for (const { code } of controls) claim(code, previousByCode.get(code)?.qrSecret);
  for (const { code } of controls) claim(code, random.secret());

  return controls.map(({ id, code, lat, lon, points }, index) => ({
    id: id ?? random.id(),
    seq: index + 1,
    code,
    lat,
    lon,
    points,
    qrSecret: secretByCode.get(code)!,
  }));
}

/** Parsing drops every field that runners may not see. */
export function toRaceCourse(course: Course): RaceCourse {
  return raceCourseSchema.parse({
    ...course,
    controls: course.controls.map((control) => ({
      ...control,
      qrHash: hashQrSecret(control.qrSecret),
    })),
  });
}
