import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '../../api/types';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FormTextField } from '../../components/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { DAYS_PER_WEEK } from '../../domain/dayNumber';
import { MAX_WEEKLY_GOAL_MINUTES, weeklyGoalFormSchema } from '../../domain/weeklyGoal';
import { editProfile } from '../../sync/actions/memberActions';
import { useWriteContext } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { useErrorText } from '../sync/useErrorText';
import { useFormSubmission } from '../sync/useFormSubmission';

const DAILY_MINUTES_PRESETS = [10, 15, 20, 30];

export function GoalSheet({
  member,
  ...sheetProps
}: SheetControlProps & { member: Member }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const writeContext = useWriteContext();
  const form = useForm({
    resolver: zodResolver(weeklyGoalFormSchema),
    defaultValues: { weekly_goal_minutes: String(member.weekly_goal_minutes ?? '') },
  });
  const goalText = useWatch({ control: form.control, name: 'weekly_goal_minutes' });

  async function saveGoal(goalMinutes: number | null): Promise<void> {
    await editProfile(writeContext, member, { weekly_goal_minutes: goalMinutes });
    sheetProps.onClose();
  }

  function selectPreset(text: string): void {
    form.setValue('weekly_goal_minutes', text, { shouldDirty: true, shouldValidate: true });
  }

  const { submitForm, isPending, errorText } = useFormSubmission(form, (fields) =>
    saveGoal(fields.weekly_goal_minutes),
  );
  const removal = useMutation({ mutationFn: () => saveGoal(null) });
  const removalErrorText = useErrorText(removal.error);

  return (
    <Sheet
      {...sheetProps}
      title={t('growth.goal.title')}
      subtitle={member.display_name}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('common.save')} isBusy={isPending} onPress={submitForm} />}
    >
      <View role="radiogroup" aria-label={t('growth.goal.title')} style={styles.presets}>
        {DAILY_MINUTES_PRESETS.map((minutes) => {
          const presetText = String(minutes * DAYS_PER_WEEK);
          return (
            <Chip
              key={minutes}
              role="radio"
              label={t('growth.goal.perDay', { minutes })}
              isSelected={goalText === presetText}
              onPress={() => selectPreset(presetText)}
            />
          );
        })}
      </View>
      <FormTextField
        control={form.control}
        name="weekly_goal_minutes"
        label={t('growth.goal.field')}
        hint={t('growth.goal.hint')}
        errorMessages={{ invalid: t('growth.goal.invalid', { max: MAX_WEEKLY_GOAL_MINUTES }) }}
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <InlineAlert message={errorText ?? removalErrorText} />
      {member.weekly_goal_minutes !== null && (
        <Button
          variant="link"
          label={t('growth.goal.remove')}
          isBusy={removal.isPending}
          onPress={() => removal.mutate()}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
