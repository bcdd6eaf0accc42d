import type { Migration } from '../migrate.ts';

export const createBilling: Migration = async () => {};
