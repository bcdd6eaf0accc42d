import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';
import { BROWSER_TEXT_SCALE } from './browserTextScale';

/** How far text follows the user's text size. What cannot scroll must leave room for the rest. */
export const TEXT_SCALES = { page: 2, bar: 1.5, overMap: 1.2 } as const;

export const TextScaleLimit = createContext<number>(TEXT_SCALES.page);

export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale * BROWSER_TEXT_SCALE, use(TextScaleLimit));
}

/** Then decoration gives way, and what sits side by side takes a line each. */
export function useHasLargeText(): boolean {
  return useTextScale() >= 1.4;
}

/** The props that make text follow the user's text size, up to `ownLimit` times its own. */
export function useScalingText(
  style: StyleProp<TextStyle>,
  ownLimit: number,
): { style: StyleProp<TextStyle>; maxFontSizeMultiplier: number } {
  const maxFontSizeMultiplier = Math.min(ownLimit, use(TextScaleLimit));
  const scale = Math.min(BROWSER_TEXT_SCALE, maxFontSizeMultiplier);
  if (scale <= 1) return { style, maxFontSizeMultiplier };
  const { fontSize, lineHeight } = StyleSheet.flatten(style)!;
  const scaled = { fontSize: fontSize! * scale, lineHeight: lineHeight && lineHeight * scale };
  return { style: [style, scaled], maxFontSizeMultiplier };
}
