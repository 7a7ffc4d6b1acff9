import type { Role } from '@chipless/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  RaceList: undefined;
  Challenges: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  SignInCode: { email: string };
  Onboarding: undefined;
  /** The answers of Onboarding, which are saved together with the consent. */
  Consent: { displayName: string; roles: Role[] };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  RaceDetail: { raceId: string };
  /** `ownBib` marks the viewer's row. */
  Ranking: { slug: string; ownBib?: number };
  /** Shows the open run if there is one, whatever `raceId` is. */
  Run: { raceId?: string } | undefined;
  RunSummary: { runId: string };
  Sticker: { runId: string };
  Dashboard: undefined;
  ImportWorkout: undefined;
  OrganizedRaces: undefined;
  /** `raceId` reopens a draft. */
  CreateRace: { raceId?: string } | undefined;
  ManageRace: { raceId: string };
  Registrations: { raceId: string };
  Results: { raceId: string };
  CreateChallenge: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
