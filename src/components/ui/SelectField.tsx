import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStyleHook, radii, sizes, spacing } from '@/theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SelectFieldProps extends FieldProps {
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a TextField and opens a picker. */
export function SelectField({ value, placeholder, icon, onPress, ...fieldProps }: SelectFieldProps): ReactNode {
  const styles = useStyles();

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        onPress={handlePress}
        style={[styles.control, fieldProps.errorMessage !== undefined && styles.invalid]}
      >
        {icon && <Icon name={icon} color="neutral" />}
        <Typography color={value === undefined ? 'neutral' : 'text'} numberOfLines={1} style={styles.value}>
          {value ?? placeholder}
        </Typography>
        <Icon name="chevron-down" color="neutral" size={16} />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 2, borderColor: tones.error.text },
  value: { flex: 1 },
}));
