import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useSheet } from '../../components/useSheet';
import { useActiveMembers } from '../../sync/hooks';
import { GuardianSheet } from './GuardianSheet';
import { MemberAvatar } from './MemberAvatar';
import { MemberSheet } from './MemberSheet';
import { RemoveMemberSheet } from './RemoveMemberSheet';
import { TransferOwnershipSheet } from './TransferOwnershipSheet';

function RolePill({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation();
  if (member.role === 'owner') return <Pill label={t('family.members.owner')} color="accentText" />;
  if (member.is_guardian) return <Pill label={t('family.members.guardian')} color="accentText" />;
  return member.is_child ? <Pill label={t('family.members.child')} color="textSecondary" /> : null;
}

/** A guardian finds the child profiles in `ChildrenGroup` instead. */
export function MemberList({ currentMember }: { currentMember: Member }): ReactElement {
  const { t } = useTranslation();
  const members = useActiveMembers().filter(
    (member) => !(member.is_child && currentMember.is_guardian),
  );
  const memberSheet = useSheet<Member>();
  const guardianSheet = useSheet<Member>();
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
            trailing={<RolePill member={member} />}
            onPress={() => memberSheet.open(member)}
          />
        ))}
      </ListGroup>
      {selectedMember && (
        <MemberSheet
          {...memberSheet.sheetProps}
          member={selectedMember}
          canManage={currentMember.role === 'owner' && selectedMember.id !== currentMember.id}
          onChangeGuardian={() => memberSheet.closeThen(() => guardianSheet.open(selectedMember))}
          onTransfer={() => memberSheet.closeThen(() => transferSheet.open(selectedMember))}
          onRemove={() => memberSheet.closeThen(() => removeSheet.open(selectedMember))}
        />
      )}
      {guardianSheet.value && (
        <GuardianSheet {...guardianSheet.sheetProps} member={guardianSheet.value} />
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
