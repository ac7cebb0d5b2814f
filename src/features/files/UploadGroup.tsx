import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { useSheet } from '../../components/useSheet';
import { useSnapshot } from '../../sync/hooks';
import { useTransfers, useUploads } from '../../transfers/hooks';
import type { Upload } from '../../transfers/types';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';
import { getUploadName } from './describeFiles';
import { UploadRow } from './UploadRow';

/** The unfinished uploads of one book, or all of them with their books' titles. */
export function UploadGroup({ bookId }: { bookId?: string }): ReactElement {
  const { t } = useTranslation();
  const transfers = useTransfers();
  const uploads = useUploads(bookId);
  const { books } = useSnapshot().tables;
  const discardSheet = useSheet<Upload>();
  const target = discardSheet.value;

  return (
    <>
      {uploads.length > 0 && (
        <ListGroup caption={t('files.upload.heading')}>
          {uploads.map((upload) => (
            <UploadRow
              key={upload.id}
              upload={upload}
              subtitle={bookId ? undefined : books.get(upload.ownerId)?.title}
              onDiscard={discardSheet.open}
            />
          ))}
        </ListGroup>
      )}
      {target && (
        <ConfirmActionSheet
          {...discardSheet.sheetProps}
          isDestructive
          title={t('files.upload.discardTitle')}
          message={t(
            target.kind === 'narration'
              ? 'files.upload.discardRecording'
              : 'files.upload.discardMessage',
            { name: getUploadName(t, target) },
          )}
          confirmLabel={t('files.upload.discard')}
          cancelLabel={t('files.upload.keep')}
          action={() => transfers.cancelUpload(target.id)}
        />
      )}
    </>
  );
}
