import { useEffect, useState } from 'react';

/** Reads a clock again at intervals. `read` must be a stable function, such as `serverNow`. */
export function useTicking<Value>(read: () => Value, everyMs = 1000): Value {
  const [value, setValue] = useState(read);
  useEffect(() => {
    const timer = setInterval(() => setValue(read()), everyMs);
    return () => clearInterval(timer);
  }, [read, everyMs]);
  return value;
}
