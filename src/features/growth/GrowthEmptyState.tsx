import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useCurrentMemberId } from '../../sync/hooks';

interface GrowthEmptyStateProps {
  /** Null for the whole family. */
  member: Member | null;
  onOpenShelf: () => void;
}

export function GrowthEmptyState({ member, onOpenShelf }: GrowthEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const currentMemberId = useCurrentMemberId();

  return (
    <Card>
      {member && member.id !== currentMemberId ? (
        <EmptyState
          icon={Sprout}
          title={t('growth.empty.otherTitle')}
          message={t('growth.empty.otherMessage', { name: member.display_name })}
        />
      ) : (
        <EmptyState
          icon={Sprout}
          title={t('growth.empty.title')}
          message={t(member ? 'growth.empty.message' : 'growth.empty.familyMessage')}
          action={<Button label={t('growth.empty.action')} onPress={onOpenShelf} />}
        />
      )}
    </Card>
  );
}
