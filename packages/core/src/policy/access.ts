import { ApiError } from '../api/errors.ts';
import type { EventPreview } from '../api/events.ts';
import type { RunStatus } from '../api/runs.ts';

/** A user's part in one event. */
export type EventRole = Pick<EventPreview, 'isOwner' | 'isFollower' | 'myRun'>;

const MISSING = {
  course: 'This course does not exist.',
  map: 'This map does not exist.',
  event: 'This event does not exist, or you are no longer part of it.',
  code: 'No event has this code.',
  run: 'This run does not exist. Its runner may have withdrawn from the event.',
};

/** Also the answer about someone else's, so that an id says nothing to a stranger. */
export function notFound(what: keyof typeof MISSING): ApiError {
  return new ApiError('not_found', MISSING[what]);
}

export function isMember({ isOwner, isFollower, myRun }: EventRole): boolean {
  return isOwner || isFollower || myRun !== null;
}

/** Those who are already in need no code, so a screen that still shows the old one works. */
export function opensEvent(code: string, event: EventRole & { code: string }): boolean {
  return code === event.code || isMember(event);
}

export function requireOwner({ isOwner }: Pick<EventRole, 'isOwner'>): void {
  if (!isOwner) throw new ApiError('forbidden', "Only the event's organiser can do this.");
}

export function requireOwnRaceOver({ myRun }: { myRun: { status: RunStatus } | null }): void {
  if (myRun?.status === 'running') {
    throw new ApiError('own_race_on', 'Finish your own race to see where others have run.');
  }
}

/** How a user stands to one run. `role` is null once the run has lost its event. */
export interface RunViewer {
  isRunner: boolean;
  role: EventRole | null;
}

export function requireRunVisible({ isRunner, role }: RunViewer): void {
  if (!isRunner && !(role && isMember(role))) throw notFound('run');
}

/**
 * Whether the track is shown yet. Another's stays empty while they are out: that would be live
 * tracking, which the organiser turns on and a runner may refuse.
 */
export function checkTrackAccess({ isRunner, role }: RunViewer, status: RunStatus): boolean {
  if (isRunner) return true;
  requireOwnRaceOver(role!);
  return status !== 'running';
}

export function requireReviewer({ isRunner, role }: RunViewer): void {
  requireOwner({ isOwner: role?.isOwner ?? false });
  if (!isRunner) requireOwnRaceOver(role!);
}

export function requireReviewRequester({ isRunner, role }: RunViewer): void {
  if (!isRunner) throw new ApiError('forbidden', 'Only the runner can ask for a review.');
  if (!role) throw new ApiError('conflict', 'This run is no longer part of an event.');
}
