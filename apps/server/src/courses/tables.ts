import type { Course } from '@orienteering/core';

export interface CourseRow {
  id: string;
  owner_id: string;
  map_id: string | null;
  name: string;
  type: Course['type'];
  status: Course['status'];
  version: number;
  updated_at: number;
  control_count: number;
  length_m: number;
  /** JSON. */
  sketch: string;
  /** JSON: the rest of the course, with its controls and their secrets. */
  layout: string;
}

export interface CourseTables {
  courses: CourseRow;
  /** A course as its runners got it. It outlives the course for as long as a run needs it. */
  course_snapshots: {
    /** A digest of `course`, so that all runs of one course share one row. */
    id: string;
    type: Course['type'];
    control_count: number;
    /** JSON: a `RaceCourse`. */
    course: string;
  };
}
