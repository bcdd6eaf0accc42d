import { at, raceCourse } from '@orienteering/core/testing';
import { captureException } from '@sentry/react-native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '../../src/components/CrashBoundary';
import { useObserved } from '../../src/hooks/useObserved';
import { raceClocks, recorder, skipRaceTime } from '../../src/services/race';

const course = raceCourse();
const fault = new Error('The screen broke');

function PunchCount() {
  const count = useObserved(recorder, ({ race }) => race?.state.punches.length);
  if (count === 1) throw fault;
  return <Text>{count} punched</Text>;
}

const fixNow = ({ lat, lon }: { lat: number; lon: number }) => ({
  ...{ lat, lon, accuracyM: 5 },
  timestamp: raceClocks.wallMs(),
});

async function reach(seq: number): Promise<void> {
  skipRaceTime(60_000);
  await act(() => recorder.receive([fixNow(course.controls[seq - 1]!)]));
}

test('a race goes on recording behind a crashed screen, and the crash is reported', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const run = { id: 'run', userId: 'user', eventId: null, title: 'Square', course, map: null };
  await recorder.start(
    { ...run, voice: false, shareLive: false, simulated: false },
    { fix: fixNow(at(0, 0)), monotonicMs: raceClocks.monotonicMs() },
  );
  render(
    <CrashBoundary>
      <PunchCount />
    </CrashBoundary>,
  );

  await reach(1);
  expect(screen.getByText('This screen stopped working')).toBeVisible();
  expect(captureException).toHaveBeenCalledWith(fault);

  await reach(2);
  await userEvent.press(screen.getByRole('button', { name: 'Reopen' }));
  expect(screen.getByText('2 punched')).toBeVisible();
  expect(recorder.get()).toMatchObject({ phase: 'racing', storageFull: false });
});
