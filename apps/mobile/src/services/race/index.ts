import { randomUUID } from 'expo-crypto';
import { createAccountApi } from '../api/accountApi';
import { connect } from '../api/connect';
import { serverNow } from '../api/serverClock';
import { openSql } from '../database/openSql';
import { session } from '../session';
import { raceClocks } from './deviceClocks';
import { createRaceEngine } from './raceEngine';

export { raceClocks, skipRaceTime } from './deviceClocks';
export { createFreshnessCheck, isGoodEnoughToStart, type Delivery } from './freshness';
export type * from './types';

export const { recorder, outbox, localRuns } = createRaceEngine({
  openSql,
  clocks: raceClocks,
  serverNow,
  newId: randomUUID,
  random: Math.random,
  currentUserId() {
    const { user, expired } = session.get();
    return user && !expired ? user.id : null;
  },
  apiOf: (userId) => createAccountApi(connect, session, () => userId),
  setAlarm(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
});
