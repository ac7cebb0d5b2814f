import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../components/Text';
import { DAYS_PER_WEEK } from '../../domain/dayNumber';
import type { HeatmapWeek } from '../../domain/readingYear';
import { createStyles } from '../../theme/createStyles';
import { useGrowthFormatters } from './useGrowthFormatters';

/** In `viewBox` units. */
const CELL_PITCH = 12;
/** A month label needs this many columns before the band's end. */
const LABEL_COLUMN_COUNT = 2;

/** A square of 10 units with corners of radius 2.5. */
function getCellPath(weekIndex: number, dayIndex: number): string {
  const start = `M${weekIndex * CELL_PITCH + 3.5} ${dayIndex * CELL_PITCH + 1}`;
  return `${start}h5q2.5 0 2.5 2.5v5q0 2.5-2.5 2.5h-5q-2.5 0-2.5-2.5v-5q0-2.5 2.5-2.5z`;
}

function getLevelPath(weeks: HeatmapWeek[], level: number): string {
  return weeks
    .flatMap(({ levels }, weekIndex) =>
      levels.map((dayLevel, dayIndex) =>
        dayLevel === level ? getCellPath(weekIndex, dayIndex) : '',
      ),
    )
    .join('');
}

function isFirstWeekOfMonth(weekStart: string): boolean {
  return Number(weekStart.slice(8)) <= DAYS_PER_WEEK;
}

interface HeatmapBandProps {
  weeks: HeatmapWeek[];
  /** Indexed by heat level. */
  levelColors: string[];
}

/** One column a week, Monday at the top. One path per level keeps the native view count small. */
export function HeatmapBand({ weeks, levelColors }: HeatmapBandProps): ReactElement {
  const styles = useStyles();
  const { formatCalendarDate } = useGrowthFormatters();
  const ratioStyle = { aspectRatio: weeks.length / DAYS_PER_WEEK };

  return (
    <View>
      <View style={styles.labels}>
        {weeks.slice(0, 1 - LABEL_COLUMN_COUNT).map(({ weekStart }, weekIndex) => {
          if (!isFirstWeekOfMonth(weekStart)) return null;
          const offsetStyle: TextStyle = { left: `${(weekIndex / weeks.length) * 100}%` };
          return (
            <Text
              key={weekStart}
              variant="mono"
              color="textSecondary"
              allowFontScaling={false}
              style={[styles.label, offsetStyle]}
            >
              {formatCalendarDate(weekStart, 'month')}
            </Text>
          );
        })}
      </View>
      <View style={ratioStyle}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${weeks.length * CELL_PITCH} ${DAYS_PER_WEEK * CELL_PITCH}`}
        >
          {levelColors.map((color, level) => (
            <Path key={color} d={getLevelPath(weeks, level)} fill={color} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, typography }) => ({
  labels: { height: typography.mono.lineHeight + spacing.xxs },
  label: { position: 'absolute', width: 36, fontSize: 11 },
}));
