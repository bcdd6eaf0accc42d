import type { LocationAccess } from './types';

export { gps } from './gps';
export type { LocationAccess };

export function allowsRacing(access: LocationAccess | undefined): boolean {
  return access === 'always' || access === 'whileInUse' || access === 'whileVisible';
}
