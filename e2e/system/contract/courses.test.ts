import { randomUUID } from 'node:crypto';
import type { Course, RaceEvent } from '@orienteering/core';
import { squareDraft } from '@orienteering/core/testing';
import { expect } from 'vitest';
import {
  contract,
  DAY_MS,
  follow,
  openEvent,
  openFor,
  outcome,
  publish,
  register,
} from './backends.ts';

const body = squareDraft();
const needs = (feature: string) => ({ code: 'premium_required', details: { feature } });
const secretsOf = ({ controls }: Course) => controls.map(({ qrSecret }) => qrSecret);

contract(
  'a saved course reads back whole, and is listed latest first',
  async ({ addUser, clock }) => {
    const { api } = await addUser({ premium: true });
    const rogaining = squareDraft({ type: 'rogaining', timeLimitMin: 60, penaltyPerMin: 2 });
    const first = await api.createCourse({ body: rogaining });
    clock.now += 1000;
    const second = await api.createCourse({ body });

    expect(first).toMatchObject({ ...rogaining, status: 'draft', version: 1, locked: false });
    expect(await api.getCourse({ params: first })).toEqual(first);
    expect((await api.listCourses()).courses).toMatchObject([
      { id: second.id, controlCount: 3, lengthM: 800, eventCount: 0 },
      { id: first.id, type: 'rogaining' },
    ]);
  },
);

contract(
  'a repeated id gives back the same course, but never to another user',
  async ({ addUser }) => {
    const [owner, other] = [await addUser(), await addUser()];
    const create = { body: { ...body, id: randomUUID() } };
    const course = await owner.api.createCourse(create);
    expect(await owner.api.createCourse(create)).toEqual(course);
    expect(await outcome(other.api.createCourse(create))).toBe('conflict');
    expect(await outcome(other.api.getCourse({ params: course }))).toBe('not_found');
  },
);

contract(
  'the free plan has one standard course, and archiving frees the slot',
  async ({ addUser }) => {
    const { api } = await addUser();
    await expect(api.createCourse({ body: { ...body, type: 'freeOrder' } })).rejects.toMatchObject(
      needs('courseTypes'),
    );
    const params = await api.createCourse({ body });
    await expect(api.createCourse({ body })).rejects.toMatchObject(needs('moreCourses'));

    await api.archiveCourse({ params });
    const second = await api.createCourse({ body });
    await expect(api.restoreCourse({ params })).rejects.toMatchObject(needs('moreCourses'));
    await api.deleteCourse({ params: second });
    expect((await api.restoreCourse({ params })).status).toBe('draft');
  },
);

contract('an import saves all of its courses or none', async ({ addUser }) => {
  const [free, premium] = [await addUser(), await addUser({ premium: true })];
  const two = { body: { courses: [body, body] } };
  await expect(free.api.importCourses(two)).rejects.toMatchObject(needs('moreCourses'));
  expect(await free.api.listCourses()).toEqual({ courses: [] });
  expect(new Set((await premium.api.importCourses(two)).ids).size).toBe(2);
});

contract(
  'an edit keeps printed codes valid, and a save over a newer one is caught',
  async ({ addUser }) => {
    const { api } = await addUser();
    const course = await api.createCourse({ body });
    const edit = { params: course, body: { ...course, controls: course.controls.toReversed() } };
    const edited = await api.updateCourse(edit);
    expect(edited.version).toBe(2);
    expect(secretsOf(edited)).toEqual(secretsOf(course).reverse());
    expect(await outcome(api.updateCourse(edit))).toBe('stale_version');
  },
);

contract('a course is locked for as long as anyone is registered', async (backend) => {
  const { owner, runner, event, params } = await openEvent(backend);
  const course = { id: event.courseId };
  const edit = () => owner.api.updateCourse({ params: course, body: { ...body, version: 1 } });
  await register(runner, event);
  expect(await owner.api.getCourse({ params: course })).toMatchObject({
    status: 'published',
    locked: true,
  });
  expect(await outcome(edit())).toBe('course_locked');
  expect(await outcome(owner.api.deleteCourse({ params: course }))).toBe('conflict');

  await runner.api.leaveEvent({ params });
  expect(await outcome(edit())).toBe('ok');
});

contract(
  'a copy is made once, has new secrets, and at the free limit replaces its original',
  async ({ addUser }) => {
    const { api } = await addUser();
    const params = await api.createCourse({ body: { ...body, name: `${'x'.repeat(52)}🌲🌲` } });
    await expect(api.duplicateCourse({ params, body: {} })).rejects.toMatchObject(
      needs('moreCourses'),
    );

    const request = { params, body: { copyId: randomUUID(), archiveOriginal: true } };
    const copy = await api.duplicateCourse(request);
    expect(await api.duplicateCourse(request)).toEqual(copy);
    expect(copy).toMatchObject({
      name: `${'x'.repeat(52)} (copy)`,
      status: 'draft',
      controls: body.controls,
    });
    expect(new Set([...secretsOf(params), ...secretsOf(copy)]).size).toBe(6);
    expect((await api.getCourse({ params })).status).toBe('archived');
  },
);

contract(
  "archiving closes a course's events, and they stay closed until it is back",
  async (backend) => {
    const { owner, runner, event, params } = await openEvent(backend);
    const reopen = () => owner.api.updateEvent({ params, body: openFor(2, backend.clock.now) });
    await owner.api.archiveCourse({ params: { id: event.courseId } });
    expect(await outcome(register(runner, event))).toBe('event_closed');
    expect(await outcome(reopen())).toBe('conflict');

    expect((await owner.api.restoreCourse({ params: { id: event.courseId } })).status).toBe(
      'published',
    );
    await reopen();
    expect(await outcome(register(runner, event))).toBe('ok');
  },
);

contract(
  'when premium lapses, open events go on and new work is limited',
  async ({ addUser, clock }) => {
    const owner = await addUser({ premium: true });
    const settings = { ...openFor(40 * 24, clock.now), liveEnabled: true };
    const event = await publish(owner, settings, { type: 'freeOrder' });
    const spare = await owner.api.createCourse({ body });
    clock.now += 31 * DAY_MS;

    const { api } = owner;
    expect((await api.getMe()).plan).toBe('free');
    expect((await api.listCourses()).courses).toHaveLength(2);
    expect(await outcome(register(await addUser(), event))).toBe('ok');
    expect(
      await outcome(api.updateEvent({ params: event, body: { ...settings, name: 'New' } })),
    ).toBe('ok');
    expect(await outcome(api.updateCourse({ params: spare, body: spare }))).toBe('ok');
    await expect(api.createCourse({ body })).rejects.toMatchObject(needs('moreCourses'));
    await expect(
      api.publishEvent({ body: { ...openFor(1, clock.now), courseId: spare.id } }),
    ).rejects.toMatchObject(needs('moreEvents'));
  },
);

contract(
  'a lapsed owner can keep an event open longer only within the free limits',
  async ({ addUser, clock }) => {
    const owner = await addUser({ premium: true });
    const settings = openFor(40 * 24, clock.now);
    const live = await publish(owner, { ...settings, liveEnabled: true });
    const freeOrder = await publish(owner, settings, { type: 'freeOrder' });
    clock.now += 31 * DAY_MS;
    const move = (event: RaceEvent, days: number, liveEnabled = event.liveEnabled) =>
      owner.api.updateEvent({
        params: event,
        body: { ...settings, liveEnabled, closesAt: settings.closesAt + days * DAY_MS },
      });

    await expect(move(live, 1)).rejects.toMatchObject(needs('live'));
    await expect(move(live, 1, false)).rejects.toMatchObject(needs('moreEvents'));
    await move(live, -1);
    await owner.api.closeEvent({ params: live });
    await expect(move(freeOrder, 1)).rejects.toMatchObject(needs('courseTypes'));
    await owner.api.closeEvent({ params: freeOrder });
    expect(await outcome(move(live, 1, false))).toBe('ok');
  },
);

contract('names are listed as a person would sort them', async (backend) => {
  const { owner, event, params } = await openEvent(backend, { name: 'Zulu' });
  const names = ['Åsen', 'blue', 'Club 2', 'Club 10'];
  for (const name of names.toReversed()) {
    await publish(owner, { ...openFor(2, event.opensAt), name }, { name });
    await follow(await backend.addUser({ name }), event);
  }
  const { courses } = await owner.api.listCourses();
  const { events } = await owner.api.listEvents();
  const { people } = await owner.api.listEventPeople({ params });
  expect(courses.map(({ name }) => name)).toEqual([...names, 'Zulu']);
  expect(events.map(({ name }) => name)).toEqual([...names, event.name]);
  expect(people.map(({ displayName }) => displayName)).toEqual(names);
});

contract('an event cannot be published with a window that is over', async ({ addUser, clock }) => {
  const inSeconds = {
    ...openFor(1, 0),
    opensAt: clock.now / 1000,
    closesAt: clock.now / 1000 + 60,
  };
  await expect(publish(await addUser(), inSeconds)).rejects.toMatchObject({
    details: { fields: { closesAt: 'Choose a time that is still to come.' } },
  });
});

contract('the free plan has one open event, without live tracking', async ({ addUser, clock }) => {
  const owner = await addUser();
  const settings = openFor(1, clock.now);
  const first = await publish(owner, settings);
  const change = (liveEnabled: boolean) =>
    owner.api.updateEvent({ params: first, body: { ...settings, liveEnabled } });
  const publishAgain = () =>
    owner.api.publishEvent({ body: { ...settings, courseId: first.courseId } });
  await expect(change(true)).rejects.toMatchObject(needs('live'));
  await expect(publishAgain()).rejects.toMatchObject(needs('moreEvents'));

  await owner.api.closeEvent({ params: first });
  await publishAgain();
  await expect(change(false)).rejects.toMatchObject(needs('moreEvents'));
});
