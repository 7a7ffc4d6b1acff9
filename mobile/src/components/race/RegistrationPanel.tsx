import type { CreateRegistrationRequest, RaceSummary } from '@chipless/core';
import type { ReactNode } from 'react';

import { ParticipationNotice } from './ParticipationNotice';
import { RegistrationForm } from './RegistrationForm';
import { useParticipation } from '../../hooks/useParticipation';

interface RegistrationPanelProps {
  race: RaceSummary;
  onRegister: (request: CreateRegistrationRequest) => Promise<void>;
}

/** The registration form, or the reason why the user cannot register. */
export function RegistrationPanel({ race, onRegister }: RegistrationPanelProps): ReactNode {
  const canRegister = useParticipation(race) === 'unregistered';
  return canRegister ? (
    <RegistrationForm onSubmit={onRegister} />
  ) : (
    <ParticipationNotice race={race} />
  );
}
