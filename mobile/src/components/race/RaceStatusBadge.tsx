import type { RaceStatus } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone } from '../ui';

const STATUS_TONES: Record<RaceStatus, BadgeTone> = {
  draft: 'warning',
  published: 'primary',
  live: 'live',
  closed: 'neutral',
};

export function RaceStatusBadge({ status }: { status: RaceStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`races.status.${status}`)} tone={STATUS_TONES[status]} />;
}
