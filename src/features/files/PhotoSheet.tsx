import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import type { PhotoPickerOptions, PickedFile } from '../../device/pickers';
import { MAX_IMAGE_BYTES } from '../../domain/bookFiles';
import { useDevice } from '../../state/appServices';
import { PICKED_DIRECTORY } from '../../transfers/transferStore';
import { getFileErrorText } from './failureText';

type PhotoProblem = 'denied' | 'unavailable' | 'tooLarge';

interface PhotoSheetProps extends SheetControlProps {
  title: string;
  /** Takes ownership of `file`. The sheet closes afterwards, or shows a rejection. */
  onPick: (file: PickedFile) => unknown;
  /** Adds "Remove photo". */
  onRemove?: () => unknown;
}

/** Offers the camera and the photo library, for a cover or an avatar. */
export function PhotoSheet({ onPick, onRemove, ...sheetProps }: PhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const { photoPicker, permissions, files } = useDevice();
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const action = useMutation({ mutationFn: (run: () => Promise<void>) => run() });

  async function pickPhoto(source: PhotoPickerOptions['source']): Promise<void> {
    const result = await photoPicker.pickPhoto({ source, directory: PICKED_DIRECTORY });
    if (result.outcome !== 'picked') {
      setProblem(result.outcome === 'cancelled' ? null : result.outcome);
    } else if (result.file.sizeBytes > MAX_IMAGE_BYTES) {
      setProblem('tooLarge');
      await files.remove(result.file.path);
    } else {
      await onPick(result.file);
      sheetProps.onClose();
    }
  }

  async function removePhoto(): Promise<void> {
    await onRemove?.();
    sheetProps.onClose();
  }

  function runAction(run: () => Promise<void>): void {
    if (!action.isPending) action.mutate(run);
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        <ListRow
          icon={Camera}
          title={t('files.photo.camera')}
          onPress={() => runAction(() => pickPhoto('camera'))}
        />
        <ListRow
          icon={Images}
          title={t('files.photo.library')}
          onPress={() => runAction(() => pickPhoto('library'))}
        />
        {onRemove && (
          <ListRow
            isDestructive
            icon={Trash}
            title={t('files.photo.remove')}
            onPress={() => runAction(removePhoto)}
          />
        )}
      </ListGroup>
      <InlineAlert tone="warning" message={problem ? t(`files.photo.${problem}`) : undefined} />
      {problem === 'denied' && (
        <Button
          variant="raised"
          label={t('files.photo.openSettings')}
          onPress={() => runAction(() => permissions.openSettings())}
        />
      )}
      <InlineAlert message={getFileErrorText(t, action.error)} />
    </Sheet>
  );
}
