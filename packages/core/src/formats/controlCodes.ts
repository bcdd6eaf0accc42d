import { SAME_PLACE_M } from '../course/schema.ts';
import { distanceM, type LatLng } from '../geo/distance.ts';
import type { AddNote } from './outline.ts';
import { quote } from './refusal.ts';

export interface LabelledPlace extends LatLng {
  label: string;
}

const FIRST_FREE_CODE = 901;

const padded = (number: number): string => String(number).padStart(3, '0');

function digitsAsCode(label: string): string | null {
  const digits = label.replace(/\D/g, '');
  return digits && Number(digits) < 1000 ? padded(Number(digits)) : null;
}

/** A three-digit code for each visit. Visits share a code only when they share the control. */
export function assignCodes(visits: readonly LabelledPlace[], addNote: AddNote): string[] {
  const holders = new Map<string, LabelledPlace>();
  const codes = new Map<LabelledPlace, string>();
  const claim = (visit: LabelledPlace, code: string | null | undefined): void => {
    if (!code || codes.has(visit)) return;
    const holder = holders.get(code) ?? visit;
    if (distanceM(holder, visit) > SAME_PLACE_M) return;
    holders.set(code, holder);
    codes.set(visit, code);
  };

  // Plain numbers choose first, so that “31” is not displaced by an earlier “A31”.
  for (const visit of visits)
    if (/^\d+$/.test(visit.label)) claim(visit, digitsAsCode(visit.label));
  for (const visit of visits) claim(visit, digitsAsCode(visit.label));
  if (visits.some((visit) => codes.has(visit) && /\D/.test(visit.label))) {
    addNote('Codes keep only their digits.');
  }

  const freeCodesByLabel = new Map<string, string[]>();
  let nextFree = FIRST_FREE_CODE;
  for (const visit of visits) {
    const label = visit.label.toLowerCase();
    const earlierCodes = freeCodesByLabel.get(label) ?? [];
    if (label) earlierCodes.forEach((code) => claim(visit, code));
    if (codes.has(visit)) continue;

    while (holders.has(padded(nextFree))) nextFree = (nextFree % 999) + 1;
    const code = padded(nextFree);
    claim(visit, code);
    freeCodesByLabel.set(label, [...earlierCodes, code]);
    addNote(
      label
        ? `${quote(visit.label)} has no three-digit code of its own, and becomes ${code}.`
        : `Controls without a name get free codes, from ${FIRST_FREE_CODE}.`,
    );
  }
  return visits.map((visit) => codes.get(visit)!);
}
