import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { AuthLayout } from '@/components/account/AuthLayout';
import { EmailField } from '@/components/account/CredentialFields';
import { Button, Column, FormTextField, SubmitButton } from '@/components/ui';
import { useSignIn } from '@/hooks/account';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ScreenProps } from '@/navigation/types';
import { signInSchema } from '@/utils/accountSchemas';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const form = useForm({ resolver: yupResolver(signInSchema), defaultValues: { email: '', password: '' } });
  const submission = useFormSubmit(form, useSignIn().mutateAsync);

  return (
    <AuthLayout title="Welcome back" subtitle="Sign in to see your groups and drives.">
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        icon="lock-closed-outline"
        isPassword
        autoComplete="current-password"
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Sign in" submission={submission} />
      <Column>
        <Button
          label="Forgot your password?"
          variant="text"
          size="compact"
          onPress={() => navigation.navigate('ResetRequest', { email: form.getValues('email') })}
        />
        <Button label="Create an account" variant="text" size="compact" onPress={() => navigation.replace('SignUp')} />
      </Column>
    </AuthLayout>
  );
}
