import { EVENT_CODE_LENGTH, normaliseEventCode } from '@orienteering/core';

export function joinLink(publicUrl: string, code: string): string {
  return `${publicUrl}/join/${code}`;
}

const codeCharacters = (text: string): string =>
  normaliseEventCode(/\/join\/([\w-]+)/i.exec(text)?.[1] ?? text).replace(/[^A-Z0-9]/g, '');

/** The code in whatever was typed or pasted. A whole code replaces what was there `before`. */
export function readEventCode(text: string, before = ''): string {
  const added = codeCharacters(text.startsWith(before) ? text.slice(before.length) : text);
  const code = added.length >= EVENT_CODE_LENGTH ? added : codeCharacters(text);
  return code.slice(0, EVENT_CODE_LENGTH);
}
