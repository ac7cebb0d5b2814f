import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { InlineAlert } from '../../components/InlineAlert';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';

const ENTRY_KEYS = [
  'log_count',
  'review_count',
  'excerpt_count',
  'word_count',
  'share_count',
] as const;
const FAMILY_KEYS = ['book_count', 'file_count', 'child_count'] as const;

type CountKey = (typeof ENTRY_KEYS)[number] | (typeof FAMILY_KEYS)[number];

interface CountGroupProps<Key extends CountKey> {
  caption: string;
  keys: readonly Key[];
  counts: Record<Key, number>;
}

/** One row for each count above zero. */
function CountGroup<Key extends CountKey>({
  caption,
  keys,
  counts,
}: CountGroupProps<Key>): ReactElement | null {
  const { t } = useTranslation();
  const rows: { key: CountKey; count: number }[] = keys
    .map((key) => ({ key, count: counts[key] }))
    .filter(({ count }) => count > 0);

  if (rows.length === 0) {
    return null;
  }
  return (
    <ListGroup caption={caption}>
      {rows.map(({ key, count }) => (
        <ListRow key={key} title={t(`account.deletion.counts.${key}`)} value={String(count)} />
      ))}
    </ListGroup>
  );
}

export function DeletionSummary({
  summary,
}: {
  summary: Schemas['DeletionSummary'];
}): ReactElement {
  const { t } = useTranslation();
  const family = summary.deleted_family;

  return (
    <>
      {family && (
        <>
          <InlineAlert message={t('account.deletion.familyWarning', { family: family.name })} />
          <CountGroup
            caption={t('account.deletion.familyCaption')}
            keys={FAMILY_KEYS}
            counts={family}
          />
        </>
      )}
      <CountGroup
        caption={t('account.deletion.entriesCaption')}
        keys={ENTRY_KEYS}
        counts={summary}
      />
      {!family && (
        <Text variant="small" color="textSecondary">
          {t('account.deletion.booksStay')}
        </Text>
      )}
    </>
  );
}
