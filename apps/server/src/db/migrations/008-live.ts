import type { Migration } from '../migrate.ts';

export const createLive: Migration = async () => {};
