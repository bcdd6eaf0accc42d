/** Only a browser needs this: it swaps screens at once, where a phone slides them. */
export function ignoreStrayClicks(): () => void {
  return () => {};
}
