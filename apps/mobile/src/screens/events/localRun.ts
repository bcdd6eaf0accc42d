import type { LocalRun } from '../../services/race';

/** The user's run of an event as this phone knows it, whether or not the server has heard of it. */
export function localRunOf(
  { myRun }: { myRun: { id: string } | null },
  runs: readonly LocalRun[] | null,
): LocalRun | undefined {
  return runs?.find(({ id, sync }) => id === myRun?.id && sync !== 'refused');
}

/** Until a run has synced, the phone knows best. After that the server does: it hears of reviews. */
export function unsyncedStatus(run: LocalRun | undefined): LocalRun['status'] | undefined {
  return run?.sync === 'pending' ? run.status : undefined;
}
