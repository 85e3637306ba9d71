import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** Marks the first screen of a tab, which has a large title and no Back button. */
  hasLargeTitle?: boolean;
  /** Replaces the Back button, such as with Close while selecting. Null removes it. */
  leading?: ReactNode;
  /** Replaces the title, such as with a search field. */
  center?: ReactNode;
  /** Buttons at the trailing edge. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  hasLargeTitle,
  leading = hasLargeTitle ? null : <BackButton />,
  center,
  actions,
}: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={[styles.center, !leading && styles.centerAtGutter]}>
        {center}
        {title && !center ? (
          <Text
            role="heading"
            variant={hasLargeTitle ? 'pageTitle' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="back" label="Back" onPress={() => navigation.goBack()} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  center: { flex: 1, paddingHorizontal: spacing.xs },
  centerAtGutter: { paddingStart: spacing.sm },
});
