export interface Observable<Value> {
  get(): Value;
  subscribe(listener: (value: Value) => void): () => void;
}

export interface ValueStore<Value> extends Observable<Value> {
  set(value: Value): void;
}

/** State that lives outside React. Screens read it with `useObserved`. */
export function createStore<Value>(initial: Value): ValueStore<Value> {
  let current = initial;
  const listeners = new Set<(value: Value) => void>();
  return {
    get: () => current,
    set(value) {
      current = value;
      for (const listener of listeners) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
