import { StyleSheet, useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';
import { BROWSER_TEXT_SCALE } from './browserTextScale';

const LARGE_FROM_SCALE = 1.3;

/** Then what sits side by side on a phone needs a line each. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale * BROWSER_TEXT_SCALE >= LARGE_FROM_SCALE;
}

/** The props that make text follow the user's text size, up to `most` times its own. */
export function scalingText(
  style: StyleProp<TextStyle>,
  most: number,
): { style: StyleProp<TextStyle>; maxFontSizeMultiplier: number } {
  const scale = Math.min(BROWSER_TEXT_SCALE, most);
  if (scale <= 1) return { style, maxFontSizeMultiplier: most };
  const { fontSize, lineHeight } = StyleSheet.flatten(style)!;
  const scaled = { fontSize: fontSize! * scale, lineHeight: lineHeight && lineHeight * scale };
  return { style: [style, scaled], maxFontSizeMultiplier: most };
}
