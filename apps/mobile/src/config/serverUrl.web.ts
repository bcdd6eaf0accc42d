// The server serves the browser build itself. Only Metro's own web server needs the setting.
export const SERVER_URL = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;
