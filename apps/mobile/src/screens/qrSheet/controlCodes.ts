import { encodeControlQr, type Course } from '@orienteering/core';
import { create as createQr } from 'qrcode';

export interface ControlCode {
  code: string;
  /** The course's visits to this place. */
  seqs: number[];
  text: string;
}

/** One for each place, in course order. */
export function controlCodesOf(course: Course): ControlCode[] {
  const byCode = new Map<string, ControlCode>();
  for (const { id, code, seq, qrSecret } of course.controls) {
    const text = encodeControlQr({ courseId: course.id, controlId: id, secret: qrSecret });
    if (!byCode.has(code)) byCode.set(code, { code, seqs: [], text });
    byCode.get(code)!.seqs.push(seq);
  }
  return [...byCode.values()];
}

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const QUIET_MODULES = 4;

function qrSvg(text: string): string {
  const { size, data } = createQr(text, { errorCorrectionLevel: 'M' }).modules;
  const rows = Array.from({ length: size }, (_, y) => {
    const row = data.subarray(y * size, (y + 1) * size).join('');
    return [...row.matchAll(/1+/g)].map((run) => `M${run.index} ${y}.5h${run[0].length}`).join('');
  });
  const side = size + 2 * QUIET_MODULES;
  const box = `${-QUIET_MODULES} ${-QUIET_MODULES} ${side} ${side}`;
  return `<svg viewBox="${box}" shape-rendering="crispEdges"><path stroke="black" d="${rows.join('')}"/></svg>`;
}

// Six cards fit both A4 and Letter. Inline blocks break between pages in every print engine.
const STYLE = `
@page { margin: 10mm }
body { margin: 0; font: 10pt sans-serif; color: black; background: white }
figure { display: inline-block; box-sizing: border-box; width: 50%; height: 82mm; margin: 0; padding: 3mm;
  vertical-align: top; text-align: center; border: 0.2mm dashed grey; break-inside: avoid }
h2 { margin: 0; font-size: 28pt; line-height: 1.1 }
svg { display: block; width: 55mm; max-width: 100%; height: 55mm; margin: auto }
p { margin: 0; overflow: hidden; white-space: nowrap; text-overflow: ellipsis }`;

const CODES_BETWEEN_PAUSES = 10;

/** A page of cards to cut out. It pauses as it goes, so that 500 codes do not freeze the screen. */
export async function printableSheet(
  courseName: string,
  codes: readonly ControlCode[],
  captionOf: (code: ControlCode) => string,
): Promise<string> {
  const name = escapeHtml(courseName);
  const cards: string[] = [];
  for (const code of codes) {
    const caption = `<p>${name}</p><p>${escapeHtml(captionOf(code))}</p>`;
    cards.push(`<figure><h2>${code.code}</h2>${qrSvg(code.text)}${caption}</figure>`);
    if (cards.length % CODES_BETWEEN_PAUSES === 0) await new Promise((go) => setTimeout(go));
  }
  const head = `<meta charset="utf-8"><title>${name}</title><style>${STYLE}</style>`;
  return `<!doctype html><html><head>${head}</head><body>${cards.join('')}</body></html>`;
}
