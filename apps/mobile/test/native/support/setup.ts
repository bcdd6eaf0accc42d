import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { PermissionsAndroid } from 'react-native';
import '../../../src/i18n';

configure({ asyncUtilTimeout: 15_000 });

jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

notifyManager.setNotifyFunction((notify) => act(() => notify()));

// These update on timers of their own. Any other update outside `act` is reported.
const SELF_TIMED: unknown[] = ['VirtualizedList', 'BottomTabView', 'ToastHost'];
const reportError = console.error;
console.error = (message: unknown, ...details: unknown[]) => {
  const isTimer = String(message).includes('not wrapped in act') && SELF_TIMED.includes(details[0]);
  if (!isTimer) reportError(message, ...details);
};
