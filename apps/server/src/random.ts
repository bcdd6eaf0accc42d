import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { RandomSource } from '@orienteering/core';

export function randomSecret(bytes = 32): string {
  return randomBytes(bytes).toString('base64url');
}

/** What the database holds in place of a secret. */
export function digestOf(text: string): string {
  return hash('sha256', text, 'base64url');
}

export const RANDOM: RandomSource = { id: randomUUID, secret: () => randomSecret(12) };
