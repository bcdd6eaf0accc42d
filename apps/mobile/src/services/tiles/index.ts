import { SERVER_URL } from '../../config/serverUrl';
import { currentToken } from '../api';
import { deviceDocuments } from '../documents';
import { courseTiles, type CourseLayout } from './courseTiles';
import { createTileDownloader } from './download';
import { shelf } from './shelf';
import type { TileSources } from './sources';
import { createTileCache } from './tileCache';

/** Some 150 MB, and more than the shielded courses can fill. */
const CAPACITY = 6000;

export const tileCache = createTileCache({
  shelf,
  download: createTileDownloader(SERVER_URL, currentToken),
  documents: deviceDocuments,
  capacity: CAPACITY,
});

/** Stores the map around a course for a race with no network. After a failure, call it again. */
export async function saveCourseTiles(
  course: CourseLayout,
  sources: TileSources,
  onProgress: (share: number) => void,
): Promise<void> {
  await tileCache.saveCourse(course.id, courseTiles(course, sources), { onProgress });
}

/** An organiser's map is private, so it leaves the device with the account. */
export function clearTiles(): Promise<void> {
  return tileCache.clear();
}
