import {
  ACKNOWLEDGED,
  draftCopyOf,
  editedCourse,
  featureNeededForCourse,
  LIMITS,
  refuseIfNeeded,
  requireNeverPublished,
  restoredCourse,
  routes,
  type Course,
} from '@orienteering/core';
import { mount, type Area } from '../http/mount.ts';
import { RANDOM } from '../random.ts';
import {
  addCourse,
  archiveCourse,
  asOwner,
  requireFreeSlot,
  requireOwnMap,
  takeCourse,
  type OwnerTurn,
} from './changes.ts';
import { countEventsOf, listCourses, loadCourse, saveCourse } from './store.ts';

export const serveCourses: Area = (app, context) => {
  const { db } = context;

  const changeCourse = <Result>(
    { caller, params }: { caller: { id: string }; params: { id: string } },
    change: (turn: OwnerTurn, course: Course) => Promise<Result>,
  ) => asOwner(context, caller.id, async (turn) => change(turn, await takeCourse(turn, params.id)));

  mount(app, routes.listCourses, async ({ caller }) => ({
    courses: await listCourses(db, caller.id),
  }));

  mount(app, routes.getCourse, ({ caller, params }) => loadCourse(db, caller.id, params.id));

  mount(app, routes.createCourse, ({ caller, body }) =>
    asOwner(context, caller.id, (turn) => addCourse(turn, body)),
  );

  mount(
    app,
    routes.importCourses,
    ({ caller, body }) =>
      asOwner(context, caller.id, async (turn) => {
        const ids = [];
        for (const draft of body.courses) ids.push((await addCourse(turn, draft)).id);
        return { ids };
      }),
    { bodyLimit: LIMITS.courseFileBytes },
  );

  mount(app, routes.updateCourse, (call) =>
    changeCourse(call, async (turn, course) => {
      const edited = editedCourse(course, call.body, RANDOM, turn.now);
      refuseIfNeeded(featureNeededForCourse(turn.plan, edited));
      await requireOwnMap(turn, edited.mapId);
      return saveCourse(turn.tx, edited);
    }),
  );

  mount(app, routes.deleteCourse, (call) =>
    changeCourse(call, async ({ tx }, { id }) => {
      requireNeverPublished(await countEventsOf(tx, id));
      await tx.deleteFrom('courses').where('id', '=', id).execute();
      return ACKNOWLEDGED;
    }),
  );

  mount(app, routes.duplicateCourse, (call) =>
    changeCourse(call, async (turn, course) => {
      if (call.body.archiveOriginal) await archiveCourse(turn, course);
      return addCourse(turn, draftCopyOf(course, call.body.copyId));
    }),
  );

  mount(app, routes.archiveCourse, (call) => changeCourse(call, archiveCourse));

  mount(app, routes.restoreCourse, (call) =>
    changeCourse(call, async (turn, course) => {
      if (course.status !== 'archived') return course;
      await requireFreeSlot(turn, course.type);
      const eventCount = await countEventsOf(turn.tx, course.id);
      return saveCourse(turn.tx, restoredCourse(course, eventCount, turn.now));
    }),
  );
};
