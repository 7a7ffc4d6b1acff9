import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useToday';
import { DateField } from '../form/DateField';

/** Where the picker opens while the field is empty, to save decades of scrolling. */
const INITIAL_PICKER_DATE = '1990-01-01';

interface BirthDateFieldProps {
  value: string | null;
  onChange: (birthDate: string) => void;
  hint?: string;
  error?: string;
}

export function BirthDateField(props: BirthDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <DateField
      label={t('profile.details.birthDate')}
      initialDate={INITIAL_PICKER_DATE}
      maximumDate={today}
      {...props}
    />
  );
}
