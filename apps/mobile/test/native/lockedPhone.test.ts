import type { Fix } from '@orienteering/core';
import {
  fixAt,
  ORIGIN,
  raceCourse,
  runAlong,
  squareDraft,
  squareRun,
} from '@orienteering/core/testing';
import { createFakeServer } from '../../src/services/api/fake';
import { openNodeSql } from '../support/nodeSql';

// The app is started from its entry module, and nothing is ever rendered.

let mockDisk: unknown;
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockDisk }));
jest.mock('../../App', () => ({ App: () => null }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name: string) =>
    name === 'BootClock' ? { sinceBootMs: () => 86_400_000 + performance.now() } : null,
}));

const settle = (): Promise<void> => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers();
  mockDisk = openNodeSql();
});

/** Jest also winds its clocks back, which a kill does not. */
function dropTimers(): void {
  const [date, timerMs] = [Date.now(), performance.now()];
  jest.clearAllTimers();
  jest.advanceTimersByTime(timerMs);
  jest.setSystemTime(date);
}

function bootApp() {
  jest.resetModules();
  require('../../index');
  return {
    ...(require('../../src/services/race') as typeof import('../../src/services/race')),
    ...(require('../../src/services/session') as typeof import('../../src/services/session')),
    ...(require('./support/location') as typeof import('./support/location')),
    ...(require('./support/connect') as typeof import('./support/connect')),
    native: require('react-native') as typeof import('react-native'),
    audio: jest.mocked(require('expo-audio') as typeof import('expo-audio')),
    spoken: (): string[] => require('expo-speech').speak.mock.calls.map(([text]: string[]) => text),
  };
}
type App = ReturnType<typeof bootApp>;

async function startRace({ voice = true, app = bootApp() } = {}) {
  const fake = createFakeServer();
  const account = fake.addUser({ premium: true });
  const api = fake.connect(account.token);
  app.connectTo(fake.connect);
  await app.session.begin(account);
  const { id: courseId } = await api.createCourse({ body: squareDraft() });
  const window = { opensAt: Date.now(), closesAt: Date.now() + 3_600_000 };
  const event = await api.publishEvent({ body: { courseId, name: 'Club night', ...window } });
  const { myRun, course } = await api.register({
    params: { id: event.id },
    body: { code: event.code },
  });

  const startedAt = Date.now();
  const timerAtStart = performance.now();
  const race = { id: myRun!.id, userId: account.user.id, eventId: event.id, title: event.name };
  await app.recorder.start(
    { ...race, course, map: null, voice, shareLive: false, simulated: false },
    {
      fix: { ...ORIGIN, accuracyM: 5, timestamp: startedAt },
      monotonicMs: app.raceClocks.monotonicMs(),
    },
  );
  await settle();

  const trueMs = (): number => performance.now() - timerAtStart;
  /** Lets time pass until the last of the fixes, then hands them over with the phone's date. */
  async function deliver(to: App, fixes: Fix[]): Promise<void> {
    await jest.advanceTimersByTimeAsync(Math.max(0, fixes.at(-1)!.atMs - trueMs()));
    await to.deliverToTask(
      fixes.map((fix) => to.locationAt(fix, Date.now() - trueMs() + fix.atMs, fix.accuracyM)),
    );
    await settle();
  }
  async function run(to: App, fixes: Fix[]): Promise<void> {
    for (const fix of fixes) await deliver(to, [fix]);
  }
  /** Kills the app, which the system then starts in the background. */
  async function kill(): Promise<App> {
    dropTimers();
    const reborn = bootApp();
    reborn.connectTo(fake.connect);
    await reborn.session.begin(account);
    reborn.phone.isTracking = true;
    reborn.location.startLocationUpdatesAsync.mockRejectedValue(new Error('In the background'));
    return reborn;
  }
  const onServer = () => api.getRun({ params: { id: race.id } });
  return { app, fake, deliver, run, kill, onServer, startedAt };
}

test('a whole race is recorded, spoken and uploaded, and then tracking stops', async () => {
  const { app, run, onServer } = await startRace();
  expect(app.location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: 'Race in progress' }),
    }),
  );

  await run(app, squareRun());

  expect(await onServer()).toMatchObject({ status: 'finished', elapsedS: 197, provisional: false });
  expect(app.spoken()).toEqual([
    'Control 1',
    'Control 2. Halfway, 1 minute 37 seconds',
    'Control 3',
    'Finished in 3 minutes 17 seconds',
  ]);
  expect(app.audio.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
  );
  expect(app.phone.isTracking).toBe(true);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(app.phone.isTracking).toBe(false);
});

test('without the voice, a punch still sounds and vibrates', async () => {
  const { app, run } = await startRace({ voice: false });
  await run(app, squareRun().slice(0, 50));

  expect(app.native.Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(app.audio.createAudioPlayer.mock.results[0]!.value.play).toHaveBeenCalledTimes(1);
  expect(app.spoken()).toEqual([]);
});

test('drifting from the leg is spoken, and so is reaching the finish early', async () => {
  const { app, run } = await startRace();
  await run(
    app,
    runAlong([
      [0, 0],
      [0, -140],
      [0, 0],
    ]),
  );

  expect(app.spoken()).toEqual(['Off line', 'At the finish. Controls 1, 2, 3 are missing.']);
});

test('a late batch punches everything, but only tells of the control that the runner is at', async () => {
  const { app, deliver } = await startRace();
  await deliver(app, squareRun().slice(0, 121));
  expect(app.recorder.get().race!.state.punches).toMatchObject([
    { atMs: 47_000 },
    { atMs: 97_000 },
  ]);
  expect(app.spoken()).toEqual([]);

  await deliver(app, [...squareRun().slice(121, 151), fixAt(200, 0, 200)]);
  expect(app.spoken()).toEqual(['Control 3']);
});

test('an accuracy of 0 or less is unknown, and punches nothing', async () => {
  const { app, run } = await startRace();
  await run(app, [fixAt(60, 200, 0, 0), fixAt(61, 200, 0, -1), fixAt(62, 200, 0, 5)]);

  expect(app.recorder.get().race!.state.punches).toMatchObject([{ seq: 1, atMs: 62_000 }]);
});

test('after a kill, the task alone picks the race up and finishes it', async () => {
  const { app, run, kill, onServer } = await startRace();
  await run(app, squareRun().slice(0, 100));

  const reborn = await kill();
  await run(reborn, squareRun().slice(100));

  expect(await onServer()).toMatchObject({ status: 'finished', elapsedS: 197, provisional: false });
  expect(reborn.spoken()).toEqual(['Control 3', 'Finished in 3 minutes 17 seconds']);
});

test('the date can be set, with the phone locked or the app dead, and the time stands', async () => {
  const { app, run, kill, onServer } = await startRace();
  await run(app, squareRun().slice(0, 40));
  jest.setSystemTime(Date.now() + 90_000);
  await run(app, squareRun().slice(40, 100));

  await jest.advanceTimersByTimeAsync(30_000);
  jest.setSystemTime(Date.now() - 25_000);
  await run(await kill(), squareRun().slice(130));

  expect(await onServer()).toMatchObject({ status: 'finished', elapsedS: 197, provisional: false });
});

test('the time that a simulated runner skipped is not taken from the next race', async () => {
  const app = bootApp();
  const switches = { voice: false, shareLive: false };
  const practice = { id: 'practice', userId: 'user', eventId: null, course: raceCourse() };
  await require('../../src/services/simulation').startSimulatedRace({ ...practice, ...switches });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.recorder.get().phase).toBe('idle');

  const { kill } = await startRace({ app });
  await jest.advanceTimersByTimeAsync(30_000);
  const { recorder } = await kill();
  await recorder.restore();

  expect(recorder.nowMs()).toBe(30_000);
});

test('the task waits for no upload, since Android rations its time', async () => {
  const { app, fake, startedAt } = await startRace();
  fake.switches.latencyMs = 60_000;
  await jest.advanceTimersByTimeAsync(60_000);
  const returned = jest.fn();

  void app.deliverToTask([app.locationAt(fixAt(60, 200, 0), startedAt + 60_000)]).then(returned);
  await settle();

  expect(returned).toHaveBeenCalled();
  expect(app.recorder.get().race!.state.punches).toHaveLength(1);
});

test('coming to the foreground starts updates again', async () => {
  const { app } = await startRace();
  app.phone.isTracking = false;

  for (const [, listener] of jest.mocked(app.native.AppState.addEventListener).mock.calls) {
    listener('active');
  }

  expect(app.phone.isTracking).toBe(true);
});

test('a task left over with no race stops itself', async () => {
  const app = bootApp();
  app.phone.isTracking = true;

  await app.deliverToTask([app.locationAt(ORIGIN, Date.now())]);

  expect(app.phone.isTracking).toBe(false);
});
