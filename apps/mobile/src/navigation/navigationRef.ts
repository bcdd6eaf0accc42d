import type { PremiumFeature } from '@orienteering/core';
import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './routes';

export const navigationRef = createNavigationContainerRef<StackParams>();

/** Upgrade opens over the user's work, which is still there when it closes. */
export function openUpgrade(feature?: PremiumFeature): void {
  navigationRef.navigate('Upgrade', { feature });
}
