import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { type NavigationStage, StackNavigator } from './StackNavigator';
import { PushBanner } from '../components/push/PushBanner';
import { useNavigationTheme } from '../hooks/useNavigationTheme';
import { AccountContext, useSessionState } from '../hooks/useSession';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import type { SessionState } from '../services/account/session';

function getNavigationStage({ status, account }: SessionState): NavigationStage {
  if (account === null) return 'signedOut';
  if (status === 'expired') return 'expired';
  return account.user.displayName === null ? 'firstUse' : 'signedIn';
}

export function RootNavigator(): ReactNode {
  const session = useSessionState();
  const theme = useNavigationTheme();
  if (session.status === 'loading' || session.status === 'unavailable') {
    return <LaunchScreen isUnavailable={session.status === 'unavailable'} />;
  }

  const stage = getNavigationStage(session);
  return (
    // The key discards every screen and its state when the account changes.
    <AccountContext key={session.account?.user.id} value={session.account}>
      <NavigationContainer theme={theme}>
        <StackNavigator stage={stage} />
      </NavigationContainer>
      {stage === 'signedIn' && <PushBanner />}
    </AccountContext>
  );
}
