import type { Store } from '@orienteering/core';
import { requireOptionalNativeModule } from 'expo';
import { AppState } from 'react-native';
import { i18n } from '../../i18n';
import { api } from '../api';
import { serverNow } from '../api/serverClock';
import { documentsOf } from '../documents';
import { session } from '../session';
import { createLocalBilling } from './localBilling';
import { createStoreBilling, type NativeStore } from './storeBilling';
import type { Billing } from './types';

export type * from './types';

/** Null in a browser, and in a build made without `STORE_BILLING=1`. */
const native = requireOptionalNativeModule<NativeStore>('StoreBilling');

/** The checkout that this device and the server have in common, if any. */
export function billingFor(userId: string, stores: readonly Store[]): Billing | null {
  const { submitReceipt } = api;
  if (native && stores.includes(native.store)) {
    return createStoreBilling(native, userId, submitReceipt);
  }
  if (!stores.includes('local')) return null;
  const documents = documentsOf(userId);
  const price = i18n.t('billing.localPrice');
  return createLocalBilling({ userId, submitReceipt, documents, now: serverNow, price });
}

/** Delivers purchases that complete away from the Upgrade screen. Returns the undoing. */
export function watchPurchases(): () => void {
  if (!native) return () => {};
  let userId: string | undefined;
  const deliver = (): void => {
    if (!userId) return;
    createStoreBilling(native, userId, api.submitReceipt)
      .deliverUnfinished()
      .then((user) => user && session.updateUser(user))
      // It stays unfinished, and goes again the next time that the app comes to the front.
      .catch(() => {});
  };
  const followSession = (): void => {
    const { user, expired } = session.get();
    const signedInId = expired ? undefined : user?.id;
    if (signedInId === userId) return;
    userId = signedInId;
    deliver();
  };

  followSession();
  const stopFollowing = session.subscribe(followSession);
  const listeners = [
    native.addListener('onTransaction', deliver),
    AppState.addEventListener('change', (state) => state === 'active' && deliver()),
  ];
  return () => {
    stopFollowing();
    listeners.forEach((listener) => listener.remove());
  };
}
