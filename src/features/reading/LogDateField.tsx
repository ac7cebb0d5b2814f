import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { addDays } from '../../domain/localDate';
import { useFormatters } from '../../i18n/useFormatters';
import { useDevice } from '../../state/appServices';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';

interface LogDateFieldProps {
  value: string;
  today: string;
  error: string | undefined;
  onChange: (date: string) => void;
}

export function LogDateField({ value, today, error, onChange }: LogDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { DatePicker } = useDevice();
  const { formatRelativeDate, locale } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const recentDates = [today, addDays(today, -1)];
  const isOtherDate = !recentDates.includes(value);

  function selectDate(date: string): void {
    setIsPicking(false);
    onChange(date);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  return (
    <Field label={t('reading.session.date')} error={error}>
      <View role="radiogroup" aria-label={t('reading.session.date')} style={styles.chips}>
        {recentDates.map((date) => (
          <Chip
            key={date}
            role="radio"
            label={formatRelativeDate(date, today)}
            isSelected={date === value}
            onPress={() => selectDate(date)}
          />
        ))}
        <Chip
          role="radio"
          icon={Calendar}
          label={isOtherDate ? formatRelativeDate(value, today) : t('reading.session.otherDate')}
          isSelected={isOtherDate}
          onPress={togglePicker}
        />
      </View>
      {isPicking && (
        <DatePicker
          value={value}
          maximumDate={today}
          accessibilityLabel={t('reading.session.otherDate')}
          locale={locale}
          colorScheme={scheme}
          onSelect={selectDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -spacing.xs },
}));
