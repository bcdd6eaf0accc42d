import type { Area } from '../http/mount.ts';

export const servePlaces: Area = () => {};
