import { MapView } from '@kissmile/mobile-app/device/MapView.jsx';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasIosGoogleMaps: false } } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const HERE = { lat: 45, lng: 10 };
const COORDINATE = { latitude: 45, longitude: 10 };

test("Google's map is asked for on iOS only where the build has its key", () => {
  render(<MapView pins={[]} route={[]} />);
  expect(screen.toJSON().props.provider).toBe({ android: 'google' }[Platform.OS]);
});

test('pins are drawn, and after them a line from two points on', () => {
  const pins = [{ id: 'pickup', ...HERE }];
  render(<MapView pins={pins} route={[HERE]} />);
  expect(screen.toJSON().children).toMatchObject([{ props: { coordinate: COORDINATE } }]);
  screen.rerender(<MapView pins={pins} route={[HERE, HERE]} />);
  expect(screen.toJSON().children[1].props.coordinates).toEqual([COORDINATE, COORDINATE]);
});

test.each(['press', 'poiClick'])('a %s picks its position', (event) => {
  const onPick = jest.fn();
  render(<MapView pins={[]} route={[]} onPick={onPick} />);
  fireEvent(screen.root, event, { nativeEvent: { coordinate: COORDINATE } });
  expect(onPick).toHaveBeenCalledWith(HERE);
});
