import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import {
  useActiveMembers,
  useCurrentMemberId,
  useFamily,
  useIsChildCurrent,
  useSyncEngine,
  useUnsyncedWrites,
} from '../../sync/hooks';
import { SignOutSheet } from '../auth/SignOutSheet';
import { DeleteFamilyRow } from '../family/DeleteFamilyRow';
import { LeaveFamilyRow } from '../family/LeaveFamilyRow';

export function AccountGroup({ serverUrl }: { serverUrl: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useFamily();
  const engine = useSyncEngine();
  const isSignedInMember = useCurrentMemberId() === engine.memberId;
  const isChildCurrent = useIsChildCurrent();
  const isSoleAdult = useActiveMembers().filter((member) => !member.is_child).length === 1;
  const unsyncedCount = useUnsyncedWrites().length;
  const signOutSheet = useSheet();

  return (
    <>
      <ListGroup
        caption={t('profile.account.caption')}
        footnote={t('profile.account.server', { url: serverUrl })}
      >
        <ListRow
          icon={CloudUpload}
          title={t('sync.title')}
          value={unsyncedCount > 0 ? String(unsyncedCount) : undefined}
          onPress={() => navigation.navigate('UnsyncedChanges')}
        />
        {isSignedInMember && (
          <ListRow
            icon={LogOut}
            title={t('auth.signOut.action')}
            hasChevron={false}
            onPress={() => signOutSheet.open(true)}
          />
        )}
        {family &&
          !isChildCurrent &&
          (isSoleAdult ? <DeleteFamilyRow family={family} /> : <LeaveFamilyRow family={family} />)}
      </ListGroup>
      {signOutSheet.value && (
        <SignOutSheet {...signOutSheet.sheetProps} unsyncedCount={unsyncedCount} />
      )}
    </>
  );
}
