import { planAt, type PremiumFeature, type ServerInfo, type User } from '@orienteering/core';
import { useState } from 'react';
import { openUpgrade } from '../navigation/navigationRef';
import { serverNow } from '../services/api/serverClock';
import { session } from '../services/session';
import { useApiQuery } from './useApi';
import { useObserved } from './useObserved';

/** For screens behind sign-in. One that outlasts a sign-out by a frame keeps its user. */
export function useAccount(): User {
  const user = useObserved(session, (state) => state.user);
  const [userAtMount] = useState(user);
  return (user ?? userAtMount)!;
}

export function useIsPremium(): boolean {
  return planAt(useAccount().premiumUntil, serverNow()) === 'premium';
}

/** Runs the action for a premium user, and opens Upgrade for anyone else. */
export function usePremiumGate(): (feature: PremiumFeature, action: () => void) => void {
  const isPremium = useIsPremium();
  return (feature, action) => (isPremium ? action() : openUpgrade(feature));
}

export function useServerInfo(): ServerInfo | undefined {
  return useApiQuery('getServerInfo', {}, { staleTime: 60_000 }).data;
}
