import { StyleSheet } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';

export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: styles.card,
    ...(isMotionReduced && { animation: 'none' }),
  };
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
