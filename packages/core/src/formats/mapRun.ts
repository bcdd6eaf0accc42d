import { isNumbered, type Outline } from './outline.ts';

interface Scheme {
  pointsOf(controlNumber: number): number;
  penaltyPerMin: number;
}

const SCHEMES: Record<string, Scheme | undefined> = {
  V: { pointsOf: () => 20, penaltyPerMin: 10 },
  N: { pointsOf: (number) => Math.ceil(number / 10) * 10, penaltyPerMin: 10 },
  Q: { pointsOf: (number) => Math.floor(number / 10) * 10, penaltyPerMin: 30 },
};

const SCORE_CODE = /(?:^|[ _])score([a-z])(\d{1,4})(?![a-z\d])/i;
const SCATTER_CODE = /(?:^|[ _])px[au]s(\d{0,3})(?![a-z\d])/i;

function withScores(outline: Outline, letter: string, timeLimitMin: number): Outline {
  const scheme = SCHEMES[letter];
  return {
    ...outline,
    settings: { type: 'rogaining', timeLimitMin, penaltyPerMin: scheme?.penaltyPerMin },
    marks: outline.marks.map((mark) =>
      scheme && isNumbered(mark) ? { ...mark, points: scheme.pointsOf(Number(mark.label)) } : mark,
    ),
    notes: [
      ...outline.notes,
      scheme
        ? `Points, time limit and penalty follow MapRun’s Score${letter}${timeLimitMin}.`
        : `MapRun’s Score${letter} scheme is not known here, so only its time limit is used.`,
    ],
  };
}

/** MapRun states a course's type in its name, as in “Park PXAS ScoreN60” or “Park PXAS12”. */
export function applyMapRunCodes(outline: Outline, fileName: string): Outline {
  if (outline.settings.type) return outline;
  const names = `${fileName} ${outline.name}`;
  const [scatterCode, count] = SCATTER_CODE.exec(names) ?? [];
  if (!scatterCode) return outline;
  const [, letter, minutes] = SCORE_CODE.exec(names) ?? [];
  if (letter) return withScores(outline, letter.toUpperCase(), Number(minutes));

  const requiredCount = Number(count);
  return {
    ...outline,
    settings: requiredCount ? { type: 'scatter', requiredCount } : { type: 'freeOrder' },
    notes: [
      ...outline.notes,
      `MapRun’s PXAS means ${requiredCount || 'all'} controls, in any order.`,
    ],
  };
}
