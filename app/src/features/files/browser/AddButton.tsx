import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { Button } from '../../../kit/Button';
import { Icon } from '../../../kit/Icon';
import { getPressAnchor, useMenu } from '../../../kit/menu/use-menu';
import { useToastHeight } from '../../../kit/toast/ToastOutlet';
import { Touchable } from '../../../kit/Touchable';
import { radii, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import type { BrowserAction } from '../actions/browser-action';

interface AddButtonProps {
  actions: BrowserAction[];
  /** Floats within reach of a thumb, instead of sitting in the header. */
  isFloating?: boolean;
}

export function AddButton({ actions, isFloating }: AddButtonProps) {
  const colors = useColors();
  const toastHeight = useToastHeight();
  const { openMenu } = useMenu();
  const handlePress = (event: GestureResponderEvent) =>
    openMenu({ items: actions, anchor: getPressAnchor(event) });

  if (actions.length === 0) return null;
  if (!isFloating)
    return (
      <Button size="small" icon="add" label="Add" onPress={handlePress} style={styles.inline} />
    );
  return (
    <Touchable
      aria-label="Add"
      feedback="fade"
      onPress={handlePress}
      style={[
        styles.floating,
        {
          backgroundColor: colors.accent,
          marginBottom: toastHeight && toastHeight + spacing.gutter,
        },
      ]}
    >
      <Icon name="add" size={28} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inline: { marginHorizontal: spacing.sm },
  floating: {
    position: 'absolute',
    end: spacing.gutter,
    bottom: spacing.gutter,
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: radii.capsule,
    boxShadow: '0 4px 12px #00000033',
  },
});
