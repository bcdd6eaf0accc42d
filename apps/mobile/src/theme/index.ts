import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES, type Palette } from './palette';
import { DESK_WIDTH } from './scales';

export * from './mapColors';
export * from './palette';
export * from './scales';
export * from './textSize';

export function useScheme(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Palette {
  return PALETTES[useScheme()];
}

export function useIsDesk(): boolean {
  return useWindowDimensions().width >= DESK_WIDTH;
}

/** A style sheet for each palette, built once, and the hook that picks between them. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Palette) => Sheet,
): () => Sheet {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
