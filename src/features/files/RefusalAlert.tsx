import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../components/InlineAlert';
import { getFailureText } from './failureText';
import type { FileRefusal } from './pickBookFiles';

/** Names each file that `pickBookFiles` refused, with its cause. Renders nothing without one. */
export function RefusalAlert({ refusals }: { refusals: readonly FileRefusal[] }): ReactElement {
  const { t } = useTranslation();
  const lines = refusals.map(({ fileName, cause }) =>
    t('files.refusal', { fileName, cause: getFailureText(t, cause) }),
  );
  return <InlineAlert message={lines.length > 0 ? lines.join('\n') : undefined} />;
}
