import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useSheet } from '../../components/useSheet';
import { useWriteContext } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { useImageId, useTransfers } from '../../transfers/hooks';
import { MemberAvatar } from '../family/MemberAvatar';
import { PhotoSheet } from './PhotoSheet';
import { removeImage } from './removeImage';

/** A member's avatar, which opens the choices for changing its photo. */
export function AvatarButton({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = useWriteContext();
  const transfers = useTransfers();
  const sheet = useSheet();
  const hasPhoto = useImageId('avatar', memberId) !== undefined;
  const image = { kind: 'avatar', ownerId: memberId } as const;

  return (
    <>
      <Touchable aria-label={t('files.photo.changeAvatar')} onPress={() => sheet.open(true)}>
        <MemberAvatar memberId={memberId} size={56} />
        <View style={styles.badge}>
          <Icon icon={Camera} size="xs" color="onAccent" />
        </View>
      </Touchable>
      {sheet.value && (
        <PhotoSheet
          {...sheet.sheetProps}
          title={t('files.kinds.avatar')}
          onPick={(file) => transfers.enqueueUpload({ ...image, memberId, file })}
          onRemove={hasPhoto ? () => removeImage(context, transfers, image) : undefined}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
