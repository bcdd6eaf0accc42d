import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite's database that we use. Its sync calls do not work in a browser. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export interface PhoneDatabase {
  read<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** All of the task's writes reach the disk, or none does. */
  write(task: (sql: Sql) => Promise<unknown>): Promise<void>;
}

/** Racing cannot work here, for a reason that the user can be told. */
export class DatabaseUnavailableError extends Error {
  readonly reason: 'otherTab' | 'newerRelease';

  constructor(reason: DatabaseUnavailableError['reason']) {
    super(`The race database is unavailable: ${reason}`);
    this.reason = reason;
  }
}

async function prepare(sql: Sql): Promise<Sql> {
  // FULL makes each commit survive a flat battery, not only a kill.
  await sql.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;',
  );
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row!.user_version;
  if (version > MIGRATIONS.length) throw new DatabaseUnavailableError('newerRelease');
  if (version < MIGRATIONS.length) {
    await sql.withTransactionAsync(() =>
      sql.execAsync(
        `${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`,
      ),
    );
  }
  return sql;
}

/**
 * Opens on first use, and tries again on the next use if that failed. Tasks take turns, because
 * expo-sqlite lets any query join a transaction that happens to be open.
 */
export function createDatabase(open: () => Promise<Sql>): PhoneDatabase {
  let connection: Sql | undefined;
  let lastTurn: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(async () => task((connection ??= await prepare(await open()))));
    lastTurn = turn.catch(() => {});
    return turn;
  }

  return {
    read: inTurn,
    write: (task) => inTurn((sql) => sql.withTransactionAsync(async () => void (await task(sql)))),
  };
}
