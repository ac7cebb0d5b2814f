import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetControlProps } from '../../components/Sheet';
import { getItemKind, isReview, type BookItem } from '../../domain/bookItems';
import { removeExcerpt } from '../../sync/actions/excerptActions';
import { removeReview } from '../../sync/actions/reviewActions';
import { useWriteContext } from '../../sync/hooks';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';
import { useDraftStorage } from './draftStorage';
import { OfflineRevocationAlert } from './OfflineRevocationAlert';

export function DeleteItemSheet({
  item,
  ...sheetProps
}: SheetControlProps & { item: BookItem }): ReactElement {
  const { t } = useTranslation();
  const context = useWriteContext();
  const draftStorage = useDraftStorage();
  const kind = getItemKind(item);

  async function deleteItem(): Promise<void> {
    await draftStorage.removeItems([item.id]);
    await (isReview(item) ? removeReview(context, item) : removeExcerpt(context, item));
  }

  return (
    <ConfirmActionSheet
      {...sheetProps}
      isDestructive
      title={t(`reviews.${kind}.deleteTitle`)}
      message={item.share_id ? t('reviews.deletePublicMessage') : t('reviews.deleteMessage')}
      confirmLabel={t('common.delete')}
      successMessage={t(`reviews.${kind}.deleted`)}
      action={deleteItem}
    >
      <OfflineRevocationAlert item={item} />
    </ConfirmActionSheet>
  );
}
