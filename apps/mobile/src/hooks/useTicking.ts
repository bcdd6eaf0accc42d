import { useEffect, useState } from 'react';
import { whileOnScreen } from '../services/whileOnScreen';

/** Reads a clock again at intervals. `read` must be a stable function, such as `serverNow`. */
export function useTicking<Value>(read: () => Value, everyMs = 1000): Value {
  const [value, setValue] = useState(read);
  useEffect(() => {
    const ticks = (onTick: () => void) => {
      const timer = setInterval(onTick, everyMs);
      return () => clearInterval(timer);
    };
    return whileOnScreen(ticks, () => setValue(read()));
  }, [read, everyMs]);
  return value;
}
