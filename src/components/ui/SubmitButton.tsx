import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { PHOTO_UPLOAD_KEY } from '@/hooks/media';
import type { FormSubmission } from '@/hooks/useFormSubmit';
import { Button } from './Button';
import { Notice } from './Notice';
import { Column } from './Stack';

/** A form's main button, with the failure of the last attempt above it. */
export function SubmitButton({ label, submission }: { label: string; submission: FormSubmission }): ReactNode {
  const { submit, isSubmitting, errorMessage, isRetryable } = submission;
  // Saving now would leave out the photo.
  const isUploadingPhoto = useIsMutating({ mutationKey: PHOTO_UPLOAD_KEY }) > 0;
  return (
    <Column gap="md">
      {errorMessage !== undefined && !isSubmitting && (
        <Notice
          tone="error"
          message={errorMessage}
          action={isRetryable ? { label: 'Retry', onPress: submit } : undefined}
        />
      )}
      <Button
        label={label}
        variant="gradient"
        isLoading={isSubmitting}
        isDisabled={isUploadingPhoto}
        onPress={submit}
      />
    </Column>
  );
}
