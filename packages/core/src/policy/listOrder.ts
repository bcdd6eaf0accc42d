import type { CourseSummary } from '../api/courses.ts';
import type { EventPerson, EventSummary } from '../api/events.ts';

// Each database has its own idea of alphabetical order, so lists are sorted here.

function alphabetically(a: string, b: string): number {
  return a.localeCompare(b, 'en', { numeric: true });
}

export function inCourseOrder(a: CourseSummary, b: CourseSummary): number {
  return b.updatedAt - a.updatedAt || alphabetically(a.name, b.name);
}

export function inEventOrder(a: EventSummary, b: EventSummary): number {
  return b.opensAt - a.opensAt || alphabetically(a.name, b.name);
}

export function inFollowerOrder(a: EventPerson, b: EventPerson): number {
  return alphabetically(a.displayName, b.displayName);
}
