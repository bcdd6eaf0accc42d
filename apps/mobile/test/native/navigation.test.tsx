import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import MapView from 'react-native-maps';
import { navigationRef, openUpgrade } from '../../src/navigation/navigationRef';
import { press, publishedSquare } from './support/events';
import { renderApp } from './support/renderApp';
import { pressBack } from './support/system';

const currentScreen = () => navigationRef.getCurrentRoute()?.name;

function layOutMap(): void {
  const layout = { width: 390, height: 300 };
  fireEvent(screen.getByLabelText('Course map'), 'layout', { nativeEvent: { layout } });
}

test('a link is followed even when the phone is slow to hand it over', async () => {
  const late = new Promise<string>((resolve) =>
    setTimeout(resolve, 400, 'gpsorienteering://join/ABC234'),
  );
  jest.mocked(Linking.getInitialURL).mockReturnValueOnce(late);
  await renderApp();
  expect(await screen.findByLabelText('Event code')).toHaveDisplayValue('ABC234');
});

test('Back closes a sheet before it leaves a screen, but not a sheet on a covered screen', async () => {
  await renderApp({ signedIn: false });
  await press(/magic link/i);
  await screen.findByRole('button', { name: 'Close' });
  act(() => navigationRef.navigate('MagicLink', {}));

  await pressBack();
  expect(currentScreen()).toBe('SignIn');
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(await pressBack()).toBe(false);
});

test("Android's map is put away under another screen, and comes back where it was", async () => {
  await renderApp({
    async arrange({ fake, api }) {
      const { id, code } = await publishedSquare(fake);
      await api.register({ params: { id }, body: { code } });
      return `event/${id}`;
    },
  });
  await screen.findByLabelText('Course map');
  layOutMap();
  const nativeMap = () => screen.getByTestId('native-map');
  const place = { latitude: 10, longitude: 20, latitudeDelta: 0.01, longitudeDelta: 0.01 };
  fireEvent(nativeMap(), 'mapReady');
  fireEvent(nativeMap(), 'regionChangeComplete', place, {});

  act(() => openUpgrade());
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'android' ? 0 : 1);

  await pressBack();
  const { animateToRegion } = screen.UNSAFE_getByType(MapView).instance;
  animateToRegion.mockClear();
  fireEvent(nativeMap(), 'mapReady');
  expect(animateToRegion.mock.calls).toMatchObject(
    Platform.OS === 'android' ? [[{ latitude: 10, longitude: 20 }, 0]] : [],
  );
});
