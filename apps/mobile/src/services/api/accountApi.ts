import { isApiError, routes, type Api } from '@orienteering/core';
import type { SessionStore } from '../session/createSession';

type AnyCall = (input: unknown) => Promise<unknown>;

const CALL_NAMES = [...Object.keys(routes), 'uploadMap'] as (keyof Api)[];

/** An `Api` that signs each call as the given user and reports a refused token to the session. */
export function createAccountApi(
  connect: (token: string | null) => Api,
  session: SessionStore,
  userId: () => string | undefined,
): Api {
  const signed = (name: keyof Api) => async (input: unknown) => {
    const id = userId();
    const token = id ? await session.tokenOf(id) : null;
    try {
      return await (connect(token)[name] as AnyCall)(input);
    } catch (error) {
      if (isApiError(error, 'signed_out')) await session.reject(token);
      throw error;
    }
  };
  return Object.fromEntries(CALL_NAMES.map((name) => [name, signed(name)])) as Api;
}
