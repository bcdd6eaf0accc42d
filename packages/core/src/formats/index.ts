export { courseToGpx, courseToIofXml } from './courseWriters.ts';
export { trackToGpx, type RecordedTrack } from './gpxWriter.ts';
export type { ImportedCourse } from './importedCourse.ts';
export { mapToKmz, type MapSheet } from './kmzWriter.ts';
export { readCourseFile, type CourseFile } from './readCourseFile.ts';
export { readMapFile, type Corners, type MapOverlay } from './readMapFile.ts';
export { resultsToCsv } from './resultsCsv.ts';
export { refuseDamagedZip, type ZipEntry } from './zip.ts';
