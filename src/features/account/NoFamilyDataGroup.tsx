import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportRow } from './ExportRow';

/** Export and deletion for an account without a family, such as a removed member's. */
export function NoFamilyDataGroup(): ReactElement {
  const { t } = useTranslation();
  const deletionSheet = useSheet();

  return (
    <>
      <ListGroup caption={t('account.dataCaption')}>
        <ExportRow
          request={{ kind: 'archive' }}
          message={t('account.export.archive.noFamilyMessage')}
          unsyncedCount={0}
        />
        <ListRow
          icon={UserX}
          title={t('account.deletion.action')}
          isDestructive
          onPress={() => deletionSheet.open(true)}
        />
      </ListGroup>
      {deletionSheet.value && <DeleteAccountSheet {...deletionSheet.sheetProps} />}
    </>
  );
}
