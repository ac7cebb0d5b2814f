import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CodeCells } from '../../components/CodeCells';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useFormatters } from '../../i18n/useFormatters';
import { useDevice } from '../../state/appServices';
import { showToast } from '../../state/toastStore';
import { renewInviteCode } from '../../sync/actions/familyActions';
import { useFamily, useIsChildCurrent, useSyncEngine } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';

/** Renders only in the profile of the owner, who alone receives the code. */
export function InviteCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { clipboard, clock } = useDevice();
  const engine = useSyncEngine();
  const family = useFamily();
  const isChildCurrent = useIsChildCurrent();
  const renewSheet = useSheet();

  if (isChildCurrent || !family?.invite_code || !family.invite_expires_at) {
    return null;
  }
  const code = family.invite_code;
  const isExpired = Date.parse(family.invite_expires_at) <= clock.getNow().getTime();

  function copyCode(): void {
    clipboard.setText(code);
    showToast({ message: t('family.invite.copied') });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" variant="cardTitle" style={styles.rowText}>
          {t('family.invite.title')}
        </Text>
        <Button
          variant="link"
          size="small"
          icon={Copy}
          label={t('family.invite.copy')}
          isDisabled={isExpired}
          onPress={copyCode}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('family.invite.codeLabel', { code: [...code].join(' ') })}
        testID="invite-code"
        style={isExpired && styles.expired}
      >
        <CodeCells code={code} cellCount={code.length} />
      </View>
      <View style={styles.row}>
        <Text variant="mono" color={isExpired ? 'warning' : 'textSecondary'} style={styles.rowText}>
          {isExpired
            ? t('family.invite.expired')
            : t('family.invite.expires', {
                date: formatDate(family.invite_expires_at, 'monthAndDay'),
              })}
        </Text>
        <Button
          variant="link"
          size="small"
          icon={RefreshCw}
          label={t('family.invite.renew')}
          onPress={() => renewSheet.open(true)}
        />
      </View>
      {renewSheet.value && (
        <ConfirmActionSheet
          {...renewSheet.sheetProps}
          title={t('family.invite.renewTitle')}
          message={t('family.invite.renewMessage')}
          confirmLabel={t('family.invite.renew')}
          successMessage={t('family.invite.renewed')}
          action={() => renewInviteCode(engine)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ opacities, spacing }) => ({
  card: { gap: spacing.xxs, paddingVertical: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  rowText: { flexGrow: 1, flexShrink: 1 },
  expired: { opacity: opacities.disabled },
}));
