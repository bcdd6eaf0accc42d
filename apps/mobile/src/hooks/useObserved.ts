import { useCallback, useSyncExternalStore } from 'react';
import { whileOnScreen } from '../services/whileOnScreen';
import type { Observable } from '../utils/store';

/** `select` narrows what causes a render. It must not build a new object. */
export function useObserved<Value, Part = Value>(
  source: Observable<Value>,
  select?: (value: Value) => Part,
): Part {
  const subscribe = useCallback(
    (onChange: () => void) => whileOnScreen(source.subscribe, onChange),
    [source.subscribe],
  );
  return useSyncExternalStore(subscribe, () =>
    select ? select(source.get()) : (source.get() as unknown as Part),
  );
}
