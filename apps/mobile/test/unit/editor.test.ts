import {
  addControl,
  courseDraftSchema,
  emptyCourse,
  movePoint,
  UnreachableError,
  type Api,
} from '@orienteering/core';
import { at, squareDraft } from '@orienteering/core/testing';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createFakeServer } from '../../src/services/api/fake';
import { documentsOf } from '../../src/services/documents';
import { createEditor, type Editor } from '../../src/services/editing/createEditor';
import { createImport } from '../../src/services/editing/createImport';
import { publishCourse } from '../../src/services/editing/publishCourse';
import { NewerVersionError } from '../../src/services/editing/saveCourse';
import { readUnsavedWork } from '../../src/services/editing/unsavedWork';

vi.mock('../../src/services/documents/keyValues', () => {
  const values = new Map<string, string>();
  const keyValues = {
    get: (key: string) => values.get(key) ?? null,
    set(key: string, value: string) {
      if (value.includes('Too much')) throw new Error('Storage is full.');
      values.set(key, value);
    },
    remove: (key: string) => values.delete(key),
  };
  return { keyValues };
});

const rename = (editor: Editor, name: string) => editor.edit((course) => ({ ...course, name }));

async function setUp() {
  const fake = createFakeServer();
  const { token, user } = fake.addUser({ premium: true });
  const api = fake.connect(token);
  const documents = documentsOf(user.id);
  const saved = await api.createCourse({ body: squareDraft() });
  const params = { id: saved.id };
  return {
    api,
    documents,
    saved,
    params,
    open: (opening = saved, through = api) =>
      createEditor({ id: saved.id, opening, api: through, documents }),
    saveElsewhere: (name: string) => api.updateCourse({ params, body: { ...saved, name } }),
  };
}

/** The first such call reaches the server, and its reply is lost. */
function losingOneReply(api: Api, name: keyof Api): Api {
  const call = vi.fn(api[name] as (input: never) => Promise<unknown>);
  call.mockImplementationOnce(async (input) => {
    await api[name](input);
    throw new UnreachableError();
  });
  return { ...api, [name]: call };
}

describe('the editor', () => {
  it('brings back unsaved changes after a kill, and forgets them once saved', async () => {
    const { open, documents, saved } = await setUp();
    rename(open(), 'Night owl');

    const reopened = open();
    expect(reopened.get()).toMatchObject({
      restored: true,
      history: { present: { name: 'Night owl' } },
    });
    expect(await reopened.save()).toMatchObject({ name: 'Night owl', controls: saved.controls });
    expect(readUnsavedWork(documents, saved.id)).toBeUndefined();
  });

  it('makes one course, with later edits, when the first save is repeated', async () => {
    const { api, documents } = await setUp();
    const id = randomUUID();
    const editor = createEditor({
      id,
      opening: emptyCourse('First'),
      api: losingOneReply(api, 'createCourse'),
      documents,
    });
    editor.edit((course) => addControl(movePoint(course, 'start', at(0, 0)), 'a', at(90, 0)));
    await expect(editor.save()).rejects.toThrow(UnreachableError);
    expect(readUnsavedWork(documents, null)?.id).toBe(id);

    rename(editor, 'Second');
    await editor.save();
    const { courses } = await api.listCourses();
    expect(courses.map(({ name }) => name).sort()).toEqual(['Second', 'Square']);
    expect(readUnsavedWork(documents, null)).toBeUndefined();
  });

  it('does not take its own save, whose reply was lost, for a conflict', async () => {
    const { api, open, saved } = await setUp();
    const editor = open(saved, losingOneReply(api, 'updateCourse'));
    rename(editor, 'Mine');
    await expect(editor.save()).rejects.toThrow(UnreachableError);
    expect(await editor.save()).toMatchObject({ name: 'Mine', version: 2 });
  });

  it('saves later edits over its own save whose reply was lost', async () => {
    const { api, open, saved } = await setUp();
    const editor = open(saved, losingOneReply(api, 'updateCourse'));
    rename(editor, 'First');
    await expect(editor.save()).rejects.toThrow(UnreachableError);
    rename(editor, 'Second');
    expect(await editor.save()).toMatchObject({ name: 'Second', version: 3 });
  });

  it('catches a newer save, even one made while its changes lay unopened', async () => {
    const { open, saveElsewhere } = await setUp();
    rename(open(), 'Mine');
    const newer = await saveElsewhere('Theirs');

    const editor = open(newer);
    await expect(editor.save()).rejects.toThrow(NewerVersionError);
    expect(await editor.save(newer.version)).toMatchObject({ name: 'Mine', version: 3 });
  });

  it('follows a newer save only when it has no changes of its own', async () => {
    const { open, saveElsewhere } = await setUp();
    const [idle, busy] = [open(), open()];
    rename(busy, 'Mine');
    const newer = await saveElsewhere('Theirs');
    for (const editor of [idle, busy]) editor.receive(newer);
    expect([idle, busy].map((editor) => editor.get().history.present.name)).toEqual([
      'Theirs',
      'Mine',
    ]);

    busy.discard();
    expect(busy.get()).toMatchObject({
      version: 2,
      hasChanges: false,
      baseline: { name: 'Theirs' },
    });
  });

  it('keeps an edit made during a save as unsaved', async () => {
    const { open, documents, saved } = await setUp();
    const editor = open();
    rename(editor, 'Sent');
    const saving = editor.save();
    rename(editor, 'Typed meanwhile');
    await saving;
    expect(readUnsavedWork(documents, saved.id)).toMatchObject({
      version: 2,
      course: { name: 'Typed meanwhile' },
    });
  });

  it('saves a course again that another device deleted', async () => {
    const { api, open, params } = await setUp();
    const editor = open();
    await api.deleteCourse({ params });
    rename(editor, 'Rescued');
    await editor.save();
    expect((await api.getCourse({ params })).name).toBe('Rescued');
  });

  it('says when the device has no room for the changes', async () => {
    const editor = (await setUp()).open();
    rename(editor, 'Too much');
    expect(editor.get()).toMatchObject({ hasChanges: true, kept: false });
  });
});

describe('a second try after a lost reply', () => {
  it('publishes one event, with the edits made in between', async () => {
    const { api, saved } = await setUp();
    const flaky = losingOneReply(api, 'publishEvent');
    const ids = { id: randomUUID(), courseId: saved.id };
    const opensAt = Date.now();
    const first = { name: 'First', opensAt, closesAt: opensAt + 60_000, liveEnabled: false };
    await expect(publishCourse(flaky, ids, first)).rejects.toThrow(UnreachableError);

    const second = { ...first, name: 'Second', closesAt: opensAt + 120_000, liveEnabled: true };
    expect(await publishCourse(flaky, ids, second)).toMatchObject(second);
    expect((await api.listEvents()).events).toMatchObject([second]);
  });

  it('imports each course once, with the edits made in between', async () => {
    const { api } = await setUp();
    const send = createImport(losingOneReply(api, 'importCourses'));
    const { controls, ...square } = courseDraftSchema.parse(squareDraft());
    const named = (name: string) => ({
      ...square,
      name,
      id: randomUUID(),
      controls: controls.map((control) => ({ ...control, id: randomUUID() })),
    });
    const [long, short] = [named('Long'), named('Short')];
    await expect(send([long, short])).rejects.toThrow(UnreachableError);

    expect(await send([long, { ...short, name: 'Sprint' }])).toEqual([long.id, short.id]);
    const { courses } = await api.listCourses();
    expect(courses.map(({ name }) => name).sort()).toEqual(['Long', 'Sprint', 'Square']);
  });
});
