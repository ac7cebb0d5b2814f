import type { Schemas } from '../../api/types';
import { updateMember } from '../../domain/members';
import { getEntityKey, type WriteHandlers } from './types';

export interface MemberPayloads {
  update_member: { memberId: string; body: Schemas['MemberUpdateRequest'] };
}

export const MEMBER_HANDLERS: WriteHandlers<MemberPayloads> = {
  update_member: {
    kind: 'update',
    getEntityKeys: ({ memberId }) => [getEntityKey('members', memberId)],
    applyWrite: (draft, { memberId, body }) => updateMember(draft, memberId, body),
    sendWrite: (client, { memberId, body }) =>
      client.PATCH('/members/{member_id}', { params: { path: { member_id: memberId } }, body }),
  },
};
