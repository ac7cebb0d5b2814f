import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import {
  getPresetRange,
  RANGE_PRESETS,
  setRangeBound,
  type DateRange,
} from '../../domain/schoolLog';
import { useFormatters } from '../../i18n/useFormatters';
import { useDevice } from '../../state/appServices';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';

const BOUNDS = ['start', 'end'] as const;

interface DateRangeFieldProps {
  range: DateRange;
  today: string;
  onChange: (range: DateRange) => void;
}

export function DateRangeField({ range, today, onChange }: DateRangeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { DatePicker } = useDevice();
  const { formatDate, locale } = useFormatters();
  const [pickedBound, setPickedBound] = useState<keyof DateRange | null>(null);

  function selectRange(nextRange: DateRange): void {
    setPickedBound(null);
    onChange(nextRange);
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('growth.schoolLog.period')} style={styles.presets}>
        {RANGE_PRESETS.map((preset) => {
          const presetRange = getPresetRange(preset, today);
          return (
            <Chip
              key={preset}
              role="radio"
              label={t(`growth.schoolLog.presets.${preset}`)}
              isSelected={presetRange.start === range.start && presetRange.end === range.end}
              onPress={() => selectRange(presetRange)}
            />
          );
        })}
      </View>
      <ListGroup>
        {BOUNDS.map((bound) => (
          <ListRow
            key={bound}
            icon={Calendar}
            title={t(`growth.schoolLog.bounds.${bound}`)}
            value={formatDate(range[bound], 'withYear')}
            onPress={() => setPickedBound(bound === pickedBound ? null : bound)}
          />
        ))}
      </ListGroup>
      {pickedBound && (
        <DatePicker
          key={pickedBound}
          value={range[pickedBound]}
          maximumDate={today}
          accessibilityLabel={t(`growth.schoolLog.bounds.${pickedBound}`)}
          locale={locale}
          colorScheme={scheme}
          onSelect={(date) => selectRange(setRangeBound(range, pickedBound, date))}
          onDismiss={() => setPickedBound(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
