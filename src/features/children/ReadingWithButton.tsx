import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { iconSizes } from '../../theme/tokens';
import { MemberAvatar } from '../family/MemberAvatar';
import { useReadingWith } from './useReadingWith';

const MAX_AVATAR_COUNT = 3;

interface ReadingWithButtonProps {
  bookId: string;
  /** A reader theme's text colour. Without one, the button is raised like an `IconButton`. */
  color?: string;
  onPress: () => void;
}

/** Shows the companions' avatars. Renders nothing for a member without child profiles. */
export function ReadingWithButton({
  bookId,
  color,
  onPress,
}: ReadingWithButtonProps): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { childProfiles, companions, label } = useReadingWith(bookId);

  if (childProfiles.length === 0) return null;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, color === undefined && styles.raised]}
    >
      {companions.length === 0 && (
        <UsersRound
          aria-hidden
          size={iconSizes.lg}
          color={color ?? colors.text}
          strokeWidth={1.9}
        />
      )}
      {companions.slice(0, MAX_AVATAR_COUNT).map(({ id }, index) => (
        <View key={id} style={index > 0 && styles.overlapping}>
          <MemberAvatar memberId={id} size={24} />
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  overlapping: { marginLeft: -6 },
}));
