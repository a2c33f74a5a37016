import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useServices } from '@/hooks/useServices';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';
import { Column } from './Stack';

type DateTimeFieldProps = FieldProps & Omit<DateTimePickerProps, 'onClose'>;

/** Needs the full width of a form, because iOS opens its picker below the field. */
export function DateTimeField({ hint, errorMessage, ...pickerProps }: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices().device;
  const [isOpen, setIsOpen] = useState(false);
  const isDate = pickerProps.mode === 'date';
  return (
    <Column gap="sm">
      <SelectField
        label={pickerProps.label}
        hint={hint}
        errorMessage={errorMessage}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        value={dayjs(pickerProps.value).format(isDate ? 'dddd D MMMM YYYY' : 'H:mm')}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <DateTimePicker {...pickerProps} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}
