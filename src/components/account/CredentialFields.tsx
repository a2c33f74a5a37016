import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { FormTextField } from '@/components/ui';

interface CredentialFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  onSubmitEditing: () => void;
}

export function EmailField<Values extends FieldValues>(props: CredentialFieldProps<Values>): ReactNode {
  return (
    <FormTextField
      {...props}
      label="E-mail"
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values> & { label: string },
): ReactNode {
  return (
    <FormTextField
      {...props}
      isPassword
      icon="lock-closed-outline"
      hint="At least 8 characters"
      autoComplete="new-password"
      returnKeyType="done"
    />
  );
}
