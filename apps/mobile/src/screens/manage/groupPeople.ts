import type { EventPerson } from '@orienteering/core';

/** What needs the organiser comes first. */
const GROUPS = ['review', 'out', 'ended', 'registered', 'following'] as const;
export type PeopleGroup = (typeof GROUPS)[number];

export function groupOf({ run }: EventPerson): PeopleGroup {
  if (!run) return 'following';
  if (run.status === 'registered') return 'registered';
  if (run.status === 'running') return 'out';
  return run.reviewRequested ? 'review' : 'ended';
}

export type PeopleRow = EventPerson | { group: PeopleGroup; size: number };

/** The people under their groups' headings, as one flat list. */
export function peopleRows(people: readonly EventPerson[]): PeopleRow[] {
  return GROUPS.flatMap((group) => {
    const members = people.filter((person) => groupOf(person) === group);
    return members.length ? [{ group, size: members.length }, ...members] : [];
  });
}
