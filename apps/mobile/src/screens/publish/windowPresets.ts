import type { StartWindow } from '@orienteering/core';
import {
  addDays,
  addHours,
  addMonths,
  endOfDay,
  endOfISOWeek,
  max,
  startOfDay,
  startOfMinute,
  subDays,
} from 'date-fns';

const between = (opens: Date, closes: Date): StartWindow => ({
  opensAt: startOfMinute(opens).getTime(),
  closesAt: startOfMinute(closes).getTime(),
});

export type PresetName = 'threeHours' | 'today' | 'tomorrow' | 'weekend' | 'week' | 'month';

/** Usual start windows, in local time. A day ends at 23:59, which nobody misreads. */
export function windowPresets(nowMs: number): Record<PresetName, StartWindow> {
  const now = new Date(nowMs);
  const tomorrow = addDays(now, 1);
  const sunday = endOfISOWeek(now);
  return {
    threeHours: between(now, addHours(now, 3)),
    today: between(now, endOfDay(now)),
    tomorrow: between(startOfDay(tomorrow), endOfDay(tomorrow)),
    weekend: between(max([now, startOfDay(subDays(sunday, 1))]), sunday),
    week: between(now, addDays(now, 7)),
    month: between(now, addMonths(now, 1)),
  };
}
