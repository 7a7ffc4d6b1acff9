import { updateUserSchema } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingLayout } from '../../components/auth/OnboardingLayout';
import { NameField } from '../../components/profile/NameField';
import { RoleField } from '../../components/profile/RoleField';
import { Button, Card, ErrorNotice } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import type { StackRoutes, ScreenProps } from '../../navigation/types';

const INITIAL_VALUES: StackRoutes['Consent'] = { displayName: '', roles: ['runner'] };

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const { t } = useTranslation();
  const { accountActions } = useServices();
  const form = useForm(updateUserSchema, () => INITIAL_VALUES);
  const signOut = useAction(accountActions.signOut);

  return (
    <OnboardingLayout stepNumber={1} title={t('auth.onboarding.identityTitle')}>
      <Card>
        <NameField
          value={form.values.displayName}
          onChange={(displayName) => form.changeValues({ displayName })}
          error={form.fieldErrors.displayName}
        />
        <RoleField value={form.values.roles} onChange={(roles) => form.changeValues({ roles })} />
      </Card>
      <Button
        label={t('auth.onboarding.next')}
        onPress={() => form.submitValues(() => navigation.navigate('Consent', form.values))}
      />
      <ErrorNotice error={signOut.error} />
      <Button
        label={t('auth.onboarding.signOut')}
        variant="text"
        isBusy={signOut.isPending}
        onPress={signOut.execute}
      />
    </OnboardingLayout>
  );
}
