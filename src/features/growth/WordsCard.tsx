import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { WordFigures } from '../../domain/growthFigures';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { ChartCard } from './ChartCard';

export function WordsCard({ rows }: { rows: WordFigures[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <ChartCard title={t('growth.words.title')}>
      {rows.map(({ member, savedCount, knownCount }) => (
        <View key={member.id} accessible style={styles.row}>
          <View style={styles.line}>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {member.display_name}
            </Text>
            <Text variant="mono" color="textSecondary">
              {t('growth.words.counts', { saved: savedCount, known: knownCount })}
            </Text>
          </View>
          <ProgressBar
            percent={(knownCount / savedCount) * 100}
            fillColor={colors.success}
            style={styles.bar}
          />
        </View>
      ))}
    </ChartCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  bar: { height: 6 },
}));
