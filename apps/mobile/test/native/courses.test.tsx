import { encodeControlQr, LIMITS, type Course, type LatLng } from '@orienteering/core';
import { courseToIofXml } from '@orienteering/core/formats';
import { at, controlsAt, squareDraft } from '@orienteering/core/testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import QRCode from 'react-native-qrcode-svg';
import { renderApp } from './support/renderApp';

const mockFiles = new Map<string, unknown>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'UE5H' }));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  Paths: { cache: 'file:///cache', document: 'file:///documents' },
  File: function File(...parts: string[]) {
    const uri = parts.join('/');
    return {
      uri,
      create() {},
      write: (content: string, options: object) => mockFiles.set(uri, { content, ...options }),
      bytes: async () => mockFiles.get(uri),
    };
  },
}));

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const nativeEventAt = ({ lat, lon }: LatLng) => ({
  nativeEvent: { coordinate: { latitude: lat, longitude: lon } },
});

async function layOutMap() {
  const layout = { width: 390, height: 600 };
  fireEvent(await screen.findByLabelText('Course map'), 'layout', { nativeEvent: { layout } });
}

function offerFile(name: string, text: string, size = text.length) {
  const uri = `file:///cache/${name}`;
  mockFiles.set(uri, new TextEncoder().encode(text));
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ name, uri, size, lastModified: 0 }] });
}

test('taps set a course, a dragged marker moves its control, and an offline save loses nothing', async () => {
  const { api, fake } = await renderApp({ path: 'course' });
  await layOutMap();
  for (const place of [at(0, 0), at(100, 0), at(100, 100)]) {
    fireEvent.press(screen.getByTestId('native-map'), nativeEventAt(place));
  }
  await press('Show the whole course');
  fireEvent(
    screen.getByTestId('native-map'),
    'regionChangeComplete',
    {
      latitude: at(50, 50).lat,
      longitude: at(50, 50).lon,
      latitudeDelta: 0.006,
      longitudeDelta: 0.008,
    },
    {},
  );
  fireEvent(screen.getByLabelText('Control 1'), 'dragEnd', nativeEventAt(at(150, 0)));

  fake.switches.offline = true;
  await press('Save');
  await screen.findByText(/Your changes are kept on this device/);
  fake.switches.offline = false;
  await press('Save');
  await screen.findByRole('button', { name: 'Saved' });

  const { courses } = await api.listCourses();
  expect(await api.getCourse({ params: { id: courses[0]!.id } })).toMatchObject({
    name: 'Course 1',
    start: at(0, 0),
    finish: at(0, 0),
    controls: [at(150, 0), at(100, 100)],
  });
});

test('a locked course is read-only, and its copy at the free limit archives it', async () => {
  const { api } = await renderApp({
    async arrange({ api }) {
      const { id: courseId } = await api.createCourse({ body: squareDraft() });
      const window = { opensAt: Date.now(), closesAt: Date.now() + 3_600_000 };
      const { id, code } = await api.publishEvent({
        body: { courseId, name: 'Club night', ...window },
      });
      await api.register({ params: { id }, body: { code } });
      return `course/${courseId}`;
    },
  });
  await screen.findByText(/Runners have registered/);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();

  await press('Duplicate');
  await press('Archive it and make a copy');
  await screen.findByRole('heading', { name: 'Square (copy)' });
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  const { courses } = await api.listCourses();
  expect(courses.map(({ name, status }) => `${name}: ${status}`).sort()).toEqual([
    'Square (copy): draft',
    'Square: archived',
  ]);
});

test('import refuses a huge file unread, then reads a picked file into the editor', async () => {
  const { api } = await renderApp({ path: 'import' });
  offerFile('huge.xml', '', LIMITS.courseFileBytes + 1);
  await press('Choose a file');
  await screen.findByText('huge.xml is over the limit of 10 MB.');

  offerFile('park.xml', courseToIofXml(squareDraft({ name: 'Park' })));
  await press('Choose a file');
  await screen.findByText('Standard · 3 controls · 800 m');
  await press('Import 1 course');
  await screen.findByRole('button', { name: 'Saved' });
  expect((await api.listCourses()).courses).toMatchObject([{ name: 'Park', controlCount: 3 }]);
});

test('the QR sheet has one code for each place, to share or print', async () => {
  const [first, second] = controlsAt([200, 0], [200, 200]);
  let course!: Course;
  await renderApp({
    async arrange({ api }) {
      const controls = [first!, second!, first!];
      course = await api.createCourse({
        body: squareDraft({ name: 'A<b> & C', punchMethod: 'qr', controls }),
      });
      return `course/${course.id}/qr`;
    },
  });
  await screen.findByText('Controls 1, 3');
  expect(screen.UNSAFE_getAllByType(QRCode).map(({ props }) => props.value)).toEqual(
    course.controls
      .slice(0, 2)
      .map(({ id, qrSecret }) =>
        encodeControlQr({ courseId: course.id, controlId: id, secret: qrSecret }),
      ),
  );

  await press('Share code 102');
  const uri = 'file:///cache/102 A b & C.png';
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      uri,
      expect.objectContaining({ mimeType: 'image/png' }),
    ),
  );
  expect(mockFiles.get(uri)).toEqual({ content: 'UE5H', encoding: 'base64' });

  await press('Print all 2 codes');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  const [{ html }] = jest.mocked(printAsync).mock.lastCall as [{ html: string }];
  expect(html.match(/<svg/g)).toHaveLength(2);
  expect(html).toContain('A&#60;b&#62; &#38; C');
});
