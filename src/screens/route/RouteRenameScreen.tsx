import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { FormScreen, FormTextField } from '@/components/ui';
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
});

export function RouteRenameScreen({ navigation, route: { params } }: ScreenProps<'RouteRename'>): ReactNode {
  const updateRoute = useUpdateRoute(params.routeId, { hasInlineError: true });
  const form = useForm({ resolver: yupResolver(renameSchema), defaultValues: { name: params.name } });
  const submission = useFormSubmit(form, async (values) => {
    await updateRoute.mutateAsync(values);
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
        hint="Everyone you share the route with sees this name."
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}
