import { createHash, randomBytes } from 'node:crypto';

export function randomSecret(bytes = 32): string {
  return randomBytes(bytes).toString('base64url');
}

/** What the database holds in place of a secret. */
export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
