import type { Migration } from '../migrate.ts';

export const createMagicLinks: Migration = async () => {};
