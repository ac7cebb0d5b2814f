import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import { SLEEP_TIMER_MINUTES } from '../../domain/listening';
import { useFormatters } from '../../i18n/useFormatters';
import type { BookPlayer } from '../../playback/BookPlayer';
import type { SleepTimer } from '../../playback/types';

export function SleepTimerButton({ player }: { player: BookPlayer }): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const sheet = useSheet();
  const timer = useStore(player.store, (playback) => playback.sleepTimer);

  function selectTimer(nextTimer: SleepTimer | null): void {
    player.setSleepTimer(nextTimer);
    sheet.sheetProps.onClose();
  }

  return (
    <>
      <IconButton
        variant={timer ? 'tonal' : 'raised'}
        icon={Moon}
        label={t('audio.sleep.title')}
        onPress={() => sheet.open(true)}
      />
      {sheet.value && (
        <Sheet {...sheet.sheetProps} title={t('audio.sleep.title')}>
          <ListGroup>
            <ListRow
              title={t('audio.sleep.off')}
              isSelected={timer === null}
              onPress={() => selectTimer(null)}
            />
            {SLEEP_TIMER_MINUTES.map((minutes) => (
              <ListRow
                key={minutes}
                title={formatMinutes(minutes)}
                isSelected={timer?.mode === 'duration' && timer.minutes === minutes}
                onPress={() =>
                  selectTimer({ mode: 'duration', minutes, remainingMs: minutes * 60_000 })
                }
              />
            ))}
            <ListRow
              title={t('audio.sleep.endOfTrack')}
              isSelected={timer?.mode === 'endOfTrack'}
              onPress={() => selectTimer({ mode: 'endOfTrack' })}
            />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
