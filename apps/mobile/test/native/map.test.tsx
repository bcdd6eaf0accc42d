import { boundsOf, distanceM, type CourseMap } from '@orienteering/core';
import { at, controlsAt, squareDraft } from '@orienteering/core/testing';
import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import MapView from 'react-native-maps';
import {
  CourseMapView,
  type CourseMapHandle,
  type CourseMapViewProps,
} from '../../src/components/map';
import { fromCoordinate, toCoordinate } from '../../src/components/map/surface/phone/coordinates';
import { NativeShape } from '../../src/components/map/surface/phone/NativeShape';
import { clearTiles } from '../../src/services/tiles';
import { shelf } from '../../src/services/tiles/shelf';

const COURSE = squareDraft();
const OWN_MAP = {
  id: 'park',
  tiles: { bounds: boundsOf([at(0, 0), at(200, 200)]), minZoom: 12, maxZoom: 16 },
} as CourseMap;

function showMap(props: Partial<CourseMapViewProps> = {}) {
  const client = new QueryClient({
    defaultOptions: { queries: { enabled: false, gcTime: Infinity } },
  });
  const view = (changes: Partial<CourseMapViewProps>) => (
    <QueryClientProvider client={client}>
      <CourseMapView course={COURSE} {...props} {...changes} />
    </QueryClientProvider>
  );
  render(view({}));
  const layout = { width: 390, height: 500 };
  fireEvent(screen.getByLabelText('Course map'), 'layout', { nativeEvent: { layout } });
  fireEvent(nativeMap(), 'mapReady');
  return (changes: Partial<CourseMapViewProps>) => screen.rerender(view(changes));
}

const nativeMap = () => screen.getByTestId('native-map');
const hostsOf = (...types: string[]) =>
  nativeMap().findAll(({ type }) => types.includes(type as string));
const eventAt = (eastM: number, northM: number, action?: string) => ({
  nativeEvent: { coordinate: toCoordinate(at(eastM, northM)), action },
});

afterEach(async () => {
  act(() => onlineManager.setOnline(true));
  await clearTiles();
});

it('opens on the whole course, drawn with circles, legs and a triangle', () => {
  showMap();
  const { initialRegion, mapType } = nativeMap().props;
  // The course sits a little high, clear of the scale bar.
  expect(distanceM(fromCoordinate(initialRegion), at(100, 96))).toBeLessThan(1);
  expect(initialRegion.longitudeDelta / (at(200, 0).lon - at(0, 0).lon)).toBeCloseTo(1.4, 0);
  expect(mapType).toBe('standard');
  const inPurple = (type: string) =>
    hostsOf(type).filter(({ props }) => props.strokeColor === '#b0179f');
  expect([inPurple('Circle').length, inPurple('Polyline').length]).toEqual([5, 5]);
});

it('opens wide enough for a track that strays from the course', () => {
  showMap({ tracks: [{ id: 'run', color: 'red', points: [at(0, 0), at(1000, 100)] }] });
  const { longitude, longitudeDelta } = nativeMap().props.initialRegion;
  expect(longitude + longitudeDelta / 2).toBeGreaterThan(at(1000, 100).lon);
});

it("gives a circle's line in pixels on Android, and in points on iOS", () => {
  const ring = { kind: 'ring', key: 'a', at: at(0, 0), radiusM: 9, color: '', widthPx: 3 } as const;
  render(<NativeShape shape={ring} actions={{} as never} draggable={false} />);
  expect(screen.root.props.strokeWidth).toBe(Platform.OS === 'android' ? 3 * PixelRatio.get() : 3);
});

it('tells a tap on the map from a tap on a control', () => {
  const [onPressMap, onPressPoint] = [jest.fn(), jest.fn()];
  showMap({ onPressMap, onPressPoint });
  fireEvent(screen.getByLabelText('Control 2'), 'press');
  fireEvent(nativeMap(), 'press', eventAt(200, 200, 'marker-press'));
  fireEvent(nativeMap(), 'press', eventAt(50, 60));
  expect(onPressPoint.mock.calls).toEqual([[2]]);
  expect(onPressMap.mock.calls).toEqual([[at(50, 60)]]);
});

it('moves the circle with a drag, and reports only the drop', () => {
  const onMovePoint = jest.fn();
  showMap({ onMovePoint });
  fireEvent(screen.getByLabelText('Control 1'), 'drag', eventAt(250, 30));
  const centres = hostsOf('Circle').map(({ props }) => fromCoordinate(props.center));
  expect(centres).toContainEqual(at(250, 30));
  expect(centres).not.toContainEqual(at(200, 0));

  fireEvent(screen.getByLabelText('Control 1'), 'dragEnd', eventAt(260, 40));
  expect(onMovePoint.mock.calls).toEqual([[1, at(260, 40)]]);
});

it('only ever adds children at the end, as Android needs', () => {
  const change = showMap({ position: { ...at(5, 5), accuracyM: 8 } });
  const children = () => hostsOf('Circle', 'Polyline', 'Marker', 'UrlTile');
  const before = children();
  const controls = controlsAt([200, 0], [200, 200], [0, 200], [-50, 100]);
  change({
    course: { ...COURSE, controls },
    tracks: [{ id: 'me', color: '#d90429', points: [at(0, 0), at(5, 5)] }],
  });

  const isOld = children().map((child) => before.includes(child));
  expect(isOld).toContain(false);
  expect(isOld.lastIndexOf(true)).toBe(isOld.indexOf(false) - 1);
});

it('follows the runner until a pan, and finds the middle of what a panel leaves', () => {
  const [ref, onPan] = [createRef<CourseMapHandle>(), jest.fn()];
  const change = showMap({ ref, onPan });
  change({ follow: at(30, 0) });
  const { animateCamera } = screen.UNSAFE_getByType(MapView).instance;
  expect(distanceM(fromCoordinate(animateCamera.mock.lastCall[0].center), at(30, 0))).toBeLessThan(
    0.1,
  );
  fireEvent(nativeMap(), 'panDrag');
  expect(onPan).toHaveBeenCalledTimes(1);

  change({ insets: { bottom: 200 } });
  const metrePerPixel = at(390, 0).lon - at(0, 0).lon;
  const region = { ...toCoordinate(at(0, 0)), latitudeDelta: 0.005, longitudeDelta: metrePerPixel };
  fireEvent(nativeMap(), 'regionChangeComplete', region, { isGesture: true });
  expect(distanceM(ref.current!.centre(), at(0, 100))).toBeLessThan(1);
});

it('hides the platform map offline, and draws a grid', () => {
  showMap();
  const lineCount = hostsOf('Polyline').length;
  act(() => onlineManager.setOnline(false));
  expect(nativeMap().props.mapType).toBe('none');
  expect(hostsOf('UrlTile').map(({ props }) => props.shouldReplaceMapContent)).toEqual([
    true,
    false,
  ]);
  expect(hostsOf('Polyline')).toHaveLength(lineCount + 2);
});

it('downloads the tiles on screen to where the offline tile layer reads them', async () => {
  const png = Buffer.from('\x89PNG', 'latin1');
  const fetched = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response(png));
  showMap({ map: OWN_MAP });
  const layer = () => hostsOf('UrlTile')[1]!.props;
  const firstTemplate = layer().urlTemplate;
  await waitFor(() => expect(layer().urlTemplate).not.toBe(firstTemplate));

  const [, tile] = String(fetched.mock.calls[0]![0]).split('/maps/park/tiles/');
  expect(layer()).toMatchObject({ offlineMode: true, maximumNativeZ: 16 });
  expect(layer().tileCachePath).toMatch(/^\/.*\/tiles\/map-park$/);
  expect([...(await new File(`file://${layer().tileCachePath}/${tile}`).bytes())]).toEqual([
    ...png,
  ]);
  fetched.mockRestore();
});

it('remembers an empty tile without leaving an empty file where the map looks', async () => {
  await shelf.write('base/1/0/0', new Uint8Array());
  expect(new File(new Directory(Paths.document, 'tiles'), 'base/1/0/0').exists).toBe(false);
  expect(await shelf.writtenAt('base/1/0/0')).toBeDefined();
  expect(await shelf.keys()).toEqual(['base/1/0/0']);
  await shelf.write('base/1/0/0', new Uint8Array([1]));
  expect(await shelf.keys()).toEqual(['base/1/0/0']);
  await shelf.remove('base/1/0/0');
  expect(await shelf.keys()).toEqual([]);
});
