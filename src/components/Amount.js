import { useWindowDimensions } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { AppText } from './AppText';

// Screen width per character at which the large size still fits on one line inside a card.
const MIN_WIDTH_PER_CHARACTER = 31;

/** A screen's main figure in won. It is already large, so it ignores the system text size. */
export function Amount({ amount, ...props }) {
  const text = useFormat().formatWon(amount);
  const isLong = text.length * MIN_WIDTH_PER_CHARACTER > useWindowDimensions().width;
  return (
    <AppText variant={isLong ? 'title' : 'amount'} maxFontSizeMultiplier={1} {...props}>
      {text}
    </AppText>
  );
}
