import { useSyncExternalStore } from 'react';
import type { Observable } from '../utils/store';

/** `select` narrows what causes a render. It must not build a new object. */
export function useObserved<Value, Part = Value>(
  source: Observable<Value>,
  select?: (value: Value) => Part,
): Part {
  return useSyncExternalStore(source.subscribe, () =>
    select ? select(source.get()) : (source.get() as unknown as Part),
  );
}
