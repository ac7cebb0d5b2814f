import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useSheet } from '../../components/useSheet';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../state/useToday';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';

type AuthSession = Schemas['AuthSession'];

const TABLET_NAME_PATTERN = /pad|tab/i;

interface DeviceListProps {
  sessions: AuthSession[];
  revokeSession: (sessionId: string) => Promise<void>;
}

export function DeviceList({ sessions, revokeSession }: DeviceListProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const sheet = useSheet<AuthSession>();
  const selectedSession = sheet.value;
  const otherSessions = sessions.filter((session) => !session.is_current);

  function getDeviceName(session: AuthSession): string {
    return session.device_name || t('account.devices.unnamed');
  }

  function renderRow(session: AuthSession): ReactElement {
    const name = getDeviceName(session);
    const signOutButton = (
      <Button
        variant="raised"
        size="small"
        label={t('auth.signOut.action')}
        aria-label={t('account.devices.signOutLabel', { name })}
        onPress={() => sheet.open(session)}
      />
    );
    return (
      <ListRow
        key={session.id}
        icon={TABLET_NAME_PATTERN.test(session.device_name) ? Tablet : Smartphone}
        title={name}
        subtitle={
          session.is_current
            ? t('account.devices.signedIn', { date: formatRelativeDate(session.created_at, today) })
            : t('account.devices.lastUsed', {
                date: formatRelativeDate(session.last_used_at, today),
              })
        }
        action={!session.is_current && signOutButton}
      />
    );
  }

  return (
    <>
      <ListGroup caption={t('account.devices.currentCaption')}>
        {sessions.filter((session) => session.is_current).map(renderRow)}
      </ListGroup>
      {otherSessions.length > 0 ? (
        <ListGroup
          caption={t('account.devices.othersCaption')}
          footnote={t('account.devices.footnote')}
        >
          {otherSessions.map(renderRow)}
        </ListGroup>
      ) : (
        <ListGroup caption={t('account.devices.othersCaption')}>
          <ListRow
            title={t('account.devices.emptyTitle')}
            subtitle={t('account.devices.emptyMessage')}
          />
        </ListGroup>
      )}
      {selectedSession && (
        <ConfirmActionSheet
          {...sheet.sheetProps}
          isDestructive
          title={t('account.devices.signOutTitle', { name: getDeviceName(selectedSession) })}
          message={t('account.devices.signOutMessage')}
          confirmLabel={t('auth.signOut.action')}
          successMessage={t('account.devices.signedOut', { name: getDeviceName(selectedSession) })}
          action={() => revokeSession(selectedSession.id)}
        />
      )}
    </>
  );
}
