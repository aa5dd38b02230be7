import * as Location from 'expo-location';
import { location } from '../../src/adapters/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

describe.each([
  ['getPermission', Location.getForegroundPermissionsAsync],
  ['requestPermission', Location.requestForegroundPermissionsAsync],
])('%s', (method, libraryFunction) => {
  test.each([
    { status: 'granted', canAskAgain: true, expected: 'granted' },
    { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
    { status: 'denied', canAskAgain: true, expected: 'denied' },
    { status: 'denied', canAskAgain: false, expected: 'blocked' },
  ])('reports $status with canAskAgain $canAskAgain as $expected', async (testCase) => {
    libraryFunction.mockResolvedValue({
      status: testCase.status,
      canAskAgain: testCase.canAskAgain,
    });

    expect(await location[method]()).toBe(testCase.expected);
  });
});

describe('getPosition', () => {
  beforeEach(() => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 37.55, longitude: 126.92, altitude: 30 },
    });
  });

  test('returns only the coordinates', async () => {
    expect(await location.getPosition()).toEqual({ lat: 37.55, lng: 126.92 });
  });

  test("does not open Android's location settings dialog", async () => {
    await location.getPosition();

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  test('returns null when the system has no position', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

    expect(await location.getPosition()).toBeNull();
  });
});
