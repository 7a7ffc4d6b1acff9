import type { ReactNode } from 'react';

import { CredentialsForm } from '../../components/auth/CredentialsForm';
import { SignInLayout } from '../../components/auth/SignInLayout';
import { useSessionState } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { account } = useSessionState();

  return (
    <SignInLayout>
      <CredentialsForm
        initialEmail={account?.user.email ?? ''}
        onCodeSent={(email) => navigation.navigate('SignInCode', { email })}
      />
    </SignInLayout>
  );
}
