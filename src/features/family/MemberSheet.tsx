import Crown from 'lucide-react-native/icons/crown';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { InterestTags } from '../profile/InterestTags';

interface MemberSheetProps extends SheetControlProps {
  member: Member;
  canManage: boolean;
  onChangeGuardian: () => void;
  onTransfer: () => void;
  onRemove: () => void;
}

export function MemberSheet({
  member,
  canManage,
  onChangeGuardian,
  onTransfer,
  onRemove,
  ...sheetProps
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Sheet
      {...sheetProps}
      title={member.display_name}
      subtitle={t('family.members.joined', { date: formatDate(member.joined_at) })}
    >
      {member.interests.length > 0 ? (
        <InterestTags interests={member.interests} />
      ) : (
        <Text color="textSecondary">{t('family.members.noInterests')}</Text>
      )}
      {canManage && (
        <ListGroup>
          <ListRow
            icon={ShieldCheck}
            title={t(`family.guardian.${member.is_guardian ? 'dismiss' : 'appoint'}.action`)}
            onPress={onChangeGuardian}
          />
          <ListRow icon={Crown} title={t('family.transfer.action')} onPress={onTransfer} />
          <ListRow
            icon={UserRoundMinus}
            title={t('family.remove.action')}
            isDestructive
            onPress={onRemove}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
