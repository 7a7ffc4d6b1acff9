import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useSession';
import { ConfirmDialog } from '../ui';
import type { RegistrationDialogProps } from './types';

export function WithdrawDialog({
  registration,
  onChanged,
  onClose,
}: RegistrationDialogProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  return (
    <ConfirmDialog
      title={t('organizer.registrations.withdrawTitle', { name: registration.name })}
      message={t('organizer.registrations.withdrawMessage')}
      confirmLabel={t('organizer.registrations.withdrawConfirm')}
      onConfirm={() => api.withdrawRegistration(registration.id).then(onChanged)}
      onClose={onClose}
    />
  );
}
