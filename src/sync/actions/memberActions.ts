import type { Member } from '../../api/types';
import { getChangedFields, type WriteContext } from './writeContext';

export type ProfileFields = Partial<
  Pick<Member, 'display_name' | 'interests' | 'weekly_goal_minutes'>
>;

export async function editProfile(
  { engine }: WriteContext,
  original: Member,
  fields: ProfileFields,
): Promise<void> {
  const body = getChangedFields(original, fields);
  if (body) await engine.enqueueWrite({ type: 'update_member', memberId: original.id, body });
}
