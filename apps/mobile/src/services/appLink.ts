/** Opens a path in the installed app, from a phone's browser. The app itself has no need. */
export const openInApp: ((path: string) => void) | null = null;
