import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Family, Member } from '../../api/types';
import { InlineAlert } from '../../components/InlineAlert';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useAppServices } from '../../state/appServices';
import { leaveFamily } from '../../sync/actions/familyActions';
import { useActiveMembers, useCurrentMemberId, useUnsyncedWrites } from '../../sync/hooks';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';
import { MemberAvatar } from './MemberAvatar';
import { TransferOwnershipSheet } from './TransferOwnershipSheet';

/** The owner is asked to choose a new owner instead. */
export function LeaveFamilyRow({ family }: { family: Family }): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const memberId = useCurrentMemberId();
  const otherMembers = useActiveMembers().filter(
    (member) => member.id !== memberId && !member.is_child,
  );
  const unsyncedCount = useUnsyncedWrites().length;
  const leaveSheet = useSheet();
  const newOwnerSheet = useSheet();
  const transferSheet = useSheet<Member>();
  const firstSheet = family.owner_id === memberId ? newOwnerSheet : leaveSheet;

  return (
    <>
      <ListRow
        icon={DoorOpen}
        title={t('family.leave.action')}
        isDestructive
        onPress={() => firstSheet.open(true)}
      />
      {leaveSheet.value && (
        <ConfirmActionSheet
          {...leaveSheet.sheetProps}
          isDestructive
          title={t('family.leave.title', { family: family.name })}
          message={t('family.leave.message')}
          confirmLabel={t('family.leave.confirm')}
          action={() => leaveFamily(sessionManager)}
        >
          {unsyncedCount > 0 && (
            <InlineAlert
              tone="warning"
              message={t('family.leave.unsyncedWarning', { count: unsyncedCount })}
            />
          )}
        </ConfirmActionSheet>
      )}
      {newOwnerSheet.value && (
        <Sheet {...newOwnerSheet.sheetProps} title={t('family.leave.blockedTitle')}>
          <Text color="textSecondary">{t('family.leave.blockedMessage')}</Text>
          <ListGroup>
            {otherMembers.map((member) => (
              <ListRow
                key={member.id}
                leading={<MemberAvatar memberId={member.id} />}
                title={member.display_name}
                onPress={() => newOwnerSheet.closeThen(() => transferSheet.open(member))}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
      {transferSheet.value && (
        <TransferOwnershipSheet {...transferSheet.sheetProps} member={transferSheet.value} />
      )}
    </>
  );
}
