import { disqualificationSchema } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useForm } from '../../hooks/useForm';
import { useAccount } from '../../hooks/useSession';
import { FormDialog, Input } from '../ui';
import type { RegistrationDialogProps } from './types';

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
