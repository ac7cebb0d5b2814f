import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import type { SheetControlProps } from '../../components/Sheet';
import { setGuardian } from '../../sync/actions/childActions';
import { useSyncEngine } from '../../sync/hooks';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';

/** Appoints `member` as a guardian, or ends their guardianship. */
export function GuardianSheet({
  member,
  ...sheetProps
}: SheetControlProps & { member: Member }): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const name = member.display_name;
  const change = member.is_guardian ? 'dismiss' : 'appoint';

  return (
    <ConfirmActionSheet
      {...sheetProps}
      title={t(`family.guardian.${change}.title`, { name })}
      message={t(`family.guardian.${change}.message`)}
      confirmLabel={t(`family.guardian.${change}.action`)}
      successMessage={t(`family.guardian.${change}.done`, { name })}
      action={() => setGuardian(engine, member.id, !member.is_guardian)}
    />
  );
}
