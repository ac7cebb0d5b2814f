import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { getItemKind, getItemTimestamp, isReview, type BookItem } from '../../domain/bookItems';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrentMemberId, useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { MemberAvatar } from '../family/MemberAvatar';
import { FailedWriteActions } from '../sync/FailedWriteActions';
import { ItemContent } from './ItemContent';
import { ItemMarkers } from './ItemMarkers';
import { OpenInBookButton } from './OpenInBookButton';
import { useCanPublish, useShareState } from './shareHooks';
import { ShareLinkActions } from './ShareLinkActions';
import { useItemWrite } from './useItemWrite';

interface ItemCardProps {
  item: BookItem;
  today: string;
  onOpenMenu: (item: BookItem) => void;
}

/** One review or excerpt on Book Detail. */
export function ItemCard({ item, today, onOpenMenu }: ItemCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeDate } = useFormatters();
  const author = useSnapshot().tables.members.get(item.member_id);
  const isOwn = item.member_id === useCurrentMemberId();
  const canPublish = useCanPublish(item.member_id);
  const hasOptions = isOwn || canPublish;
  const share = useShareState(item);
  const write = useItemWrite(item, share);
  const kind = getItemKind(item);

  return (
    <Card testID={`${kind}-card`} style={styles.card}>
      <View style={styles.header}>
        <MemberAvatar memberId={item.member_id} />
        <View accessible style={styles.attribution}>
          <Text variant="cardTitle" numberOfLines={2}>
            {isOwn ? t('common.you') : author?.display_name}
          </Text>
          <ItemMarkers
            date={formatRelativeDate(getItemTimestamp(item), today)}
            share={share}
            write={write}
          />
        </View>
        {hasOptions && (
          <View style={styles.menuButton}>
            <IconButton
              variant="plain"
              icon={Ellipsis}
              label={t(`reviews.${kind}.options`)}
              onPress={() => onOpenMenu(item)}
            />
          </View>
        )}
      </View>
      <ItemContent item={item} />
      {!isReview(item) && <OpenInBookButton excerpt={item} />}
      {hasOptions && <ShareLinkActions share={share} />}
      <FailedWriteActions write={write} />
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { marginBottom: spacing.md, borderRadius: radii.group },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  attribution: { flex: 1, gap: spacing.xxs },
  menuButton: { margin: -spacing.sm },
}));
