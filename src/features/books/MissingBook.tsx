import { StackActions, useNavigation } from '@react-navigation/native';
import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Replaces a book's screen when the book has been deleted. */
export function MissingBook(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const returnToShelf = (): void => navigation.dispatch(StackActions.popToTop());

  return (
    <Screen title={t('books.missing.title')} titleMode="custom" onBack={returnToShelf}>
      <EmptyState
        icon={BookX}
        title={t('books.missing.title')}
        message={t('books.missing.message')}
        action={<Button label={t('books.missing.action')} onPress={returnToShelf} />}
      />
    </Screen>
  );
}
