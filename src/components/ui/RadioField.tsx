import type { ReactNode } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '@/services/feedback';
import { RowGroup } from './Card';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Column } from './Stack';
import { Touchable } from './Touchable';

export interface RadioOption<Value> extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: Value;
}

interface RadioFieldProps<Value> extends FieldProps {
  options: readonly RadioOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A choice of one option, with every option visible as a row. */
export function RadioField<Value extends string>({
  options,
  value: selectedValue,
  onChange,
  ...fieldProps
}: RadioFieldProps<Value>): ReactNode {
  function selectValue(value: Value): void {
    playSelectionHaptic();
    onChange(value);
  }

  return (
    <Column gap="sm">
      {/* The error stands above the options, whose end can be below a small screen's edge. */}
      <Field {...fieldProps} />
      <View role="radiogroup" aria-label={fieldProps.label}>
        <RowGroup>
          {options.map(({ value, ...rowProps }) => (
            <Touchable
              key={value}
              role="radio"
              aria-checked={value === selectedValue}
              onPress={() => selectValue(value)}
            >
              <ListRow {...rowProps} trailing={<RadioIcon isSelected={value === selectedValue} />} />
            </Touchable>
          ))}
        </RowGroup>
      </View>
    </Column>
  );
}

function RadioIcon({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="checkmark-circle" color="primary" size={24} />
  ) : (
    <Icon name="ellipse-outline" color="neutral" size={24} />
  );
}
