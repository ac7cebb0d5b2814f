import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '../components/ListGroup';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { useSheet } from '../components/useSheet';
import { DataGroups } from '../features/account/DataGroups';
import { ChildrenGroup } from '../features/children/ChildrenGroup';
import { ProfileButton } from '../features/children/ProfileButton';
import { useDeviceProfiles } from '../features/children/profileHooks';
import { ProfileSwitcher } from '../features/children/ProfileSwitcher';
import { InviteCard } from '../features/family/InviteCard';
import { MemberList } from '../features/family/MemberList';
import { DownloadsRow } from '../features/files/DownloadsRow';
import { AccountCard } from '../features/profile/AccountCard';
import { AccountGroup } from '../features/profile/AccountGroup';
import { SettingsGroup } from '../features/profile/SettingsGroup';
import { PublicItemsRow } from '../features/reviews/PublicItemsRow';
import { SyncBanner } from '../features/sync/SyncBanner';
import { useSession } from '../state/appServices';
import { useCurrentMember, useFamily, useIsChildCurrent, useSyncEngine } from '../sync/hooks';
import { createStyles } from '../theme/createStyles';
import { radii } from '../theme/tokens';

export function ProfileScreen(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const engine = useSyncEngine();
  const session = useSession();
  const family = useFamily();
  const member = useCurrentMember();
  const isChildCurrent = useIsChildCurrent();
  const canSwitch = useDeviceProfiles().length > 1;
  const switcher = useSheet();

  if (session.status !== 'signed_in') {
    return null;
  }
  return (
    <Screen
      title={t('profile.title')}
      subtitle={family?.name}
      actions={canSwitch && <ProfileButton switcher={switcher} />}
      onRefresh={() => engine.syncNow()}
    >
      <SyncBanner />
      <View style={styles.sections}>
        {member ? (
          <>
            <AccountCard
              member={member}
              subtitle={isChildCurrent ? t('children.profileLabel') : session.account.email}
            />
            {!isChildCurrent && <MemberList currentMember={member} />}
            {member.is_guardian && <ChildrenGroup />}
            <InviteCard />
          </>
        ) : (
          <>
            <Skeleton height={176} radius={radii.card} />
            <Skeleton height={132} radius={radii.group} />
          </>
        )}
        <ListGroup caption={t('profile.libraryCaption')}>
          <DownloadsRow />
          {!isChildCurrent && <PublicItemsRow />}
        </ListGroup>
        <SettingsGroup />
        {!isChildCurrent && <DataGroups />}
        <AccountGroup serverUrl={session.serverUrl} />
      </View>
      <ProfileSwitcher switcher={switcher} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  sections: { gap: spacing.xl },
}));
