import { useTranslation } from 'react-i18next';

import { calculateRemainingSeconds } from '../../domain/listening';
import { useFormatters } from '../../i18n/useFormatters';
import { useListeningPreferences } from '../../playback/hooks';
import type { Playback } from '../../playback/types';

/** The time until the end of the playlist at the member's speed, such as "3 h 48 min left". */
export function useTimeLeftText(playback: Pick<Playback, 'tracks' | 'track' | 'seconds'>): string {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const { rate } = useListeningPreferences();
  const remainingSeconds = calculateRemainingSeconds(playback.tracks, playback) / rate;
  if (remainingSeconds === 0) return t('audio.player.noTimeLeft');
  return t('audio.player.timeLeft', { time: formatMinutes(Math.ceil(remainingSeconds / 60)) });
}
