import { AppState } from 'react-native';

/**
 * Passes on a source's changes while the app can be seen, and one more when it comes back. React
 * would render a locked phone's race at every fix, and Android saves each of those frames up, to
 * play them all on unlocking.
 */
export function whileOnScreen(
  subscribe: (listener: () => void) => () => void,
  onChange: () => void,
): () => void {
  const listener = (): void => {
    if (AppState.currentState !== 'background') onChange();
  };
  const unsubscribe = subscribe(listener);
  const watch = AppState.addEventListener('change', listener);
  return () => {
    unsubscribe();
    watch.remove();
  };
}
