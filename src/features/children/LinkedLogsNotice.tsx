import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadingLog } from '../../api/types';
import { InlineAlert } from '../../components/InlineAlert';
import { listCompanions } from '../../domain/logGroups';
import { useFormatters } from '../../i18n/useFormatters';
import { useSnapshot } from '../../sync/hooks';
import { useManagedChildren } from './profileHooks';

interface LinkedLogsNoticeProps {
  logs: readonly ReadingLog[];
  action: 'edit' | 'delete';
}

/** Names the children whose logs change together with `logs`. Renders nothing if there are none. */
export function LinkedLogsNotice({ logs, action }: LinkedLogsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const companions = listCompanions(useSnapshot().tables, logs);
  const linkedChildren = useManagedChildren().filter((child) => companions.includes(child));

  if (linkedChildren.length === 0) return null;
  const names = formatList(linkedChildren.map((child) => child.display_name));
  return <InlineAlert tone="info" message={t(`children.together.${action}Notice`, { names })} />;
}
