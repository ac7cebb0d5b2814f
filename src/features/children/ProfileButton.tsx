import { useNavigation } from '@react-navigation/native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { SheetController } from '../../components/useSheet';
import { useCurrentMemberId } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { sizes } from '../../theme/tokens';
import { MemberAvatar } from '../family/MemberAvatar';
import { useDeviceProfiles } from './profileHooks';

/** The header avatar. It opens `switcher`, or Profile when there is nobody to switch to. */
export function ProfileButton({ switcher }: { switcher: SheetController<true> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const memberId = useCurrentMemberId();
  const canSwitch = useDeviceProfiles().length > 1;

  function openProfile(): void {
    navigation.navigate('Tabs', { screen: 'Profile' });
  }

  return (
    <Touchable
      aria-label={canSwitch ? t('children.switcher.action') : t('books.shelf.openProfile')}
      onPress={canSwitch ? () => switcher.open(true) : openProfile}
    >
      <MemberAvatar memberId={memberId} size={sizes.touchTarget} />
      {canSwitch && (
        <View style={styles.badge}>
          <Icon icon={ChevronsUpDown} size="xs" color="text" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
