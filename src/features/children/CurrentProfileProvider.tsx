import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';

import { resolveCurrentMemberId } from '../../domain/profiles';
import { PlaybackContext } from '../../playback/hooks';
import { CurrentChildIdContext, useSnapshot, useSyncEngine } from '../../sync/hooks';
import { useProfileManager, useProfileState } from './profileHooks';

/**
 * Mounts `children` anew for each profile. This resets navigation, and the screens that unmount
 * never see the next member's id, so their last saves stay with their own member.
 */
export function CurrentProfileProvider({ children }: { children: ReactNode }): ReactElement {
  const engine = useSyncEngine();
  const manager = useProfileManager();
  const playback = useContext(PlaybackContext);
  const { childId } = useProfileState();
  const memberId = resolveCurrentMemberId(useSnapshot().tables.members, engine.memberId, childId);
  const currentChildId = memberId === engine.memberId ? null : memberId;

  // The child was removed, or the guardianship has ended.
  useEffect(() => {
    if (childId !== currentChildId) manager.selectChild(null).catch(console.warn);
  }, [manager, childId, currentChildId]);

  useEffect(() => {
    const listenerId = playback?.getPlayer()?.store.getState().memberId;
    if (listenerId !== undefined && listenerId !== memberId) void playback?.stopPlayback();
  }, [playback, memberId]);

  return (
    <CurrentChildIdContext key={memberId} value={currentChildId}>
      {children}
    </CurrentChildIdContext>
  );
}
