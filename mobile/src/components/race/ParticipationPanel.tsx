import type { CreateRegistrationRequest, RaceSummary } from '@chipless/core';
import type { ReactNode } from 'react';

import { ParticipationNotice } from './ParticipationNotice';
import { RegistrationForm } from './RegistrationForm';
import { useParticipation } from '../../hooks/useParticipation';

interface ParticipationPanelProps {
  race: RaceSummary;
  onRegister: (request: CreateRegistrationRequest) => Promise<void>;
}

export function ParticipationPanel({ race, onRegister }: ParticipationPanelProps): ReactNode {
  const canRegister = useParticipation(race) === 'unregistered';
  return canRegister ? (
    <RegistrationForm onSubmit={onRegister} />
  ) : (
    <ParticipationNotice race={race} />
  );
}
