import { type Role, updateUserSchema } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useValidation } from '../../hooks/useValidation';
import { NameField } from '../profile/NameField';
import { RoleField } from '../profile/RoleField';
import { Button, Card, ErrorNotice, Text } from '../ui';

export interface Identity {
  displayName: string;
  roles: Role[];
}

interface IdentityStepProps {
  identity: Identity;
  onChange: (identity: Identity) => void;
  onNext: () => void;
}

export function IdentityStep({ identity, onChange, onNext }: IdentityStepProps): ReactNode {
  const { t } = useTranslation();
  const { accountActions } = useServices();
  const { fieldErrors, validateInput } = useValidation(updateUserSchema);
  const signOut = useAction(accountActions.signOut);

  function submitIdentity(): void {
    if (validateInput(identity)) onNext();
  }

  return (
    <>
      <Text variant="overline" color="primaryText">
        {t('auth.onboarding.step', { number: 1 })}
      </Text>
      <Text variant="display" role="heading">
        {t('auth.onboarding.identityTitle')}
      </Text>
      <Card>
        <NameField
          value={identity.displayName}
          onChange={(displayName) => onChange({ ...identity, displayName })}
          error={fieldErrors.displayName}
        />
        <RoleField value={identity.roles} onChange={(roles) => onChange({ ...identity, roles })} />
      </Card>
      <Button label={t('auth.onboarding.next')} onPress={submitIdentity} />
      <ErrorNotice error={signOut.error} />
      <Button
        label={t('auth.onboarding.signOut')}
        variant="text"
        isBusy={signOut.isPending}
        onPress={signOut.execute}
      />
    </>
  );
}
