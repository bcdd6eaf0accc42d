/** A page cannot take over the browser's Back. */
export function useBackButton(): void {}
