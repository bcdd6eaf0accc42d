/** In order. A released migration never changes, and none may drop what is still to be sent. */
export const MIGRATIONS = [
  `
  CREATE TABLE runs (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT NOT NULL,
    recording_id TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    clock_anchor TEXT NOT NULL,
    end_tap TEXT,
    -- What lists show. It is derived from the evidence, and written again when that changes.
    summary TEXT NOT NULL,
    setup TEXT NOT NULL
  );
  CREATE UNIQUE INDEX one_race_at_a_time ON runs (end_tap IS NULL) WHERE end_tap IS NULL;

  -- A fix waits here until fifty of them, or the end of the race, make a chunk.
  CREATE TABLE loose_fixes (
    run_key INTEGER NOT NULL REFERENCES runs ON DELETE CASCADE,
    at_ms INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    mocked INTEGER NOT NULL,
    PRIMARY KEY (run_key, at_ms)
  ) WITHOUT ROWID;

  CREATE TABLE chunks (
    run_key INTEGER NOT NULL REFERENCES runs ON DELETE CASCADE,
    position INTEGER NOT NULL,
    packed BLOB NOT NULL,
    PRIMARY KEY (run_key, position)
  );

  CREATE TABLE actions (
    run_key INTEGER NOT NULL REFERENCES runs ON DELETE CASCADE,
    position INTEGER NOT NULL,
    action TEXT NOT NULL,
    PRIMARY KEY (run_key, position)
  );

  -- Ids are never reused, so an acknowledgement cannot clear a row that replaced the one sent.
  CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    run_key INTEGER NOT NULL REFERENCES runs ON DELETE CASCADE,
    kind TEXT NOT NULL,
    position INTEGER NOT NULL,
    body TEXT,
    server_faults INTEGER NOT NULL DEFAULT 0,
    refusal_code TEXT,
    refusal_message TEXT,
    UNIQUE (run_key, kind, position)
  );
  `,
];
