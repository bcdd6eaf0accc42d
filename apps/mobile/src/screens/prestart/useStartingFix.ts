import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { gps } from '../../services/location';
import { createFreshnessCheck, raceClocks, type Delivery } from '../../services/race';

/** The latest fix that is known to be live. Null before there is one, and once it has grown old. */
export function useStartingFix(isAllowed: boolean): Delivery | null {
  const [fresh, setFresh] = useState<Delivery | null>(null);
  const isWatching = useIsFocused() && isAllowed;

  useEffect(() => {
    if (!isWatching) return;
    const check = createFreshnessCheck(raceClocks);
    const ageing = setInterval(() => setFresh(check.current()), 1000);
    const stopWatching = gps.watch((fix, options) => {
      check.observe(fix, options);
      setFresh(check.current());
    });
    return () => {
      clearInterval(ageing);
      stopWatching();
      setFresh(null);
    };
  }, [isWatching]);

  return fresh;
}
