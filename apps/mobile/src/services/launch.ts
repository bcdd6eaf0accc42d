import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchPurchases } from './billing';
import { queryClient } from './queryClient';
import { localRuns, outbox, recorder } from './race';
import { session } from './session';
import { ignoreStrayClicks } from './strayClicks';

// By default NetInfo probes a Google address. Our own requests tell us whether there is internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

async function resumeWork(): Promise<void> {
  await recorder.restore();
  await localRuns.refresh();
  if (recorder.get().phase !== 'unavailable') await outbox.wake();
}

function watchForeground(): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void resumeWork();
  });
  return () => subscription.remove();
}

function watchNetwork(): () => void {
  return NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
    if (isConnected && recorder.get().phase !== 'unavailable') void outbox.wake();
  });
}

function watchAccount(): () => void {
  let before = session.get();
  return session.subscribe((now) => {
    const isAnotherUser = now.user?.id !== before.user?.id;
    if (isAnotherUser) queryClient.clear();
    if (isAnotherUser || now.expired !== before.expired) void resumeWork();
    before = now;
  });
}

/** The server's replies are out of date once it has taken the last of a run. */
function watchDeliveredRuns(): () => void {
  let waiting: string[] = [];
  return localRuns.subscribe((runs) => {
    const stillWaiting = (runs ?? [])
      .filter(({ sync, status }) => sync === 'pending' && status !== 'running')
      .map(({ id }) => id);
    if (waiting.some((id) => !stillWaiting.includes(id))) void queryClient.invalidateQueries();
    waiting = stillWaiting;
  });
}

/** Ties the services to the device's events while the app has a screen. Returns the undoing. */
export function launch(): () => void {
  const stops = [
    watchForeground(),
    watchNetwork(),
    watchAccount(),
    watchDeliveredRuns(),
    watchPurchases(),
    ignoreStrayClicks(),
  ];
  void resumeWork();
  return () => stops.forEach((stop) => stop());
}
