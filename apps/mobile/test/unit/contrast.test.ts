import { describe, expect, it } from 'vitest';
import { PALETTES, tintOf } from '../../src/theme/palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, colors) => {
  const grounds = ['page', 'surface', 'raised', 'washFrom', 'washTo'];
  const tones = ['brand', 'info', 'warning', 'danger'];

  it.each(['text', 'muted', ...tones])('keeps %s readable on every ground', (ink) => {
    for (const ground of grounds) {
      expect(contrast(colors[ink], colors[ground]), ground).toBeGreaterThanOrEqual(4.5);
    }
  });

  it.each(tones)('keeps text readable on the %s tint and fill', (tone) => {
    const [ink, tint] = [colors[tone], tintOf(colors, tone)];
    for (const text of [ink, colors.text, colors.muted]) {
      expect(contrast(text, tint)).toBeGreaterThanOrEqual(4.5);
    }
    expect(contrast(colors.onFill, ink)).toBeGreaterThanOrEqual(4.5);
  });

  it("keeps a toast readable on the text's own colour", () => {
    expect(contrast(colors.onFill, colors.text)).toBeGreaterThanOrEqual(4.5);
  });

  it('outlines fields at 3:1', () => {
    expect(contrast(colors.fieldLine, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
