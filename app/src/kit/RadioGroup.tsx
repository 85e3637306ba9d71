import { View } from 'react-native';
import { FormGroup } from './FormGroup';
import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';

interface RadioGroupProps<Value extends string> {
  title: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A form group of choices, each with a description. */
export function RadioGroup<Value extends string>({
  title,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={title}>
      <FormGroup title={title}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            detail={option.detail}
            trailing={<SelectionMark isSelected={option.value === value} />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </FormGroup>
    </View>
  );
}
