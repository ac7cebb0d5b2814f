import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useCurrentMemberId, useSnapshot, useUnsyncedWrites } from '../../sync/hooks';
import { ExportRow } from './ExportRow';

export function WordExportRow(): ReactElement {
  const { t } = useTranslation();
  const memberId = useCurrentMemberId();
  const unsyncedCount = useUnsyncedWrites().length;
  const { tables, isHistoryLoaded } = useSnapshot();
  const hasWords = [...tables.vocab_words.values()].some((word) => word.member_id === memberId);

  if (isHistoryLoaded && !hasWords) {
    return (
      <ListRow
        icon={Layers}
        title={t('account.export.words.title')}
        subtitle={t('account.export.words.empty')}
      />
    );
  }
  return (
    <ExportRow
      request={{ kind: 'words', memberId }}
      message={t('account.export.words.message')}
      unsyncedCount={unsyncedCount}
    />
  );
}
