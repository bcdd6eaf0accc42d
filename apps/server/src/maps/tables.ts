import type { CourseMap } from '@orienteering/core';

export interface MapRow {
  id: string;
  owner_id: string;
  name: string;
  status: CourseMap['status'];
  progress: number;
  failure: string | null;
  /** JSON. */
  tile_range: string | null;
  created_at: number;
}

export interface MapTables {
  maps: MapRow;
  /** A map that is still to be tiled. Only the process that made the latest `attempt` may write. */
  map_jobs: { map_id: string; attempt: number; leased_until: number };
  /** Apart from its job, so that renewing a lease does not rewrite 50 MB. */
  map_uploads: { map_id: string; kmz: Buffer };
  map_tiles: { map_id: string; z: number; x: number; y: number; image: Buffer };
}
