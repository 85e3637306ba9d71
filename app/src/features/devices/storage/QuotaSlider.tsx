import Slider from '@react-native-community/slider';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../kit/Text';
import { sizes } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import type { QuotaBounds } from './quota-schema';

interface QuotaSliderProps {
  bounds: QuotaBounds;
  byteCount: number;
  onChange(byteCount: number): void;
}

export function QuotaSlider({ bounds, byteCount, onChange }: QuotaSliderProps) {
  const colors = useColors();
  // Setting `value` during a drag makes the native thumb jump back, so it is frozen until the end.
  const [dragStartFraction, setDragStartFraction] = useState<number | null>(null);
  // Native sliders hold 32-bit floats, which cannot represent byte counts.
  const rangeBytes = Math.max(1, bounds.capacityBytes - bounds.usedBytes);
  const fraction = Math.min(1, Math.max(0, (byteCount - bounds.usedBytes) / rangeBytes));

  return (
    <View>
      <Slider
        aria-label="Share of the free room"
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={formatBytes(byteCount)}
        value={dragStartFraction ?? fraction}
        tapToSeek
        onSlidingStart={() => setDragStartFraction(fraction)}
        onValueChange={(value) => onChange(bounds.usedBytes + value * rangeBytes)}
        onSlidingComplete={() => setDragStartFraction(null)}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.hairline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <View style={styles.labels}>
        <Text variant="caption" color="muted">
          {formatBytes(bounds.usedBytes)} in use
        </Text>
        <Text variant="caption" color="muted">
          {formatBytes(bounds.capacityBytes)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
