import { type ReactNode, useState } from 'react';

import { ConsentStep } from '../../components/auth/ConsentStep';
import { type Identity, IdentityStep } from '../../components/auth/IdentityStep';
import { HeaderlessScreen } from '../../components/layout';
import { useServices } from '../../hooks/useServices';

/** Records the user's consent only. The OS permission is requested by Start. */
export function OnboardingScreen(): ReactNode {
  const { session } = useServices();
  const [step, setStep] = useState<'identity' | 'consent'>('identity');
  const [identity, setIdentity] = useState<Identity>({ displayName: '', roles: ['runner'] });

  return (
    <HeaderlessScreen key={step}>
      {step === 'identity' ? (
        <IdentityStep
          identity={identity}
          onChange={setIdentity}
          onNext={() => setStep('consent')}
        />
      ) : (
        <ConsentStep
          onSubmit={(locationConsent) => session.updateUser({ ...identity, locationConsent })}
          onBack={() => setStep('identity')}
        />
      )}
    </HeaderlessScreen>
  );
}
