import { createInstance } from 'i18next';

import { resources } from './resources';
import type { Language } from './types';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

/** Keys start with their area, as in `t('common.cancel')`. */
export const i18n = createInstance({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

void i18n.init();

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: string[]): Language {
  for (const languageTag of languageTags) {
    const [primaryTag] = languageTag.toLowerCase().split('-');
    if (primaryTag === 'en' || primaryTag === 'zh') {
      return primaryTag;
    }
  }
  return 'en';
}
