import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSheet } from '../../components/useSheet';
import { PLAYBACK_RATES } from '../../domain/listening';
import type { BookPlayer } from '../../playback/BookPlayer';
import { useListeningPreferences } from '../../playback/hooks';
import { createStyles } from '../../theme/createStyles';

export function SpeedButton({ player }: { player: BookPlayer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet();
  const { rate } = useListeningPreferences();

  function selectRate(nextRate: number): void {
    player.setRate(nextRate);
    sheet.sheetProps.onClose();
  }

  return (
    <>
      <Touchable
        aria-label={t('audio.speed.label', { rate })}
        onPress={() => sheet.open(true)}
        style={[styles.button, rate !== 1 && styles.changed]}
      >
        <Text variant="label" color={rate === 1 ? 'text' : 'accentText'} allowFontScaling={false}>
          {t('audio.speed.value', { rate })}
        </Text>
      </Touchable>
      {sheet.value && (
        <Sheet {...sheet.sheetProps} title={t('audio.speed.title')}>
          <ListGroup>
            {PLAYBACK_RATES.map((option) => (
              <ListRow
                key={option}
                title={t('audio.speed.value', { rate: option })}
                value={option === 1 ? t('audio.speed.normal') : undefined}
                isSelected={option === rate}
                onPress={() => selectRate(option)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  changed: { borderColor: colors.accentTonal, backgroundColor: colors.accentTonal },
}));
