import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { boolean, object, string } from 'yup';
import { FormScreen, FormTextField, RowGroup, SwitchRow } from '@/components/ui';
import { useUpdateRoute } from '@/hooks/routes';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ScreenProps } from '@/navigation/types';

const MAX_NAME_LENGTH = 80;

const renameSchema = object({
  name: string()
    .trim()
    .required('Give the route a name.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  isNameShared: boolean().required(),
});

export function RouteRenameScreen({ navigation, route: { params } }: ScreenProps<'RouteRename'>): ReactNode {
  const { routeId, sharedName, ...defaultValues } = params;
  const updateRoute = useUpdateRoute(routeId, { hasInlineError: true });
  const form = useForm({ resolver: yupResolver(renameSchema), defaultValues });
  const submission = useFormSubmit(form, async ({ name, isNameShared }) => {
    await updateRoute.mutateAsync({ name, ...(isNameShared && { sharedName: name }) });
    navigation.goBack();
  });
  useDiscardGuard(form.formState);

  return (
    <FormScreen title="Rename route" submitLabel="Save" submission={submission}>
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label="Name"
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
      <RowGroup>
        <Controller
          control={form.control}
          name="isNameShared"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              icon="earth"
              tone="success"
              title="Show this name to others"
              subtitle={value ? 'Leave your address out of it' : `They see “${sharedName}”`}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </RowGroup>
    </FormScreen>
  );
}
