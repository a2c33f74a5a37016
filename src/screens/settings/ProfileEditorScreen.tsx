import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ProfileFields } from '@/components/account/ProfileFields';
import { FormScreen } from '@/components/ui';
import { useUpdateCurrentUser } from '@/hooks/account';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ScreenProps } from '@/navigation/types';
import { showSuccessToast } from '@/services/feedback';
import { profileFormSchema } from '@/utils/accountSchemas';

export function ProfileEditorScreen({ navigation }: ScreenProps<'ProfileEditor'>): ReactNode {
  const { displayName, avatarUrl = null, unit } = useCurrentUser();
  const updateUser = useUpdateCurrentUser({ hasInlineError: true });
  const form = useForm({ resolver: yupResolver(profileFormSchema), defaultValues: { displayName, avatarUrl, unit } });
  const submission = useFormSubmit(form, async (values) => {
    await updateUser.mutateAsync(values);
    showSuccessToast('Profile saved');
    navigation.goBack();
  });
  useDiscardGuard(form.formState);

  return (
    <FormScreen title="Edit profile" submitLabel="Save profile" submission={submission}>
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}
