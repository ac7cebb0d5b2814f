import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '../../components/Pill';
import type { ShareState } from '../../domain/sharing';
import type { QueuedWrite } from '../../sync/queuedWrite';
import { createStyles } from '../../theme/createStyles';
import { WriteStatusPill } from '../sync/WriteStatusPill';

interface ItemMarkersProps {
  share: ShareState;
  write: QueuedWrite | undefined;
}

/** The public, pending and failed pills of a review or an excerpt. */
export function ItemMarkers({ share, write }: ItemMarkersProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.markers}>
      {share.status === 'revoking' && (
        <Pill label={t('reviews.sharing.stillPublic')} color="warning" />
      )}
      {(share.status === 'public' || share.status === 'publishing') && (
        <Pill label={t('reviews.sharing.public')} color="accentText" />
      )}
      <WriteStatusPill write={write} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  markers: { alignItems: 'flex-end', gap: spacing.xs },
}));
