import { useTranslation } from 'react-i18next';

import type { AudioTrack } from '../../api/types';
import { useSnapshot } from '../../sync/hooks';

/** Returns a look-up from a narration to the name of the member who added it. */
export function useNarratorName(): (track: AudioTrack) => string {
  const { t } = useTranslation();
  const { members } = useSnapshot().tables;
  // The `display_name` of a deleted account is empty.
  return (track) => members.get(track.added_by_id)?.display_name || t('audio.player.formerMember');
}
