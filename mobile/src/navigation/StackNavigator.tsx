import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabNavigator } from './TabNavigator';
import type { StackRoutes } from './types';
import { ConsentScreen } from '../screens/auth/ConsentScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { CreateChallengeScreen } from '../screens/organizer/CreateChallengeScreen';
import { CreateRaceScreen } from '../screens/organizer/CreateRaceScreen';
import { ManageRaceScreen } from '../screens/organizer/ManageRaceScreen';
import { OrganizedRacesScreen } from '../screens/organizer/OrganizedRacesScreen';
import { RegistrationsScreen } from '../screens/organizer/RegistrationsScreen';
import { ResultsScreen } from '../screens/organizer/ResultsScreen';
import { RaceDetailScreen } from '../screens/races/RaceDetailScreen';
import { RankingScreen } from '../screens/races/RankingScreen';
import { RunScreen } from '../screens/run/RunScreen';
import { DashboardScreen } from '../screens/runs/DashboardScreen';
import { ImportWorkoutScreen } from '../screens/runs/ImportWorkoutScreen';
import { RunSummaryScreen } from '../screens/runs/RunSummaryScreen';
import { StickerScreen } from '../screens/runs/StickerScreen';
import { textVariants } from '../theme';

export type NavigationStage = 'signedOut' | 'expired' | 'firstUse' | 'signedIn';

const Stack = createNativeStackNavigator<StackRoutes>();

const NO_HEADER = { headerShown: false };

/** `stage` determines which screens exist. The first of them is shown when it changes. */
export function StackNavigator({ stage }: { stage: NavigationStage }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        title: t(`navigation.titles.${route.name}`),
        headerTitleStyle: textVariants.heading,
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
      })}
    >
      {(stage === 'signedOut' || stage === 'expired') && (
        <Stack.Group screenOptions={NO_HEADER}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </Stack.Group>
      )}
      {stage === 'firstUse' && (
        <Stack.Group screenOptions={NO_HEADER}>
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="Consent" component={ConsentScreen} />
        </Stack.Group>
      )}
      {stage === 'signedIn' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} options={NO_HEADER} />
          <Stack.Screen name="RaceDetail" component={RaceDetailScreen} />
          <Stack.Screen name="Dashboard" component={DashboardScreen} />
          <Stack.Screen name="ImportWorkout" component={ImportWorkoutScreen} />
          <Stack.Screen name="OrganizedRaces" component={OrganizedRacesScreen} />
          <Stack.Screen name="CreateRace" component={CreateRaceScreen} />
          <Stack.Screen name="ManageRace" component={ManageRaceScreen} />
          <Stack.Screen name="Registrations" component={RegistrationsScreen} />
          <Stack.Screen name="Results" component={ResultsScreen} />
          <Stack.Screen name="CreateChallenge" component={CreateChallengeScreen} />
        </Stack.Group>
      )}
      {(stage === 'signedIn' || stage === 'expired') && (
        // A run can be finished without a token. The key closes these screens on a 401, so that
        // Sign-in is always beneath them.
        <Stack.Group navigationKey={stage}>
          <Stack.Screen name="Run" component={RunScreen} options={NO_HEADER} />
          <Stack.Screen name="RunSummary" component={RunSummaryScreen} />
          <Stack.Screen name="Sticker" component={StickerScreen} />
          <Stack.Screen name="Ranking" component={RankingScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
