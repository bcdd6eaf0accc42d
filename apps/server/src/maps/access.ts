import { notFound, type CourseMap } from '@orienteering/core';
import type { Db } from '../db/tables.ts';
import { mayViewMap } from '../events/access.ts';
import { loadMap } from './loadMap.ts';

/** To anyone who may not see a map, it does not exist. */
export async function requireMapAccess(db: Db, userId: string, mapId: string): Promise<CourseMap> {
  const map = (await mayViewMap(db, userId, mapId)) && (await loadMap(db, mapId));
  if (!map) throw notFound('map');
  return map;
}
