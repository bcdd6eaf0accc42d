import { ApiError, invalidFields } from '../api/errors.ts';

export const LINK_LIFE_MIN = 15;
const LINK_LIFE_MS = LINK_LIFE_MIN * 60_000;

export type SignInMethod = 'password' | 'link';

/** How and when a token was issued. */
export interface SignIn {
  method: SignInMethod;
  createdAt: number;
}

export function signedOut(): ApiError {
  return new ApiError('signed_out', 'Sign in to go on.');
}

/** Also the answer about an address with no account. */
export function wrongPassword(): ApiError {
  return new ApiError('wrong_password', 'Wrong e-mail address or password.');
}

export function emailTaken(): ApiError {
  return new ApiError('email_taken', 'This address already has an account.');
}

export function deadLink(): ApiError {
  return new ApiError('bad_link', 'This link has expired or been used. Ask for a new one.');
}

export function linkExpiry(sentAt: number): number {
  return sentAt + LINK_LIFE_MS;
}

/** A link to a new address makes an account, which needs a name. */
export function requireDisplayName(displayName: string | undefined): string {
  if (!displayName) throw invalidFields([['displayName', 'Enter a name.']]);
  return displayName;
}

/**
 * Anyone could have signed up with an address before its owner came. So the link that first proves
 * it ends every earlier way in, unless it is opened while signed in to that account.
 */
export function linkRevokesAccess(
  user: { id: string; emailVerifiedAt: number | null },
  signedInId: string | undefined,
): boolean {
  return user.emailVerifiedAt === null && user.id !== signedInId;
}

/** A phone left unlocked must not be enough to take over its account. */
export function requireFreshLink({ method, createdAt }: SignIn, now: number): void {
  if (method !== 'link' || now > linkExpiry(createdAt)) {
    throw new ApiError('forbidden', 'To set a password, first sign in with a new e-mail link.');
  }
}
