import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../components/InlineAlert';
import type { SheetControlProps } from '../../components/Sheet';
import { useAppServices } from '../../state/appServices';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';

export function SignOutSheet({
  unsyncedCount,
  ...sheetProps
}: SheetControlProps & { unsyncedCount: number }): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const hasUnsyncedWrites = unsyncedCount > 0;

  return (
    <ConfirmActionSheet
      {...sheetProps}
      title={t('auth.signOut.title')}
      message={t('auth.signOut.message')}
      confirmLabel={
        hasUnsyncedWrites ? t('auth.signOut.confirmUnsynced') : t('auth.signOut.action')
      }
      isDestructive={hasUnsyncedWrites}
      action={() => sessionManager.signOut()}
    >
      {hasUnsyncedWrites && (
        <InlineAlert
          tone="warning"
          message={t('auth.signOut.unsyncedWarning', { count: unsyncedCount })}
        />
      )}
    </ConfirmActionSheet>
  );
}
