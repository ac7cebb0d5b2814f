import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '../types';
import { formatLocalDate, getEndOfDay, getStartOfDay } from './pickerDates';

/** An inline calendar. It has no cancel button, so it never calls `onDismiss`. */
export function IosDatePicker({
  value,
  maximumDate,
  accessibilityLabel,
  locale,
  colorScheme,
  onSelect,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={getStartOfDay(value)}
      maximumDate={getEndOfDay(maximumDate)}
      accessibilityLabel={accessibilityLabel}
      locale={locale}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onSelect(formatLocalDate(date))}
    />
  );
}
