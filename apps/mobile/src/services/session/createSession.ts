import { UnreachableError, userSchema, type Session, type User } from '@orienteering/core';
import { z } from 'zod';
import { createStore, type Observable } from '../../utils/store';
import type { Documents } from '../documents';
import type { Vault } from './vault';

const stateSchema = z.object({
  user: userSchema.nullable(),
  /** The server has refused the token. The user is kept, so that a race in progress can go on. */
  expired: z.boolean(),
});
export type SessionState = z.infer<typeof stateSchema>;

export interface SessionStore extends Observable<SessionState> {
  begin(session: Session): Promise<void>;
  updateUser(user: User): void;
  /** The token of that user, or null. Rejects while a locked phone withholds it. */
  tokenOf(userId: string): Promise<string | null>;
  /** Reports a 401. One for a token that has since been replaced means nothing. */
  reject(token: string | null): Promise<void>;
  end(): Promise<void>;
}

const SIGNED_OUT: SessionState = { user: null, expired: false };

export function createSession(vault: Vault, documents: Documents): SessionStore {
  const store = createStore(documents.read('session', stateSchema) ?? SIGNED_OUT);
  const save = (state: SessionState): void => {
    documents.write('session', state);
    store.set(state);
  };

  // The token is stored with its user's id, so it can never be sent on another's behalf.
  async function tokenOf(userId: string): Promise<string | null> {
    const secret = await vault.read().catch((cause: unknown) => {
      throw new UnreachableError('The token cannot be read yet.', { cause });
    });
    return secret?.startsWith(`${userId} `) ? secret.slice(userId.length + 1) : null;
  }

  return {
    get: store.get,
    subscribe: store.subscribe,
    tokenOf,
    async begin({ token, user }) {
      await vault.write(`${user.id} ${token}`);
      save({ user, expired: false });
    },
    updateUser(user) {
      if (store.get().user?.id === user.id) save({ ...store.get(), user });
    },
    async reject(token) {
      const { user } = store.get();
      if (user && (await tokenOf(user.id)) === token) save({ user, expired: true });
    },
    async end() {
      await vault.clear();
      save(SIGNED_OUT);
    },
  };
}
