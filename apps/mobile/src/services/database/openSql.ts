import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from './database';

export function openSql(): Promise<Sql> {
  return openDatabaseAsync('races.db');
}
