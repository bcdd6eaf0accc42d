import type { Api, CourseDraft, EventSettings, RaceEvent } from '../../src/index.ts';
import { squareDraft } from './courses.ts';

const HOUR_MS = 3_600_000;

export function openFor(hours: number, opensAt: number): EventSettings {
  return { name: 'Club night', opensAt, closesAt: opensAt + hours * HOUR_MS, liveEnabled: false };
}

/** From the day before until the day after. */
export function openAround(now: number): EventSettings {
  return openFor(48, now - 24 * HOUR_MS);
}

/** A new square course, as an event. */
export async function publish(
  { api }: { api: Api },
  settings: EventSettings,
  course?: Partial<CourseDraft>,
): Promise<RaceEvent> {
  const { id } = await api.createCourse({ body: squareDraft(course) });
  return api.publishEvent({ body: { ...settings, courseId: id } });
}
