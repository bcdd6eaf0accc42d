import { ApiError } from '@orienteering/core';
import { trackToGpx } from '@orienteering/core/formats';
import type { Context } from '../context.ts';
import { loadOwnRun, type StoredRun } from '../runs/store.ts';
import { loadSharedTrack } from '../runs/track.ts';
import { beginUpload, checkUpload } from './client.ts';
import { withAccessToken } from './links.ts';

function findUpload({ db }: Context, runId: string) {
  return db
    .selectFrom('strava_uploads')
    .selectAll()
    .where('participant_id', '=', runId)
    .executeTakeFirst();
}

async function toGpx({ db }: Context, run: StoredRun): Promise<string> {
  const fixes = await loadSharedTrack(db, run);
  if (fixes.length < 2) throw new ApiError('conflict', 'This run has no track to upload.');
  return trackToGpx({ name: run.eventName, startedAt: run.startedAt!, fixes });
}

/** Makes at most one call about the upload, and gives the activity's id once there is one. */
export async function advanceUpload(
  context: Context,
  userId: string,
  runId: string,
): Promise<string | null> {
  const { db } = context;
  const run = await loadOwnRun(db, userId, runId);
  const uploadedAs = (await findUpload(context, runId))?.activity_id;
  if (uploadedAs) return uploadedAs;
  if (!run.ending || run.provisional) {
    throw new ApiError('pending_sync', 'This run is pending sync. Upload it once it has synced.');
  }

  return withAccessToken(context, userId, async (accessToken) => {
    // Read again, since the request that held the link before may have sent the file.
    const sent = await findUpload(context, runId);
    const state = sent
      ? await checkUpload(context, accessToken, sent.upload_id)
      : await beginUpload(context, accessToken, {
          id: runId,
          name: run.eventName,
          gpx: await toGpx(context, run),
        });

    if (!state || state.failed) {
      await db.deleteFrom('strava_uploads').where('participant_id', '=', runId).execute();
      if (state) throw new ApiError('upstream', 'Strava could not take this run. Try again later.');
      return null;
    }
    const upload = { upload_id: state.uploadId, activity_id: state.activityId };
    await db
      .insertInto('strava_uploads')
      .values({ participant_id: runId, ...upload })
      .onConflict((conflict) => conflict.column('participant_id').doUpdateSet(upload))
      .execute();
    return state.activityId;
  });
}
