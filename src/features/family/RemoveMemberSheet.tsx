import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import type { SheetControlProps } from '../../components/Sheet';
import { removeMember } from '../../sync/actions/familyActions';
import { useSyncEngine } from '../../sync/hooks';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';

export function RemoveMemberSheet({
  member,
  ...sheetProps
}: SheetControlProps & { member: Member }): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const name = member.display_name;

  return (
    <ConfirmActionSheet
      {...sheetProps}
      isDestructive
      title={t('family.remove.title', { name })}
      message={member.is_child ? t('children.remove.message') : t('family.remove.message')}
      confirmLabel={t('family.remove.confirm')}
      successMessage={t('family.remove.done', { name })}
      action={() => removeMember(engine, member.id)}
    />
  );
}
