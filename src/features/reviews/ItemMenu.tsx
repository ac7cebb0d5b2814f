import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useSheet, type SheetController } from '../../components/useSheet';
import { getItemKind, isReview, type BookItem } from '../../domain/bookItems';
import { showToast } from '../../state/toastStore';
import { publishItem } from '../../sync/actions/shareActions';
import { useSnapshot, useWriteContext } from '../../sync/hooks';
import { DeleteItemSheet } from './DeleteItemSheet';
import { useCanPublish } from './shareHooks';
import { UnshareSheet } from './UnshareSheet';

/** The options for a review or an excerpt. For a child's item, a guardian gets only its sharing. */
export function ItemMenu({ menu }: { menu: SheetController<BookItem> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useWriteContext();
  const canPublish = useCanPublish(menu.value?.member_id ?? context.memberId);
  const { members } = useSnapshot().tables;
  const unshareSheet = useSheet<BookItem>();
  const deleteSheet = useSheet<BookItem>();

  function openEditor(item: BookItem): void {
    if (isReview(item)) navigation.navigate('ReviewEditor', { bookId: item.book_id });
    else navigation.navigate('ExcerptEditor', { bookId: item.book_id, excerptId: item.id });
  }

  function makePublic(item: BookItem): void {
    publishItem(context, getItemKind(item), item.id).catch(() =>
      showToast({ tone: 'error', message: t('reading.saveFailed') }),
    );
  }

  function renderOptions(item: BookItem): ReactElement {
    const kind = getItemKind(item);
    const isOwn = item.member_id === context.memberId;
    const name = members.get(item.member_id)?.display_name ?? '';
    const title = isOwn ? t(`reviews.${kind}.own`) : t(`children.items.${kind}`, { name });
    return (
      <Sheet {...menu.sheetProps} title={title}>
        <ListGroup>
          {isOwn && (
            <ListRow
              icon={Pencil}
              title={t(`reviews.${kind}.edit`)}
              onPress={() => menu.closeThen(() => openEditor(item))}
            />
          )}
          {item.share_id === null && canPublish && (
            <ListRow
              icon={Globe}
              title={t('reviews.sharing.publish')}
              subtitle={t('reviews.sharing.publishHint')}
              hasChevron={false}
              onPress={() => menu.closeThen(() => makePublic(item))}
            />
          )}
          {item.share_id !== null && (
            <ListRow
              icon={Lock}
              title={t('reviews.sharing.unshare')}
              subtitle={t('reviews.sharing.unshareHint')}
              hasChevron={false}
              onPress={() => menu.closeThen(() => unshareSheet.open(item))}
            />
          )}
          {isOwn && (
            <ListRow
              isDestructive
              icon={Trash}
              title={t(`reviews.${kind}.delete`)}
              onPress={() => menu.closeThen(() => deleteSheet.open(item))}
            />
          )}
        </ListGroup>
      </Sheet>
    );
  }

  return (
    <>
      {menu.value && renderOptions(menu.value)}
      {unshareSheet.value && (
        <UnshareSheet {...unshareSheet.sheetProps} item={unshareSheet.value} />
      )}
      {deleteSheet.value && (
        <DeleteItemSheet {...deleteSheet.sheetProps} item={deleteSheet.value} />
      )}
    </>
  );
}
