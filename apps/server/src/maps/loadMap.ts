import type { CourseMap } from '@orienteering/core';
import type { Db } from '../db/tables.ts';
import type { MapRow } from './tables.ts';

export function toCourseMap(row: MapRow): CourseMap {
  const { id, name, status, progress, failure } = row;
  const tiles = row.tile_range === null ? null : JSON.parse(row.tile_range);
  return { id, name, status, progress, failure, tiles, createdAt: row.created_at };
}

export async function loadMap(db: Db, id: string): Promise<CourseMap | null> {
  const row = await db.selectFrom('maps').selectAll().where('id', '=', id).executeTakeFirst();
  return row ? toCourseMap(row) : null;
}
