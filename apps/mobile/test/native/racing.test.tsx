import {
  ApiError,
  encodeControlQr,
  type CourseDraft,
  type EventSettings,
  type LatLng,
} from '@orienteering/core';
import { at, ORIGIN, squareDraft } from '@orienteering/core/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { feedRaces } from '../../src/services/location/feedRaces';
import { localRuns, raceClocks, recorder, skipRaceTime } from '../../src/services/race';
import { session } from '../../src/services/session';
import { connectTo } from './support/connect';
import {
  deliverToTask,
  isWatched,
  location,
  locationAt,
  reportToWatchers,
  resetPhone,
} from './support/location';
import { renderApp } from './support/renderApp';
import { pressBack, setAppState } from './support/system';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

beforeAll(feedRaces);
beforeEach(() => {
  resetPhone();
  jest.clearAllMocks();
});
afterEach(() =>
  act(async () => {
    await recorder.quit();
    // Past the time for which tracking lingers, so that no timer outlives the test.
    skipRaceTime(60_000);
    await recorder.receive([]);
  }),
);

const button = (name: string | RegExp) => screen.findByRole('button', { name });
const press = async (name: string | RegExp) => fireEvent.press(await button(name));

let openedCount = 0;

async function openPreStart(
  draft: Partial<CourseDraft> = {},
  settings: Partial<EventSettings> = {},
) {
  let ids = { runId: '', courseId: '' };
  const stage = await renderApp({
    plan: 'premium',
    async arrange({ api }) {
      // Each fake counts its ids from one, while the phone's runs last for the whole file.
      for (let spent = openedCount++; spent > 0; spent--)
        await api.createCourse({ body: squareDraft() });
      const { id: courseId } = await api.createCourse({ body: squareDraft(draft) });
      const window = { opensAt: Date.now() - 1000, closesAt: Date.now() + 3_600_000 };
      const body = { courseId, name: 'Club night', ...window, ...settings };
      const { id, code } = await api.publishEvent({ body });
      const { myRun } = await api.register({ params: { id }, body: { code } });
      ids = { runId: myRun!.id, courseId };
      return `event/${id}/start`;
    },
  });
  await screen.findByText('Get ready');
  return { ...stage, ...ids };
}

async function standAt(place: LatLng, accuracyM = 5): Promise<void> {
  await waitFor(() => expect(isWatched()).toBe(true));
  act(() => {
    for (let second = 0; second < 2; second++) {
      skipRaceTime(1000);
      reportToWatchers(locationAt(place, raceClocks.wallMs(), accuracyM));
    }
  });
}

async function startRace(draft: Partial<CourseDraft> = {}) {
  const stage = await openPreStart(draft);
  await standAt(ORIGIN);
  await press('Start');
  await button('Hold to finish');
  return stage;
}

const runTo = (place: LatLng, seconds = 60, accuracyM = 5) =>
  act(async () => {
    skipRaceTime(seconds * 1000);
    await deliverToTask([locationAt(place, raceClocks.wallMs(), accuracyM)]);
  });

describe('Pre-start', () => {
  const coarse = Platform.select<object>({
    ios: { ios: { accuracy: 'reduced' } },
    android: { android: { accuracy: 'coarse' } },
  });

  test.each([
    ['Location is blocked', { foreground: { granted: false, canAskAgain: false } }],
    ['Location is only approximate', { foreground: { granted: true, ...coarse } }],
    ['Location is switched off', { servicesOn: false }],
  ])('"%s" blocks Start and links to Settings', async (title, settings) => {
    resetPhone(settings);
    await openPreStart();
    await screen.findByText(title);
    expect(await button('Start')).toBeDisabled();

    await press('Open Settings');
    const isSystemWide = 'servicesOn' in settings && Platform.OS === 'android';
    await waitFor(() =>
      expect(isSystemWide ? Linking.sendIntent : openSettings).toHaveBeenCalled(),
    );
  });

  test('explains each permission before asking, and can start without the background one', async () => {
    const notAsked = { granted: false, canAskAgain: true };
    resetPhone({ foreground: notAsked, background: notAsked });
    await openPreStart();
    await press('Allow location');
    await screen.findByText('Tracking stops in the background');
    expect(jest.mocked(PermissionsAndroid.request).mock.calls).toEqual(
      Platform.OS === 'android' ? [['android.permission.POST_NOTIFICATIONS']] : [],
    );
    await standAt(ORIGIN);
    expect(await button('Start')).toBeEnabled();

    await press('Allow all the time');
    await waitFor(() => expect(screen.queryByText('Tracking stops in the background')).toBeNull());
    expect(!!screen.queryByText(/Stop battery saving/)).toBe(Platform.OS === 'android');
  });

  test('needs a live fix, and warns of the distance and of an accuracy too poor to punch', async () => {
    await openPreStart({ punchRadiusM: 5 });
    await waitFor(() => expect(isWatched()).toBe(true));
    act(() => reportToWatchers(locationAt(ORIGIN, raceClocks.wallMs() - 600_000)));
    expect(await button('Start')).toBeDisabled();

    await standAt(at(120, 0), 15);
    expect(await button('Start')).toBeEnabled();
    expect(screen.getByText('120 m from the start')).toBeOnTheScreen();
    expect(screen.getByText(/only punch at ±10 m or better/)).toBeOnTheScreen();
  });

  test('keeps Start off until the window opens', async () => {
    await openPreStart({}, { opensAt: Date.now() + 600_000 });
    await standAt(ORIGIN);
    expect(await button('Start')).toBeDisabled();
    expect(screen.getByText(/^Starts open/)).toBeOnTheScreen();
  });

  test('starts with the choices made for the voice and live tracking', async () => {
    await openPreStart({}, { liveEnabled: true });
    await standAt(ORIGIN);
    fireEvent.press(screen.getByRole('switch', { name: /Share my position live/ }));
    await press('Start');
    await button('Hold to finish');
    expect(recorder.get().race!.setup).toMatchObject({ shareLive: false, voice: true });
    expect(screen.queryByText('Try it with a simulated runner')).toBeNull();
  });
});

describe('Race', () => {
  test('a rogaining shows its growing penalty, and scores 34 at 62:10', async () => {
    const controls = [200, 400, 600, 800, 1000].map((eastM, index) => ({
      ...at(eastM, 0),
      code: String(101 + index),
      points: 10,
    }));
    const rules = { type: 'rogaining', timeLimitMin: 60, penaltyPerMin: 2 } as const;
    const { api, runId } = await startRace({ ...rules, controls });
    for (const control of controls.slice(0, 4)) await runTo(control);
    await screen.findByText(/^5\d:\d\d left$/);
    expect(screen.getByLabelText('800 m from the finish')).toBeOnTheScreen();
    // With time in hand, a thumb that rests on the button ends nothing.
    fireEvent(await button('Hold to finish'), 'longPress');
    await press('Keep going');

    await runTo(at(500, 100), 58 * 60 + 10);
    await screen.findByText(/late \(−6\)$/);

    fireEvent(await button('Hold to finish'), 'longPress');
    await screen.findByText('34 points');
    await waitFor(async () =>
      expect(await api.getRun({ params: { id: runId } })).toMatchObject({ points: 34 }),
    );
  });

  test('asks before a mispunch, however Finish is reached, and Keep going carries on', async () => {
    await startRace();
    await runTo(at(200, 0));
    expect(screen.getByText('Control 1 punched')).toBeOnTheScreen();
    fireEvent(await button('Hold to finish'), 'longPress');
    await screen.findByText('Controls 2, 3 are missing. Finishing now gives a mispunch.');
    await press('Keep going');

    await runTo(ORIGIN);
    await screen.findByText('You are at the finish');
    // Only the button gives up the time of arrival.
    await pressBack();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(screen.getByText(/^Your time will be 2:0\d,/)).toBeOnTheScreen();
    await press('Keep going');
    await waitFor(() => expect(screen.queryByText('You are at the finish')).toBeNull());
    expect(recorder.get().phase).toBe('racing');
  });

  test('draws nothing while the phone is locked, and catches up on unlocking', async () => {
    await startRace();
    await setAppState('background');
    await runTo(at(200, 0));
    expect(recorder.get().race!.state.punches).toHaveLength(1);
    expect(screen.getByLabelText('Controls: 0/3')).toBeOnTheScreen();

    await setAppState('active');
    expect(screen.getByLabelText('Controls: 1/3')).toBeOnTheScreen();
    expect(screen.getByText(/^1:\d\d$/)).toBeOnTheScreen();
  });

  test("Android's Back closes a question, and never leaves the race", async () => {
    await startRace();
    await press('Hold to finish');
    await button('Keep going');
    expect([await pressBack(), await pressBack()]).toEqual([true, true]);
    expect(screen.queryByText('Keep going')).toBeNull();
    expect(recorder.get().phase).toBe('racing');
  });

  test('goes on through a 401, which only then leads to sign-in', async () => {
    const { fake } = await startRace();
    fake.switches.refuseWith = 401;
    await runTo(at(200, 0));
    await waitFor(() => expect(session.get().expired).toBe(true));
    await runTo(at(200, 200));
    expect(screen.getByLabelText('Controls: 2/3')).toBeOnTheScreen();

    for (const place of [at(0, 200), ORIGIN]) await runTo(place);
    await button('Sign in');
    expect(localRuns.get()![0]).toMatchObject({ status: 'finished', sync: 'pending' });
  });

  test('says so when GPS will not start, and tries again', async () => {
    location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Refused'));
    await startRace();
    await screen.findByText('GPS has not started');
    await press('Try again');
    await runTo(at(200, 0));
    expect(screen.getByText('Control 1 punched')).toBeOnTheScreen();
    expect(screen.queryByText('GPS has not started')).toBeNull();
  });

  test('says when GPS is too weak to punch, or has gone', async () => {
    await startRace();
    await runTo(at(200, 0), 60, 31);
    expect(screen.getByText('Weak GPS ±31 m: cannot punch')).toBeOnTheScreen();
    skipRaceTime(17_000);
    await screen.findByText('No GPS: cannot punch');

    await runTo(at(200, 0), 1, 30);
    expect(screen.getByText('Control 1 punched')).toBeOnTheScreen();
    expect(screen.getByLabelText('200 m from the control')).toBeOnTheScreen();
    expect(screen.queryByText(/cannot punch/)).toBeNull();
  });

  test('says when storage is full, punches all the same, and saves it once there is room', async () => {
    const { api, runId, fake } = await startRace();
    fake.switches.offline = true;
    const disk = jest.spyOn(Database.prototype, 'exec').mockImplementation(() => {
      throw new Error('database or disk is full');
    });
    await runTo(at(200, 0));
    disk.mockRestore();
    expect(screen.getByText("This phone's storage is full")).toBeOnTheScreen();
    expect(screen.getByLabelText('Controls: 1/3')).toBeOnTheScreen();
    expect(screen.queryByText(/Saved on phone|Synced/)).toBeNull();

    fake.switches.offline = false;
    await runTo(at(200, 100));
    expect(screen.queryByText("This phone's storage is full")).toBeNull();
    await waitFor(async () =>
      expect((await api.getRun({ params: { id: runId } })).punches).toMatchObject([{ seq: 1 }]),
    );
  });

  test('asks for the camera at the first scan, and five reads of a code punch once', async () => {
    const cameraIs = (granted: boolean) =>
      jest
        .mocked(useCameraPermissions)
        .mockReturnValue([{ granted, canAskAgain: false }, jest.fn(), jest.fn()] as never);
    cameraIs(false);
    const { api, courseId } = await startRace({ punchMethod: 'qr' });
    expect(useCameraPermissions).not.toHaveBeenCalled();
    await press('Scan QR');
    await screen.findByText('The camera is blocked');
    expect(useCameraPermissions).toHaveBeenCalledWith({ request: true });
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
    await press('Back to the map');

    cameraIs(true);
    await press('Scan QR');
    const { onBarcodeScanned } = screen.UNSAFE_getByType('CameraView' as never).props;
    const [control] = (await api.getCourse({ params: { id: courseId } })).controls;
    const data = encodeControlQr({ courseId, controlId: control!.id, secret: control!.qrSecret });
    await act(() => Promise.all([1, 2, 3, 4, 5].map(() => onBarcodeScanned({ data }))));

    expect(screen.getByText('Control 1 punched')).toBeOnTheScreen();
    expect(screen.getByLabelText('Controls: 1/3')).toBeOnTheScreen();
    expect(await button('Scan QR')).toBeOnTheScreen();
  });
});

describe('Finish Summary', () => {
  test("shows the phone's result as pending sync, until the server has ranked it", async () => {
    const { fake } = await startRace();
    fake.switches.offline = true;
    for (const place of [at(200, 0), at(200, 200), at(0, 200), ORIGIN]) await runTo(place);
    await screen.findByLabelText('Controls: 3 of 3');
    expect(screen.getByText('Pending sync')).toBeOnTheScreen();

    fake.switches.offline = false;
    await press('Upload now');
    await screen.findByLabelText('Place: 1');
    expect(screen.queryByText('Pending sync')).toBeNull();
  });

  test('says what was set aside and why, and Try again gets the run ranked', async () => {
    const { fake } = await startRace();
    const uploadTrack = () => Promise.reject(new ApiError('forbidden', 'No tracks today.'));
    connectTo((token) => ({ ...fake.connect(token), uploadTrack }));
    for (const place of [at(200, 0), at(200, 200), at(0, 200), ORIGIN]) await runTo(place);
    await screen.findByText('Partly uploaded');
    expect(screen.getByText(/set aside on this phone.*No tracks today/)).toBeOnTheScreen();
    await screen.findByText(/^Provisional/);

    connectTo(fake.connect);
    await press('Try again');
    await screen.findByLabelText('Place: 1');
    expect(screen.queryByText('Partly uploaded')).toBeNull();
  });

  test('keeps a run that another phone started first, and says why', async () => {
    const { api, runId } = await openPreStart();
    await standAt(ORIGIN);
    const body = { recordingId: 'other-phone', startedAt: Date.now() };
    await api.startRun({ params: { id: runId }, body });
    await press('Start');
    await button('Hold to finish');
    await runTo(at(200, 0));
    await press('Hold to finish');
    await press('Finish now');

    await screen.findByText(/did not accept this run.*another device/);
    expect(screen.getByLabelText('Controls: 1 of 3')).toBeOnTheScreen();
  });
});
