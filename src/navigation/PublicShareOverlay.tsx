import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { PublicShareScreen } from '../screens/PublicShareScreen';
import { useAppServices } from '../state/appServices';
import { isPublicLink, parsePublicLink } from './deepLinks';

interface OpenedLink {
  url: string;
  /** Differs for each arrival, so that opening the same link again loads it again. */
  sequence: number;
}

/** Shows the Public Share view above every screen and sheet when a public link opens the app. */
export function PublicShareOverlay(): ReactElement | null {
  const { device, config } = useAppServices();
  const [openedLink, setOpenedLink] = useState<OpenedLink | null>(null);

  useEffect(() => {
    function openLink(url: string | null): void {
      if (url === null || !isPublicLink(url)) return;
      Keyboard.dismiss();
      setOpenedLink((previous) => ({ url, sequence: (previous?.sequence ?? 0) + 1 }));
    }
    device.links
      .getInitialUrl()
      .then(openLink, (error: unknown) => console.warn('the launch URL is unreadable', error));
    return device.links.subscribe(openLink);
  }, [device]);

  if (!openedLink) return null;
  const closeLink = (): void => setOpenedLink(null);
  const screen = (
    <PublicShareScreen
      key={openedLink.sequence}
      link={parsePublicLink(openedLink.url, config.allowsHttp)}
      onClose={closeLink}
    />
  );

  // iOS does not present a second modal while a sheet is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{screen}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={closeLink}>
      {screen}
    </Modal>
  );
}
