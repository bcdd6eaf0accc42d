import { hash, verify } from '@node-rs/argon2';

/** One password may be typed as different code points on different keyboards. */
const normalise = (password: string): string => password.normalize('NFKC');

/** Argon2id at the library's defaults: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalise(password));
}

/** Takes as long with no stored hash, so that its timing does not say who has an account. */
export async function isRightPassword(stored: string | null, password: string): Promise<boolean> {
  if (stored) return verify(stored, normalise(password));
  await hashPassword(password);
  return false;
}
