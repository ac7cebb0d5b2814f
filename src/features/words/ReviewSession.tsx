import Eye from 'lucide-react-native/icons/eye';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { listDueWords, pickSessionWords, type SavedWord } from '../../domain/savedWords';
import { useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { ReviewButtons } from './ReviewButtons';
import { ReviewCard } from './ReviewCard';
import { ReviewSummary, type ReviewAnswer } from './ReviewSummary';

interface ReviewSessionProps {
  /** The words to pick from. The session's order is fixed when it starts. */
  words: SavedWord[];
  onRestart: () => void;
  onClose: () => void;
}

export function ReviewSession({ words, onRestart, onClose }: ReviewSessionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const wordsById = useSnapshot().tables.vocab_words;
  const [sessionIds] = useState(() => pickSessionWords(words).map(({ word }) => word.id));
  const [answers, setAnswers] = useState<ReviewAnswer[]>([]);
  const [revealedId, setRevealedId] = useState<string>();
  // A word that another device deletes during the session is skipped.
  const remainingWords = sessionIds
    .filter((id) => !answers.some((answer) => answer.word.id === id))
    .flatMap((id) => wordsById.get(id) ?? []);
  const [word] = remainingWords;
  const total = answers.length + remainingWords.length;
  const frameProps = { title: t('words.review.title'), titleMode: 'bar', onBack: onClose } as const;

  if (total === 0) {
    return (
      <Screen {...frameProps}>
        <EmptyState
          icon={Languages}
          title={t('words.review.empty.title')}
          message={t('words.review.empty.message')}
          action={<Button label={t('common.done')} onPress={onClose} />}
        />
      </Screen>
    );
  }

  if (!word) {
    const summaryFooter = (
      <>
        {listDueWords(words).length > 0 && (
          <Button variant="raised" label={t('words.review.summary.continue')} onPress={onRestart} />
        )}
        <Button label={t('common.done')} onPress={onClose} />
      </>
    );
    return (
      <Screen key="summary" {...frameProps} footer={summaryFooter}>
        <ReviewSummary answers={answers} />
      </Screen>
    );
  }

  const isRevealed = revealedId === word.id;
  const footer = isRevealed ? (
    <ReviewButtons
      word={word}
      labels={{ known: t('words.review.known'), again: t('words.review.again') }}
      onReviewed={(result) => setAnswers([...answers, { word, result }])}
    />
  ) : (
    <Button icon={Eye} label={t('words.review.reveal')} onPress={() => setRevealedId(word.id)} />
  );

  // The key resets the scroll position for each card.
  return (
    <Screen key={word.id} {...frameProps} footer={footer}>
      <View style={styles.progress}>
        <ProgressBar percent={(answers.length / total) * 100} style={styles.progressBar} />
        <Text variant="mono" color="textSecondary">
          {t('words.review.progress', { number: answers.length + 1, total })}
        </Text>
      </View>
      <ReviewCard word={word} isRevealed={isRevealed} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progressBar: { flex: 1 },
}));
