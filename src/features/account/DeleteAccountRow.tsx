import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import { useActiveMembers, useCurrentMemberId } from '../../sync/hooks';
import { MemberAvatar } from '../family/MemberAvatar';
import { TransferOwnershipSheet } from '../family/TransferOwnershipSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';

/** For a member of a family. An owner with other adults chooses a new owner first. */
export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const memberId = useCurrentMemberId();
  const otherMembers = useActiveMembers().filter((member) => member.id !== memberId);
  const otherAdults = otherMembers.filter((member) => !member.is_child);
  const childIds = otherMembers.filter((member) => member.is_child).map((child) => child.id);
  const deletionSheet = useSheet();
  const transferSheet = useSheet<Member>();

  const ownerChoices = (
    <ListGroup>
      {otherAdults.map((member) => (
        <ListRow
          key={member.id}
          leading={<MemberAvatar memberId={member.id} />}
          title={member.display_name}
          onPress={() => deletionSheet.closeThen(() => transferSheet.open(member))}
        />
      ))}
    </ListGroup>
  );

  return (
    <>
      <ListRow
        icon={UserX}
        title={t('account.deletion.action')}
        isDestructive
        onPress={() => deletionSheet.open(true)}
      />
      {deletionSheet.value && (
        <DeleteAccountSheet
          {...deletionSheet.sheetProps}
          childIds={childIds}
          ownerChoices={otherAdults.length > 0 && ownerChoices}
        />
      )}
      {transferSheet.value && (
        <TransferOwnershipSheet {...transferSheet.sheetProps} member={transferSheet.value} />
      )}
    </>
  );
}
