import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import { Text } from '../../components/Text';
import { getPublicUrl, type ShareState } from '../../domain/sharing';
import { useDevice, useServerUrl } from '../../state/appServices';
import { showToast } from '../../state/toastStore';
import { createStyles } from '../../theme/createStyles';

/** Copy link and Share for a synced share, or else what the share is waiting for. */
export function ShareLinkActions({ share }: { share: ShareState }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard, sharing } = useDevice();
  const serverUrl = useServerUrl();

  if (share.status === 'private') return null;
  if (share.status === 'revoking') {
    return <InlineAlert tone="warning" message={t('reviews.sharing.revoking')} />;
  }
  if (share.status === 'publishing') {
    return (
      <Text variant="small" color="textSecondary">
        {t('reviews.sharing.publishing')}
      </Text>
    );
  }
  const url = getPublicUrl({ serverUrl, shareId: share.shareId });

  function copyLink(): void {
    clipboard.setText(url);
    showToast({ message: t('reviews.sharing.linkCopied') });
  }

  function shareLink(): void {
    sharing
      .shareText(url)
      .catch(() => showToast({ tone: 'error', message: t('reviews.sharing.shareFailed') }));
  }

  return (
    <View style={styles.buttons}>
      <Button
        variant="raised"
        size="small"
        icon={Link}
        label={t('reviews.sharing.copyLink')}
        onPress={copyLink}
        style={styles.button}
      />
      <Button
        variant="raised"
        size="small"
        icon={Share2}
        label={t('reviews.sharing.shareLink')}
        onPress={shareLink}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
