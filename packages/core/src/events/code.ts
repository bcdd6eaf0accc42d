/** No 0, O, 1, I or L, which people misread. */
export const EVENT_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const EVENT_CODE_LENGTH = 6;

/** `randomIndex(n)` gives a whole number from 0 to n - 1. */
export function newEventCode(randomIndex: (size: number) => number): string {
  const pick = (): string => EVENT_CODE_ALPHABET.charAt(randomIndex(EVENT_CODE_ALPHABET.length));
  return Array.from({ length: EVENT_CODE_LENGTH }, pick).join('');
}

export function normaliseEventCode(typed: string): string {
  return typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}
