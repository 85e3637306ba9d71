import { StyleSheet, View } from 'react-native';
import { Text } from '../kit/Text';
import { radii } from '../theme/metrics';
import { useColors } from '../theme/use-colors';

const SIZES = {
  row: { diameter: 40, variant: 'bodyStrong' },
  card: { diameter: 56, variant: 'heading' },
  profile: { diameter: 80, variant: 'pageTitle' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
}

/** A circle with the first letter of a person's name. */
export function Avatar({ name, size = 'row' }: AvatarProps) {
  const colors = useColors();
  const { diameter, variant } = SIZES[size];
  const [initial] = name.toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: colors.selected },
      ]}
    >
      <Text variant={variant} color="accent" maxFontSizeMultiplier={1}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
});
