import type { DeviceFix } from '../race';

export type LocationAccess =
  | 'notAsked'
  | 'denied'
  | 'approximate'
  | 'switchedOff'
  /** Enough to race, but a phone has not been allowed to track in the background. */
  | 'whileInUse'
  /** Enough to race, but a browser only tracks while its tab is in view. */
  | 'whileVisible'
  | 'always';

export type FixListener = (fix: DeviceFix, options?: { justRequested: boolean }) => void;

export interface Gps {
  access(): Promise<LocationAccess>;
  requestAccess(): Promise<void>;
  /** Leads to the system's prompt, or to Settings when there will be no more prompts. */
  widenAccess(): Promise<void>;
  /** Fixes while the app is on screen. Returns the way to stop them. */
  watch(listener: FixListener): () => void;
  /** Asks for permission if need be. Rejects when it is refused, or there is no position. */
  locate(): Promise<DeviceFix>;
}

/** Sends fixes to the recorder. Both calls may be repeated. */
export interface RaceFeed {
  start(): Promise<void>;
  stop(): Promise<void>;
}
