import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { AuthLayout } from '@/components/account/AuthLayout';
import { ProfileFields } from '@/components/account/ProfileFields';
import { Button, SubmitButton } from '@/components/ui';
import { useUpdateCurrentUser } from '@/hooks/account';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/services/feedback';
import { profileFormSchema, type ProfileValues } from '@/utils/accountSchemas';

const defaultValues: ProfileValues = { displayName: '', avatarUrl: null, unit: 'km' };

export function ProfileSetupScreen(): ReactNode {
  const { auth } = useServices();
  const form = useForm({ resolver: yupResolver(profileFormSchema), defaultValues });
  const submission = useFormSubmit(form, useUpdateCurrentUser({ hasInlineError: true }).mutateAsync);

  return (
    <AuthLayout title="Set up your profile" subtitle="So your friends can spot you on the map." isFinalStep>
      <ProfileFields control={form.control} />
      <SubmitButton label="Let’s drive" submission={submission} />
      <Button
        label="Use another account"
        variant="text"
        size="compact"
        onPress={() => void auth.signOut('userRequest').catch(showErrorToast)}
      />
    </AuthLayout>
  );
}
