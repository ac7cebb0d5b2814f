import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmSheet, type ConfirmSheetProps } from '../../components/ConfirmSheet';
import { showToast } from '../../state/toastStore';
import { useErrorText } from './useErrorText';

interface ConfirmActionSheetProps extends Omit<
  ConfirmSheetProps,
  'onConfirm' | 'isBusy' | 'error'
> {
  action: () => Promise<void>;
  successMessage?: string;
}

/** Runs `action` once confirmed. Closes on success, and stays open with the reason on failure. */
export function ConfirmActionSheet({
  action,
  successMessage,
  ...sheetProps
}: ConfirmActionSheetProps): ReactElement {
  const mutation = useMutation({
    mutationFn: action,
    onSuccess: () => {
      sheetProps.onClose();
      if (successMessage !== undefined) {
        showToast({ message: successMessage });
      }
    },
  });
  const errorText = useErrorText(mutation.error);

  return (
    <ConfirmSheet
      {...sheetProps}
      isBusy={mutation.isPending}
      error={errorText}
      onConfirm={() => mutation.mutate()}
    />
  );
}
