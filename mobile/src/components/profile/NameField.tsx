import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '../ui';

interface NameFieldProps {
  value: string;
  onChange: (name: string) => void;
  /** Called for the keyboard's return key. */
  onSubmit?: () => void;
  error?: string;
}

export function NameField({ value, onChange, onSubmit, error }: NameFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      label={t('profile.details.name')}
      hint={t('profile.details.nameHint')}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={() => onSubmit?.()}
      error={error}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}
