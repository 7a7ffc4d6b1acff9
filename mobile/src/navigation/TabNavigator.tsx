import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from './TabBar';
import type { TabRoutes } from './types';
import { useOpenRunRedirect } from '../hooks/useOpenRunRedirect';
import { ChallengesScreen } from '../screens/challenges/ChallengesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { RaceListScreen } from '../screens/races/RaceListScreen';
import { textVariants } from '../theme';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  useOpenRunRedirect();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        title: t(`navigation.tabs.${route.name}`),
        headerTitleAlign: 'left',
        headerTitleStyle: textVariants.title,
        headerShadowVisible: false,
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={{ headerShown: false }} />
      <Tab.Screen name="RaceList" component={RaceListScreen} />
      <Tab.Screen name="Challenges" component={ChallengesScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
