import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { EntryChoices } from './EntryChoices';
import type { Lookup } from './useLookup';

export function LookupSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ListGroup>
      <View accessible aria-busy aria-label={t('common.loading')} style={styles.skeleton}>
        <Skeleton width="40%" height={22} />
        <Skeleton width="85%" height={14} />
      </View>
    </ListGroup>
  );
}

/** Every state of a lookup, for the Lookup sheet and for a typed word. */
export function LookupResult({ lookup }: { lookup: Lookup }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, matches, match } = lookup;
  if (status === 'loading') return <LookupSkeleton />;

  return (
    <View style={styles.result}>
      {lookup.isAlreadySaved && (
        <View style={styles.savedNote}>
          <Icon icon={BookmarkCheck} size="sm" color="success" />
          <Text variant="label" color="success" style={styles.savedText}>
            {t('words.lookup.alreadySaved')}
          </Text>
        </View>
      )}
      {matches.length > 1 && (
        <View role="radiogroup" aria-label={t('words.lookup.matches')} style={styles.matches}>
          {matches.map(({ entry }) => (
            <Chip
              key={entry.headword}
              role="radio"
              label={entry.headword}
              isSelected={entry === match?.entry}
              onPress={() => lookup.selectMatch(entry.headword)}
            />
          ))}
        </View>
      )}
      {match && (
        <EntryChoices
          key={match.entry.headword}
          entry={match.entry}
          choiceIndex={lookup.choiceIndex}
          onChoose={(index) => lookup.selectChoice(index)}
        />
      )}
      {status === 'noEntry' && (
        <ListGroup>
          <ListRow
            icon={SearchX}
            title={t('words.noDefinition')}
            subtitle={t('words.lookup.noEntryMessage')}
          />
        </ListGroup>
      )}
      {status === 'offline' && (
        <ListGroup>
          <ListRow
            leading={<Icon icon={CloudOff} size="xl" color="warning" />}
            title={t('words.lookup.offline')}
            subtitle={t('words.lookup.offlineMessage')}
          />
        </ListGroup>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  result: { gap: spacing.sm },
  skeleton: { gap: spacing.sm, padding: 14 },
  savedNote: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  savedText: { flex: 1 },
  matches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
