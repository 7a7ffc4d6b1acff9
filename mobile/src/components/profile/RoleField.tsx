import type { Role } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../ui';

type RoleChoice = Role | 'both';

const ROLE_CHOICES: RoleChoice[] = ['runner', 'organizer', 'both'];

function getRoleChoice(roles: Role[]): RoleChoice {
  if (!roles.includes('organizer')) return 'runner';
  return roles.includes('runner') ? 'both' : 'organizer';
}

interface RoleFieldProps {
  value: Role[];
  onChange: (roles: Role[]) => void;
}

export function RoleField({ value, onChange }: RoleFieldProps): ReactNode {
  const { t } = useTranslation();
  const selectedChoice = getRoleChoice(value);
  return (
    <ChoiceGroup
      label={t('profile.role.label')}
      hint={t(`profile.role.${selectedChoice}.hint`)}
      choices={ROLE_CHOICES.map((choice) => ({
        value: choice,
        label: t(`profile.role.${choice}.label`),
      }))}
      value={selectedChoice}
      onChange={(choice) => onChange(choice === 'both' ? ['runner', 'organizer'] : [choice])}
    />
  );
}
