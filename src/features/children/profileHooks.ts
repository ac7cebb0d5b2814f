import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Member } from '../../api/types';
import { listManagedChildren } from '../../domain/profiles';
import { useCurrentMemberId, useSnapshot, useSyncEngine } from '../../sync/hooks';
import type { ProfileManager, ProfileState } from './ProfileManager';

export const ProfileManagerContext = createContext<ProfileManager | null>(null);

export function useProfileManager(): ProfileManager {
  const manager = useContext(ProfileManagerContext);
  if (!manager) throw new Error('useProfileManager requires a ProfileManagerContext provider');
  return manager;
}

export function useProfileState(): ProfileState {
  return useStore(useProfileManager().store);
}

/** The child profiles that the current member may act for. Empty unless they are a guardian. */
export function useManagedChildren(): Member[] {
  const { members } = useSnapshot().tables;
  const memberId = useCurrentMemberId();
  return useMemo(() => listManagedChildren(members, memberId), [members, memberId]);
}

/** The signed-in member, then the child profiles that this device may switch to. */
export function useDeviceProfiles(): Member[] {
  const { members } = useSnapshot().tables;
  const { memberId } = useSyncEngine();
  const signedInMember = members.get(memberId);
  return signedInMember ? [signedInMember, ...listManagedChildren(members, memberId)] : [];
}
