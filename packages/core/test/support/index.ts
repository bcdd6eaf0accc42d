export * from './courses.ts';
export * from './events.ts';
