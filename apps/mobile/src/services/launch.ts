import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { queryClient } from './queryClient';
import { session } from './session';

// By default NetInfo probes a Google address. Our own requests tell us whether there is internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Ties the services to the device's events while the app has a screen. Returns the undoing. */
export function launch(): () => void {
  let userId = session.get().user?.id;
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
  });
  const stops = [
    () => foreground.remove(),
    NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    session.subscribe(({ user }) => {
      if (user?.id !== userId) queryClient.clear();
      userId = user?.id;
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
