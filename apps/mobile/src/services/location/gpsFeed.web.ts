import { recorder } from '../race';
import { gps } from './gps';
import type { RaceFeed } from './types';

let stopWatching: (() => void) | undefined;

export const gpsFeed: RaceFeed = {
  async start() {
    stopWatching?.();
    stopWatching = gps.watch((fix) => void recorder.receive([fix]));
  },
  async stop() {
    stopWatching?.();
  },
};
