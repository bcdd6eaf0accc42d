import { session } from '../session';
import { createAccountApi } from './accountApi';
import { connect } from './connect';

/** The server, as whoever is signed in. Screens use it through `useApiQuery` and `useAction`. */
export const api = createAccountApi(connect, session, () => session.get().user?.id);

/** For the few requests that carry no JSON: tiles and the live socket. */
export async function currentToken(): Promise<string | null> {
  const { user } = session.get();
  return user && session.tokenOf(user.id);
}
