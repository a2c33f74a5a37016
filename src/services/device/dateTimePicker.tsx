import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '@/theme';

/** The picker is open while it is mounted. value is in the phone's time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
  onClose: () => void;
}

function InlinePicker({ mode, label, value, minimumDate, onChange }: DateTimePickerProps): ReactNode {
  const { scheme, tones } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      themeVariant={scheme}
      accentColor={tones.primary.text}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
    />
  );
}

function DialogPicker({ mode, value, minimumDate, onChange, onClose }: DateTimePickerProps): ReactNode {
  // The library's component reopens its dialog whenever its props change.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onDismiss: onClose,
      onValueChange: (_event, selectedValue) => {
        onClose();
        onChange(selectedValue);
      },
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
