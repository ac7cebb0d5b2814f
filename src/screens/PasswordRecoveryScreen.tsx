import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { RecoveryCodeStep } from '../features/auth/RecoveryCodeStep';
import { RecoveryEmailStep } from '../features/auth/RecoveryEmailStep';
import type { CodeDelivery } from '../features/auth/useRecoveryRequest';
import type { RootScreenProps } from '../navigation/routes';

export function PasswordRecoveryScreen({
  navigation,
  route,
}: RootScreenProps<'PasswordRecovery'>): ReactElement {
  const [draft, setDraft] = useState(route.params);
  const [delivery, setDelivery] = useState<CodeDelivery | null>(null);

  // Going back from the code step returns to the e-mail step.
  usePreventRemove(delivery !== null, () => setDelivery(null));

  if (delivery !== null) {
    return <RecoveryCodeStep draft={draft} delivery={delivery} onBack={navigation.goBack} />;
  }
  return (
    <RecoveryEmailStep
      draft={draft}
      onBack={navigation.goBack}
      onContinue={(nextDraft, nextDelivery) => {
        setDraft(nextDraft);
        setDelivery(nextDelivery);
      }}
    />
  );
}
