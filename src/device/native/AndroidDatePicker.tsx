import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../types';
import { formatLocalDate, getEndOfDay, getStartOfDay } from './pickerDates';

/**
 * The system dialog, in the system's language. It uses the imperative API because the library's
 * component resets the dialog whenever a callback changes, discarding the user's selection.
 */
export function AndroidDatePicker({
  value,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): null {
  const handleSelect = useEffectEvent((date: Date) => onSelect(formatLocalDate(date)));
  const handleDismiss = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getStartOfDay(value),
      maximumDate: getEndOfDay(maximumDate),
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, maximumDate]);

  return null;
}
