import Archive from 'lucide-react-native/icons/archive';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import type { SharedFile } from '../../device/sharing';
import { useDevice } from '../../state/appServices';
import { showToast } from '../../state/toastStore';
import type { ExportRequest } from './downloadExport';
import { ExportSheet } from './ExportSheet';

const iconsByKind = { archive: Archive, words: Layers };

interface ExportRowProps {
  request: ExportRequest;
  /** Says what the file holds. */
  message: string;
  unsyncedCount: number;
}

export function ExportRow(props: ExportRowProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const sheet = useSheet();
  const { kind } = props.request;

  function shareFile(file: SharedFile): void {
    sharing
      .shareFile(file)
      .catch(() => showToast({ message: t('account.export.shareFailed'), tone: 'error' }));
  }

  return (
    <>
      <ListRow
        icon={iconsByKind[kind]}
        title={t(`account.export.${kind}.title`)}
        onPress={() => sheet.open(true)}
      />
      {sheet.value && (
        <ExportSheet
          {...sheet.sheetProps}
          {...props}
          onDownloaded={(file) => sheet.closeThen(() => shareFile(file))}
        />
      )}
    </>
  );
}
