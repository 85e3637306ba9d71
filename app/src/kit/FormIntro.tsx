import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { useLayout } from '../theme/use-layout';
import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Text } from './Text';

interface FormIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The icon, heading and sentence above a short form. */
export function FormIntro({ icon, title, message }: FormIntroProps) {
  const isWide = useLayout().hasSidebar;
  return (
    <View style={[styles.intro, isWide && styles.wideIntro]}>
      <Icon name={icon} size={48} color="accent" />
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.sm },
  wideIntro: { marginTop: spacing.section },
  title: { marginTop: spacing.xs },
});
