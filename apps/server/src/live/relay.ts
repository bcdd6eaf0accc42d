import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../db/tables.ts';
import type { EventPosition } from './positions.ts';

const CHANNEL = 'live_positions';
const RECONNECT_MS = 1000;
const KEEP_ALIVE_MS = 10_000;
/** A notification holds under 8,000 bytes, and a position at most 220. */
const POSITIONS_PER_NOTICE = 35;

export interface Relay {
  share(positions: EventPosition[]): Promise<void>;
  close(): Promise<void>;
}

/** Passes positions between the processes on one PostgreSQL database. */
export async function openRelay(
  db: Db,
  connectionString: string,
  onPositions: (positions: EventPosition[]) => void,
): Promise<Relay> {
  const self = randomUUID();
  let listener: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(): Promise<void> {
    const client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: KEEP_ALIVE_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    });
    listener = client;
    const hangUp = (): void => void client.end();
    client.on('error', hangUp);
    // What is missed meanwhile needs no catching up: each runner's next position replaces it.
    client.once('end', () => {
      if (!closed) retry = setTimeout(listen, RECONNECT_MS);
    });
    client.on('notification', ({ payload = '' }) => {
      if (!payload.startsWith(self)) onPositions(JSON.parse(payload.slice(self.length)));
    });
    await client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .catch(hangUp);
  }
  await listen();

  return {
    async share(positions) {
      const notices: string[] = [];
      for (let from = 0; from < positions.length; from += POSITIONS_PER_NOTICE) {
        notices.push(self + JSON.stringify(positions.slice(from, from + POSITIONS_PER_NOTICE)));
      }
      if (notices.length === 0) return;
      await sql`select pg_notify(${CHANNEL}, unnest(${notices}::text[]))`.execute(db);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await listener.end();
    },
  };
}
