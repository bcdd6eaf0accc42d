import type { EventPreview, RaceEvent } from '@orienteering/core';
import type { UseMutationResult } from '@tanstack/react-query';
import { keepReply, useAction } from '../../hooks/useApi';
import { api } from '../../services/api';

export function keepEvent(event: RaceEvent): RaceEvent {
  keepReply('getEvent', { params: { id: event.id } }, event);
  return event;
}

/** Registers or follows. The event is then on the phone, and can be started with no network. */
export function useEnterEvent({
  id,
  code,
}: EventPreview): UseMutationResult<RaceEvent, Error, 'register' | 'follow'> {
  return useAction((as) => api[as]({ params: { id }, body: { code } }).then(keepEvent));
}
