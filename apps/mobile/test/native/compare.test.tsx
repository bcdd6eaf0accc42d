import type { Api } from '@orienteering/core';
import { squareDraft, squareRun } from '@orienteering/core/testing';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { renderApp, type Stage } from './support/renderApp';

const FIXES = squareRun();

/** An event of another user's, in which they have run. */
async function arrangeEvent({ fake }: Stage) {
  const owner = fake.connect(fake.addUser({ name: 'Organiser' }).token);
  const { id: courseId } = await owner.createCourse({ body: squareDraft() });
  const window = { opensAt: Date.now() - 3_600_000, closesAt: Date.now() + 3_600_000 };
  const { id, code } = await owner.publishEvent({
    body: { courseId, name: 'Club night', ...window },
  });

  async function start(api: Api) {
    const { myRun } = await api.register({ params: { id }, body: { code } });
    const [params, recordingId] = [{ id: myRun!.id }, randomUUID()];
    await api.startRun({ params, body: { recordingId, startedAt: Date.now() - 600_000 } });
    async function finish(chunkCount: number) {
      for (let index = 0; index < chunkCount; index++) {
        const points = FIXES.slice(50 * index, 50 * (index + 1));
        await api.uploadTrack({ params, body: { recordingId, index, points } });
      }
      const end = { endedAtMs: 200_000, finishMs: 200_000, chunkCount, actions: [] };
      await api.finishRun({ params, body: { recordingId, ...end } });
      return `run/${params.id}/compare`;
    }
    return finish;
  }
  return { owner, start, ownersRun: await (await start(owner))(5) };
}

const withOwnRun = (chunkCount: number) => async (stage: Stage) => {
  const event = await arrangeEvent(stage);
  return { ...event, path: await (await event.start(stage.api))(chunkCount) };
};

it('offers a free user Premium in place of the replay', async () => {
  await renderApp({ arrange: async (stage) => (await withOwnRun(5)(stage)).path });
  await userEvent.press(await screen.findByText('Replay the race'));
  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

it('shows a premium user the runner where the scrubber is', async () => {
  await renderApp({ plan: 'premium', arrange: async (stage) => (await withOwnRun(5)(stage)).path });
  const scrubber = await screen.findByLabelText('Replay time');
  fireEvent(screen.getByLabelText('Course map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  fireEvent(scrubber, 'valueChange', 75);
  const { lat, lon } = FIXES[75]!;
  expect(screen.getByLabelText('Runner').props.coordinate).toEqual({
    latitude: lat,
    longitude: lon,
  });
});

it("opens another's track beside the user's own, which can be removed", async () => {
  await renderApp({ arrange: async (stage) => (await withOwnRun(5)(stage)).ownersRun });
  await userEvent.press(await screen.findByRole('button', { name: 'Remove Runner' }));
  expect(screen.queryByText('Runner')).toBeNull();
  expect(screen.getAllByText('Organiser')[0]).toBeOnTheScreen();
});

it("hides another's track while the user's own race is on", async () => {
  await renderApp({
    async arrange(stage) {
      const { start, ownersRun } = await arrangeEvent(stage);
      await start(stage.api);
      return ownersRun;
    },
  });
  expect(await screen.findByText('Finish your own race first')).toBeOnTheScreen();
});

it('says so when a run has no track, and its event is gone', async () => {
  await renderApp({
    async arrange(stage) {
      const { owner, path } = await withOwnRun(0)(stage);
      await owner.deleteMe();
      return path;
    },
  });
  expect(await screen.findByText(/No track was recorded/)).toBeOnTheScreen();
  expect(screen.getByText(/no longer part of an event/)).toBeOnTheScreen();
  expect(screen.queryByText('Add a runner')).toBeNull();
});
