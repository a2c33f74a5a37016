import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { AuthLayout } from '@/components/account/AuthLayout';
import { EmailField } from '@/components/account/CredentialFields';
import { Button, SubmitButton } from '@/components/ui';
import { useRequestPasswordReset } from '@/hooks/account';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ScreenProps } from '@/navigation/types';
import { resetRequestSchema } from '@/utils/accountSchemas';

export function ResetRequestScreen({ navigation, route }: ScreenProps<'ResetRequest'>): ReactNode {
  const requestReset = useRequestPasswordReset();
  const form = useForm({ resolver: yupResolver(resetRequestSchema), defaultValues: { email: route.params.email } });
  const submission = useFormSubmit(form, async ({ email }) => {
    await requestReset.mutateAsync({ email });
    navigation.navigate('ResetConfirmation', { email });
  });

  return (
    <AuthLayout title="Reset your password" subtitle="We’ll e-mail you a code to choose a new one.">
      <EmailField control={form.control} name="email" onSubmitEditing={submission.submit} />
      <SubmitButton label="Send code" submission={submission} />
      <Button label="Back to sign in" variant="text" size="compact" onPress={() => navigation.goBack()} />
    </AuthLayout>
  );
}
