import type { CreateRegistrationRequest, RaceSummary } from '@chipless/core';
import type { ReactNode } from 'react';

import { BibCard } from './BibCard';
import { ParticipationNotice } from './ParticipationNotice';
import { RegistrationForm } from './RegistrationForm';
import { useClockValue } from '../../hooks/useClockValue';
import { getParticipation } from '../../services/races/participation';

interface ParticipationPanelProps {
  race: RaceSummary;
  onRegister: (request: CreateRegistrationRequest) => Promise<void>;
}

export function ParticipationPanel({ race, onRegister }: ParticipationPanelProps): ReactNode {
  const participation = useClockValue((nowMs) => getParticipation(race, nowMs));
  const { registration } = race;
  if (participation === 'unregistered') return <RegistrationForm onSubmit={onRegister} />;

  return (
    <>
      {registration && participation !== 'withdrawn' && (
        <BibCard race={race} registration={registration} isWaiting={participation === 'waiting'} />
      )}
      <ParticipationNotice race={race} />
    </>
  );
}
