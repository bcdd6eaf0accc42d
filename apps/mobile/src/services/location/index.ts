import type { DeviceFix } from '../race';
import { gps } from './gps';
import type { LocationAccess } from './types';

export { gps };
export type { LocationAccess };

export function allowsRacing(access: LocationAccess | undefined): boolean {
  return access === 'always' || access === 'whileInUse' || access === 'whileVisible';
}

export function currentPosition(): Promise<DeviceFix> {
  return gps.locate();
}
