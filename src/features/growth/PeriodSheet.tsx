import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { SheetController } from '../../components/useSheet';
import { useSnapshot } from '../../sync/hooks';
import { BookCover } from '../books/BookCover';

/** What one bar of a chart stands for. */
export interface PeriodDetails {
  title: string;
  figure: string;
  books: { key: string; bookId: string; detail: string }[];
  emptyMessage: string;
}

export function PeriodSheet({
  sheet,
}: {
  sheet: SheetController<PeriodDetails>;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { books } = useSnapshot().tables;
  const period = sheet.value;
  if (!period) return null;

  return (
    <Sheet {...sheet.sheetProps} title={period.figure} subtitle={period.title}>
      {period.books.length === 0 ? (
        <Text color="textSecondary">{period.emptyMessage}</Text>
      ) : (
        <ListGroup>
          {period.books.map(({ key, bookId, detail }) => {
            const title = books.get(bookId)?.title ?? t('growth.removedBook');
            return (
              <ListRow
                key={key}
                leading={<BookCover title={title} bookId={bookId} width={32} />}
                title={title}
                subtitle={detail}
                onPress={() => sheet.closeThen(() => navigation.navigate('BookDetail', { bookId }))}
              />
            );
          })}
        </ListGroup>
      )}
    </Sheet>
  );
}
