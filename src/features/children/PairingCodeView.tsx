import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { CodeCells } from '../../components/CodeCells';
import { Text } from '../../components/Text';
import { formatDuration } from '../../domain/tracks';
import { createStyles } from '../../theme/createStyles';
import { useNow } from '../timer/useNow';

/** A pairing code, and the time until it expires. */
export function PairingCodeView({ pairing }: { pairing: Schemas['PairingCode'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingMs = Date.parse(pairing.expires_at) - useNow().getTime();
  const isExpired = remainingMs <= 0;
  const { code } = pairing;

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t('children.pairing.codeLabel', { code: [...code].join(' ') })}
        testID="pairing-code"
        style={isExpired && styles.expired}
      >
        <CodeCells code={code} cellCount={code.length} />
      </View>
      <Text isCentered variant="mono" color={isExpired ? 'warning' : 'textSecondary'}>
        {isExpired
          ? t('children.pairing.expired')
          : t('children.pairing.expiresIn', { time: formatDuration(remainingMs / 1000) })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ opacities, spacing }) => ({
  container: { gap: spacing.md },
  expired: { opacity: opacities.disabled },
}));
