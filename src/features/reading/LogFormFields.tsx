import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Book } from '../../api/types';
import { Chip } from '../../components/Chip';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import type { LogFormInput, LogFormOutput, PositionUnit } from '../../domain/logForm';
import { LIMITS } from '../../domain/validation';
import { getFieldErrorText } from '../../i18n/fieldErrors';
import { createStyles } from '../../theme/createStyles';
import { LogDateField } from './LogDateField';

const QUICK_MINUTES = ['10', '15', '20', '30', '45'];
const POSITION_UNITS: PositionUnit[] = ['page', 'percent'];

interface LogFormFieldsProps {
  form: UseFormReturn<LogFormInput, unknown, LogFormOutput>;
  book: Book;
  today: string;
}

export function LogFormFields({ form, book, today }: LogFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, formState } = form;
  const [date, minutes, unit, position] = useWatch({
    control,
    name: ['date', 'minutes', 'unit', 'position'],
  });
  const isPageUnit = unit === 'page';
  const endPosition = isPageUnit ? book.page_count : 100;
  const isAtEnd = position === String(endPosition);
  const minutesError = t('reading.session.minutesInvalid', { max: LIMITS.manualLogMinutes });
  const positionError = t('reading.session.positionInvalid', {
    min: isPageUnit ? 1 : 0,
    max: endPosition ?? LIMITS.pageCount,
  });

  function setField(name: keyof LogFormInput, value: string): void {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  }

  // The number is cleared, since a page that is read as a percentage could finish the book.
  function selectUnit(nextUnit: PositionUnit): void {
    if (nextUnit === unit) return;
    setField('unit', nextUnit);
    setField('position', '');
  }

  function toggleEndPosition(): void {
    if (endPosition === null) setField('unit', 'percent');
    setField('position', isAtEnd ? '' : String(endPosition ?? 100));
  }

  return (
    <>
      <LogDateField
        value={date}
        today={today}
        error={getFieldErrorText(t, formState.errors.date?.message)}
        onChange={(nextDate) => setField('date', nextDate)}
      />
      <View style={styles.group}>
        <FormTextField
          control={control}
          name="minutes"
          label={t('reading.session.minutes')}
          errorMessages={{
            required: minutesError,
            invalid: minutesError,
            out_of_range: minutesError,
          }}
          keyboardType="number-pad"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('position')}
        />
        <View style={styles.chips}>
          {QUICK_MINUTES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={option}
              aria-label={t('common.duration.minutes', { minutes: option })}
              isSelected={option === minutes}
              onPress={() => setField('minutes', option)}
            />
          ))}
        </View>
      </View>
      <View style={styles.group}>
        <FormTextField
          control={control}
          name="position"
          label={t(`reading.session.positions.${unit}`)}
          note={t('common.optional')}
          hint={endPosition === null ? t('reading.session.noPageCount') : undefined}
          errorMessages={{ invalid: positionError, out_of_range: positionError }}
          keyboardType="number-pad"
          trailing={
            endPosition !== null && (
              <Text variant="mono" color="textSecondary" style={styles.unit}>
                {isPageUnit ? t('reading.session.pageTotal', { total: endPosition }) : '%'}
              </Text>
            )
          }
        />
        <View style={styles.chips}>
          {POSITION_UNITS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`reading.session.units.${option}`)}
              isSelected={option === unit}
              onPress={() => selectUnit(option)}
            />
          ))}
          <View style={styles.endChip}>
            <Chip
              role="checkbox"
              icon={Flag}
              label={t('reading.session.reachedEnd')}
              isSelected={isAtEnd}
              onPress={toggleEndPosition}
            />
          </View>
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  group: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  endChip: { marginLeft: 'auto' },
  unit: { paddingRight: 10 },
}));
