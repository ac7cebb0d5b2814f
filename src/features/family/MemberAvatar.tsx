import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { useSnapshot } from '../../sync/hooks';
import { useOwnerImageUri } from '../../transfers/hooks';
import { useMemberColorIndex } from './useMemberColorIndex';

interface MemberAvatarProps {
  memberId: string;
  size?: number;
}

export function MemberAvatar({ memberId, size }: MemberAvatarProps): ReactElement {
  const member = useSnapshot().tables.members.get(memberId);
  const colorIndex = useMemberColorIndex(memberId);
  const imageUri = useOwnerImageUri('avatar', memberId);
  return (
    <Avatar
      name={member?.display_name ?? ''}
      colorIndex={colorIndex}
      size={size}
      imageUri={imageUri}
    />
  );
}
