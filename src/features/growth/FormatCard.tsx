import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { ReadingYear } from '../../domain/readingYear';
import { useFormatters } from '../../i18n/useFormatters';
import { colorsByScheme } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { ChartCard } from './ChartCard';
import { Ring } from './Ring';

// The light scheme's amber and green are darkened for text, and look dull as filled shapes.
const FORMATS = [
  { source: 'manual', color: colorsByScheme.dark.warning },
  { source: 'reader', color: colorsByScheme.dark.accent },
  { source: 'audio', color: colorsByScheme.dark.success },
] as const;

/** `year.minutes` must be above zero. */
export function FormatCard({ year }: { year: ReadingYear }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMinutes } = useFormatters();
  const segments = FORMATS.map(({ source, color }) => ({
    source,
    fraction: year.minutesBySource[source] / year.minutes,
    color,
  }));

  return (
    <ChartCard title={t('growth.formats.title')} period={t('growth.formats.period')}>
      <View style={styles.body}>
        <Ring segments={segments}>
          <View>
            <Icon icon={Clock} size="xl" color="textSecondary" />
          </View>
        </Ring>
        <View style={styles.legend}>
          {segments.map(({ source, fraction, color }) => {
            const label = t(`growth.formats.sources.${source}`);
            const duration = formatMinutes(year.minutesBySource[source]);
            const colorStyle = { backgroundColor: color };
            return (
              <View key={source} accessible aria-label={`${label}: ${duration}`} style={styles.row}>
                <View style={[styles.swatch, colorStyle]} />
                <View style={styles.texts}>
                  <Text variant="label">{label}</Text>
                  <Text variant="mono" color="textSecondary">
                    {duration}
                  </Text>
                </View>
                <Text variant="mono">{Math.round(fraction * 100)}%</Text>
              </View>
            );
          })}
        </View>
      </View>
    </ChartCard>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  legend: { flex: 1, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 8, height: 8, borderRadius: radii.round },
  texts: { flex: 1 },
}));
