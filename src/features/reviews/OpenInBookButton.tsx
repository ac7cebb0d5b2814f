import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Excerpt } from '../../api/types';
import { Button } from '../../components/Button';
import { getRowsForBook } from '../../domain/tables';
import { useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';

/** Shown for an excerpt that was saved in the reader, while its book has an EPUB. */
export function OpenInBookButton({ excerpt }: { excerpt: Excerpt }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { book_id: bookId, epub_cfi: cfi, epub_file_id: fileId } = excerpt;
  const hasEpub = getRowsForBook(useSnapshot().tables.epub_files, bookId).length > 0;

  if (cfi === null || !hasEpub) return null;
  return (
    <Button
      variant="link"
      size="small"
      icon={BookOpen}
      label={t('reviews.excerpt.openInBook')}
      onPress={() => navigation.navigate('Reader', { bookId, location: { cfi, fileId } })}
      style={styles.button}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  button: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
}));
