import { UnreachableError } from '@orienteering/core';
import { onlineManager } from '@tanstack/react-query';
import { api, currentToken } from './api';
import { connect } from './api/connect';
import { documentsOf } from './documents';
import { localRuns } from './race';
import { session } from './session';
import { clearTiles } from './tiles';

/** Offline, the token waits in memory alone. Should the app end first, it expires by itself. */
async function revoke(token: string | null): Promise<void> {
  try {
    await connect(token).signOut();
  } catch (error) {
    if (!(error instanceof UnreachableError)) return;
    const stopWaiting = onlineManager.subscribe(() => {
      stopWaiting();
      void revoke(token);
    });
  }
}

/** Works with no network. The user's unsent runs and unsaved drafts wait here for their return. */
export async function signOut(): Promise<void> {
  const token = await currentToken();
  await session.end();
  void revoke(token);
  await clearTiles();
}

export async function deleteAccount(userId: string): Promise<void> {
  await api.deleteMe();
  await session.end();
  documentsOf(userId).clear();
  await Promise.all([localRuns.forgetUser(userId), clearTiles()]);
}
