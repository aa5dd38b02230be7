import { Linking } from 'react-native';

export const linking = {
  // Spaces and parentheses make a tel: URL invalid on iOS.
  dialPhone: (phone) => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`),
  openSettings: () => Linking.openSettings(),
};
