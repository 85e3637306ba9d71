import { ActivityIndicator } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { useColors } from '../theme/use-colors';

interface SpinnerProps {
  color?: ColorRole;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'muted', size = 'small' }: SpinnerProps) {
  return <ActivityIndicator aria-label="Loading" color={useColors()[color]} size={size} />;
}
