import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useSheet } from '../../components/useSheet';
import { useActiveMembers } from '../../sync/hooks';
import { MemberAvatar } from './MemberAvatar';
import { MemberSheet } from './MemberSheet';
import { RemoveMemberSheet } from './RemoveMemberSheet';
import { TransferOwnershipSheet } from './TransferOwnershipSheet';

export function MemberList({ currentMember }: { currentMember: Member }): ReactElement {
  const { t } = useTranslation();
  const members = useActiveMembers();
  const memberSheet = useSheet<Member>();
  const transferSheet = useSheet<Member>();
  const removeSheet = useSheet<Member>();
  const selectedMember = memberSheet.value;

  return (
    <>
      <ListGroup caption={t('family.members.caption')}>
        {members.map((member) => (
          <ListRow
            key={member.id}
            leading={<MemberAvatar memberId={member.id} />}
            title={
              member.id === currentMember.id
                ? t('family.members.self', { name: member.display_name })
                : member.display_name
            }
            trailing={
              member.role === 'owner' && (
                <Pill label={t('family.members.owner')} color="accentText" />
              )
            }
            onPress={() => memberSheet.open(member)}
          />
        ))}
      </ListGroup>
      {selectedMember && (
        <MemberSheet
          {...memberSheet.sheetProps}
          member={selectedMember}
          canManage={currentMember.role === 'owner' && selectedMember.id !== currentMember.id}
          onTransfer={() => memberSheet.closeThen(() => transferSheet.open(selectedMember))}
          onRemove={() => memberSheet.closeThen(() => removeSheet.open(selectedMember))}
        />
      )}
      {transferSheet.value && (
        <TransferOwnershipSheet {...transferSheet.sheetProps} member={transferSheet.value} />
      )}
      {removeSheet.value && (
        <RemoveMemberSheet {...removeSheet.sheetProps} member={removeSheet.value} />
      )}
    </>
  );
}
