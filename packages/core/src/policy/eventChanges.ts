import { ApiError, invalidFields, refuseIfNeeded } from '../api/errors.ts';
import type { EventSettings } from '../api/events.ts';
import type { Course } from '../course/schema.ts';
import { windowState, type StartWindow } from '../events/window.ts';
import { LIMITS } from '../limits.ts';
import { featureNeededForEvent, type Plan } from '../plans.ts';
import type { RunRecord } from './runRecord.ts';

export interface EventChange {
  plan: Plan;
  course: Pick<Course, 'type' | 'status'>;
  /** Null for a new event. */
  before: EventSettings | null;
  after: EventSettings;
  /** The owner's other events whose windows have yet to close. */
  otherOpenCount: number;
  now: number;
}

/** An open event goes on when premium lapses. Publishing, extending or reopening one is new work. */
export function checkEventChange(change: EventChange): void {
  const { plan, course, before, after, otherOpenCount, now } = change;
  if (after.closesAt <= Math.max(now, before?.closesAt ?? 0)) {
    if (!before) throw invalidFields([['closesAt', 'Choose a time that is still to come.']]);
    if (plan === 'free' && after.liveEnabled && !before.liveEnabled) refuseIfNeeded('live');
    return;
  }
  if (course.status === 'archived') {
    throw new ApiError('conflict', 'This course is archived. Restore it first.');
  }
  refuseIfNeeded(
    featureNeededForEvent(plan, {
      courseType: course.type,
      liveEnabled: after.liveEnabled,
      openCountAfter: otherOpenCount + 1,
    }),
  );
}

export function closedWindow(window: StartWindow, now: number): StartWindow {
  const closesAt = Math.min(window.closesAt, now);
  return { opensAt: Math.min(window.opensAt, closesAt - 1), closesAt };
}

export function requireNotRemoved(removed: boolean): void {
  if (removed) throw new ApiError('removed', 'The organiser has removed you from this event.');
}

export function requireRoomToRegister(
  event: StartWindow & { runnerCount: number },
  now: number,
): void {
  if (windowState(event, now) === 'closed') {
    throw new ApiError('event_closed', 'This event has closed.');
  }
  if (event.runnerCount >= LIMITS.runnersPerEvent) {
    throw new ApiError('event_full', `An event has at most ${LIMITS.runnersPerEvent} runners.`);
  }
}

export function requireNotStarted({ status }: Pick<RunRecord, 'status'>): void {
  if (status !== 'registered') {
    throw new ApiError('already_started', 'You have started, so you can no longer withdraw.');
  }
}
