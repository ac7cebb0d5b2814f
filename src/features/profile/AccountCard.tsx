import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useCurrentMemberId, useUnsyncedWriteLookup } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { AvatarButton } from '../files/AvatarButton';
import { FailedUploadAlert } from '../files/FailedUploadAlert';
import { FailedWriteActions } from '../sync/FailedWriteActions';
import { WriteStatusPill } from '../sync/WriteStatusPill';
import { EditInterestsSheet } from './EditInterestsSheet';
import { EditNameSheet } from './EditNameSheet';
import { InterestTags } from './InterestTags';

interface AccountCardProps {
  member: Member;
  subtitle: string;
}

export function AccountCard({ member, subtitle }: AccountCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const findUnsyncedWrite = useUnsyncedWriteLookup();
  const nameSheet = useSheet<Member>();
  const interestsSheet = useSheet<Member>();
  const unsyncedWrite = findUnsyncedWrite('members', member.id);
  const isOwn = member.id === useCurrentMemberId();
  const hasInterests = member.interests.length > 0;

  return (
    <Card>
      <View style={styles.row}>
        <AvatarButton memberId={member.id} />
        <View style={styles.identity}>
          <Text variant="barTitle">{member.display_name}</Text>
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
          <View style={styles.row}>
            <WriteStatusPill write={unsyncedWrite} />
          </View>
        </View>
        <IconButton
          icon={Pencil}
          label={t('profile.name.edit')}
          onPress={() => nameSheet.open(member)}
        />
      </View>
      <FailedWriteActions write={unsyncedWrite} />
      <FailedUploadAlert ownerId={member.id} />
      <View style={styles.interests}>
        <View style={styles.row}>
          <Text role="heading" variant="caption" color="textSecondary" style={styles.caption}>
            {t('profile.interests.title')}
          </Text>
          <Button
            variant="link"
            size="small"
            icon={hasInterests ? undefined : Plus}
            label={hasInterests ? t('common.edit') : t('common.add')}
            aria-label={hasInterests ? t('profile.interests.edit') : t('profile.interests.add')}
            onPress={() => interestsSheet.open(member)}
          />
        </View>
        {hasInterests ? (
          <InterestTags interests={member.interests} />
        ) : (
          <Text variant="small" color="textSecondary">
            {isOwn
              ? t('profile.interests.empty')
              : t('children.interestsEmpty', { name: member.display_name })}
          </Text>
        )}
      </View>
      {nameSheet.value && <EditNameSheet {...nameSheet.sheetProps} member={nameSheet.value} />}
      {interestsSheet.value && (
        <EditInterestsSheet {...interestsSheet.sheetProps} member={interestsSheet.value} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1, gap: spacing.xxs },
  interests: { marginTop: spacing.xs, borderTopWidth: sizes.border, borderTopColor: colors.border },
  caption: { flex: 1 },
}));
