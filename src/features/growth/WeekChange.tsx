import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';

/** Renders nothing for a change of zero `minutes`. */
export function WeekChange({ minutes }: { minutes: number }): ReactElement | null {
  const { t } = useTranslation();
  if (minutes === 0) return null;
  const direction = minutes > 0 ? 'increase' : 'decrease';
  return (
    <Text variant="mono" color={minutes > 0 ? 'success' : 'textSecondary'}>
      {t(`growth.chart.${direction}`, { minutes: Math.abs(minutes) })}
    </Text>
  );
}
