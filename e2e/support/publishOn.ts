import type { Course, CourseDraft, RaceEvent } from '@orienteering/core';
import { squareDraft } from '@orienteering/core/testing';
import { DAY_MS, type TestServer, type TestUser } from '../../apps/server/test/support/server.ts';

/** An event that is open by the server's own clock, with a premium owner of its own. */
export async function publishOn(
  server: TestServer,
  overrides: Partial<CourseDraft> = {},
): Promise<RaceEvent & { owner: TestUser; ownersCourse: Course }> {
  const owner = await server.addUser({ premium: true });
  const ownersCourse = await owner.api.createCourse({ body: squareDraft(overrides) });
  const { now } = server.clock;
  const settings = { name: 'Club night', opensAt: now - DAY_MS, closesAt: now + DAY_MS };
  const event = await owner.api.publishEvent({ body: { courseId: ownersCourse.id, ...settings } });
  return { ...event, owner, ownersCourse };
}
