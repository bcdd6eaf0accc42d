import { ApiError, type Store } from '@orienteering/core';
import type { Settings } from '../settings.ts';

export const SANDBOX_REFUSAL = 'This server does not take test purchases.';

export function storesOn({ demo, billing }: Settings): Store[] {
  const isOn = { local: demo, apple: billing.apple, google: billing.google };
  return (['local', 'apple', 'google'] as const).filter((store) => isOn[store]);
}

export function requireStore<Store>(settings: Store | null | false): Store {
  if (!settings) throw new ApiError('not_configured', 'This store is not set up on this server.');
  return settings;
}
