import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useSession';
import { ConfirmDialog } from '../ui';
import type { RegistrationDialogProps } from './types';

export function ReinstateDialog({
  registration,
  onChanged,
  onClose,
}: RegistrationDialogProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  return (
    <ConfirmDialog
      title={t('organizer.results.reinstateTitle', { name: registration.name })}
      message={t('organizer.results.reinstateMessage')}
      confirmLabel={t('organizer.results.reinstate')}
      confirmVariant="primary"
      onConfirm={() => api.clearDisqualification(registration.id).then(onChanged)}
      onClose={onClose}
    />
  );
}
