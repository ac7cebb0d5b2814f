import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { ShareState } from '../../domain/sharing';
import type { QueuedWrite } from '../../sync/queuedWrite';
import { createStyles } from '../../theme/createStyles';
import { WriteStatusPill } from '../sync/WriteStatusPill';

interface ItemMarkersProps {
  /** Formatted for display. */
  date: string;
  share: ShareState;
  write: QueuedWrite | undefined;
}

/** An item's date with its public, pending and failed pills, which wrap on a narrow screen. */
export function ItemMarkers({ date, share, write }: ItemMarkersProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.markers}>
      <Text variant="mono" color="textSecondary" style={styles.date}>
        {date}
      </Text>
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
  markers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  date: { marginRight: spacing.xs },
}));
