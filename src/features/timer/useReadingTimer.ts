import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ReadingTimer } from '../../domain/readingTimer';
import { useDevice, useServerUrl } from '../../state/appServices';
import { showToast } from '../../state/toastStore';
import { useCurrentMemberId } from '../../sync/hooks';
import { createMemberStorage } from '../../sync/scopedStorage';

const TIMER_KEY = 'reading-timer';

export interface ReadingTimerController {
  isLoading: boolean;
  timer: ReadingTimer | null;
  /** Persists `timer`, then shows it. Null clears it. A failure is shown as a toast. */
  saveTimer(timer: ReadingTimer | null): Promise<void>;
}

/** The current member's one timer on this device. */
export function useReadingTimer(): ReadingTimerController {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const memberId = useCurrentMemberId();
  const storage = createMemberStorage(useDevice().storage, useServerUrl(), memberId);
  const queryKey = [TIMER_KEY, memberId];
  const { data, isPending } = useQuery({ queryKey, queryFn: loadTimer, staleTime: Infinity });

  async function loadTimer(): Promise<ReadingTimer | null> {
    const text = await storage.getItem(TIMER_KEY);
    return text === null ? null : (JSON.parse(text) as ReadingTimer);
  }

  async function saveTimer(timer: ReadingTimer | null): Promise<void> {
    try {
      if (timer) await storage.setItem(TIMER_KEY, JSON.stringify(timer));
      else await storage.removeItems([TIMER_KEY]);
      queryClient.setQueryData(queryKey, timer);
    } catch (error) {
      console.warn(`saving the reading timer failed for memberId ${memberId}`, error);
      showToast({ tone: 'error', message: t('children.timer.failed') });
    }
  }

  return { isLoading: isPending, timer: data ?? null, saveTimer };
}
