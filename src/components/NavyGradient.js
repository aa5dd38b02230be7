import { LinearGradient } from 'expo-linear-gradient';
import { colors } from '../styles/theme';

export function NavyGradient(props) {
  return (
    <LinearGradient
      colors={[colors.primaryLight, colors.primaryDark]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      {...props}
    />
  );
}
