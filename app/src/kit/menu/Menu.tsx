import { Fragment, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { Overlay } from '../Overlay';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { MenuItem, MenuRequest } from './use-menu';

const MENU_WIDTH = 264;

interface MenuProps extends MenuRequest {
  onClose(): void;
}

export function Menu({ title, items, anchor, onClose }: MenuProps) {
  const colors = useColors();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);

  const minTop = insets.top + spacing.sm;
  const maxBottom = window.height - insets.bottom - spacing.sm;
  const { x, y } = anchor ?? { x: (window.width - MENU_WIDTH) / 2, y: (maxBottom - height) / 2 };
  const frame = {
    left: Math.max(spacing.sm, Math.min(x, window.width - MENU_WIDTH - spacing.sm)),
    top: Math.max(minTop, Math.min(y, maxBottom - height)),
    maxHeight: maxBottom - minTop,
    // The first layout pass only measures the height.
    opacity: height > 0 ? 1 : 0,
  };

  return (
    <Overlay label={title ?? 'Menu'} isDimmed={false} onClose={onClose}>
      <View
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[
          styles.menu,
          frame,
          { backgroundColor: colors.raised, borderColor: colors.hairline },
        ]}
      >
        {title ? (
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        ) : null}
        <ScrollView role="menu" aria-label={title}>
          {items.map((item, index) => (
            <Fragment key={index}>
              {item.startsGroup && index > 0 && <Divider />}
              <MenuRow item={item} onClose={onClose} />
            </Fragment>
          ))}
        </ScrollView>
      </View>
    </Overlay>
  );
}

function MenuRow({ item, onClose }: { item: MenuItem; onClose(): void }) {
  const fullLabel = item.detail ? `${item.label} · ${item.detail}` : item.label;
  return (
    <Touchable
      role="menuitem"
      aria-label={item.isChecked ? `${fullLabel}, selected` : fullLabel}
      onPress={() => {
        onClose();
        item.onPress();
      }}
      style={styles.row}
    >
      {item.icon && (
        <Icon name={item.icon} size={20} color={item.isDestructive ? 'danger' : 'muted'} />
      )}
      <View style={styles.label}>
        <Text color={item.isDestructive ? 'danger' : 'text'} numberOfLines={item.detail ? 1 : 2}>
          {item.label}
        </Text>
        {item.detail ? (
          <Text variant="detail" color="muted">
            {item.detail}
          </Text>
        ) : null}
      </View>
      {item.isChecked && <Icon name="check" size={20} color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    overflow: 'hidden',
    paddingVertical: 6,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.notice,
    boxShadow: '0 8px 28px #00000033',
  },
  title: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
