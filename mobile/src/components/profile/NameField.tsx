import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '../ui';

interface NameFieldProps {
  value: string;
  onChange: (name: string) => void;
  error?: string;
}

export function NameField({ value, onChange, error }: NameFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      label={t('profile.details.name')}
      hint={t('profile.details.nameHint')}
      value={value}
      onChangeText={onChange}
      error={error}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}
