import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Member } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { MemberAvatar } from '../family/MemberAvatar';

interface ProfileTileProps {
  member: Member;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Shown while the tile is not selected. */
  badgeIcon?: LucideIcon;
  onPress: () => void;
}

/** A large avatar with a name, so that a child who cannot read yet finds their own. */
export function ProfileTile({
  member,
  role,
  isSelected,
  badgeIcon,
  onPress,
}: ProfileTileProps): ReactElement {
  const styles = useStyles();
  const icon = isSelected ? Check : badgeIcon;

  return (
    <Touchable
      role={role}
      aria-label={member.display_name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <MemberAvatar memberId={member.id} size={68} />
        {icon && (
          <View style={[styles.badge, isSelected && styles.selectedBadge]}>
            <Icon icon={icon} size="xs" color={isSelected ? 'onAccent' : 'text'} />
          </View>
        )}
      </View>
      <Text variant="rowTitle" isCentered numberOfLines={2} style={styles.name}>
        {member.display_name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    width: '33%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  ring: { padding: 3, borderRadius: radii.round, borderWidth: 2, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.accent },
  badge: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.track,
  },
  selectedBadge: { backgroundColor: colors.accent },
  name: { maxWidth: '100%' },
}));
