import BookOpen from 'lucide-react-native/icons/book-open';
import Headphones from 'lucide-react-native/icons/headphones';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { InlineAlert } from '../../components/InlineAlert';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatBytes } from '../../domain/bookFiles';
import { useTheme } from '../../theme/ThemeProvider';
import type { AttachmentEditor } from '../catalog/useBookAttachments';
import type { FilePicker } from '../catalog/useFilePicker';
import type { FileRefusal } from '../files/pickBookFiles';
import { RefusalAlert } from '../files/RefusalAlert';

interface BookFormFilesProps {
  editor: AttachmentEditor;
  picker: FilePicker;
  /** Of the selection that opened the form. They show until the next selection. */
  initialRefusals: FileRefusal[];
}

/** The EPUB and the tracks of a new book. */
export function BookFormFiles({
  editor,
  picker,
  initialRefusals,
}: BookFormFilesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { epub, tracks } = editor.attachments;
  const files = epub ? [epub, ...tracks] : tracks;

  return (
    <>
      <RefusalAlert refusals={picker.refusals ?? initialRefusals} />
      <InlineAlert message={picker.errorText} />
      <ListGroup>
        {files.map((file) => (
          <ListRow
            key={file.path}
            icon={file === epub ? BookOpen : Headphones}
            title={file.name}
            subtitle={`${t(file === epub ? 'files.kinds.epub' : 'files.kinds.audio')} · ${formatBytes(file.sizeBytes)}`}
            trailing={
              <IconButton
                variant="plain"
                icon={X}
                label={t('books.form.removeFile', { name: file.name })}
                onPress={() => editor.removeFile(file)}
              />
            }
          />
        ))}
        <ListRow
          icon={Paperclip}
          title={t(files.length > 0 ? 'books.form.attachMore' : 'books.form.attach')}
          hasChevron={!picker.isReading}
          trailing={picker.isReading && <ActivityIndicator aria-hidden color={colors.accentText} />}
          onPress={picker.pickFiles}
        />
      </ListGroup>
    </>
  );
}
