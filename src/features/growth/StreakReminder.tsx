import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

interface StreakReminderProps {
  dayCount: number;
  onPress: () => void;
}

export function StreakReminder({ dayCount, onPress }: StreakReminderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon={Flame}
        title={t('growth.streakLength', { count: dayCount })}
        subtitle={t('growth.keepStreak')}
        onPress={onPress}
      />
    </ListGroup>
  );
}
