import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Family } from '../../api/types';
import { InlineAlert } from '../../components/InlineAlert';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppServices } from '../../state/appServices';
import { deleteFamily } from '../../sync/actions/familyActions';
import { useManagedChildren } from '../children/profileHooks';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';

export function DeleteFamilyRow({ family }: { family: Family }): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const { formatList } = useFormatters();
  const childNames = useManagedChildren().map((child) => child.display_name);
  const sheet = useSheet();

  return (
    <>
      <ListRow
        icon={Trash2}
        title={t('family.delete.action')}
        isDestructive
        onPress={() => sheet.open(true)}
      />
      {sheet.value && (
        <ConfirmActionSheet
          {...sheet.sheetProps}
          isDestructive
          title={t('family.delete.title', { family: family.name })}
          message={t('family.delete.message')}
          confirmLabel={t('family.delete.confirm')}
          action={() => deleteFamily(sessionManager)}
        >
          {childNames.length > 0 && (
            <InlineAlert
              tone="warning"
              message={t('family.delete.childrenWarning', { names: formatList(childNames) })}
            />
          )}
        </ConfirmActionSheet>
      )}
    </>
  );
}
