import Constants from 'expo-constants';

const DEFAULT_PORT = 3000;

// In development the server most likely runs beside Metro.
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const SERVER_URL = (
  process.env.EXPO_PUBLIC_API_URL || `http://${metroHost}:${DEFAULT_PORT}`
).replace(/\/+$/, '');
