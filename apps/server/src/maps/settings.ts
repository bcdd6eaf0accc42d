import { z } from 'zod';
import { settingsGroup } from '../settingsGroup.ts';

export function isTileUrl(source: string): boolean {
  return /^https?:\/\//.test(source);
}

function isTileSource(source: string): boolean {
  if (!isTileUrl(source)) return source.endsWith('.pmtiles');
  const parts = source.match(/\{.*?\}/g) ?? [];
  return URL.canParse(source) && parts.sort().join('') === '{x}{y}{z}';
}

const SOURCE_RULE = 'Give the path of a .pmtiles file, or a URL with {z}, {x} and {y} in it.';
const CREDIT_RULE = 'Give the credit that the base layer’s licence asks for.';

/** The operator's base layer. */
export const mapSettingsSchema = settingsGroup(
  z.object({
    BASE_TILES: z.string(SOURCE_RULE).refine(isTileSource, SOURCE_RULE),
    BASE_ATTRIBUTION: z.string(CREDIT_RULE).trim().min(1, CREDIT_RULE),
    /** For a URL. A PMTiles file states its own. */
    BASE_MAX_ZOOM: z.coerce.number().int().min(1).max(22).default(18),
  }),
);
