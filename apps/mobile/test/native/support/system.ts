import { act } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

// What the phone's system does to an app that is on screen.

function listenersOf<Listener>(source: { addEventListener: unknown }): Set<Listener> {
  const listeners = new Set<Listener>();
  source.addEventListener = (_event: string, listener: Listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

const appStateListeners = listenersOf<(state: AppStateStatus) => void>(AppState);
const backListeners = listenersOf<() => boolean>(BackHandler);

export function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  return act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

/** The newest listener goes first. When none takes it, Android leaves the app. */
export async function pressBack(): Promise<boolean> {
  let isTaken = false;
  await act(async () => void (isTaken = [...backListeners].reverse().some((take) => take())));
  return isTaken;
}
