import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { CoverField, FormScreen, FormTextField, Notice, QueryScreen } from '@/components/ui';
import { RadioField, type RadioOption } from '@/components/ui/RadioField';
import type { Group, GroupPrivacy } from '@/domain/apiTypes';
import { useGroup, useSaveGroup } from '@/hooks/groups';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ScreenProps } from '@/navigation/types';
import { requestConfirmation } from '@/services/feedback';
import { groupSchema, type GroupValues } from '@/utils/groupSchemas';

const privacyOptions: RadioOption<GroupPrivacy>[] = [
  {
    value: 'private',
    icon: 'lock-closed-outline',
    tone: 'purple',
    title: 'Private',
    subtitle: 'People with the link ask to join',
  },
  { value: 'public', icon: 'earth-outline', tone: 'success', title: 'Public', subtitle: 'Anyone can see it and join' },
];

const privacyChangeMessages: Record<GroupPrivacy, string> = {
  public: 'Anyone will see the members and new events. Existing events stay visible only to today’s members.',
  private: 'Today’s members stay. The group leaves Discover, and only members will see its events.',
};

function confirmPrivacyChange({ name, privacy }: GroupValues): Promise<boolean> {
  return requestConfirmation({
    title: `Make ${name} ${privacy}?`,
    message: privacyChangeMessages[privacy],
    confirmLabel: `Make ${privacy}`,
  });
}

export function GroupEditorScreen({ navigation, route }: ScreenProps<'GroupEditor'>): ReactNode {
  if (route.params) return <ExistingGroupEditor groupId={route.params.groupId} onSaved={() => navigation.goBack()} />;
  return <GroupEditor onSaved={(group) => navigation.replace('GroupDetail', { groupId: group.id })} />;
}

function ExistingGroupEditor({ groupId, onSaved }: { groupId: string; onSaved: () => void }): ReactNode {
  return (
    <QueryScreen title="Edit group" query={useGroup(groupId)}>
      {(group) => <GroupEditor group={group} onSaved={onSaved} />}
    </QueryScreen>
  );
}

function GroupEditor({ group, onSaved }: { group?: Group; onSaved: (group: Group) => void }): ReactNode {
  const [requestId] = useState(randomUUID);
  const { id = requestId, name = '', description = '', privacy = 'private', coverUrl = null } = group ?? {};
  const saveGroup = useSaveGroup(group?.id, requestId);
  const form = useForm({ resolver: yupResolver(groupSchema), defaultValues: { name, description, privacy, coverUrl } });
  const { control } = form;
  const { field: coverField } = useController({ control, name: 'coverUrl' });
  const { field: privacyField } = useController({ control, name: 'privacy' });
  const coverErrorMessage = form.formState.errors.coverUrl?.message;
  const submission = useFormSubmit(form, async (values) => {
    const isPrivacyChanged = group !== undefined && values.privacy !== group.privacy;
    if (isPrivacyChanged && !(await confirmPrivacyChange(values))) return;
    onSaved(await saveGroup.mutateAsync(values));
  });
  useDiscardGuard(form.formState);

  return (
    <FormScreen
      title={group ? 'Edit group' : 'New group'}
      submitLabel={group ? 'Save changes' : 'Create group'}
      submission={submission}
    >
      <CoverField cover={{ id, coverUrl: coverField.value }} onChange={coverField.onChange} />
      {coverErrorMessage !== undefined && <Notice tone="error" message={coverErrorMessage} />}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="What’s your group called?"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What you drive, where and how often"
        multiline
      />
      <RadioField
        label="Privacy"
        options={privacyOptions}
        value={privacyField.value}
        onChange={privacyField.onChange}
      />
    </FormScreen>
  );
}
