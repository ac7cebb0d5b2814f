import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ReaderScope } from '../../domain/readerScope';
import { useActiveMembers } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { maxFontScales } from '../../theme/typography';
import { MemberAvatar } from '../family/MemberAvatar';

interface MemberSwitcherButtonProps {
  /** Null for the whole family. */
  member: Member | null;
  onPress: () => void;
}

export function MemberSwitcherButton({ member, onPress }: MemberSwitcherButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = member?.display_name ?? t('growth.switcher.familyShort');
  const [firstName] = name.split(' ');
  return (
    <Touchable
      aria-label={t('growth.switcher.label', { name })}
      onPress={onPress}
      style={styles.button}
    >
      {member ? (
        <MemberAvatar memberId={member.id} size={26} />
      ) : (
        <Icon icon={Users} color="accentText" />
      )}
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
  scope: ReaderScope;
  onSelect: (scope: ReaderScope) => void;
}

export function MemberSwitcherSheet({
  scope,
  onSelect,
  ...sheetProps
}: MemberSwitcherSheetProps): ReactElement {
  const { t } = useTranslation();
  const members = useActiveMembers();

  function selectScope(nextScope: ReaderScope): void {
    onSelect(nextScope);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} title={t('growth.switcher.title')}>
      <ListGroup>
        <ListRow
          icon={Users}
          title={t('growth.switcher.family')}
          isSelected={scope === null}
          onPress={() => selectScope(null)}
        />
        {members.map((member) => (
          <ListRow
            key={member.id}
            leading={<MemberAvatar memberId={member.id} />}
            title={member.display_name}
            isSelected={member.id === scope}
            onPress={() => selectScope(member.id)}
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
