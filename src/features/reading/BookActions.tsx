import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book, ReadingState } from '../../api/types';
import { Button } from '../../components/Button';
import { useSheet } from '../../components/useSheet';
import { ListenButton } from '../audio/ListenButton';
import { LogSessionSheet } from './LogSessionSheet';
import { ProgressCard } from './ProgressCard';

/** The member's progress, and the buttons that continue the book. */
export function BookActions({ book, state }: { book: Book; state: ReadingState }): ReactElement {
  const { t } = useTranslation();
  const logSheet = useSheet();

  return (
    <>
      <ProgressCard book={book} state={state}>
        <ListenButton book={book} />
        <Button
          size="medium"
          icon={Timer}
          label={t('reading.session.title')}
          onPress={() => logSheet.open(true)}
        />
      </ProgressCard>
      {logSheet.value && <LogSessionSheet {...logSheet.sheetProps} book={book} />}
    </>
  );
}
