import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Excerpt } from '../../api/types';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import type { ReaderHost } from '../../epub/ReaderHost';
import type { ReaderEventOf } from '../../epub/readerProtocol';
import { useDevice } from '../../state/appServices';
import { showToast } from '../../state/toastStore';
import { useSyncEngine } from '../../sync/hooks';
import { useHostEvent } from './useHostEvent';

interface HostProps {
  host: ReaderHost;
}

export function FootnoteSheet({ host }: HostProps): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useSheet<ReaderEventOf<'footnoteOpened'>>();
  useHostEvent(host, 'footnoteOpened', sheet.open);
  if (!sheet.value) return null;
  const { text, href } = sheet.value;

  return (
    <Sheet
      {...sheet.sheetProps}
      title={t('reader.footnote.title')}
      footer={
        <Button
          variant="raised"
          label={t('reader.footnote.goTo')}
          onPress={() => sheet.closeThen(() => host.goTo({ href }))}
        />
      }
    >
      <Text selectable>{text}</Text>
    </Sheet>
  );
}

/** The reader protocol lets only http, https and mailto URLs through. */
export function ExternalLinkSheet({ host }: HostProps): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useDevice();
  const sheet = useSheet<string>();
  useHostEvent(host, 'externalLinkTapped', ({ url }) => sheet.open(url));
  const url = sheet.value;
  if (url === null) return null;

  const openUrl = (): void => {
    links
      .openExternalUrl(url)
      .catch(() => showToast({ tone: 'error', message: t('reader.link.failed') }));
  };

  return (
    <ConfirmSheet
      {...sheet.sheetProps}
      title={t('reader.link.title')}
      message={t('reader.link.message')}
      confirmLabel={t('reader.link.open')}
      onConfirm={() => sheet.closeThen(openUrl)}
    >
      <Text variant="mono">{url}</Text>
    </ConfirmSheet>
  );
}

/** Shows the excerpt behind a tapped highlight. */
export function HighlightSheet({ host }: HostProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const sheet = useSheet<Excerpt>();
  useHostEvent(host, 'highlightTapped', ({ id }) => {
    const excerpt = engine.getSnapshot().tables.excerpts.get(id);
    if (excerpt) sheet.open(excerpt);
  });
  if (!sheet.value) return null;
  const { id: excerptId, book_id: bookId, text, location } = sheet.value;

  return (
    <Sheet
      {...sheet.sheetProps}
      title={t('reader.excerpt.title')}
      subtitle={location || undefined}
      footer={
        <Button
          variant="raised"
          icon={Pencil}
          label={t('reader.excerpt.edit')}
          onPress={() =>
            sheet.closeThen(() => navigation.navigate('ExcerptEditor', { bookId, excerptId }))
          }
        />
      }
    >
      <Text selectable>{text}</Text>
    </Sheet>
  );
}
