import type { Api } from '@orienteering/core';
import { SERVER_URL } from '../../config/serverUrl';
import { createHttpApi } from './httpApi';
import { noteServerTime } from './serverClock';

/** The app's one way to the server. Component tests put the in-memory fake here. */
export function connect(token: string | null): Api {
  return createHttpApi({ baseUrl: SERVER_URL, token, onServerTime: noteServerTime });
}
