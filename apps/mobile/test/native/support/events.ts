import type { EventSettings, RaceEvent } from '@orienteering/core';
import { squareDraft } from '@orienteering/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeServer } from '../../../src/services/api/fake';

export async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Another user's event, open for an hour. */
export async function publishedSquare(
  fake: FakeServer,
  settings: Partial<EventSettings> = {},
): Promise<RaceEvent> {
  const organiser = fake.connect(fake.addUser({ name: 'Organiser' }).token);
  const { id: courseId } = await organiser.createCourse({ body: squareDraft() });
  const window = { opensAt: Date.now(), closesAt: Date.now() + 3_600_000 };
  return organiser.publishEvent({ body: { courseId, name: 'Club night', ...window, ...settings } });
}
