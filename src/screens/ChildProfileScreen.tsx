import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '../api/types';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { useSheet } from '../components/useSheet';
import { ChildDevicesGroup } from '../features/children/ChildDevicesGroup';
import { useManagedChildren } from '../features/children/profileHooks';
import { RemoveMemberSheet } from '../features/family/RemoveMemberSheet';
import { AccountCard } from '../features/profile/AccountCard';
import { SyncBanner } from '../features/sync/SyncBanner';
import type { RootScreenProps } from '../navigation/routes';
import { createStyles } from '../theme/createStyles';

export function ChildProfileScreen({
  navigation,
  route,
}: RootScreenProps<'ChildProfile'>): ReactElement {
  const { memberId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const managedChild = useManagedChildren().find(({ id }) => id === memberId);
  const removeSheet = useSheet<Member>();
  // A child who has just been removed stays on screen until the sheet has closed.
  const child = managedChild ?? removeSheet.value;

  function handleRemoveSheetClosed(): void {
    if (managedChild) removeSheet.sheetProps.onClosed?.();
    else navigation.goBack();
  }

  if (!child) {
    return (
      <Screen title={t('children.profileLabel')} titleMode="bar" onBack={navigation.goBack}>
        <EmptyState
          icon={UserRoundX}
          title={t('children.missing.title')}
          message={t('children.missing.message')}
          action={<Button variant="raised" label={t('common.close')} onPress={navigation.goBack} />}
        />
      </Screen>
    );
  }
  return (
    <Screen title={child.display_name} titleMode="bar" onBack={navigation.goBack}>
      <SyncBanner />
      <View style={styles.sections}>
        <AccountCard member={child} subtitle={t('children.profileLabel')} />
        <ListGroup>
          <ListRow
            icon={GraduationCap}
            title={t('children.schoolLog')}
            subtitle={t('children.schoolLogHint')}
            onPress={() => navigation.navigate('SchoolLog', { memberId })}
          />
        </ListGroup>
        <ChildDevicesGroup child={child} />
        <ListGroup>
          <ListRow
            isDestructive
            icon={UserRoundMinus}
            title={t('children.remove.action')}
            onPress={() => removeSheet.open(child)}
          />
        </ListGroup>
      </View>
      {removeSheet.value && (
        <RemoveMemberSheet
          {...removeSheet.sheetProps}
          member={child}
          onClosed={handleRemoveSheetClosed}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  sections: { gap: spacing.xl },
}));
