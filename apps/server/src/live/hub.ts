import type { LivePosition, LiveServerMessage } from '@orienteering/core';
import type { Context } from '../context.ts';
import { loadFollowerCheck, loadSenderCheck } from './access.ts';
import { encodeFrame, refuse, sendFrame, type Peer } from './peer.ts';
import { currentPositions, savePositions, type EventPosition } from './positions.ts';

/** Keeps each statement well inside both engines' limits on parameters. */
const SENDERS_PER_QUERY = 2000;

interface Audience {
  /** Each follower, and whether they have had the current positions. */
  followers: Map<Peer, { greeted: boolean }>;
  news: LivePosition[];
  /** Access is to be checked even if there is no news. */
  due: boolean;
}

const asMessage = (position: LivePosition): LiveServerMessage => ({
  type: 'position',
  ...position,
});

/** Gathers one process's positions, and hands them to its followers a batch at a time. */
export class LiveHub {
  private readonly arrivals = new Map<Peer, LivePosition>();
  private readonly audiences = new Map<string, Audience>();
  private readonly followedEvents = new Map<Peer, string>();

  constructor(private readonly context: Context) {}

  report(peer: Peer, position: LivePosition): void {
    // A position dated ahead would hide every later one, and never go stale.
    const at = Math.min(position.at, this.context.now());
    if (at >= (this.arrivals.get(peer)?.at ?? -Infinity))
      this.arrivals.set(peer, { ...position, at });
  }

  /** A socket follows one event at a time. */
  follow(peer: Peer, eventId: string): void {
    this.unfollow(peer);
    const audience: Audience = this.audiences.get(eventId) ?? {
      followers: new Map(),
      news: [],
      due: true,
    };
    audience.followers.set(peer, { greeted: false });
    audience.due = true;
    this.audiences.set(eventId, audience);
    this.followedEvents.set(peer, eventId);
  }

  unfollow(peer: Peer): void {
    const eventId = this.followedEvents.get(peer);
    if (eventId === undefined) return;
    const { followers } = this.audiences.get(eventId)!;
    followers.delete(peer);
    if (followers.size === 0) this.audiences.delete(eventId);
    this.followedEvents.delete(peer);
  }

  recheckFollowers(): void {
    for (const audience of this.audiences.values()) audience.due = true;
  }

  /** Takes positions that this process or another has accepted. */
  announce(positions: EventPosition[]): void {
    for (const { eventId, ...position } of positions)
      this.audiences.get(eventId)?.news.push(position);
  }

  /** Checks, stores and announces what has arrived, and gives it back for other processes. */
  async acceptArrivals(): Promise<EventPosition[]> {
    const waiting = [...this.arrivals].map(([peer, position]) => ({
      ...peer,
      position,
      participantId: position.participantId,
    }));
    this.arrivals.clear();
    const accepted: EventPosition[] = [];
    while (waiting.length > 0) {
      const senders = waiting.splice(0, SENDERS_PER_QUERY);
      const eventOf = await loadSenderCheck(this.context, senders);
      const allowed = senders.flatMap((sender) => {
        try {
          return { ...sender.position, eventId: eventOf(sender) };
        } catch (refusal) {
          refuse(sender.socket, refusal);
          return [];
        }
      });
      accepted.push(...(await savePositions(this.context.db, allowed)));
    }
    this.announce(accepted);
    return accepted;
  }

  async deliver(): Promise<void> {
    const waiting = [...this.audiences].filter(([, { due, news }]) => due || news.length > 0);
    await Promise.all(waiting.map(([eventId, audience]) => this.deliverTo(eventId, audience)));
  }

  private async deliverTo(eventId: string, audience: Audience): Promise<void> {
    const followers = [...audience.followers];
    const news = audience.news.splice(0);
    audience.due = false;
    const tokenHashes = followers.map(([peer]) => peer.tokenHash);
    const requireAccess = await loadFollowerCheck(this.context, eventId, tokenHashes);
    const batch = news.length > 0 ? encodeFrame(news.map(asMessage)) : null;
    let greeting: Buffer | undefined;

    for (const [peer, follower] of followers) {
      if (audience.followers.get(peer) !== follower) continue;
      try {
        requireAccess(peer.tokenHash);
        if (!follower.greeted) greeting ??= await this.greetingTo(eventId);
        const frame = follower.greeted ? batch : greeting;
        if (frame) sendFrame(peer.socket, frame);
        follower.greeted = true;
      } catch (refusal) {
        this.unfollow(peer);
        refuse(peer.socket, refusal);
      }
    }
  }

  private async greetingTo(eventId: string): Promise<Buffer> {
    const positions = await currentPositions(this.context.db, eventId);
    return encodeFrame([{ type: 'subscribed', eventId }, ...positions.map(asMessage)]);
  }
}
