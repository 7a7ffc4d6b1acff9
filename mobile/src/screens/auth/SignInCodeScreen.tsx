import type { ReactNode } from 'react';

import { CodeForm } from '../../components/auth/CodeForm';
import { SignInLayout } from '../../components/auth/SignInLayout';
import type { ScreenProps } from '../../navigation/types';

export function SignInCodeScreen({ route, navigation }: ScreenProps<'SignInCode'>): ReactNode {
  return (
    <SignInLayout>
      <CodeForm email={route.params.email} onBack={() => navigation.popTo('SignIn')} />
    </SignInLayout>
  );
}
