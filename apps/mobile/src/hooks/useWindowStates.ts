import { windowState, type StartWindow } from '@orienteering/core';
import { useMemo, useSyncExternalStore } from 'react';
import { serverNow } from '../services/api/serverClock';

export type WindowState = ReturnType<typeof windowState>;

function everySecond(notify: () => void): () => void {
  const timer = setInterval(notify, 1000);
  return () => clearInterval(timer);
}

/** By the server's clock. It causes a render only when a window opens or closes. */
export function useWindowStates(windows: readonly StartWindow[]): WindowState[] {
  const states = useSyncExternalStore(everySecond, () => {
    const now = serverNow();
    return windows.map((window) => windowState(window, now)).join();
  });
  return useMemo(() => states.split(',') as WindowState[], [states]);
}

export function useWindowState(window: StartWindow): WindowState {
  return useWindowStates([window])[0]!;
}
