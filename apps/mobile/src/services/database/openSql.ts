import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from './database';

export function openSql(): Promise<Sql> {
  // After a failed first try, Android would share that connection, and close it with the garbage.
  return openDatabaseAsync('races.db', { useNewConnection: true });
}
