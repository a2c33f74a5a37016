import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field, Row, Typography } from '@/components/ui';
import { createStyleHook, radii, sizes } from '@/theme';
import { RESET_CODE_LENGTH } from '@/utils/accountSchemas';

interface ResetCodeFieldProps {
  value: string;
  errorMessage?: string;
  onChange: (value: string) => void;
}

/** One invisible input lies over the cells, so that paste and autofill enter the whole code. */
export function ResetCodeField({ value, errorMessage, onChange }: ResetCodeFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, RESET_CODE_LENGTH - 1) : -1;
  return (
    <Field label="Code" errorMessage={errorMessage}>
      <Row gap="sm">
        {Array.from({ length: RESET_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, errorMessage !== undefined && styles.invalid, index === activeIndex && styles.active]}
          >
            <Typography variant="title">{value[index]}</Typography>
          </View>
        ))}
        <TextInput
          aria-label="Code"
          value={value}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, RESET_CODE_LENGTH))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </Row>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  cell: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  invalid: { borderColor: tones.error.text },
  active: { borderWidth: 2, borderColor: tones.primary.text },
  // iOS sends no touches to a view whose opacity is below 0.02.
  input: { opacity: 0.02, color: 'transparent' },
}));
