import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAppServices, usePreferences } from '../../state/appServices';
import type { Preferences } from '../../state/preferencesStore';
import { showToast } from '../../state/toastStore';
import { OptionRow } from './OptionRow';

export function SettingsGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preferencesStore } = useAppServices();
  const preferences = usePreferences();

  async function savePreferences(changes: Partial<Preferences>): Promise<void> {
    try {
      await preferencesStore.setState(changes);
    } catch {
      showToast({ message: t('profile.settings.saveFailed'), tone: 'error' });
    }
  }

  return (
    <ListGroup caption={t('profile.settings.caption')}>
      <OptionRow
        icon={SunMoon}
        title={t('profile.settings.appearance')}
        options={[
          { value: 'system', label: t('profile.settings.system') },
          { value: 'light', label: t('profile.settings.light') },
          { value: 'dark', label: t('profile.settings.dark') },
        ]}
        value={preferences.appearance}
        onChange={(appearance) => void savePreferences({ appearance })}
      />
      <OptionRow
        icon={Languages}
        title={t('profile.settings.language')}
        // Each language is named in itself, so that its readers can find it.
        options={[
          { value: 'system', label: t('profile.settings.system') },
          { value: 'en', label: 'English' },
          { value: 'zh', label: '简体中文' },
        ]}
        value={preferences.language}
        onChange={(language) => void savePreferences({ language })}
      />
      <ListRow
        icon={Info}
        title={t('words.about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </ListGroup>
  );
}
