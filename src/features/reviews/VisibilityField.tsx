import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../components/InlineAlert';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import type { BookItem } from '../../domain/bookItems';
import { useCurrentMemberId } from '../../sync/hooks';
import { useCanPublish, useShareState } from './shareHooks';
import { ShareLinkActions } from './ShareLinkActions';

interface VisibilityFieldProps {
  /** Undefined until the item is saved. */
  item: BookItem | undefined;
  isPublic: boolean;
  onChange: (isPublic: boolean) => void;
}

/** A member who may not publish gets the switch only to end an existing share. */
export function VisibilityField({
  item,
  isPublic,
  onChange,
}: VisibilityFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const share = useShareState(item);
  const canPublish = useCanPublish(useCurrentMemberId());
  const isSavedAsPublic = Boolean(item?.share_id);

  if (!canPublish && !isSavedAsPublic) return null;
  return (
    <>
      <ListGroup caption={t('reviews.sharing.caption')} footnote={t('reviews.sharing.disclosure')}>
        <SwitchRow
          icon={isPublic ? Globe : Lock}
          title={t('reviews.sharing.public')}
          subtitle={t(isPublic ? 'reviews.sharing.publicHint' : 'reviews.sharing.familyHint')}
          value={isPublic}
          onChange={onChange}
        />
      </ListGroup>
      {isPublic === isSavedAsPublic ? (
        <ShareLinkActions share={share} />
      ) : (
        <InlineAlert
          tone="info"
          message={t(
            isPublic ? 'reviews.sharing.linkAfterSave' : 'reviews.sharing.revokeAfterSave',
          )}
        />
      )}
    </>
  );
}
