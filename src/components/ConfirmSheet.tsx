import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { InlineAlert } from './InlineAlert';
import { Sheet, type SheetControlProps } from './Sheet';
import { Text } from './Text';

export interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string;
  /** The caller closes the sheet once the action has succeeded. */
  onConfirm: () => unknown;
  /** A safer `Button`, offered above the confirming one. */
  alternative?: ReactNode;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  error,
  onConfirm,
  alternative,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <InlineAlert message={error} />
      {alternative}
      <Button
        variant={isDestructive ? 'destructive' : 'accent'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        variant="raised"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </>
  );

  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
