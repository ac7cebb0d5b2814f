import { useTranslation } from 'react-i18next';

import type { AuthDraft } from '../../navigation/routes';
import { useDevice } from '../../state/appServices';
import { requestRecoveryCode } from '../../sync/actions/accountActions';

/** `not_requested`: the member has a code already. `unavailable`: the server sends no e-mail. */
export type CodeDelivery = 'requested' | 'not_requested' | 'unavailable';

/** Returns a function that asks the server to e-mail a code in the app's language. */
export function useRecoveryRequest(): (draft: AuthDraft) => Promise<CodeDelivery> {
  const { i18n } = useTranslation();
  const device = useDevice();
  const language = i18n.language === 'zh' ? 'zh' : 'en';

  return async ({ email, serverUrl }) => {
    const isAccepted = await requestRecoveryCode(device, serverUrl, { email, language });
    return isAccepted ? 'requested' : 'unavailable';
  };
}
