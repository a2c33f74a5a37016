import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormScreen, FormTextField, ListRow, RowGroup } from '@/components/ui';
import { RadioField, type RadioOption } from '@/components/ui/RadioField';
import type { ReportReason } from '@/domain/apiTypes';
import { useCreateReport } from '@/hooks/moderation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ScreenProps } from '@/navigation/types';
import { showSuccessToast } from '@/services/feedback';
import { reportSchema } from '@/utils/groupSchemas';

const reasonOptions: RadioOption<ReportReason>[] = [
  { value: 'spam', title: 'Spam or a scam' },
  { value: 'harassment', title: 'Harassment or hate' },
  { value: 'dangerous_driving', title: 'Dangerous or illegal driving' },
  { value: 'inappropriate_content', title: 'Inappropriate content' },
  { value: 'other', title: 'Something else' },
];

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactNode {
  const { targetType, targetId, targetName } = route.params;
  const createReport = useCreateReport();
  const form = useForm({ resolver: yupResolver(reportSchema), defaultValues: { reason: undefined, note: '' } });
  const reason = useController({ control: form.control, name: 'reason' });
  const submission = useFormSubmit(form, async (values) => {
    await createReport.mutateAsync({ targetType, targetId, ...values });
    showSuccessToast('Thanks, your report was sent');
    navigation.goBack();
  });
  useDiscardGuard(form.formState);

  return (
    <FormScreen
      title={`Report ${targetType === 'user' ? 'driver' : targetType}`}
      submitLabel="Send report"
      submission={submission}
    >
      <RowGroup>
        <ListRow
          icon="flag-outline"
          tone="warning"
          title={targetName}
          subtitle="Only Camber’s team sees your report."
        />
      </RowGroup>
      <RadioField
        label="What’s wrong?"
        options={reasonOptions}
        value={reason.field.value}
        onChange={reason.field.onChange}
        errorMessage={reason.fieldState.error?.message}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Details"
        placeholder="Anything that helps us understand"
        multiline
      />
    </FormScreen>
  );
}
