import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import { MemberAvatar } from '../family/MemberAvatar';
import { AddChildSheet } from './AddChildSheet';
import { useManagedChildren, useProfileState } from './profileHooks';
import { SetPinSheet } from './SetPinSheet';

/** A guardian's list of the child profiles. */
export function ChildrenGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const childProfiles = useManagedChildren();
  const { hasPin } = useProfileState();
  const addSheet = useSheet();
  const pinSheet = useSheet();
  const hasChildren = childProfiles.length > 0;

  function openChild(memberId: string): void {
    navigation.navigate('ChildProfile', { memberId });
  }

  return (
    <>
      <ListGroup
        caption={t('children.caption')}
        footnote={hasChildren ? undefined : t('children.footnote')}
      >
        {childProfiles.map((child) => (
          <ListRow
            key={child.id}
            leading={<MemberAvatar memberId={child.id} />}
            title={child.display_name}
            onPress={() => openChild(child.id)}
          />
        ))}
        <ListRow
          icon={UserRoundPlus}
          title={t('children.add.action')}
          onPress={() => addSheet.open(true)}
        />
        {hasChildren && (
          <ListRow
            icon={Lock}
            title={t('children.pin.row')}
            subtitle={t('children.pin.rowHint')}
            value={hasPin ? t('children.pin.on') : t('children.pin.off')}
            onPress={() => pinSheet.open(true)}
          />
        )}
      </ListGroup>
      {addSheet.value && (
        <AddChildSheet
          {...addSheet.sheetProps}
          onAdded={(childId) => addSheet.closeThen(() => openChild(childId))}
        />
      )}
      {pinSheet.value && <SetPinSheet {...pinSheet.sheetProps} />}
    </>
  );
}
