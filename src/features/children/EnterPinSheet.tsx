import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatDuration } from '../../domain/tracks';
import { useErrorText } from '../sync/useErrorText';
import { useNow } from '../timer/useNow';
import { PinPad } from './PinPad';
import { useProfileManager, useProfileState } from './profileHooks';

interface EnterPinSheetProps extends SheetControlProps {
  guardian: Member;
  onVerified: () => void;
  onForgot: () => void;
}

export function EnterPinSheet({
  guardian,
  onVerified,
  onForgot,
  ...sheetProps
}: EnterPinSheetProps): ReactElement {
  const { t } = useTranslation();
  const manager = useProfileManager();
  const remainingDelayMs = useProfileState().lockedUntilMs - useNow().getTime();
  const isLocked = remainingDelayMs > 0;
  const verification = useMutation({
    mutationFn: (pin: string) => manager.verifyPin(pin),
    gcTime: 0,
    onSuccess: (isCorrect) => {
      if (isCorrect) onVerified();
    },
  });
  const errorText = useErrorText(verification.error);

  return (
    <Sheet
      {...sheetProps}
      title={t('children.pin.enterTitle')}
      subtitle={t('children.pin.enterHint', { name: guardian.display_name })}
      footer={
        <Button variant="link" size="small" label={t('children.pin.forgot')} onPress={onForgot} />
      }
    >
      {isLocked ? (
        <Text isCentered color="warning">
          {t('children.pin.locked', { time: formatDuration(remainingDelayMs / 1000) })}
        </Text>
      ) : (
        <InlineAlert message={verification.data === false ? t('children.pin.wrong') : errorText} />
      )}
      <PinPad isDisabled={isLocked || verification.isPending} onComplete={verification.mutate} />
    </Sheet>
  );
}
