export * from './CourseMapView';
export * from './CourseThumbnail';
export * from './MapLayout';
export type * from './types';
