import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InlineAlert } from '../../components/InlineAlert';
import type { SheetControlProps } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { DiskFullError } from '../../device/files';
import type { SharedFile } from '../../device/sharing';
import { useAppServices } from '../../state/appServices';
import { useErrorText } from '../sync/useErrorText';
import { downloadExport, type ExportRequest } from './downloadExport';

interface ExportSheetProps extends SheetControlProps {
  request: ExportRequest;
  message: string;
  unsyncedCount: number;
  onDownloaded: (file: SharedFile) => void;
}

/** Downloads the export once confirmed. Closing the sheet cancels the download. */
export function ExportSheet({
  request,
  message,
  unsyncedCount,
  onDownloaded,
  onClose,
  ...sheetProps
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { device, sessionManager } = useAppServices();
  const [abortController] = useState(() => new AbortController());
  const { signal } = abortController;
  const download = useMutation({
    mutationFn: () =>
      downloadExport({ api: sessionManager.getSignedInSession().api, device }, request, signal),
    onSuccess: (file) => {
      if (!signal.aborted) onDownloaded(file);
    },
  });
  const errorText = useErrorText(signal.aborted ? null : download.error);
  const hasUnsyncedWrites = unsyncedCount > 0;

  function cancelExport(): void {
    abortController.abort();
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t(`account.export.${request.kind}.title`)}
      message={message}
      confirmLabel={
        hasUnsyncedWrites ? t('account.export.confirmUnsynced') : t('account.export.confirm')
      }
      isBusy={download.isPending}
      error={download.error instanceof DiskFullError ? t('account.export.diskFull') : errorText}
      onConfirm={() => download.mutate()}
      onClose={cancelExport}
    >
      <Text variant="small" color="textSecondary">
        {t(`account.export.${request.kind}.note`)}
      </Text>
      {hasUnsyncedWrites && (
        <InlineAlert
          tone="warning"
          message={t('account.export.unsyncedWarning', { count: unsyncedCount })}
        />
      )}
    </ConfirmSheet>
  );
}
