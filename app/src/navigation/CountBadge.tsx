import { StyleSheet, View } from 'react-native';
import { Text } from '../kit/Text';
import { radii } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import type { TabBadge } from './use-tab-items';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count, state }: TabBadge) {
  const backgroundColor = useColors()[state === 'failed' ? 'danger' : 'accent'];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor }]}>
      <Text variant="captionStrong" color="page" isTabular maxFontSizeMultiplier={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, alignItems: 'center', paddingHorizontal: 5, borderRadius: radii.capsule },
});
