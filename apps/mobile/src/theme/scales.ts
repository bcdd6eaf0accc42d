export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;
/** Lists and forms keep to this on a wide screen. */
export const COLUMN_WIDTH = 640;
/** From this window width, a map screen puts its panel beside the map. */
export const DESK_WIDTH = 900;

export const font = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textStyles = {
  caption: { fontFamily: font.medium, fontSize: 12, lineHeight: 16 },
  body: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 20 },
  heading: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  title: { fontFamily: font.bold, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: font.bold, fontSize: 28, lineHeight: 34 },
  hero: { fontFamily: font.bold, fontSize: 44, lineHeight: 50 },
} as const;
