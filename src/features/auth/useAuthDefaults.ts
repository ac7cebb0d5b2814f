import type { AuthDraft } from '../../navigation/routes';
import { useAppServices, useSession } from '../../state/appServices';

/** Returns `draft`, or else the expired session's e-mail address and the last or default server. */
export function useAuthDefaults(draft: AuthDraft | undefined): AuthDraft {
  const { config } = useAppServices();
  const session = useSession();
  const previous = session.status === 'signed_out' ? session : undefined;
  return (
    draft ?? {
      email: previous?.expiredEmail ?? '',
      serverUrl: previous?.serverUrl ?? config.defaultServerUrl,
    }
  );
}
