import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../../kit/Icon';
import type { IconName } from '../../../kit/icon-names';
import { Text } from '../../../kit/Text';
import { Touchable } from '../../../kit/Touchable';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import type { Modifiers, TerminalKey } from './terminal-keys';

interface KeyStripProps {
  modifiers: Modifiers;
  onPressKey(key: TerminalKey): void;
  onToggleModifier(name: keyof Modifiers): void;
}

/** The keys that a phone's keyboard lacks. */
export function KeyStrip({ modifiers, onPressKey, onToggleModifier }: KeyStripProps) {
  return (
    <View role="toolbar" aria-label="Terminal keys">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        <Key label="Esc" onPress={() => onPressKey('escape')} />
        <Key label="Tab" onPress={() => onPressKey('tab')} />
        <Key
          label="Ctrl"
          isLatched={modifiers.hasCtrl}
          onPress={() => onToggleModifier('hasCtrl')}
        />
        <Key label="Alt" isLatched={modifiers.hasAlt} onPress={() => onToggleModifier('hasAlt')} />
        <Key label="Up arrow" icon="arrowUp" onPress={() => onPressKey('up')} />
        <Key label="Down arrow" icon="arrowDown" onPress={() => onPressKey('down')} />
        <Key label="Left arrow" icon="arrowLeft" onPress={() => onPressKey('left')} />
        <Key label="Right arrow" icon="arrowRight" onPress={() => onPressKey('right')} />
        <Key label="Home" onPress={() => onPressKey('home')} />
        <Key label="End" onPress={() => onPressKey('end')} />
      </ScrollView>
    </View>
  );
}

interface KeyProps {
  label: string;
  icon?: IconName;
  /** Present on modifier keys. */
  isLatched?: boolean;
  onPress(): void;
}

function Key({ label, icon, isLatched, onPress }: KeyProps) {
  const colors = useColors();
  return (
    <Touchable
      role={isLatched === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isLatched}
      feedback="fade"
      style={[styles.key, { backgroundColor: isLatched ? colors.accent : colors.tile }]}
      onPress={onPress}
    >
      {icon ? (
        <Icon name={icon} size={18} />
      ) : (
        <Text
          variant="detailStrong"
          color={isLatched ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  keys: { flexGrow: 1, justifyContent: 'center', gap: 6, padding: spacing.sm },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
});
