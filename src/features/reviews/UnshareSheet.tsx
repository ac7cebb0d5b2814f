import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetControlProps } from '../../components/Sheet';
import type { BookItem } from '../../domain/bookItems';
import { unshareItem } from '../../sync/actions/shareActions';
import { useWriteContext } from '../../sync/hooks';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';
import { OfflineRevocationAlert } from './OfflineRevocationAlert';

export function UnshareSheet({
  item,
  ...sheetProps
}: SheetControlProps & { item: BookItem }): ReactElement {
  const { t } = useTranslation();
  const context = useWriteContext();
  return (
    <ConfirmActionSheet
      {...sheetProps}
      title={t('reviews.sharing.unshareTitle')}
      message={t('reviews.sharing.unshareMessage')}
      confirmLabel={t('reviews.sharing.unshare')}
      action={() => unshareItem(context, item)}
    >
      <OfflineRevocationAlert item={item} />
    </ConfirmActionSheet>
  );
}
