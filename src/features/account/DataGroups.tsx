import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import { useCurrentMember, useUnsyncedWrites } from '../../sync/hooks';
import { ImportRow } from '../imports/ImportRow';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { DeleteAccountRow } from './DeleteAccountRow';
import { ExportRow } from './ExportRow';
import { WordExportRow } from './WordExportRow';

/** Profile's "Your data" and "Security". A child profile has no account, so it gets only its words. */
export function DataGroups(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();
  const unsyncedCount = useUnsyncedWrites().length;
  const passwordSheet = useSheet();

  if (!member) {
    return null;
  }
  if (member.is_child) {
    return (
      <ListGroup caption={t('account.dataCaption')}>
        <WordExportRow />
      </ListGroup>
    );
  }
  return (
    <>
      <ListGroup caption={t('account.dataCaption')}>
        <ImportRow />
        <ExportRow
          request={{ kind: 'archive' }}
          message={t('account.export.archive.message')}
          unsyncedCount={unsyncedCount}
        />
        <WordExportRow />
      </ListGroup>
      <ListGroup caption={t('account.securityCaption')}>
        <ListRow
          icon={KeyRound}
          title={t('account.password.title')}
          onPress={() => passwordSheet.open(true)}
        />
        <ListRow
          icon={TabletSmartphone}
          title={t('account.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
        <DeleteAccountRow />
      </ListGroup>
      {passwordSheet.value && <ChangePasswordSheet {...passwordSheet.sheetProps} />}
    </>
  );
}
