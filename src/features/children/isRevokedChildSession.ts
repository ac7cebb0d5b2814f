import type { Session } from '../../state/SessionManager';

/** Whether the server ended the session of a child's device, whose account has an empty `email`. */
export function isRevokedChildSession(session: Session): boolean {
  return session.status === 'signed_out' && session.expiredEmail === '';
}
