import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { InterestTag } from '../../domain/growthFigures';
import { createStyles } from '../../theme/createStyles';
import { maxFontScales, type TextVariant } from '../../theme/typography';
import { ChartCard } from './ChartCard';

function getTagVariant(memberCount: number): TextVariant {
  if (memberCount >= 3) return 'detailTitle';
  return memberCount === 2 ? 'barTitle' : 'label';
}

interface InterestCloudProps {
  tags: InterestTag[];
  /** Offered while there are no tags. */
  onAdd?: () => void;
}

export function InterestCloud({ tags, onAdd }: InterestCloudProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  if (tags.length === 0) {
    return (
      <ChartCard title={t('growth.interests.title')}>
        <Text color="textSecondary">{t('growth.interests.empty')}</Text>
        {onAdd && <Button variant="raised" label={t('growth.interests.action')} onPress={onAdd} />}
      </ChartCard>
    );
  }
  return (
    <ChartCard title={t('growth.interests.title')}>
      <View style={styles.cloud}>
        {tags.map(({ tag, memberCount }) => (
          <View
            key={tag}
            accessible
            aria-label={t('growth.interests.tag', { tag, count: memberCount })}
            style={[styles.tag, memberCount > 1 && styles.sharedTag]}
          >
            <Text variant={getTagVariant(memberCount)} maxFontSizeMultiplier={maxFontScales.title}>
              {tag}
            </Text>
          </View>
        ))}
      </View>
      {tags.some(({ memberCount }) => memberCount > 1) && (
        <Text variant="small" color="textSecondary" isCentered>
          {t('growth.interests.note')}
        </Text>
      )}
    </ChartCard>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  cloud: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
  sharedTag: { paddingHorizontal: spacing.lg, backgroundColor: colors.accentTonal },
}));
