import Papa from 'papaparse';
import type { Result } from '../api/runs.ts';
import type { RaceCourse } from '../course/schema.ts';
import type { RunNote } from '../race/notes.ts';

/** Without it, Excel reads accents in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
const INNER_FORMULA = /([;\t])(?=[ "]*[=+\-@])/g;

const NOTE_TEXTS: Record<RunNote['kind'], string> = {
  startedAway: 'began away from the start',
  endedAway: 'ended away from the finish',
  mocked: 'mocked locations',
  fastLeg: 'impossibly fast leg',
  outsideWindow: 'began outside the window',
};

/** Always with hours, since a spreadsheet takes 25:10 for hours and minutes. */
function clockTime(seconds: number | null | undefined): string | null {
  if (seconds == null) return null;
  const twoDigits = (value: number): string => String(Math.floor(value) % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${twoDigits(seconds / 60)}:${twoDigits(seconds)}`;
}

function remarksOn({ notes, provisional, adjusted }: Result): string | null {
  const remarks = notes.map((note) =>
    'distanceM' in note ? `${NOTE_TEXTS[note.kind]} (${note.distanceM} m)` : NOTE_TEXTS[note.kind],
  );
  if (adjusted) remarks.push('control granted on review');
  if (provisional) remarks.push('provisional');
  return remarks.join(', ') || null;
}

/** One row a runner, with the time since Start at each control. */
export function resultsToCsv(course: RaceCourse, results: readonly Result[]): string {
  const heading = [
    ...['Rank', 'Name', 'Status', 'Time', 'Seconds', 'Points', 'Controls', 'Start (UTC)', 'Notes'],
    ...course.controls.map(({ seq, code }) =>
      course.type === 'standard' ? `Control ${seq} (${code})` : `Control ${code}`,
    ),
  ];
  const rows = results.map((result) => {
    const secondsBySeq = new Map(result.splits);
    const startedAt = result.startedAt === null ? null : new Date(result.startedAt).toISOString();
    return [
      result.rank,
      result.displayName,
      result.status,
      clockTime(result.elapsedS),
      result.elapsedS,
      result.points,
      result.splits.length,
      startedAt?.slice(0, 19).replace('T', ' '),
      remarksOn(result),
      ...course.controls.map(({ seq }) => clockTime(secondsBySeq.get(seq))),
    ];
  });
  // Where the locale splits cells at a semicolon or a tab, a formula could begin inside a name.
  const guarded = rows.map((row) =>
    row.map((cell) => (typeof cell === 'string' ? cell.replace(INNER_FORMULA, "$1'") : cell)),
  );
  const table = Papa.unparse([heading, ...guarded], { escapeFormulae: FORMULA_START });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
