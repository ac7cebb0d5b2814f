import { useSession } from '../../state/appServices';

/** The address of the signed-in member's server. */
export function useServerUrl(): string {
  const session = useSession();
  if (session.status !== 'signed_in') {
    throw new Error(`useServerUrl requires status signed_in, not ${session.status}`);
  }
  return session.serverUrl;
}
