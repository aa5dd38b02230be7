import * as Location from 'expo-location';

function toPermission({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

export const location = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  async getPosition() {
    try {
      const { coords } = await Location.getCurrentPositionAsync({
        // About 100 m, which is the precision that the app sends.
        accuracy: Location.Accuracy.Balanced,
        // Android would otherwise prompt to turn location services on at every search.
        mayShowUserSettingsDialog: false,
      });
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      // Both platforms reject when location services are off or there is no fix.
      return null;
    }
  },
};
