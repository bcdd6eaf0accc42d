import { randomUUID } from 'node:crypto';
import { UnreachableError, type Api, type Cue, type Evidence, type Fix } from '@orienteering/core';
import { ORIGIN, raceCourse } from '@orienteering/core/testing';
import { createRaceEngine, type RaceEngine } from '../../src/services/race/raceEngine';
import type { DeviceFix, RunSetup } from '../../src/services/race/types';
import { openNodeSql, type NodeSql } from './nodeSql';

export interface PhoneOptions {
  /** Without one, the phone is offline. */
  apiOf?: (userId: string) => Api;
  userId?: string;
  /** The true date at Start. */
  now?: number;
  /** Of the SQLite file; by default it is in memory. */
  path?: string;
}

const noNetwork = (): Api =>
  new Proxy({} as Api, { get: () => () => Promise.reject(new UnreachableError()) });

const never = <Value>(): Promise<Value> => new Promise(() => {});

/** The real recorder and outbox on real SQLite, with clocks that only a test moves. */
export class Phone {
  engine!: RaceEngine;
  readonly sql: NodeSql;
  readonly cues: Cue[] = [];
  /** True milliseconds since Start, and how far each clock is from the truth. */
  readonly time = { ms: 0, wallErrorMs: 0, fixErrorMs: 0 };
  /** When the phone was last switched on, in true milliseconds since Start. */
  bootedAtMs = -30 * 86_400_000;
  userId: string | null;
  /** Called before each write to the database; a test may kill the app there. */
  beforeWrite = (): void => {};
  private readonly apiOf: (userId: string) => Api;
  private readonly startsAt: number;
  private life = {};

  constructor({ apiOf = noNetwork, userId = 'runner', now, path }: PhoneOptions = {}) {
    this.apiOf = apiOf;
    this.userId = userId;
    this.startsAt = now ?? Date.UTC(2027, 4, 1, 9);
    this.sql = openNodeSql(path);
    this.relaunch();
  }

  /** Kills the app wherever it is, mid-transaction too, and starts it again. */
  relaunch(): void {
    const life = (this.life = {});
    const { sql, time } = this;
    if (sql.native.inTransaction) sql.native.exec('ROLLBACK');
    const whileAlive = <Value>(act: () => Promise<Value>) =>
      this.life === life ? act() : never<Value>();
    this.engine = createRaceEngine({
      openSql: async () => ({
        execAsync: (source) => sql.execAsync(source),
        getAllAsync: (source, params) => whileAlive(() => sql.getAllAsync(source, params)),
        runAsync: (source, params) => {
          this.beforeWrite();
          return whileAlive(() => sql.runAsync(source, params));
        },
        withTransactionAsync: (task) =>
          whileAlive(() =>
            sql.withTransactionAsync(() => task().then(() => whileAlive(async () => {}))),
          ),
      }),
      clocks: {
        wallMs: () => this.startsAt + time.ms + time.wallErrorMs,
        monotonicMs: () => this.monotonicMs(),
      },
      serverNow: () => this.startsAt + time.ms,
      newId: randomUUID,
      random: () => 0.5,
      // As on a locked phone, no timer fires: only fixes and wakes drive the outbox.
      setAlarm: () => () => {},
      currentUserId: () => (this.life === life ? this.userId : null),
      apiOf: this.apiOf,
    });
    this.engine.recorder.onCues((cues) => this.cues.push(...cues));
  }

  /** Switches the phone off and on, and starts the app. */
  reboot(): void {
    this.bootedAtMs = this.time.ms;
    this.relaunch();
  }

  monotonicMs(): number {
    return this.time.ms - this.bootedAtMs;
  }

  stamped({ atMs, ...position }: Fix): DeviceFix {
    return { ...position, timestamp: this.startsAt + atMs + this.time.fixErrorMs };
  }

  start(setup: Partial<RunSetup> = {}): Promise<void> {
    const fix = this.stamped({ ...ORIGIN, atMs: this.time.ms, accuracyM: 5 });
    const plain = { map: null, voice: true, shareLive: false, simulated: false };
    const run = { id: 'run', userId: this.userId!, eventId: 'event', title: 'Club night' };
    return this.engine.recorder.start(
      { ...plain, ...run, course: raceCourse(), ...setup },
      { fix, monotonicMs: this.monotonicMs() },
    );
  }

  /** One callback, made when the latest of its fixes is due. */
  deliver(batch: readonly Fix[]): Promise<void> {
    for (const { atMs } of batch) this.time.ms = Math.max(this.time.ms, atMs);
    return this.engine.recorder.receive(batch.map((fix) => this.stamped(fix)));
  }

  async run(fixes: readonly Fix[]): Promise<void> {
    for (const fix of fixes) await this.deliver([fix]);
  }

  punchTimesS(): number[] {
    return this.engine.recorder.get().race!.state.punches.map(({ atMs }) => atMs / 1000);
  }

  async stored(): Promise<Evidence> {
    return (await this.engine.localRuns.read('run'))!.evidence;
  }

  async latestRun() {
    await this.engine.localRuns.refresh();
    return this.engine.localRuns.get()![0]!;
  }

  close(): void {
    this.life = {};
    this.sql.native.close();
  }
}

export async function started(setup: Partial<RunSetup> = {}): Promise<Phone> {
  const phone = new Phone();
  await phone.start(setup);
  return phone;
}
