import { Platform, View } from 'react-native';

// iOS has no trait for a tab. VoiceOver announces the children of a tab bar as tabs.
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export function TabList(props) {
  return <View {...ROLE_PROPS} {...props} />;
}
