import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderlessScreen } from '../layout';
import { Text } from '../ui';

interface OnboardingLayoutProps {
  stepNumber: number;
  title: string;
  children: ReactNode;
}

export function OnboardingLayout({
  stepNumber,
  title,
  children,
}: OnboardingLayoutProps): ReactNode {
  const { t } = useTranslation();

  return (
    <HeaderlessScreen>
      <Text variant="overline" color="primaryText">
        {t('auth.onboarding.step', { number: stepNumber })}
      </Text>
      <Text variant="display" role="heading">
        {title}
      </Text>
      {children}
    </HeaderlessScreen>
  );
}
