import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';

export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: styles.card,
    // Without an animation the navigator would also turn off iOS's swipe back.
    ...(isMotionReduced && { animation: 'none', gestureEnabled: Platform.OS === 'ios' }),
  };
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
