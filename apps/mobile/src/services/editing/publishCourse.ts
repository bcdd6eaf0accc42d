import type { Api, EventSettings, RaceEvent } from '@orienteering/core';

/** Safe to repeat with one `id`, after a reply that never came. */
export async function publishCourse(
  api: Api,
  { id, courseId }: { id: string; courseId: string },
  settings: EventSettings,
): Promise<RaceEvent> {
  const event = await api.publishEvent({ body: { ...settings, id, courseId } });
  // A repeat answers with what the first try stored, which may lack later edits.
  const names = Object.keys(settings) as (keyof EventSettings)[];
  if (names.every((name) => event[name] === settings[name])) return event;
  return api.updateEvent({ params: { id }, body: settings });
}
