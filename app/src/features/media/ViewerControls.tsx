import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../kit/Icon';
import { IconButton } from '../../kit/IconButton';
import { Text } from '../../kit/Text';
import { Touchable } from '../../kit/Touchable';
import { darkColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { formatTakenAt } from './format-taken-at';
import type { ViewerAction, ViewerItem } from './viewer-item';

interface ViewerControlsProps {
  item: ViewerItem | undefined;
  actions: ViewerAction[];
  notice?: ReactNode;
  onClose(): void;
  onShowDetails(): void;
  /** Null hides the arrow. */
  onPrevious: (() => void) | null;
  onNext: (() => void) | null;
}

export function ViewerControls(props: ViewerControlsProps) {
  const { item, actions, notice, onClose, onShowDetails, onPrevious, onNext } = props;
  const insets = useSafeAreaInsets();

  const sideInsets = {
    paddingLeft: insets.left + spacing.sm,
    paddingRight: insets.right + spacing.sm,
  };
  const takenAt = item?.localTime ? formatTakenAt(item) : null;

  return (
    <>
      <View style={[styles.bar, sideInsets, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton icon="close" label="Close viewer" onPress={onClose} />
        <View aria-live="polite" style={styles.title}>
          <Text
            role="heading"
            variant="bodyStrong"
            numberOfLines={1}
            ellipsizeMode="middle"
            isCentered
          >
            {takenAt?.date ?? item?.name ?? 'Loading'}
          </Text>
          {takenAt && (
            <Text variant="caption" color="muted" isCentered>
              {takenAt.time}
            </Text>
          )}
        </View>
        <IconButton icon="info" label="Details" isDisabled={!item} onPress={onShowDetails} />
      </View>
      <View style={[styles.arrows, sideInsets]}>
        <View>
          {onPrevious && (
            <IconButton isFilled icon="chevronLeft" label="Previous" onPress={onPrevious} />
          )}
        </View>
        <View>
          {onNext && <IconButton isFilled icon="chevronRight" label="Next" onPress={onNext} />}
        </View>
      </View>
      {notice}
      {actions.length > 0 && (
        <View style={[styles.bar, sideInsets, { paddingBottom: insets.bottom + spacing.sm }]}>
          {actions.map(({ label, icon, onPress }) => (
            <Touchable key={label} onPress={onPress} style={styles.action}>
              <Icon name={icon} size={24} />
              <Text variant="caption" numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    backgroundColor: darkColors.scrim,
  },
  title: { flex: 1, paddingHorizontal: spacing.sm },
  arrows: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  action: {
    flex: 1,
    maxWidth: 110,
    minHeight: sizes.header,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.input,
  },
});
