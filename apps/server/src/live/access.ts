import { ApiError, isMember, notFound, planAt, refuseIfNeeded } from '@orienteering/core';
import { requireOwnRaceOver, shownStatus, signedOut } from '@orienteering/core';
import type { Context } from '../context.ts';
import { TRACKED_STATUSES } from './positions.ts';

// Access is read afresh for every batch, for all its sockets at once. So a sign-out, a removal or
// a lapse takes effect before the next position, whichever process it happened on.

const liveIsOff = (): ApiError => new ApiError('forbidden', 'Live tracking is off for this event.');

function signedInUsers({ db, now }: Context, tokenHashes: string[]) {
  return db
    .selectFrom('tokens')
    .where('tokens.hash', 'in', tokenHashes)
    .where('tokens.expires_at', '>', now());
}

/** Gives a check that names the event of a sender's run, or throws why they may not send. */
export async function loadSenderCheck(
  context: Context,
  senders: { tokenHash: string; participantId: string }[],
): Promise<(sender: (typeof senders)[number]) => string> {
  const tokens = await signedInUsers(
    context,
    senders.map(({ tokenHash }) => tokenHash),
  )
    .select(['hash', 'user_id'])
    .execute();
  const runs = await context.db
    .selectFrom('participants')
    .innerJoin('events', 'events.id', 'participants.event_id')
    .select(['participants.id', 'user_id', 'status', 'events.id as event_id', 'live_enabled'])
    .where(
      'participants.id',
      'in',
      senders.map(({ participantId }) => participantId),
    )
    .execute();
  const userIds = new Map(tokens.map((token) => [token.hash, token.user_id]));
  const runsById = new Map(runs.map((run) => [run.id, run]));

  return ({ tokenHash, participantId }) => {
    const run = runsById.get(participantId);
    if (!userIds.has(tokenHash)) throw signedOut();
    if (!run || run.user_id !== userIds.get(tokenHash)) throw notFound('run');
    if (!run.live_enabled) throw liveIsOff();
    if (!TRACKED_STATUSES.includes(run.status))
      throw new ApiError('forbidden', 'This run has ended.');
    return run.event_id;
  };
}

/** Gives a check that throws why the holder of a token may not follow the event. */
export async function loadFollowerCheck(
  context: Context,
  eventId: string,
  tokenHashes: string[],
): Promise<(tokenHash: string) => void> {
  const now = context.now();
  const event = await context.db
    .selectFrom('events')
    .select(['owner_id', 'live_enabled', 'closes_at'])
    .where('id', '=', eventId)
    .executeTakeFirst();
  const viewers = await signedInUsers(context, tokenHashes)
    .innerJoin('users', 'users.id', 'tokens.user_id')
    .leftJoin('followers', (join) =>
      join.onRef('followers.user_id', '=', 'users.id').on('followers.event_id', '=', eventId),
    )
    .leftJoin('participants', (join) =>
      join.onRef('participants.user_id', '=', 'users.id').on('participants.event_id', '=', eventId),
    )
    .select(['hash', 'users.id', 'premium_until', 'status', 'last_news_at'])
    .select(['participants.id as run_id', 'followers.user_id as follower_id'])
    .execute();
  const viewersByHash = new Map(viewers.map((viewer) => [viewer.hash, viewer]));

  return (tokenHash) => {
    const viewer = viewersByHash.get(tokenHash);
    if (!viewer) throw signedOut();
    if (!event) throw notFound('event');
    const run = { status: viewer.status!, lastNewsAt: viewer.last_news_at! };
    const role = {
      isOwner: event.owner_id === viewer.id,
      isFollower: viewer.follower_id !== null,
      myRun: viewer.run_id
        ? { id: viewer.run_id, status: shownStatus(run, event.closes_at, now) }
        : null,
    };
    if (!isMember(role)) throw notFound('event');
    if (planAt(viewer.premium_until, now) === 'free') refuseIfNeeded('live');
    if (!event.live_enabled) throw liveIsOff();
    requireOwnRaceOver(role);
  };
}
