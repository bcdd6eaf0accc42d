import { checkTrackAccess, notFound, routes, shownStatus, toTrack } from '@orienteering/core';
import type { Db } from '../db/tables.ts';
import { mount, type Area } from '../http/mount.ts';
import { loadMap } from '../maps/loadMap.ts';
import { requireRun } from './access.ts';
import { summariseRuns } from './history.ts';
import { serveReviews } from './review.ts';
import { loadSnapshot } from './snapshots.ts';
import { loadSharedTrack } from './track.ts';
import { serveUploads } from './uploads.ts';

async function stravaActivityOf(db: Db, runId: string): Promise<string | null> {
  const upload = await db
    .selectFrom('strava_uploads')
    .select('activity_id')
    .where('participant_id', '=', runId)
    .executeTakeFirst();
  return upload?.activity_id ?? null;
}

export const serveRuns: Area = (app, context) => {
  const { db, now } = context;
  serveUploads(app, context);
  serveReviews(app, context);

  mount(app, routes.listMyRuns, async ({ caller }) => ({
    runs: await summariseRuns(context, { userId: caller.id }),
  }));

  mount(app, routes.getRun, async ({ caller, params }) => {
    const { run, role, isRunner } = await requireRun(context, caller.id, params.id);
    const [summary] = await summariseRuns(context, { runId: run.id });
    if (!summary) throw notFound('run');
    const course = await loadSnapshot(db, run.snapshotId);
    return {
      ...summary,
      course,
      map: role && course.mapId ? await loadMap(db, course.mapId) : null,
      punches: [...run.punches],
      reviewRequested: run.reviewRequested && (isRunner || role!.isOwner),
      stravaActivityId: isRunner ? await stravaActivityOf(db, run.id) : null,
    };
  });

  mount(app, routes.getTrack, async ({ caller, params }) => {
    const { run, ...viewer } = await requireRun(context, caller.id, params.id);
    const shown = checkTrackAccess(viewer, shownStatus(run, viewer.role?.closesAt ?? null, now()));
    return toTrack(shown ? await loadSharedTrack(db, run) : []);
  });
};
