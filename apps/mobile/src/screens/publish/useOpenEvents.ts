import type { EventSummary } from '@orienteering/core';
import { useApiQuery } from '../../hooks/useApi';
import { useWindowStates } from '../../hooks/useWindowStates';

/** The user's own events that have yet to close, latest opening first. */
export function useOpenEvents(): EventSummary[] {
  const own = (useApiQuery('listEvents', {}).data?.events ?? []).filter(({ isOwner }) => isOwner);
  const states = useWindowStates(own);
  return own.filter((_, index) => states[index] !== 'closed');
}
