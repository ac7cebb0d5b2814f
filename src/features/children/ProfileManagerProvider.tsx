import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useDevice, useSession } from '../../state/appServices';
import { createStyles } from '../../theme/createStyles';
import { ProfileManagerContext } from './profileHooks';
import { ProfileManager } from './ProfileManager';

/** Renders no screen until the stored profile is loaded. Signing out clears it and the PIN. */
export function ProfileManagerProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const device = useDevice();
  const isSignedOut = useSession().status === 'signed_out';
  const [manager] = useState(() => new ProfileManager(device));
  const isLoaded = useStore(manager.store, (state) => state.isLoaded);

  useEffect(() => void manager.loadProfile(), [manager]);

  useEffect(() => {
    if (isLoaded && isSignedOut) manager.clearProfileAndPin().catch(console.warn);
  }, [manager, isLoaded, isSignedOut]);

  if (!isLoaded) return <View style={styles.background} />;
  return <ProfileManagerContext value={manager}>{children}</ProfileManagerContext>;
}

const useStyles = createStyles(({ colors }) => ({
  background: { flex: 1, backgroundColor: colors.background },
}));
