import {
  ACKNOWLEDGED,
  changeGrants,
  requireEnded,
  requireReviewer,
  requireReviewRequester,
  reviewOf,
  routes,
} from '@orienteering/core';
import type { GrantChange, RunViewer } from '@orienteering/core';
import type { Db } from '../db/tables.ts';
import { transact } from '../db/transact.ts';
import { mount, type Area } from '../http/mount.ts';
import { requireRun } from './access.ts';
import { loadSnapshot } from './snapshots.ts';
import { lockRun, saveRun, type StoredRun } from './store.ts';
import { loadFixes } from './track.ts';

interface RunCall {
  caller: { id: string };
  params: { id: string };
}

export const serveReviews: Area = (app, context) => {
  const { db } = context;

  const changeRun = async <Result>(
    { caller, params }: RunCall,
    requireAllowed: (viewer: RunViewer) => void,
    change: (tx: Db, run: StoredRun) => Promise<Result>,
  ) => {
    const visible = await requireRun(context, caller.id, params.id);
    requireAllowed(visible);
    return transact(db, async (tx) => change(tx, await lockRun(tx, visible.run.userId, params.id)));
  };

  const regrant = (call: RunCall, change: GrantChange) =>
    changeRun(call, requireReviewer, async (tx, before) => {
      const course = await loadSnapshot(tx, before.snapshotId);
      const { run, review } = changeGrants(course, before, await loadFixes(tx, before), change);
      await saveRun(tx, { ...before, ...run });
      return review;
    });

  const markRequested = (reviewRequested: boolean) => async (tx: Db, run: StoredRun) => {
    requireEnded(run);
    await saveRun(tx, { ...run, reviewRequested });
    return ACKNOWLEDGED;
  };

  mount(app, routes.getReview, async ({ caller, params }) => {
    const { run, ...viewer } = await requireRun(context, caller.id, params.id);
    if (!viewer.isRunner) requireReviewer(viewer);
    return reviewOf(await loadSnapshot(db, run.snapshotId), run, await loadFixes(db, run));
  });

  mount(app, routes.requestReview, (call) =>
    changeRun(call, requireReviewRequester, markRequested(true)),
  );

  mount(app, routes.dismissReview, (call) =>
    changeRun(call, requireReviewer, markRequested(false)),
  );

  mount(app, routes.grantControl, (call) => regrant(call, { grant: call.params.seq }));

  mount(app, routes.undoGrant, (call) => regrant(call, { undo: call.params.seq }));
};
