import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, View } from 'react-native';
import MapView, { Polyline as NativePolyline } from 'react-native-maps';
import { Polyline as SvgPolyline } from 'react-native-svg';
import { layOutLabels } from '@perron/mobile/src/device/map/labelLayout';
import { selectVisibleMarkers } from '@perron/mobile/src/device/map/markerVisibility';
import NativeMap from '@perron/mobile/src/device/map/NativeMap';
import PhoneMap from '@perron/mobile/src/device/map/PhoneMap';
import SvgMap from '@perron/mobile/src/device/map/SvgMap';
import DeviceWrapper from '../support/DeviceWrapper';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const NORTH_POINT = { lat: 52.1, lon: 5 };
const SOUTH_POINT = { lat: 52, lon: 5 };
const MAP_PROPS = {
  label: 'Map',
  fitPoints: [NORTH_POINT, SOUTH_POINT],
  lines: [{ id: 'route', points: [NORTH_POINT, SOUTH_POINT], color: 'blue' }],
  markers: [],
  padding: { top: 0, bottom: 0 },
  scrollEnabled: true,
};

const fitToCoordinates = jest.fn();

function renderMap(Map, props) {
  render(<Map {...MAP_PROPS} {...props} />, {
    wrapper: DeviceWrapper,
    createNodeMock: () => ({ fitToCoordinates }),
  });
}

function layOutMap() {
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
}

test('without a map key, only iOS uses react-native-maps', () => {
  Constants.expoConfig.extra.hasAndroidMapKey = false;
  renderMap(PhoneMap);
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('with a map key, the route is drawn by react-native-maps', () => {
  Constants.expoConfig.extra.hasAndroidMapKey = true;
  renderMap(PhoneMap);
  expect(screen.UNSAFE_getByType(NativePolyline).props.coordinates).toEqual([
    { latitude: 52.1, longitude: 5 },
    { latitude: 52, longitude: 5 },
  ]);
});

test('the SVG map fits the route above its bottom padding, with north up', () => {
  renderMap(SvgMap, { padding: { top: 0, bottom: 100 } });
  layOutMap();

  const coordinates = screen.UNSAFE_getByType(SvgPolyline).props.points.split(' ').map(Math.round);
  expect(coordinates).toEqual([150, 44, 150, 278]);
});

test.each([
  ['native', NativeMap],
  ['SVG', SvgMap],
])('a marker on the %s map can be pressed', (_name, Map) => {
  const onPress = jest.fn();
  renderMap(Map, {
    markers: [{ id: 'stop', ...NORTH_POINT, label: 'Dam', element: <View />, onPress }],
  });

  fireEvent.press(screen.getByLabelText('Dam'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the native map keeps its view after a drag when the points change', () => {
  renderMap(NativeMap);
  layOutMap();
  fireEvent(screen.getByLabelText('Map'), 'mapReady');
  fireEvent(screen.getByLabelText('Map'), 'panDrag');

  screen.rerender(<NativeMap {...MAP_PROPS} fitPoints={[NORTH_POINT]} />);

  expect(fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('the native map labels emphasized markers, and the topmost of two at one point', () => {
  const markers = [
    { ...NORTH_POINT, id: 'covered' },
    { ...NORTH_POINT, id: 'topmost' },
    { ...SOUTH_POINT, id: 'apart' },
  ].map((marker) => ({ ...marker, label: marker.id, emphasized: true, element: <View /> }));
  renderMap(NativeMap, { markers });
  layOutMap();

  const labels = screen.getAllByText(/./, { includeHiddenElements: true });

  expect(labels.map((label) => label.props.children)).toEqual(['topmost', 'apart']);
});

test('an optional marker is omitted only where it covers another marker', () => {
  const markers = [
    { id: 'covering', optional: true, x: 10, y: 0 },
    { id: 'apart', optional: true, x: 100, y: 0 },
    { id: 'required', x: 0, y: 0 },
  ];
  const visibleIds = selectVisibleMarkers(markers, (marker) => marker).map((marker) => marker.id);
  expect(visibleIds).toEqual(['apart', 'required']);
});

test('labels at one point take its free sides, and the rest are omitted', () => {
  const anchorBox = { x: 95, y: 0, width: 10, height: 16 };
  const labels = ['first', 'second', 'third'].map((text) => ({
    text,
    anchorBox,
    width: 50,
    height: 16,
  }));

  const positionedLabels = layOutLabels(labels, [], { x: 0, y: 0, width: 200, height: 16 });

  expect(positionedLabels.map(({ text, box }) => [text, box.x])).toEqual([
    ['first', 109],
    ['second', 41],
  ]);
});
