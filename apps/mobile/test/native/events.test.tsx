import { squareDraft } from '@orienteering/core/testing';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { press, publishedSquare } from './support/events';
import { renderApp, type Stage } from './support/renderApp';

const HOUR_MS = 3_600_000;

async function toPublishScreen({ api }: Stage): Promise<string> {
  return `course/${(await api.createCourse({ body: squareDraft() })).id}/publish`;
}

function shownCode(): string {
  const cells = screen.getAllByTestId(/^otp_input_/, { includeHiddenElements: true });
  return cells.map((cell) => cell.props.value || '_').join('');
}

async function pickMoment(label: string, moment: Date): Promise<void> {
  const field = await screen.findByLabelText(new RegExp(`^${label}`));
  if (Platform.OS === 'ios') return fireEvent(field, 'valueChange', {}, moment);

  fireEvent.press(field);
  for (const mode of ['date', 'time']) {
    const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    expect(dialog.mode).toBe(mode);
    if (mode === 'time') expect(dialog.value).toEqual(moment);
    act(() => dialog.onValueChange!({} as never, moment));
  }
}

test('the code field takes lower case, Backspace and a pasted link, and Register opens the event', async () => {
  const { fake } = await renderApp({ path: 'join' });
  const { code } = await publishedSquare(fake);
  const type = async (text: string) =>
    fireEvent.changeText(await screen.findByLabelText('Event code'), text);

  await type('ab-3');
  expect(shownCode()).toBe('AB3___');
  await type('AB');
  expect(shownCode()).toBe('AB____');
  await type('AB0000');
  expect(await screen.findByText(/^No event has this code/)).toBeVisible();
  await type(`AB0000https://example.test/join/${code.toLowerCase()}`);
  expect(shownCode()).toBe(code);

  await screen.findByText('Standard · 3 controls · 800 m');
  await press('Register');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeEnabled();
});

test('before its window an event says when it opens, and a runner can withdraw', async () => {
  const { api } = await renderApp({
    async arrange({ fake, api }) {
      const opensAt = Date.now() + 3 * HOUR_MS;
      const { id, code } = await publishedSquare(fake, { opensAt, closesAt: opensAt + HOUR_MS });
      await api.register({ params: { id }, body: { code } });
      return `event/${id}`;
    },
  });
  expect(await screen.findByText(/^The start opens in 3 hours/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();

  await press('Withdraw');
  await screen.findByText('Withdraw from this event?');
  fireEvent.press(screen.getByRole('button', { name: 'Withdraw' }));
  expect(await screen.findByText('No events yet')).toBeVisible();
  expect((await api.listEvents()).events).toEqual([]);
});

test("publishing takes its window from the system's pickers, and the code goes to the share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { api } = await renderApp({ arrange: toPublishScreen });
  const opening = new Date(2099, 5, 1, 10, 30);
  fireEvent.press(await screen.findByRole('radio', { name: '3 hours' }));
  await pickMoment('Opens', opening);
  await press('Publish');
  await press('Share');

  const [event] = (await api.listEvents()).events;
  expect(event).toMatchObject({
    name: 'Square',
    opensAt: +opening,
    closesAt: +opening + 3 * HOUR_MS,
  });
  await act(async () => {});
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`/join/${event!.code}`) });
});

test("a free user's second open event is explained, and its 403 opens Upgrade over the form", async () => {
  await renderApp({
    async arrange({ api }) {
      const { id: courseId } = await api.createCourse({ body: squareDraft() });
      const window = { opensAt: Date.now(), closesAt: Date.now() + HOUR_MS };
      await api.publishEvent({ body: { courseId, name: 'First', ...window } });
      return `course/${courseId}/publish`;
    },
  });
  expect(await screen.findByText(/^“First” is open until/)).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Event name'), 'Second');
  await press('Publish');
  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();

  await press('Back');
  expect(await screen.findByLabelText('Event name')).toHaveDisplayValue('Second');
});
