import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploads } from '../../transfers/hooks';
import { getUploadName } from './describeFiles';
import { RefusalAlert } from './RefusalAlert';

/** Says why the uploads of a book or a member failed. Renders nothing if none has. */
export function FailedUploadAlert({ ownerId }: { ownerId: string }): ReactElement {
  const { t } = useTranslation();
  const refusals = useUploads(ownerId).flatMap((upload) =>
    upload.failure ? [{ fileName: getUploadName(t, upload), cause: upload.failure }] : [],
  );
  return <RefusalAlert refusals={refusals} />;
}
