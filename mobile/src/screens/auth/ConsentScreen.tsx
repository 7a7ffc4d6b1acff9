import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingLayout } from '../../components/auth/OnboardingLayout';
import { ConsentExplanation } from '../../components/profile/ConsentExplanation';
import { Button, Card, ErrorNotice, Text } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';

/** Records the user's consent only. The OS permission is requested by Start. */
export function ConsentScreen({ route, navigation }: ScreenProps<'Consent'>): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const [hasAgreed, setHasAgreed] = useState(false);
  const submission = useAction((locationConsent: boolean) => {
    setHasAgreed(locationConsent);
    return session.updateUser({ ...route.params, locationConsent });
  });

  return (
    <OnboardingLayout stepNumber={2} title={t('auth.onboarding.consentTitle')}>
      <Card>
        <ConsentExplanation />
      </Card>
      <ErrorNotice error={submission.error} />
      <Button
        label={t('auth.onboarding.agree')}
        isBusy={submission.isPending && hasAgreed}
        onPress={() => submission.execute(true)}
      />
      <Button
        label={t('auth.onboarding.decline')}
        variant="outline"
        isBusy={submission.isPending && !hasAgreed}
        onPress={() => submission.execute(false)}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t('auth.onboarding.declineHint')}
      </Text>
      <Button
        label={t('auth.onboarding.back')}
        variant="text"
        onPress={() => navigation.popTo('Onboarding')}
      />
    </OnboardingLayout>
  );
}
