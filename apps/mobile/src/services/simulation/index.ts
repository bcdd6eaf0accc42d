import { coursePath, pathLengthM, type LatLng } from '@orienteering/core';
import { z } from 'zod';
import { api } from '../api';
import { documentsOf } from '../documents';
import type { RaceFeed } from '../location/types';
import { raceClocks, recorder, skipRaceTime } from '../race';
import type { DeviceFix, LiveRace, RunSetup } from '../race';
import { PACE_M_PER_S, planRoute, strideTowards } from './route';

const WHOLE_RACE_MS = 25_000;
const TICK_MS = 200;
const CODES_DOCUMENT = 'simulatedQrCodes';

let skippedMs = 0;

function mockedFix({ lat, lon }: LatLng, secondsAgo = 0): DeviceFix {
  const timestamp = raceClocks.wallMs() - secondsAgo * 1000;
  return { lat, lon, timestamp, accuracyM: 4, mocked: true };
}

/** Runs on the target for so many seconds of race time, or until it is reached. */
async function runTowards(from: LatLng, target: LatLng, seconds: number): Promise<boolean> {
  const atS = recorder.nowMs() / 1000;
  const path: LatLng[] = [];
  while (path.length < seconds && path.at(-1) !== target) {
    path.push(strideTowards(path.at(-1) ?? from, target, atS + path.length));
  }
  skipRaceTime(path.length * 1000);
  skippedMs += path.length * 1000;
  await recorder.receive(path.map((point, index) => mockedFix(point, path.length - 1 - index)));
  return path.at(-1) === target;
}

/** All that it goes by is in the recorder or on disk, so it carries on after a reload. */
async function runRace({ setup, state }: LiveRace, isStopped: () => boolean): Promise<void> {
  const { course } = setup;
  const codes = documentsOf(setup.userId).read(CODES_DOCUMENT, z.array(z.string())) ?? [];
  const wholeRoute = coursePath({ ...course, controls: planRoute(course, [], course.start, 0) });
  const secondsPerTick = (pathLengthM(wholeRoute) / PACE_M_PER_S) * (TICK_MS / WHOLE_RACE_MS);
  const position = (): LatLng => recorder.get().race!.state.lastFix ?? course.start;

  for (const control of [...planRoute(course, state.punches, position(), recorder.nowMs()), null]) {
    let arrived = false;
    while (!arrived) {
      const rest = new Promise((resolve) => setTimeout(resolve, TICK_MS));
      if (isStopped()) return;
      arrived = await runTowards(position(), control ?? course.finish, Math.max(1, secondsPerTick));
      await rest;
    }
    if (isStopped()) return;
    if (!control) await recorder.finish();
    else if (course.punchMethod === 'qr') await recorder.scan(codes[control.seq - 1] ?? '');
  }
}

let currentTurn: object | null = null;

/** The demo's runner. It feeds the real recorder, on a race clock that it skips forward. */
export const simulatedFeed: RaceFeed = {
  async start() {
    const turn = (currentTurn = {});
    await runRace(recorder.get().race!, () => currentTurn !== turn);
  },
  async stop() {
    currentTurn = null;
    // A kill forgets skipped time, so the next race must not begin with any.
    skipRaceTime(-skippedMs);
    skippedMs = 0;
  },
};

export async function startSimulatedRace(setup: RunSetup): Promise<void> {
  const { course, userId } = setup;
  if (course.punchMethod === 'qr') {
    const { codes } = await api.getDemoQrCodes({ params: { id: course.id } });
    documentsOf(userId).write(CODES_DOCUMENT, codes);
  }
  const atStart = { fix: mockedFix(course.start), monotonicMs: raceClocks.monotonicMs() };
  await recorder.start({ ...setup, simulated: true }, atStart);
}
