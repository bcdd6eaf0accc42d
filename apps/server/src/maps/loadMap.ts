import type { CourseMap } from '@orienteering/core';
import type { Db } from '../db/tables.ts';

export const loadMap: (db: Db, id: string) => Promise<CourseMap | null> = async () => null;
