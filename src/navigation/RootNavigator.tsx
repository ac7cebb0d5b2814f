import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CurrentProfileProvider } from '../features/children/CurrentProfileProvider';
import { isRevokedChildSession } from '../features/children/isRevokedChildSession';
import { ProfileManagerProvider } from '../features/children/ProfileManagerProvider';
import { FamilySetupScreen } from '../screens/FamilySetupScreen';
import { PairDeviceScreen } from '../screens/PairDeviceScreen';
import { PasswordRecoveryScreen } from '../screens/PasswordRecoveryScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useSession } from '../state/appServices';
import type { EngineStore } from '../sync/engineStore';
import { SyncEngineContext } from '../sync/hooks';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { FamilyNavigator } from './FamilyNavigator';
import { PublicShareOverlay } from './PublicShareOverlay';
import { screenOptions, Stack } from './stack';

interface RootNavigatorProps {
  engineStore: EngineStore;
}

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: colors.accent, background: colors.background },
  };
}

/**
 * Shows the screens of the session's stage. Each stage has its own key, so its screens and history
 * unmount in the same render that takes their session or sync engine away.
 */
function SessionNavigator({ engineStore }: RootNavigatorProps): ReactElement {
  const session = useSession();
  const { engine } = useStore(engineStore);
  const theme = createNavigationTheme(useTheme());

  if (session.status !== 'signed_in') {
    const isExpired = session.status === 'signed_out' && session.expiredEmail !== null;
    const name = isRevokedChildSession(session) ? 'PairDevice' : 'SignIn';
    const expiredSessionState = { routes: [{ name: 'Welcome' }, { name }] };
    return (
      <NavigationContainer
        key="signed_out"
        theme={theme}
        initialState={isExpired ? expiredSessionState : undefined}
      >
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="PasswordRecovery" component={PasswordRecoveryScreen} />
          <Stack.Screen name="PairDevice" component={PairDeviceScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    );
  }

  if (!engine) {
    return (
      <NavigationContainer key="no_family" theme={theme}>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="FamilySetup" component={FamilySetupScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    );
  }

  return (
    <SyncEngineContext key={engine.memberId} value={engine}>
      <CurrentProfileProvider>
        <NavigationContainer theme={theme}>
          <FamilyNavigator />
        </NavigationContainer>
      </CurrentProfileProvider>
    </SyncEngineContext>
  );
}

export function RootNavigator({ engineStore }: RootNavigatorProps): ReactElement {
  return (
    <>
      <ProfileManagerProvider>
        <SessionNavigator engineStore={engineStore} />
      </ProfileManagerProvider>
      <PublicShareOverlay />
    </>
  );
}
