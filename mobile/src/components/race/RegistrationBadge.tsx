import type { RegistrationStatus } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../theme';
import { Badge } from '../ui';

const STATUS_TONES: Record<RegistrationStatus, Tone> = {
  registered: 'neutral',
  started: 'warning',
  finished: 'primary',
  dnf: 'neutral',
  dq: 'error',
  withdrawn: 'neutral',
};

export function RegistrationBadge({ status }: { status: RegistrationStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`races.registrationStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
