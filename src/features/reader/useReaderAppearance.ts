import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  clampReaderSettings,
  parseReaderSettings,
  type ReaderSettings,
  type ReaderThemeName,
} from '../../domain/readerSettings';
import { useDevice } from '../../state/appServices';
import { useCurrentMemberId } from '../../sync/hooks';
import { readerThemes, resolveReaderThemeName, type ReaderTheme } from '../../theme/readerThemes';
import { useTheme } from '../../theme/ThemeProvider';
import { useSaveFailureToast } from './useSaveFailureToast';

export type ChangeSettings = (changes: Partial<ReaderSettings>) => void;

export interface ReaderAppearance {
  settings: ReaderSettings;
  changeSettings: ChangeSettings;
  themeName: ReaderThemeName;
  theme: ReaderTheme;
}

/** The current member's settings on this device, or null until they have been read. */
export function useReaderAppearance(): ReaderAppearance | null {
  const { storage } = useDevice();
  const { scheme } = useTheme();
  const queryClient = useQueryClient();
  const showSaveFailure = useSaveFailureToast();
  const storageKey = `v1/reader-settings/${useCurrentMemberId()}`;
  const queryKey = ['readerSettings', storageKey];
  const { data: settings } = useQuery({
    queryKey,
    queryFn: async () => parseReaderSettings(await storage.getItem(storageKey).catch(() => null)),
    staleTime: Infinity,
  });

  function changeSettings(changes: Partial<ReaderSettings>): void {
    const current = queryClient.getQueryData<ReaderSettings>(queryKey);
    const next = clampReaderSettings({ ...current, ...changes });
    queryClient.setQueryData(queryKey, next);
    storage.setItem(storageKey, JSON.stringify(next)).catch(showSaveFailure);
  }

  if (!settings) return null;
  const themeName = resolveReaderThemeName(settings.theme, scheme);
  return { settings, changeSettings, themeName, theme: readerThemes[themeName] };
}
