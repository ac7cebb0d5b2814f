import { useNavigation } from '@react-navigation/native';

import { usePlaybackService } from '../../playback/hooks';
import { useCurrentMemberId } from '../../sync/hooks';

/** Returns a function that starts playback for the current member and shows the player. */
export function useOpenPlayer(): (bookId: string, trackId?: string) => void {
  const navigation = useNavigation();
  const playbackService = usePlaybackService();
  const memberId = useCurrentMemberId();

  return (bookId, trackId) => {
    playbackService.playBook({ memberId, bookId, trackId });
    navigation.navigate('AudioPlayer', { bookId });
  };
}
