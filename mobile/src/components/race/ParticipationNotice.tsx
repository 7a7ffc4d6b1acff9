import { formatDateTime, type RaceSummary } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useParticipation } from '../../hooks/useParticipation';
import type { Participation } from '../../services/races/participation';
import type { Tone } from '../../theme';
import { Notice } from '../ui';

const NOTICE_TONES: Partial<Record<Participation, Tone>> = {
  full: 'warning',
  disqualified: 'error',
  finished: 'primary',
  resultQueued: 'primary',
  waiting: 'primary',
  ready: 'primary',
  retry: 'warning',
};

/** Says whether the user can start `race`, and why not. Renders nothing while they can register. */
export function ParticipationNotice({ race }: { race: RaceSummary }): ReactNode {
  const { t } = useTranslation();
  const participation = useParticipation(race);
  if (participation === 'unregistered') return null;
  return (
    <Notice
      tone={NOTICE_TONES[participation]}
      title={t(`races.participation.${participation}.title`)}
      message={t(`races.participation.${participation}.message`, {
        dqReason: race.registration?.dqReason,
        opensAt: formatDateTime(race.startWindowFrom),
        closesAt: formatDateTime(race.startWindowTo),
      })}
    />
  );
}
