import { isApiError, UnreachableError } from '@orienteering/core';
import { format, isSameDay, isSameYear } from 'date-fns';
import { getCalendars } from 'expo-localization';
import { i18n } from '../i18n';

/** As a stopwatch shows it: 7:05, or 1:02:10. */
export function formatElapsed(totalS: number): string {
  const seconds = Math.max(0, Math.floor(totalS));
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

export function formatLength(metres: number): string {
  return Math.round(metres) < 1000
    ? i18n.t('common.metres', { value: Math.round(metres) })
    : i18n.t('common.kilometres', { value: (metres / 1000).toFixed(1) });
}

export const USES_24_HOURS = getCalendars()[0]?.uses24hourClock !== false;

export function formatTimeOfDay(instant: number): string {
  return format(instant, USES_24_HOURS ? 'HH:mm' : 'h:mm a');
}

export function formatDay(instant: number): string {
  return format(instant, isSameYear(instant, Date.now()) ? 'EEE d MMM' : 'd MMM yyyy');
}

export function formatMoment(instant: number): string {
  return `${formatDay(instant)}, ${formatTimeOfDay(instant)}`;
}

export function formatWindow({ opensAt, closesAt }: { opensAt: number; closesAt: number }): string {
  const until = isSameDay(opensAt, closesAt) ? formatTimeOfDay(closesAt) : formatMoment(closesAt);
  return `${formatMoment(opensAt)} – ${until}`;
}

/** What to tell the user about a failure. The server words its own refusals. */
export function describeError(error: unknown): string {
  if (error instanceof UnreachableError) return i18n.t('common.errors.unreachable');
  return isApiError(error) ? error.message : i18n.t('common.errors.unexpected');
}
