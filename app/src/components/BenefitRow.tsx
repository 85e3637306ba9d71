import { StyleSheet, View } from 'react-native';
import { Icon } from '../kit/Icon';
import type { IconName } from '../kit/icon-names';
import { Text } from '../kit/Text';
import { spacing } from '../theme/metrics';

interface BenefitRowProps {
  icon: IconName;
  title: string;
  detail: string;
}

export function BenefitRow({ icon, title, detail }: BenefitRowProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={32} color="accent" />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  text: { flex: 1 },
});
