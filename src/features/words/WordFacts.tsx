import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import type { SavedWord } from '../../domain/savedWords';
import { getChosenReading, listOtherMeanings } from '../../domain/wordDefinition';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { ReadingSummary } from './ReadingSummary';
import { useLongDate } from './useLongDate';
import { wordStateColors } from './wordStateColors';
import { GlossText } from './WordText';

interface FactRowProps {
  label: string;
  value: string;
  color?: ColorName;
}

function FactRow({ label, value, color }: FactRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={[styles.row, styles.fact]}>
      <Text color="textSecondary">{label}</Text>
      <Text color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

/** A word's state and dates, then the meanings and readings that were not chosen. */
export function WordFacts({ saved }: { saved: SavedWord }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatLongDate = useLongDate();
  const { word, state, reviewCount, lastReviewedAt } = saved;
  const otherMeanings = listOtherMeanings(word);
  const otherReadings = word.readings.filter((reading) => reading !== getChosenReading(word));

  return (
    <>
      <ListGroup>
        <FactRow
          label={t('words.detail.state')}
          value={t(`words.states.${state}`)}
          color={wordStateColors[state]}
        />
        <FactRow label={t('words.detail.saved')} value={formatLongDate(word.created_at)} />
        <FactRow
          label={t('words.detail.lastReviewed')}
          value={lastReviewedAt ? formatLongDate(lastReviewedAt) : t('words.detail.neverReviewed')}
        />
        <FactRow label={t('words.detail.reviewCount')} value={String(reviewCount)} />
      </ListGroup>
      {otherReadings.length > 0 && (
        <ListGroup caption={t('words.detail.otherReadings')}>
          {otherReadings.map((reading, index) => (
            <View key={index} style={styles.row}>
              <ReadingSummary reading={reading} />
            </View>
          ))}
        </ListGroup>
      )}
      {otherMeanings.length > 0 && (
        <ListGroup caption={t('words.detail.otherMeanings')}>
          {otherMeanings.map((meaning, index) => (
            <GlossText key={index} style={styles.row}>
              {meaning}
            </GlossText>
          ))}
        </ListGroup>
      )}
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { paddingHorizontal: 14, paddingVertical: spacing.md },
  fact: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { flex: 1, textAlign: 'right' },
}));
