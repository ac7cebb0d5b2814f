import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useActiveMembers } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { maxFontScales } from '../../theme/typography';
import { MemberAvatar } from '../family/MemberAvatar';

interface MemberSwitcherButtonProps {
  member: Member;
  onPress: () => void;
}

export function MemberSwitcherButton({ member, onPress }: MemberSwitcherButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [firstName] = member.display_name.split(' ');
  return (
    <Touchable
      aria-label={t('growth.switcher.label', { name: member.display_name })}
      onPress={onPress}
      style={styles.button}
    >
      <MemberAvatar memberId={member.id} size={26} />
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={styles.name}
      >
        {firstName}
      </Text>
      <Icon icon={ChevronDown} size="sm" />
    </Touchable>
  );
}

interface MemberSwitcherSheetProps extends SheetControlProps {
  selectedId: string;
  onSelect: (memberId: string) => void;
}

export function MemberSwitcherSheet({
  selectedId,
  onSelect,
  ...sheetProps
}: MemberSwitcherSheetProps): ReactElement {
  const { t } = useTranslation();
  const members = useActiveMembers();
  return (
    <Sheet {...sheetProps} title={t('growth.switcher.title')}>
      <ListGroup>
        {members.map((member) => (
          <ListRow
            key={member.id}
            leading={<MemberAvatar memberId={member.id} />}
            title={member.display_name}
            isSelected={member.id === selectedId}
            onPress={() => {
              onSelect(member.id);
              sheetProps.onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  name: { maxWidth: 64 },
}));
