/** A phone enlarges text itself, so there is nothing to add. */
export const BROWSER_TEXT_SCALE: number = 1;
