import { Platform, StyleSheet, Switch, View } from 'react-native';
import { radii } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { FormRow, type FormRowProps } from './FormRow';

interface SwitchRowProps extends Pick<FormRowProps, 'label' | 'detail' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** iOS has its own switch at the end of the row. Elsewhere the whole row toggles, as in Material. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  if (Platform.OS === 'ios') {
    const systemSwitch = (
      <Switch
        aria-label={rowProps.label}
        value={value}
        disabled={rowProps.isDisabled}
        onValueChange={onChange}
        trackColor={{ true: colors.accent }}
      />
    );
    return <FormRow {...rowProps} trailing={systemSwitch} />;
  }
  return (
    <FormRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.label}
      aria-checked={value}
      trailing={<SwitchMark isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

function SwitchMark({ isOn }: { isOn: boolean }) {
  const colors = useColors();
  const track = isOn
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.tile, borderColor: colors.outline };
  return (
    <View style={[styles.track, track]}>
      <View
        style={[
          isOn ? styles.thumbOn : styles.thumbOff,
          { backgroundColor: isOn ? colors.onAccent : colors.outline },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.capsule,
  },
  thumbOn: { width: 22, height: 22, marginStart: 22, borderRadius: radii.capsule },
  thumbOff: { width: 16, height: 16, marginStart: 5, borderRadius: radii.capsule },
});
