import { z } from 'zod';
import { deviceDocuments } from '../documents';

const NOISE_MS = 1000;

let offsetMs = deviceDocuments.read('serverClockOffset', z.number()) ?? 0;

export function noteServerTime(serverNowMs: number): void {
  const measuredMs = serverNowMs - Date.now();
  if (Math.abs(measuredMs - offsetMs) < NOISE_MS) return;
  offsetMs = measuredMs;
  deviceDocuments.write('serverClockOffset', offsetMs);
}

/** Start windows go by the server's clock; offline, by its last known offset from the phone's. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}
