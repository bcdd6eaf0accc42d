import type { EventSettings, RaceEvent } from '@orienteering/core';
import { openFor, publish } from '@orienteering/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeServer } from '../../../src/services/api/fake';

export async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Another user's event, open for an hour. */
export function publishedSquare(
  fake: FakeServer,
  settings: Partial<EventSettings> = {},
): Promise<RaceEvent> {
  const api = fake.connect(fake.addUser({ name: 'Organiser' }).token);
  return publish({ api }, { ...openFor(1, Date.now()), ...settings });
}
