import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import type { SheetControlProps } from '../../components/Sheet';
import { transferOwnership } from '../../sync/actions/familyActions';
import { useSyncEngine } from '../../sync/hooks';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';

export function TransferOwnershipSheet({
  member,
  ...sheetProps
}: SheetControlProps & { member: Member }): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const name = member.display_name;

  return (
    <ConfirmActionSheet
      {...sheetProps}
      title={t('family.transfer.title', { name })}
      message={t('family.transfer.message')}
      confirmLabel={t('family.transfer.confirm')}
      successMessage={t('family.transfer.done', { name })}
      action={() => transferOwnership(engine, member.id)}
    />
  );
}
