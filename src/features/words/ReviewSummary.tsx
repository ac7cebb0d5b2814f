import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VocabWord } from '../../api/types';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import type { ReviewResult } from '../../domain/savedWords';
import { getChosenReading, getMainMeaning } from '../../domain/wordDefinition';
import { createStyles } from '../../theme/createStyles';
import { GlossText, Pinyin } from './WordText';

export interface ReviewAnswer {
  word: VocabWord;
  result: ReviewResult;
}

function ResultTile({ result, count }: { result: ReviewResult; count: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`words.review.${result}`);
  return (
    <Card accessible aria-label={`${label}: ${count}`} style={styles.tile}>
      <Text variant="screenTitle" color={result === 'known' ? 'success' : 'warning'}>
        {count}
      </Text>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

export function ReviewSummary({ answers }: { answers: ReviewAnswer[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const againAnswers = answers.filter(({ result }) => result === 'again');

  return (
    <>
      <EmptyState
        icon={PartyPopper}
        title={t('words.review.summary.title')}
        message={t('words.review.summary.message', { count: answers.length })}
      />
      <View style={styles.tiles}>
        <ResultTile result="known" count={answers.length - againAnswers.length} />
        <ResultTile result="again" count={againAnswers.length} />
      </View>
      {againAnswers.length > 0 && (
        <ListGroup caption={t('words.review.summary.againCaption')}>
          {againAnswers.map(({ word }) => (
            <View key={word.id} style={styles.row}>
              <Text variant="barTitle">
                {word.headword}
                <Pinyin style={styles.pinyin}>{`  ${getChosenReading(word)?.pinyin ?? ''}`}</Pinyin>
              </Text>
              {word.definition !== '' && (
                <GlossText variant="small" color="textSecondary" numberOfLines={2}>
                  {getMainMeaning(word)}
                </GlossText>
              )}
            </View>
          ))}
        </ListGroup>
      )}
    </>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, alignItems: 'center', gap: spacing.xxs, borderRadius: radii.group },
  row: { gap: spacing.xxs, paddingHorizontal: 14, paddingVertical: spacing.md },
  pinyin: { fontSize: 15, lineHeight: 22 },
}));
