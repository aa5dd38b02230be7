import { fireEvent, render, screen } from '@testing-library/react-native';
import { PartnerMap } from '../../src/adapters/map/PartnerMap';

const mockCamera = {
  animateToRegion: jest.fn(),
  animateCamera: jest.fn(),
  fitToCoordinates: jest.fn(),
};

// The clustering library runs for real over this stand-in for the native views.
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCamera);
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View, Polyline: View };
});

const MAPO = { id: 'mapo', name: 'Mapo', lat: 37.555, lng: 126.923 };
const MAPO_NEIGHBOR = { id: 'neighbor', name: 'Neighbor', lat: 37.5551, lng: 126.9231 };
const GANGNAM = { id: 'gangnam', name: 'Gangnam', lat: 37.497, lng: 127.028 };

function buildMap(props) {
  return (
    <PartnerMap
      partners={[MAPO, MAPO_NEIGHBOR, GANGNAM]}
      center={{ lat: 35.1, lng: 129 }}
      selectedId={null}
      onSelect={jest.fn()}
      {...props}
    />
  );
}

test('starts with every partner in view', () => {
  render(buildMap());

  const region = screen.getByTestId('map').props.initialRegion;
  for (const { lat, lng } of [MAPO, GANGNAM]) {
    expect(Math.abs(lat - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(lng - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
  }
});

test('starts at the center when there are no partners', () => {
  render(buildMap({ partners: [] }));

  expect(screen.getByTestId('map').props.initialRegion).toMatchObject({
    latitude: 35.1,
    longitude: 129,
  });
});

test('merges neighboring partners into a cluster', () => {
  render(buildMap());

  expect(screen.getByText('2')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Mapo')).toBeNull();
});

test('pressing a cluster zooms to its partners', () => {
  render(buildMap());

  fireEvent.press(screen.getByText('2'));

  expect(mockCamera.fitToCoordinates.mock.lastCall[0]).toHaveLength(2);
});

test('pressing a pin selects its partner', () => {
  const onSelect = jest.fn();
  render(buildMap({ onSelect }));

  fireEvent.press(screen.getByLabelText('Gangnam'));

  expect(onSelect).toHaveBeenCalledWith('gangnam');
});

test('the selected partner leaves its cluster', () => {
  render(buildMap());

  screen.rerender(buildMap({ selectedId: 'mapo' }));

  expect(screen.getByLabelText('Mapo')).toBeOnTheScreen();
});

test('the camera moves to the selected partner', () => {
  render(buildMap());

  screen.rerender(buildMap({ selectedId: 'gangnam' }));

  expect(mockCamera.animateCamera).toHaveBeenCalledWith({
    center: { latitude: GANGNAM.lat, longitude: GANGNAM.lng },
  });
});

test('the camera frames new partners', () => {
  render(buildMap());

  screen.rerender(buildMap({ partners: [GANGNAM] }));

  expect(mockCamera.animateToRegion).toHaveBeenLastCalledWith(
    expect.objectContaining({ latitude: GANGNAM.lat, longitude: GANGNAM.lng }),
  );
});

test('the camera stays when the same partners are fetched again', () => {
  render(buildMap({ partners: [MAPO, GANGNAM] }));
  mockCamera.animateToRegion.mockClear();

  screen.rerender(buildMap({ partners: [{ ...MAPO }, { ...GANGNAM }] }));

  expect(mockCamera.animateToRegion).not.toHaveBeenCalled();
});
