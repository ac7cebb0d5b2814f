import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { WordReading } from '../../domain/wordDefinition';
import { createStyles } from '../../theme/createStyles';
import { GlossText, Pinyin, ToneLabels } from './WordText';

interface ReadingSummaryProps {
  reading: WordReading;
  /** Cuts the definitions to two lines. */
  isCollapsed?: boolean;
}

/** One pronunciation with its tone labels and definitions. */
export function ReadingSummary({ reading, isCollapsed }: ReadingSummaryProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <View style={styles.pronunciation}>
        <Pinyin>{reading.pinyin}</Pinyin>
        <ToneLabels reading={reading} />
      </View>
      <GlossText variant="small" color="textSecondary" numberOfLines={isCollapsed ? 2 : undefined}>
        {reading.definitions.join('; ')}
      </GlossText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { gap: spacing.xxs },
  pronunciation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xxs,
  },
}));
