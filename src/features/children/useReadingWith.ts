import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Member } from '../../api/types';
import { getStateId } from '../../domain/readingState';
import { useFormatters } from '../../i18n/useFormatters';
import { useWriteContext } from '../../sync/hooks';
import { useManagedChildren } from './profileHooks';

export interface ReadingWith {
  /** Empty unless the current member is a guardian with child profiles. */
  childProfiles: Member[];
  companions: Member[];
  /** "Reading with", followed by the companions' names. */
  label: string;
  toggleCompanion(childId: string): void;
}

/** The children who are credited with the current member's reader and listening time in a book. */
export function useReadingWith(bookId: string): ReadingWith {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { engine, memberId } = useWriteContext();
  const { sessionRecorder } = engine;
  const childProfiles = useManagedChildren();
  const childIds = useStore(sessionRecorder.companionStore)[getStateId(memberId, bookId)] ?? [];
  const companions = childProfiles.filter(({ id }) => childIds.includes(id));
  const names = formatList(companions.map((child) => child.display_name));

  function toggleCompanion(childId: string): void {
    const otherIds = childIds.filter((id) => id !== childId);
    const nextIds = childIds.includes(childId) ? otherIds : [...otherIds, childId];
    sessionRecorder.setCompanions(memberId, bookId, nextIds);
  }

  return {
    childProfiles,
    companions,
    label:
      companions.length > 0
        ? t('children.together.readingWithNames', { names })
        : t('children.together.readingWith'),
    toggleCompanion,
  };
}
