import Constants from 'expo-constants';

const isPhone = /Android|iPhone|iPad/.test(navigator.userAgent);

export const openInApp = isPhone
  ? (path: string): void => location.assign(`${Constants.expoConfig?.scheme}://${path}`)
  : null;
