export * from './CourseMapView';
export * from './CourseThumbnail';
export * from './FitButton';
export * from './MapLayout';
export type * from './types';
