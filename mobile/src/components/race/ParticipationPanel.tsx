import { type CreateRegistrationRequest, formatDateTime, type RaceSummary } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BibCard } from './BibCard';
import { RegistrationForm } from './RegistrationForm';
import { useClockValue } from '../../hooks/useClockValue';
import { getParticipation, type Participation } from '../../services/races/participation';
import type { Tone } from '../../theme';
import { Notice } from '../ui';

const NOTICE_TONES: Partial<Record<Participation, Tone>> = {
  full: 'warning',
  disqualified: 'error',
  finished: 'primary',
  waiting: 'primary',
  ready: 'primary',
  retry: 'warning',
};

interface ParticipationPanelProps {
  race: RaceSummary;
  onRegister: (request: CreateRegistrationRequest) => Promise<void>;
}

export function ParticipationPanel({ race, onRegister }: ParticipationPanelProps): ReactNode {
  const { t } = useTranslation();
  const participation = useClockValue((nowMs) => getParticipation(race, nowMs));
  const { registration } = race;
  if (participation === 'unregistered') return <RegistrationForm onSubmit={onRegister} />;

  return (
    <>
      {registration && participation !== 'withdrawn' && (
        <BibCard race={race} registration={registration} isWaiting={participation === 'waiting'} />
      )}
      <Notice
        tone={NOTICE_TONES[participation]}
        title={t(`races.participation.${participation}.title`)}
        message={t(`races.participation.${participation}.message`, {
          dqReason: registration?.dqReason,
          opensAt: formatDateTime(race.startWindowFrom),
          closesAt: formatDateTime(race.startWindowTo),
        })}
      />
    </>
  );
}
