import type { CourseDraft } from '../course/schema.ts';

export type MarkRole = 'start' | 'control' | 'finish' | 'passage';

/** A point as a file writes it. Its position is checked only if a course uses it. */
export interface Mark {
  label: string;
  role: MarkRole;
  lat: string | undefined;
  lon: string | undefined;
  points?: number;
}

export const SETTING_NAMES = [
  'type',
  'punchMethod',
  'punchRadiusM',
  'timeLimitMin',
  'penaltyPerMin',
  'requiredCount',
] as const;
export type CourseSettings = Partial<Pick<CourseDraft, (typeof SETTING_NAMES)[number]>>;

/** What each format's reader finds of a course, before our rules are applied to it. */
export interface Outline {
  name: string;
  marks: Mark[];
  settings: CourseSettings;
  notes: string[];
}

export type AddNote = (note: string) => void;

// Purple Pen puts a prefix of the user's choice before STA1 and FIN1.
const ROLE_LABELS: [MarkRole, RegExp][] = [
  ['start', /^((s|sta|start|s\/?f|start ?[/&-] ?finish)[ _-]?\d*|.{1,10}sta\d+)$/i],
  ['finish', /^((f|fin|finish)[ _-]?\d*|.{1,10}fin\d+)$/i],
  ['passage', /^.{0,10}(cross|xchg)\d+$/i],
];

export function roleOfLabel(label: string): MarkRole {
  return ROLE_LABELS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'control';
}

export function hasRole(marks: readonly Mark[], role: MarkRole): boolean {
  return marks.some((mark) => mark.role === role);
}

export function isNumbered({ label }: Mark): boolean {
  return /^\d+$/.test(label);
}
