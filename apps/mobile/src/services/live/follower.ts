import type { ApiError, LivePosition } from '@orienteering/core';
import { createLiveLink, type LinkParts } from './link';

export interface LiveView {
  connection: 'connecting' | 'live' | 'reconnecting';
  /** Why the server will not show the event. It is asked again, since the cause may pass. */
  refusal: ApiError | null;
  /** By participant. */
  positions: ReadonlyMap<string, LivePosition>;
}

export const NOT_YET_LIVE: LiveView = {
  connection: 'connecting',
  refusal: null,
  positions: new Map(),
};

const TICK_MS = 500;

/** Reports each change until the returned function is called. */
export function followEvent(
  parts: LinkParts,
  eventId: string,
  onChange: (view: LiveView) => void,
): () => void {
  let view = NOT_YET_LIVE;
  const change = (changes: Partial<LiveView>): void => onChange((view = { ...view, ...changes }));

  const link = createLiveLink(parts, {
    onReady: () => void link.send({ type: 'subscribe', eventId }),
    onBatch(messages) {
      const news = messages.filter((message) => message.type === 'position');
      // The first batch is the whole field, so whoever it leaves out has gone.
      const isFirst = messages.some(({ type }) => type === 'subscribed');
      if (!isFirst && news.length === 0) return;
      const positions = new Map(isFirst ? [] : view.positions);
      for (const position of news) {
        const known = positions.get(position.participantId);
        if (!known || position.at >= known.at) positions.set(position.participantId, position);
      }
      change({ connection: 'live', refusal: null, positions });
    },
    onDown(error) {
      const isRefusal = error && error.status < 500 && error.code !== 'rate_limited';
      change({
        connection: 'reconnecting',
        ...(isRefusal && { refusal: error, positions: new Map() }),
      });
    },
  });
  link.tick();
  const timer = setInterval(link.tick, TICK_MS);
  return () => {
    clearInterval(timer);
    link.close();
  };
}
