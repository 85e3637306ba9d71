import { StyleSheet, View } from 'react-native';
import { Icon } from '../../kit/Icon';
import type { IconName } from '../../kit/icon-names';
import { SelectionMark } from '../../kit/SelectionMark';
import { Text } from '../../kit/Text';
import { Touchable, type TouchableProps } from '../../kit/Touchable';
import { darkColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { ColorSchemeContext, useColors } from '../../theme/use-colors';

export interface TileBadge {
  icon?: IconName;
  text?: string;
}

interface MediaTileProps extends Pick<TouchableProps, 'onPress' | 'onLongPress' | 'children'> {
  label: string;
  size: { width: number; height: number };
  /** Undefined outside a selection. */
  isSelected?: boolean;
  badge?: TileBadge;
}

/** A square cell of a photo grid. */
export function MediaTile({
  label,
  size,
  isSelected,
  badge,
  children,
  ...handlers
}: MediaTileProps) {
  const colors = useColors();
  const isSelectable = isSelected !== undefined;
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      feedback="fade"
      style={[styles.tile, size, { backgroundColor: colors.tile }]}
      {...handlers}
    >
      {children}
      {badge && (
        <ColorSchemeContext value="dark">
          <View style={styles.badge}>
            {badge.icon && <Icon name={badge.icon} size={14} />}
            {badge.text ? (
              <Text variant="captionStrong" maxFontSizeMultiplier={1.3} isTabular>
                {badge.text}
              </Text>
            ) : null}
          </View>
        </ColorSchemeContext>
      )}
      {isSelectable && <SelectionMark isOverlay isSelected={isSelected} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: darkColors.scrim,
  },
});
