import type { EventSettings, RaceEvent } from '@orienteering/core';
import { api } from '../../services/api';
import { keepEvent } from '../events/useEnterEvent';

export function settingsOf({ name, opensAt, closesAt, liveEnabled }: EventSettings): EventSettings {
  return { name, opensAt, closesAt, liveEnabled };
}

export function changeEvent(event: EventSettings & { id: string }): Promise<RaceEvent> {
  return api.updateEvent({ params: { id: event.id }, body: settingsOf(event) }).then(keepEvent);
}
