const USUAL_FONT_PX = 16;

/** The browser's font size setting, which react-native-web ignores. */
export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX;
