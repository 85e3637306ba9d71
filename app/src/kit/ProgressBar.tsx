import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { radii } from '../theme/metrics';
import { useColors } from '../theme/use-colors';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  total: number;
  color?: ColorRole;
}

export function ProgressBar({ label, value, total, color = 'accent' }: ProgressBarProps) {
  const colors = useColors();
  const percent = total > 0 ? Math.min(100, (value / total) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { backgroundColor: colors.pressed }]}
    >
      {percent > 0 && (
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.capsule },
  fill: { height: 6, minWidth: 6, borderRadius: radii.capsule },
});
