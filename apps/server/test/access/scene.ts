import { randomUUID } from 'node:crypto';
import { runAlong, squareDraft } from '@orienteering/core/testing';
import { follow, openFor, publish, race, register } from '../support/racing.ts';
import type { TestServer } from '../support/server.ts';

export type Scene = Awaited<ReturnType<typeof setScene>>;

/** An event on the owner's own map, where the runner has narrowly missed the first control. */
export async function setScene(server: TestServer) {
  const people = {
    stranger: await server.addUser({ premium: true }),
    free: await server.addUser(),
    follower: await server.addUser({ premium: true }),
    rival: await server.addUser(),
    runner: await server.addUser(),
    owner: await server.addUser({ premium: true }),
  };
  const { follower, rival, runner, owner } = people;
  const mapId = randomUUID();
  await server.db
    .insertInto('maps')
    .values({
      id: mapId,
      owner_id: owner.id,
      name: 'Map',
      status: 'ready',
      progress: 1,
      created_at: 0,
    })
    .execute();

  const draft = await owner.api.createCourse({ body: squareDraft() });
  const event = await publish(owner, openFor(1, server.now()), { mapId, punchMethod: 'both' });
  const course = await owner.api.getCourse({ params: { id: event.courseId } });
  await follow(follower, event);
  await register(rival, event);
  const phone = await race(
    runner,
    event,
    runAlong([
      [0, 0],
      [180, 15],
      [200, 200],
    ]),
  );
  const secrets = [...draft.controls, ...course.controls].map(({ qrSecret }) => qrSecret);
  return { people, mapId, draft, event, runId: phone.params.id, secrets };
}
