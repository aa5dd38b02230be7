import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles/theme';

export function useIsNarrowScreen() {
  return useWindowDimensions().width < sizes.narrowScreen;
}
