import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../device/types';
import type { AudioPosition } from '../domain/listening';

const MAX_SEEN_TRACK_COUNT = 500;

export interface MemberPreferences {
  rate: number;
  /** The narrations that the member has played or dismissed. */
  seenTrackIds: readonly string[];
  /** By book id: the audiobook position that a narration has replaced in the reading state. */
  audiobookPositions: Readonly<Record<string, AudioPosition | undefined>>;
}

type PreferencesByMember = Record<string, MemberPreferences | undefined>;

const DEFAULT_PREFERENCES: MemberPreferences = {
  rate: 1,
  seenTrackIds: [],
  audiobookPositions: {},
};

/** What this device remembers about each member's listening. It does not sync. */
export class ListeningPreferences {
  readonly store: StoreApi<PreferencesByMember>;

  constructor(storage: KeyValueStorage) {
    this.store = createStore<PreferencesByMember>()(
      persist(() => ({}), {
        name: 'listening',
        storage: createJSONStorage(() => ({
          getItem: (key) => storage.getItem(key),
          setItem: (key, value) => storage.setItem(key, value).catch(console.warn),
          removeItem: (key) => storage.removeItems([key]),
        })),
      }),
    );
  }

  getPreferences(memberId: string): MemberPreferences {
    return this.store.getState()[memberId] ?? DEFAULT_PREFERENCES;
  }

  setRate(memberId: string, rate: number): void {
    this.updatePreferences(memberId, { rate });
  }

  markTrackSeen(memberId: string, trackId: string): void {
    const { seenTrackIds } = this.getPreferences(memberId);
    if (seenTrackIds.includes(trackId)) return;
    this.updatePreferences(memberId, {
      seenTrackIds: [...seenTrackIds, trackId].slice(-MAX_SEEN_TRACK_COUNT),
    });
  }

  setAudiobookPosition(memberId: string, bookId: string, position?: AudioPosition): void {
    const { audiobookPositions } = this.getPreferences(memberId);
    if (audiobookPositions[bookId] === position) return;
    this.updatePreferences(memberId, {
      audiobookPositions: { ...audiobookPositions, [bookId]: position },
    });
  }

  private updatePreferences(memberId: string, changes: Partial<MemberPreferences>): void {
    this.store.setState({ [memberId]: { ...this.getPreferences(memberId), ...changes } });
  }
}
