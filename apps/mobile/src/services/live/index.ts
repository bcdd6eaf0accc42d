import { SERVER_URL } from '../../config/serverUrl';
import { currentToken } from '../api';
import { serverNow } from '../api/serverClock';
import { recorder } from '../race';
import { session } from '../session';
import { followEvent, type LiveView } from './follower';
import { shareRaces } from './sender';
import { webSocketTo } from './socket';

export { NOT_YET_LIVE, type LiveView } from './follower';

const device = {
  openSocket: webSocketTo(SERVER_URL),
  nowMs: () => performance.now(),
  random: Math.random,
};

/** Call it once, outside React, so that it also runs when the system starts the app with no screen. */
export function startLiveSharing(): void {
  shareRaces({ ...device, recorder, serverNow, tokenOf: session.tokenOf });
}

export function watchEvent(eventId: string, onChange: (view: LiveView) => void): () => void {
  return followEvent({ ...device, readToken: currentToken }, eventId, onChange);
}
