import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../components/Button';
import { useFormatters } from '../../i18n/useFormatters';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { CatalogRow } from './CatalogRow';
import type { Scan, ScanSession, ScanState } from './useScanSession';

const STATUS_COLORS: Record<ScanState['status'], ColorName> = {
  looking_up: 'textSecondary',
  updating: 'textSecondary',
  added: 'success',
  duplicate: 'accentText',
  undone: 'textSecondary',
  not_found: 'warning',
  not_looked_up: 'warning',
  save_failed: 'error',
};

function getScanTitle({ isbn, state }: Scan): string {
  return 'details' in state ? state.details.title : isbn;
}

/** The sentence that a screen reader speaks when a scan's state changes. */
export function describeScan(t: TFunction, scan: Scan): string {
  return `${getScanTitle(scan)}: ${t(`catalog.scan.statuses.${scan.state.status}`)}`;
}

interface ScanRowProps {
  scan: Scan;
  session: ScanSession;
}

function ScanAction({ scan, session }: ScanRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { state } = scan;

  function renderButton(label: string, onPress: () => Promise<void>): ReactElement {
    return <Button variant="link" size="small" label={label} onPress={onPress} />;
  }

  switch (state.status) {
    case 'looking_up':
    case 'updating':
      return <ActivityIndicator aria-hidden color={colors.accentText} />;
    case 'added':
      return session.canUndo ? renderButton(t('common.undo'), () => session.undoScan(scan)) : null;
    case 'duplicate':
      return renderButton(t('catalog.scan.addAnyway'), () => session.addCopy(scan, state.details));
    case 'undone':
      return renderButton(t('catalog.scan.addAgain'), () => session.addCopy(scan, state.details));
    case 'save_failed':
      return renderButton(t('common.retry'), () => session.addIsbn(scan.isbn));
    case 'not_found':
    case 'not_looked_up':
      return null;
  }
}

export function ScanRow({ scan, session }: ScanRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { state } = scan;
  const hasDetails = 'details' in state;

  return (
    <CatalogRow
      testID="scan-row"
      isIsbn={!hasDetails}
      title={getScanTitle(scan)}
      subtitle={hasDetails ? formatList(state.details.authors) : undefined}
      status={{
        label: t(`catalog.scan.statuses.${state.status}`),
        color: STATUS_COLORS[state.status],
      }}
      action={<ScanAction scan={scan} session={session} />}
    />
  );
}
