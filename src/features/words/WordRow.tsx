import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroupCell } from '../../components/ListGroupCell';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { SavedWord } from '../../domain/savedWords';
import { getChosenReading, getMainMeaning } from '../../domain/wordDefinition';
import type { QueuedWrite } from '../../sync/queuedWrite';
import { createStyles } from '../../theme/createStyles';
import { FailedWriteActions } from '../sync/FailedWriteActions';
import { WriteStatusPill } from '../sync/WriteStatusPill';
import { wordStateColors } from './wordStateColors';
import { GlossText, Pinyin } from './WordText';

interface WordRowProps {
  saved: SavedWord;
  bookLabel: string;
  savedDate: string;
  write: QueuedWrite | undefined;
  /** The rows of a list together draw one bordered group. */
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function WordRow({
  saved: { word, state },
  bookLabel,
  savedDate,
  write,
  isFirst,
  isLast,
  onPress,
}: WordRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reading = getChosenReading(word);
  const placeholder = word.is_definition_pending
    ? t('words.pendingDefinition')
    : t('words.noDefinition');

  return (
    <ListGroupCell isFirst={isFirst} isLast={isLast}>
      <Touchable onPress={onPress} style={styles.content}>
        <View style={styles.line}>
          <Text variant="detailTitle" numberOfLines={1} style={styles.headword}>
            {word.headword}
            {reading && <Pinyin style={styles.pinyin}>{`  ${reading.pinyin}`}</Pinyin>}
          </Text>
          <WriteStatusPill write={write} />
          <Pill label={t(`words.states.${state}`)} color={wordStateColors[state]} />
        </View>
        <GlossText color={word.definition ? 'text' : 'textSecondary'} numberOfLines={1}>
          {getMainMeaning(word) || placeholder}
        </GlossText>
        <View style={styles.source}>
          <Text variant="small" color="textSecondary" numberOfLines={1} style={styles.book}>
            {bookLabel}
          </Text>
          <Text variant="small" color="textSecondary">
            {savedDate}
          </Text>
        </View>
      </Touchable>
      {write?.status === 'failed' && <FailedWriteActions write={write} style={styles.failure} />}
    </ListGroupCell>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.xxs, paddingHorizontal: 14, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headword: { flex: 1, fontSize: 20, lineHeight: 28 },
  pinyin: { fontSize: 15, letterSpacing: 0 },
  source: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  book: { flexGrow: 1, flexBasis: '40%' },
  failure: { paddingHorizontal: 14, paddingBottom: spacing.md },
}));
