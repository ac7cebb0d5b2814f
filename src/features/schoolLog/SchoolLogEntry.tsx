import { useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { ReaderScope } from '../../domain/readerScope';
import { useActiveMembers, useCurrentMemberId } from '../../sync/hooks';

/** Renders nothing unless `scope` is a child profile or the current member. */
export function SchoolLogEntry({ scope }: { scope: ReaderScope }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentMemberId = useCurrentMemberId();
  const member = useActiveMembers().find(({ id }) => id === scope);
  if (!member || !(member.is_child || member.id === currentMemberId)) return null;

  return (
    <ListGroup>
      <ListRow
        icon={Printer}
        title={t('growth.schoolLog.title')}
        subtitle={t('growth.schoolLog.entryHint')}
        onPress={() => navigation.navigate('SchoolLog', { memberId: member.id })}
      />
    </ListGroup>
  );
}
