import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getItemKind, getItemTimestamp, type BookItem } from '../../domain/bookItems';
import { useFormatters } from '../../i18n/useFormatters';
import { useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { FailedWriteActions } from '../sync/FailedWriteActions';
import { BookHeading } from './BookHeading';
import { ItemContent } from './ItemContent';
import { ItemMarkers } from './ItemMarkers';
import { useShareState } from './shareHooks';
import { ShareLinkActions } from './ShareLinkActions';
import { useItemWrite } from './useItemWrite';

interface PublicItemCardProps {
  item: BookItem;
  today: string;
  onUnshare: (item: BookItem) => void;
}

export function PublicItemCard({ item, today, onUnshare }: PublicItemCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeDate } = useFormatters();
  const book = useSnapshot().tables.books.get(item.book_id);
  const share = useShareState(item);
  const write = useItemWrite(item, share);
  const date = formatRelativeDate(getItemTimestamp(item), today);

  return (
    <Card testID="public-item" style={styles.card}>
      <BookHeading
        bookId={item.book_id}
        title={book?.title ?? t('sync.writes.removedBook')}
        subtitle={t(`reviews.${getItemKind(item)}.own`)}
      >
        <ItemMarkers date={date} share={share} write={write} />
      </BookHeading>
      <ItemContent item={item} />
      <ShareLinkActions share={share} />
      <FailedWriteActions write={write} />
      {share.status !== 'revoking' && (
        <Button
          variant="link"
          size="small"
          icon={Lock}
          label={t('reviews.sharing.unshare')}
          onPress={() => onUnshare(item)}
          style={styles.unshareButton}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { marginBottom: spacing.md },
  unshareButton: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
}));
