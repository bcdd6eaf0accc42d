const controlAt = ({ target }: MouseEvent) =>
  (target as Element).closest('a, button, input, [role]');

/**
 * The first half of a double click may bring another screen or a sheet under the pointer. The second
 * half must not press what it finds there, such as Publish or Subscribe. Returns the undoing.
 */
export function ignoreStrayClicks(): () => void {
  let meant: Element | null = null;
  function check(event: MouseEvent): void {
    if (event.detail <= 1) {
      meant = controlAt(event);
    } else if (controlAt(event) !== meant) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  const listening = new AbortController();
  for (const type of ['mousedown', 'click'] as const) {
    window.addEventListener(type, check, { capture: true, signal: listening.signal });
  }
  return () => listening.abort();
}
