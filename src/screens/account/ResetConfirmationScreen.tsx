import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { AuthLayout } from '@/components/account/AuthLayout';
import { NewPasswordField } from '@/components/account/CredentialFields';
import { ResetCodeField } from '@/components/account/ResetCodeField';
import { Button, SubmitButton } from '@/components/ui';
import { useConfirmPasswordReset, useRequestPasswordReset } from '@/hooks/account';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ScreenProps } from '@/navigation/types';
import { showErrorToast, showSuccessToast } from '@/services/feedback';
import { resetConfirmationSchema } from '@/utils/accountSchemas';

export function ResetConfirmationScreen({ route }: ScreenProps<'ResetConfirmation'>): ReactNode {
  const { email } = route.params;
  const confirmReset = useConfirmPasswordReset();
  const requestReset = useRequestPasswordReset();
  const form = useForm({ resolver: yupResolver(resetConfirmationSchema), defaultValues: { code: '', password: '' } });
  const submission = useFormSubmit(form, (values) => confirmReset.mutateAsync({ ...values, email }));

  function resendCode(): void {
    requestReset.mutate({ email }, { onSuccess: () => showSuccessToast('New code sent'), onError: showErrorToast });
  }

  return (
    <AuthLayout
      title="Check your e-mail"
      subtitle={`If ${email} has an account, its code is on the way. It works for 15 minutes.`}
    >
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState }) => (
          <ResetCodeField value={field.value} errorMessage={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Save and sign in" submission={submission} />
      <Button
        label="Send a new code"
        variant="text"
        size="compact"
        isLoading={requestReset.isPending}
        onPress={resendCode}
      />
    </AuthLayout>
  );
}
