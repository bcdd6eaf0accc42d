import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context.ts';
import { repeat } from '../../repeat.ts';
import { endJob, handBack, JobLost, LEASE_MS, loadUpload } from './jobs.ts';
import { renewLease, saveTiles, takeJob, type Job } from './jobs.ts';
import { runTiler } from './runTiler.ts';

const POLL_INTERVAL_MS = 250;
export const MOST_ATTEMPTS = 3;

async function work(context: Context, job: Job, shutdown: AbortSignal): Promise<void> {
  if (job.attempt > MOST_ATTEMPTS) {
    const cause = 'The server could not prepare this map. Export it at a lower resolution.';
    return endJob(context, job, { kind: 'failed', cause });
  }
  // A renewal that fails needs no handling here: the next write checks the lease again.
  const heartbeat = setInterval(() => renewLease(context, job).catch(() => {}), LEASE_MS / 4);
  try {
    const kmz = await loadUpload(context.db, job);
    const outcome = await runTiler(kmz, shutdown, (tiles) => saveTiles(context, job, tiles));
    await endJob(context, job, outcome);
  } finally {
    clearInterval(heartbeat);
  }
}

/** One map at a time in each process. A job that throws is tried again when its lease runs out. */
export function tileQueuedMaps(app: FastifyInstance, context: Context): void {
  const shutdown = new AbortController();
  app.addHook('preClose', async () => shutdown.abort());
  repeat(app, POLL_INTERVAL_MS, async () => {
    const job = !shutdown.signal.aborted && (await takeJob(context));
    if (!job) return;
    try {
      await work(context, job, shutdown.signal);
    } catch (error) {
      if (shutdown.signal.aborted) await handBack(context, job);
      else if (!(error instanceof JobLost)) throw error;
    }
  });
}
