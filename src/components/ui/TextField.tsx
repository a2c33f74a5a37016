import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { createStyleHook, radii, sizes, textStyles } from '@/theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'label' | 'ref' | 'theme'> {
  icon?: IconName;
  /** A unit shown after the text. */
  suffix?: string;
  isPassword?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  icon,
  suffix,
  isPassword,
  ref,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);

  const revealButton = isPassword && (
    <TextInput.Icon
      accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
      icon={() => <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} color="neutral" />}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        ref={ref as TextInputProps['ref']}
        mode="outlined"
        aria-label={label}
        error={errorMessage !== undefined}
        left={
          icon && (
            <TextInput.Icon
              aria-hidden
              disabled
              icon={() => <Icon name={icon} color="neutral" />}
              style={styles.icon}
            />
          )
        }
        right={suffix === undefined ? revealButton : <TextInput.Affix text={suffix} />}
        outlineStyle={styles.outline}
        style={[styles.input, inputProps.multiline ? styles.multiline : styles.singleLine]}
        {...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
        {...inputProps}
      />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'errorMessage'
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A TextField bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error?.message}
      {...props}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: { fontSize: textStyles.body.fontSize, backgroundColor: colors.surface },
  singleLine: { height: sizes.button },
  multiline: { minHeight: sizes.button * 2 },
  outline: { borderRadius: radii.control },
  icon: { opacity: 1 },
}));
