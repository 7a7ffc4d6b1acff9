import type { CreateRegistrationRequest, RaceSummary } from '@chipless/core';
import type { ReactNode } from 'react';

import { ParticipationNotice } from './ParticipationNotice';
import { RegistrationForm } from './RegistrationForm';
import { useClockValue } from '../../hooks/useClockValue';
import { getParticipation } from '../../services/races/participation';

interface ParticipationPanelProps {
  race: RaceSummary;
  onRegister: (request: CreateRegistrationRequest) => Promise<void>;
}

export function ParticipationPanel({ race, onRegister }: ParticipationPanelProps): ReactNode {
  const canRegister = useClockValue((nowMs) => getParticipation(race, nowMs) === 'unregistered');
  return canRegister ? (
    <RegistrationForm onSubmit={onRegister} />
  ) : (
    <ParticipationNotice race={race} />
  );
}
