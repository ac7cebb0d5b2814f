import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Book, ReadingState } from '../../api/types';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useSheet } from '../../components/useSheet';
import { findEpub } from '../../domain/bookFiles';
import { useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { ListenButton } from '../audio/ListenButton';
import { TimerPanel } from '../timer/TimerPanel';
import { LogSessionSheet } from './LogSessionSheet';
import { ProgressCard } from './ProgressCard';
import { ReadButton } from './ReadButton';
import { ReadingFacts } from './ReadingFacts';

/** The member's progress, and the buttons that continue the book. */
export function BookActions({ book, state }: { book: Book; state: ReadingState }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const logSheet = useSheet();
  const hasEpub = findEpub(useSnapshot().tables.epub_files, book.id) !== undefined;

  const buttons = (
    <ButtonRow>
      <ListenButton book={book} />
      <Button
        variant={hasEpub ? 'raised' : 'accent'}
        size="medium"
        icon={Timer}
        label={t('reading.session.title')}
        onPress={() => logSheet.open(true)}
      />
    </ButtonRow>
  );

  return (
    <>
      {hasEpub ? (
        <View style={styles.actions}>
          <ReadButton state={state} />
          {buttons}
          <ReadingFacts state={state} />
        </View>
      ) : (
        <ProgressCard book={book} state={state}>
          {buttons}
        </ProgressCard>
      )}
      <TimerPanel startableBookId={book.has_paper_copy ? book.id : undefined} />
      {logSheet.value && <LogSessionSheet {...logSheet.sheetProps} book={book} />}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { gap: spacing.sm },
}));
