// Writes the app's icons and sounds, which are committed.
// After a change: npx tsx scripts/drawAssets.ts
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { fromRoot } from './lib/shell.js';

const assetPath = (name: string): string => fromRoot('apps/mobile/assets', name);

const GROUND = `<linearGradient id="g" x2="1" y2="1">
  <stop stop-color="#10b981"/><stop offset="1" stop-color="#065f46"/></linearGradient>`;
const KITE = `<path d="M-17-17H17V17H-17Z" fill="#fff"/><path d="M17-17V17H-17Z" fill="#f97316"/>`;
const KITE_SILHOUETTE = `<path d="M17-17V17H-17Z" fill="#fff"/>
  <path d="M-15-15H15V15H-15Z" fill="none" stroke="#fff" stroke-width="4"/>`;
const CIRCLE = `<circle r="34" fill="none" stroke="#fff" stroke-width="4.5"/>`;
const LEGS = `<path d="M-80 46-35.5 20.5M29-29 70-70" stroke="#fff" stroke-width="4.5"/>`;
const ground = (cornerRadius: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#g)"/>`;
// Android's launchers show only the middle of an adaptive icon.
const inSafeZone = (shapes: string): string => `<g transform="scale(.64)">${shapes}</g>`;

const ICONS = [
  { name: 'icon', size: 1024, shapes: ground(0) + LEGS + CIRCLE + KITE },
  { name: 'adaptiveIcon', size: 1024, shapes: inSafeZone(LEGS + CIRCLE + KITE) },
  { name: 'monochromeIcon', size: 1024, shapes: inSafeZone(CIRCLE + KITE_SILHOUETTE) },
  {
    name: 'notificationIcon',
    size: 96,
    shapes: `<g transform="scale(2.4)">${KITE_SILHOUETTE}</g>`,
  },
  { name: 'favicon', size: 96, shapes: `${ground(22)}<g transform="scale(1.7)">${KITE}</g>` },
];

type Tone = [hertz: number, seconds: number];

/** High notes, which a small speaker in a pocket plays loudest. */
const SOUNDS: Record<string, Tone[]> = {
  punch: [
    [2093, 0.11],
    [2093, 0.2],
  ],
  refusal: [
    [622, 0.16],
    [466, 0.3],
  ],
  attention: [
    [1319, 0.18],
    [1047, 0.18],
    [1319, 0.24],
  ],
  finish: [
    [1047, 0.12],
    [1319, 0.12],
    [1568, 0.12],
    [2093, 0.36],
  ],
};

const SAMPLE_RATE = 16_000;
const GAP_S = 0.04;
const FADE_S = 0.008;

function samplesOf([hertz, seconds]: Tone): number[] {
  return Array.from({ length: Math.round((seconds + GAP_S) * SAMPLE_RATE) }, (_, index) => {
    const atS = index / SAMPLE_RATE;
    const loudness = Math.max(0, Math.min(1, atS / FADE_S, (seconds - atS) / FADE_S));
    return 0.9 * loudness * Math.sin(2 * Math.PI * hertz * atS);
  });
}

/** 16-bit mono PCM. */
function toWav(samples: number[]): Buffer {
  const wav = Buffer.alloc(44 + 2 * samples.length);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(2 * SAMPLE_RATE, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 32_767), 44 + 2 * index));
  return wav;
}

await mkdir(assetPath('sounds'), { recursive: true });
for (const { name, size, shapes } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100"
    width="${size}" height="${size}">${GROUND}${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(assetPath(`${name}.png`));
}
for (const [name, tones] of Object.entries(SOUNDS)) {
  await writeFile(assetPath(`sounds/${name}.wav`), toWav(tones.flatMap(samplesOf)));
}
