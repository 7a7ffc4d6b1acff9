import { disqualificationSchema, type Registration } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useForm } from '../../hooks/useForm';
import { useAccount } from '../../hooks/useSession';
import { bibFormSchema } from '../../services/organizer/bibForm';
import { ConfirmDialog, FormDialog, Input } from '../ui';

/** Each dialog makes one change on the server and passes the reply to `onChanged`, which closes it. */
interface RegistrationDialogProps {
  registration: Registration;
  onChanged: (registration: Registration) => void;
  onClose: () => void;
}

export function BibDialog({
  registration,
  onChanged,
  onClose,
}: RegistrationDialogProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const form = useForm(bibFormSchema, () => ({ bib: String(registration.bib) }));
  return (
    <FormDialog
      title={registration.name}
      submitLabel={t('common.save')}
      onSubmit={() =>
        form.submitValues(({ bib }) => api.updateBib(registration.id, bib).then(onChanged))
      }
      onClose={onClose}
    >
      <Input
        label={t('organizer.registrations.bibLabel')}
        inputMode="numeric"
        selectTextOnFocus
        value={form.values.bib}
        onChangeText={(bib) => form.changeValues({ bib })}
        error={form.fieldErrors.bib}
      />
    </FormDialog>
  );
}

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

export function DisqualifyDialog({
  registration,
  onChanged,
  onClose,
}: RegistrationDialogProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const form = useForm(disqualificationSchema, () => ({ reason: '' }));
  return (
    <FormDialog
      title={t('organizer.results.disqualifyTitle', { name: registration.name })}
      submitLabel={t('organizer.results.disqualify')}
      submitVariant="danger"
      onSubmit={() =>
        form.submitValues(({ reason }) =>
          api.setDisqualification(registration.id, reason).then(onChanged),
        )
      }
      onClose={onClose}
    >
      <Input
        label={t('organizer.results.reason')}
        value={form.values.reason}
        onChangeText={(reason) => form.changeValues({ reason })}
        error={form.fieldErrors.reason}
      />
    </FormDialog>
  );
}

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
