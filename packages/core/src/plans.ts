import type { CourseType } from './course/schema.ts';

export type Plan = 'free' | 'premium';

export const PREMIUM_FEATURES = [
  'moreCourses',
  'courseTypes',
  'moreEvents',
  'live',
  'replay',
  'voice',
] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

export function planAt(premiumUntil: number | null, now: number): Plan {
  return premiumUntil !== null && premiumUntil > now ? 'premium' : 'free';
}

/**
 * The premium feature that saving a course would need and the plan lacks, if any.
 * `activeCountAfter` is the owner's draft and published courses once it is saved; leave it out
 * for an edit, which adds none.
 */
export function featureNeededForCourse(
  plan: Plan,
  { type, activeCountAfter = 0 }: { type: CourseType; activeCountAfter?: number },
): PremiumFeature | null {
  if (plan === 'premium') return null;
  if (activeCountAfter > 1) return 'moreCourses';
  return type === 'standard' ? null : 'courseTypes';
}

/** The same for publishing, extending or reopening. An event is open until its window has closed. */
export function featureNeededForEvent(
  plan: Plan,
  event: { courseType: CourseType; liveEnabled: boolean; openCountAfter: number },
): PremiumFeature | null {
  if (plan === 'premium') return null;
  if (event.liveEnabled) return 'live';
  if (event.openCountAfter > 1) return 'moreEvents';
  return featureNeededForCourse(plan, { type: event.courseType });
}
