import { useRef } from 'react';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ApiError } from '@/services/api/client';
import { describeError, describeErrorCode } from '@/utils/errorMessages';

export interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
  /** Whether sending the same input again can succeed. */
  isRetryable: boolean;
}

/** Validates and saves a form once at a time, and puts each server error beside its field. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): FormSubmission {
  const isRunning = useRef(false);
  const { isSubmitting, errors } = form.formState;

  function showError(error: unknown): void {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    for (const [name, code] of fieldErrors) {
      form.setError(name as Path<Values>, { message: describeErrorCode(code) }, { shouldFocus: true });
    }
    if (fieldErrors.length > 0) return;
    const type = error instanceof ApiError && error.isRetryable ? 'retryable' : 'rejected';
    form.setError('root', { type, message: describeError(error) });
  }

  function saveValues(values: Output): Promise<unknown> {
    Keyboard.dismiss();
    return save(values).catch(showError);
  }

  function submit(): void {
    if (isRunning.current) return;
    isRunning.current = true;
    void form
      .handleSubmit(saveValues)()
      .finally(() => {
        isRunning.current = false;
      });
  }

  return { submit, isSubmitting, errorMessage: errors.root?.message, isRetryable: errors.root?.type === 'retryable' };
}
