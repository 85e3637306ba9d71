import { Platform, Switch } from 'react-native';
import { lightColors } from '../theme/colors';
import { useColors } from '../theme/use-colors';
import { FormRow, type FormRowProps } from './FormRow';

const THUMB_COLOR = lightColors.page;

/** iOS keeps its own thumb. react-native-web names the colour of the enabled thumb separately. */
const thumbProps = Platform.select<object>({
  android: { thumbColor: THUMB_COLOR },
  web: { thumbColor: THUMB_COLOR, activeThumbColor: THUMB_COLOR, style: { height: 24 } },
});

interface SwitchRowProps extends Pick<FormRowProps, 'label' | 'detail' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <FormRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ true: colors.accent, false: colors.switchTrack }}
          {...thumbProps}
        />
      }
    />
  );
}
