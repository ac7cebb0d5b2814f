import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { showToast } from '../../state/toastStore';
import { useErrorText } from '../sync/useErrorText';
import { PinPad } from './PinPad';
import { useProfileManager } from './profileHooks';

/** Sets, changes or removes the PIN. A new PIN is entered twice. */
export function SetPinSheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const manager = useProfileManager();
  const [hadPin] = useState(() => manager.store.getState().hasPin);
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const saving = useMutation({
    mutationFn: (pin: string | null) => (pin === null ? manager.removePin() : manager.setPin(pin)),
    gcTime: 0,
    onSuccess: (_result, pin) => {
      sheetProps.onClose();
      showToast({ message: pin === null ? t('children.pin.removed') : t('children.pin.saved') });
    },
  });
  const errorText = useErrorText(saving.error);

  function handlePin(pin: string): void {
    setHasMismatch(firstPin !== null && pin !== firstPin);
    if (pin === firstPin) saving.mutate(pin);
    else setFirstPin(firstPin === null ? pin : null);
  }

  return (
    <Sheet
      {...sheetProps}
      title={firstPin === null ? t('children.pin.chooseTitle') : t('children.pin.repeatTitle')}
      subtitle={t('children.pin.chooseHint')}
      footer={
        hadPin && (
          <Button
            variant="raised"
            label={t('children.pin.remove')}
            onPress={() => saving.mutate(null)}
          />
        )
      }
    >
      <InlineAlert message={hasMismatch ? t('children.pin.mismatch') : errorText} />
      <PinPad isDisabled={saving.isPending} onComplete={handlePin} />
    </Sheet>
  );
}
