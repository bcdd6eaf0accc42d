import { LIMITS, type WorkingCourse } from '@orienteering/core';
import { useState } from 'react';
import { useIsPremium } from '../../hooks/useAccount';
import type { Candidate } from './readCandidates';

interface Candidates {
  candidates: Candidate[];
  chosen: Candidate[];
  choose(ids: string[]): void;
  toggle(id: string): void;
  /** Changes one course or, with no id, all of them. */
  edit(change: (course: WorkingCourse) => WorkingCourse, id?: string): void;
}

/** A file's courses. As many are chosen as the plan takes at once, and again after an upgrade. */
export function useCandidates(found: Candidate[]): Candidates {
  const isPremium = useIsPremium();
  const [candidates, setCandidates] = useState(found);
  const [choice, setChoice] = useState<{ isPremium: boolean; ids: string[] }>();
  const chosenIds =
    choice?.isPremium === isPremium
      ? choice.ids
      : found.slice(0, isPremium ? LIMITS.coursesPerImport : 1).map(({ id }) => id);
  const choose = (ids: string[]): void => setChoice({ isPremium, ids });

  return {
    candidates,
    chosen: candidates.filter(({ id }) => chosenIds.includes(id)),
    choose,
    toggle(id) {
      if (chosenIds.includes(id)) choose(chosenIds.filter((other) => other !== id));
      else choose(isPremium ? [...chosenIds, id] : [id]);
    },
    edit: (change, id) =>
      setCandidates((all) =>
        all.map((each) =>
          !id || each.id === id ? { ...each, course: change(each.course) } : each,
        ),
      ),
  };
}
