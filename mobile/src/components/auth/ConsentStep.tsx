import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { ConsentExplanation } from '../profile/ConsentExplanation';
import { Button, Card, ErrorNotice, Text } from '../ui';

interface ConsentStepProps {
  onSubmit: (locationConsent: boolean) => Promise<void>;
  onBack: () => void;
}

export function ConsentStep({ onSubmit, onBack }: ConsentStepProps): ReactNode {
  const { t } = useTranslation();
  const [hasAgreed, setHasAgreed] = useState(false);
  const submission = useAction((locationConsent: boolean) => {
    setHasAgreed(locationConsent);
    return onSubmit(locationConsent);
  });

  return (
    <>
      <Text variant="overline" color="primaryText">
        {t('auth.onboarding.step', { number: 2 })}
      </Text>
      <Text variant="display" role="heading">
        {t('auth.onboarding.consentTitle')}
      </Text>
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
      <Button label={t('auth.onboarding.back')} variant="text" onPress={onBack} />
    </>
  );
}
