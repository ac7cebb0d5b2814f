import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { getServerHost, type PublicLink } from '../domain/sharing';
import { PublicShareContent } from '../features/reviews/PublicShareContent';

interface PublicShareScreenProps {
  /** Null for a link that failed validation. */
  link: PublicLink | null;
  onClose: () => void;
}

/** Needs no session. The host stays in view, because a link can name any server. */
export function PublicShareScreen({ link, onClose }: PublicShareScreenProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      {link && (
        <Text variant="mono" color="textSecondary" isCentered>
          {t('reviews.publicShare.source', { host: getServerHost(link.serverUrl) })}
        </Text>
      )}
      <Button variant="raised" label={t('common.close')} onPress={onClose} />
    </>
  );

  return (
    <Screen title={t('reviews.publicShare.title')} titleMode="bar" footer={footer} onBack={onClose}>
      {link ? (
        <PublicShareContent link={link} />
      ) : (
        <EmptyState
          icon={Link2Off}
          title={t('reviews.publicShare.invalidTitle')}
          message={t('reviews.publicShare.invalidMessage')}
        />
      )}
    </Screen>
  );
}
