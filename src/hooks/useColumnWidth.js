import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles/theme';

/** Returns a flexBasis that grows with the text size, so that a wrapping row stacks when needed. */
export function useColumnWidth(width = sizes.column) {
  return width * Math.max(useWindowDimensions().fontScale, 1);
}
