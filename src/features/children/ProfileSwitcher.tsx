import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Member } from '../../api/types';
import { Sheet } from '../../components/Sheet';
import { useSheet, type SheetController } from '../../components/useSheet';
import { showToast } from '../../state/toastStore';
import { useCurrentMemberId, useSyncEngine } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { SignOutSheet } from '../auth/SignOutSheet';
import { EnterPinSheet } from './EnterPinSheet';
import { useDeviceProfiles, useProfileManager, useProfileState } from './profileHooks';
import { ProfileTile } from './ProfileTile';

/** The choice of a profile, and the PIN that the switch back to the guardian may need. */
export function ProfileSwitcher({ switcher }: { switcher: SheetController<true> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const engine = useSyncEngine();
  const manager = useProfileManager();
  const { hasPin } = useProfileState();
  const profiles = useDeviceProfiles();
  const currentMemberId = useCurrentMemberId();
  const pinSheet = useSheet<Member>();
  const signOutSheet = useSheet();
  const guardian = pinSheet.value;
  // Signing out concerns every profile's writes, and `useUnsyncedWrites` has only the child's.
  const unsyncedCount = useStore(
    engine.queue.store,
    ({ writes }) => writes.filter(({ status }) => status !== 'sent').length,
  );

  function isPinRequired(member: Member): boolean {
    return hasPin && !member.is_child && member.id !== currentMemberId;
  }

  function switchProfile(member: Member): void {
    manager.selectChild(member.is_child ? member.id : null).then(
      () => showToast({ message: t('children.switcher.done', { name: member.display_name }) }),
      () => showToast({ tone: 'error', message: t('children.switcher.failed') }),
    );
  }

  function selectProfile(member: Member): void {
    if (member.id === currentMemberId) switcher.sheetProps.onClose();
    else if (isPinRequired(member)) switcher.closeThen(() => pinSheet.open(member));
    else switcher.closeThen(() => switchProfile(member));
  }

  return (
    <>
      {switcher.value && (
        <Sheet {...switcher.sheetProps} title={t('children.switcher.title')}>
          <View role="radiogroup" style={styles.tiles}>
            {profiles.map((member) => (
              <ProfileTile
                key={member.id}
                member={member}
                role="radio"
                isSelected={member.id === currentMemberId}
                badgeIcon={isPinRequired(member) ? Lock : undefined}
                onPress={() => selectProfile(member)}
              />
            ))}
          </View>
        </Sheet>
      )}
      {guardian && (
        <EnterPinSheet
          {...pinSheet.sheetProps}
          guardian={guardian}
          onVerified={() => pinSheet.closeThen(() => switchProfile(guardian))}
          onForgot={() => pinSheet.closeThen(() => signOutSheet.open(true))}
        />
      )}
      {signOutSheet.value && (
        <SignOutSheet {...signOutSheet.sheetProps} unsyncedCount={unsyncedCount} />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
