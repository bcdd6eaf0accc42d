const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  controlsPerCourse: 500,
  raceMs: 48 * 3_600_000,
  runnersPerEvent: 10_000,
  pointsPerChunk: 50,
  coursesPerImport: 100,
  courseFileBytes: 10 * MEGABYTE,
  mapFileBytes: 50 * MEGABYTE,
  mapUnpackedBytes: 200 * MEGABYTE,
  mapPixels: 100_000_000,
  mapsPerOwner: 50,
  comparedTracks: 4,
} as const;
