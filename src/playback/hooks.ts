import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useCurrentMemberId } from '../sync/hooks';
import type { BookPlayer } from './BookPlayer';
import type { MemberPreferences } from './ListeningPreferences';
import type { PlaybackService } from './PlaybackService';

export const PlaybackContext = createContext<PlaybackService | null>(null);

export function usePlaybackService(): PlaybackService {
  const service = useContext(PlaybackContext);
  if (!service) throw new Error('usePlaybackService requires a PlaybackContext provider');
  return service;
}

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** The open player, whose `store` holds its state. Null while nobody is signed in. */
export function useBookPlayer(): BookPlayer | null {
  const service = useContext(PlaybackContext);
  return useSyncExternalStore(
    service?.store.subscribe ?? subscribeToNothing,
    () => service?.getPlayer() ?? null,
  );
}

export function useListeningPreferences(): MemberPreferences {
  const { preferences } = usePlaybackService();
  const memberId = useCurrentMemberId();
  return useStore(preferences.store, () => preferences.getPreferences(memberId));
}
