import { useMutation } from '@tanstack/react-query';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '../../api/errors';
import { useErrorText } from './useErrorText';

export interface FormSubmission {
  submitForm: () => void;
  isPending: boolean;
  /** The text for a failure that no field shows. */
  errorText: string | undefined;
}

/**
 * Validates `form`, then runs `action`. A field error from the server is shown on the form's field
 * of the same name.
 */
export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  action: (values: Output) => Promise<void>,
): FormSubmission {
  function getFieldErrors(error: Error | null): [string, string | undefined][] {
    const fields = error instanceof ApiError ? error.fields : {};
    return Object.entries(fields).filter(([name]) => name in form.getValues());
  }

  const mutation = useMutation({
    mutationFn: action,
    // The variables may hold a password, which must not outlive the form.
    gcTime: 0,
    onError: (error) => {
      for (const [name, code] of getFieldErrors(error)) {
        form.setError(name as FieldPath<Input>, { message: code }, { shouldFocus: true });
      }
    },
  });
  const errorText = useErrorText(getFieldErrors(mutation.error).length > 0 ? null : mutation.error);

  function submitForm(): void {
    if (!mutation.isPending) {
      void form.handleSubmit(
        (values) => mutation.mutate(values),
        () => mutation.reset(),
      )();
    }
  }

  return { submitForm, isPending: mutation.isPending, errorText };
}
