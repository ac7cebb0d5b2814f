import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { Streak } from '../../domain/growth';
import { colorsByScheme } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScales } from '../../theme/typography';

/** The light scheme's amber is darkened for text, and looks brown as a filled shape. */
const FLAME_COLOR = colorsByScheme.dark.warning;

interface StatTileProps {
  label: string;
  value: number;
  unit: string;
  /** Drawn in place of the unit, which screen readers still speak. */
  symbol?: ReactNode;
}

function StatTile({ label, value, unit, symbol }: StatTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Card accessible aria-label={`${label}: ${value} ${unit}`} style={styles.tile}>
      <Text variant="small" color="textSecondary" maxFontSizeMultiplier={maxFontScales.fixed}>
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text variant="statistic" maxFontSizeMultiplier={maxFontScales.fixed}>
          {value}
        </Text>
        {symbol ?? (
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={maxFontScales.fixed}>
            {unit}
          </Text>
        )}
      </View>
    </Card>
  );
}

interface StatTilesProps {
  streak: Streak;
  weekMinutes: number;
  finishedCount: number;
}

export function StatTiles({ streak, weekMinutes, finishedCount }: StatTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, iconSizes } = useTheme();
  const flame = (
    <View style={styles.flame}>
      <Flame
        size={iconSizes.lg}
        color={streak.needsLogToday ? colors.warning : FLAME_COLOR}
        fill={streak.needsLogToday ? colors.transparent : FLAME_COLOR}
      />
    </View>
  );

  return (
    <View style={styles.tiles}>
      <StatTile
        label={t('growth.tiles.streak')}
        value={streak.dayCount}
        unit={t('growth.tiles.days', { count: streak.dayCount })}
        symbol={streak.dayCount > 0 ? flame : undefined}
      />
      <StatTile
        label={t('growth.tiles.thisWeek')}
        value={weekMinutes}
        unit={t('growth.tiles.minutes')}
      />
      <StatTile
        label={t('growth.tiles.finished')}
        value={finishedCount}
        unit={t('growth.tiles.books', { count: finishedCount })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    gap: spacing.xxs,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.group,
    backgroundColor: colors.tile,
  },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  flame: { alignSelf: 'center' },
}));
