import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { AuthLayout } from '@/components/account/AuthLayout';
import { EmailField, NewPasswordField } from '@/components/account/CredentialFields';
import { Button, Column, SubmitButton, Typography } from '@/components/ui';
import { useSignUp } from '@/hooks/account';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useOpenServerPage } from '@/hooks/useOpenServerPage';
import type { ScreenProps } from '@/navigation/types';
import { signUpSchema } from '@/utils/accountSchemas';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactNode {
  const form = useForm({ resolver: yupResolver(signUpSchema), defaultValues: { email: '', password: '' } });
  const submission = useFormSubmit(form, useSignUp().mutateAsync);
  const openServerPage = useOpenServerPage();

  return (
    <AuthLayout title="Create your account" subtitle="Your next great drive starts here.">
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <NewPasswordField control={form.control} name="password" label="Password" onSubmitEditing={submission.submit} />
      <SubmitButton label="Create account" submission={submission} />
      <Column>
        <Typography variant="secondary" color="neutral" isCentered>
          By continuing you agree to the{' '}
          <Typography role="link" variant="label" color="primary" onPress={() => openServerPage('/terms')}>
            Terms
          </Typography>{' '}
          and the{' '}
          <Typography role="link" variant="label" color="primary" onPress={() => openServerPage('/privacy')}>
            Privacy Policy
          </Typography>
          .
        </Typography>
        <Button
          label="I already have an account"
          variant="text"
          size="compact"
          onPress={() => navigation.replace('SignIn')}
        />
      </Column>
    </AuthLayout>
  );
}
