import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';
import type { QueuedWrite } from '../../sync/queuedWrite';

interface WriteStatusPillProps {
  /** From `useUnsyncedWriteLookup`. Nothing is rendered for a synced row. */
  write: QueuedWrite | undefined;
}

export function WriteStatusPill({ write }: WriteStatusPillProps): ReactElement | null {
  const { t } = useTranslation();
  switch (write?.status) {
    case 'pending':
      return <Pill label={t('sync.pending')} color="warning" />;
    case 'failed':
      return <Pill label={t('sync.failed')} color="error" />;
    default:
      return null;
  }
}
