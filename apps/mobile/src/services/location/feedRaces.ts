import { AppState } from 'react-native';
import { createStore } from '../../utils/store';
import { recorder } from '../race';
import { simulatedFeed } from '../simulation';
import { gpsFeed } from './gpsFeed';
import { LINGER_MS, wantedFeed } from './wantedFeed';

const FEEDS = { gps: gpsFeed, simulated: simulatedFeed };

/** The system has refused to start GPS for the race that is on. */
export const feedRefused = createStore(false);

let applied: ReturnType<typeof wantedFeed> = 'unknown';
let lingering: ReturnType<typeof setTimeout> | undefined;

/** Starts the feed that the race needs, again if it is running, and stops the other. */
export function restartFeed(): void {
  applied = wantedFeed();
  if (applied === 'unknown') return;
  feedRefused.set(false);
  for (const [name, feed] of Object.entries(FEEDS)) {
    if (name === applied) feed.start().catch(() => feedRefused.set(true));
    // A task that could not be stopped now stops itself at its next fix.
    else feed.stop().catch(() => {});
  }
}

function followRecorder(): void {
  if (wantedFeed() !== applied) restartFeed();
  clearTimeout(lingering);
  if (applied === 'gps' && recorder.get().phase === 'idle') {
    lingering = setTimeout(followRecorder, LINGER_MS);
  }
}

/** Keeps fixes coming for as long as there is a race, with or without a screen. */
export function feedRaces(): void {
  recorder.subscribe(followRecorder);
  // Android will only start its foreground service from the foreground.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') restartFeed();
  });
}
