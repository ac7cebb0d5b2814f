import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VocabWord } from '../../api/types';
import { Card } from '../../components/Card';
import { FadeInView } from '../../components/FadeInView';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { findWordSpan } from '../../domain/wordContext';
import { getMainMeaning } from '../../domain/wordDefinition';
import { createStyles } from '../../theme/createStyles';
import { useBookLabel } from './useBookLabel';
import { WordMeaning } from './WordMeaning';
import { Headword, Sentence } from './WordText';

interface ReviewCardProps {
  word: VocabWord;
  isRevealed: boolean;
}

export function ReviewCard({ word, isRevealed }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getBookLabel = useBookLabel();
  useAnnouncement(isRevealed ? getMainMeaning(word) : word.headword);

  return (
    <Card style={styles.card}>
      <View style={styles.question}>
        <Headword size="hero" text={word.headword} />
        {word.context !== '' && (
          <Sentence
            isCentered
            text={word.context}
            span={findWordSpan(word.context, word.headword)}
            style={styles.sentence}
          />
        )}
        <Text variant="small" color="textSecondary" isCentered numberOfLines={2}>
          {getBookLabel(word.book_id, word.book_title)}
        </Text>
      </View>
      <View style={styles.answer}>
        {isRevealed ? (
          <FadeInView>
            <WordMeaning word={word} />
          </FadeInView>
        ) : (
          <Text color="textSecondary" isCentered>
            {t('words.review.prompt')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  question: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
  sentence: { fontSize: 18, lineHeight: 29 },
  answer: {
    minHeight: 200,
    justifyContent: 'center',
    padding: spacing.xxl,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));
