import { api, currentToken } from './api';
import { connect } from './api/connect';
import { documentsOf } from './documents';
import { localRuns } from './race';
import { session } from './session';
import { clearTiles } from './tiles';

/** Works with no network. The user's unsent runs and unsaved drafts wait here for their return. */
export async function signOut(): Promise<void> {
  const token = await currentToken();
  await session.end();
  // A token that cannot be revoked now is gone from the phone, and expires by itself.
  connect(token)
    .signOut()
    .catch(() => {});
  await clearTiles();
}

export async function deleteAccount(userId: string): Promise<void> {
  await api.deleteMe();
  await session.end();
  documentsOf(userId).clear();
  await Promise.all([localRuns.forgetUser(userId), clearTiles()]);
}
