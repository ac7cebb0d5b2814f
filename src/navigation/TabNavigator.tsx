import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookshelfScreen } from '../screens/BookshelfScreen';
import { GrowthScreen } from '../screens/GrowthScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen
        name="Bookshelf"
        component={BookshelfScreen}
        options={{ title: t('common.tabs.bookshelf') }}
      />
      <Tabs.Screen
        name="Growth"
        component={GrowthScreen}
        options={{ title: t('common.tabs.growth') }}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: t('common.tabs.profile') }}
      />
    </Tabs.Navigator>
  );
}
