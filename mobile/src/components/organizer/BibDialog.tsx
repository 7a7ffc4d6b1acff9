import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useForm } from '../../hooks/useForm';
import { useAccount } from '../../hooks/useSession';
import { bibFormSchema } from '../../services/organizer/bibForm';
import { FormDialog, Input } from '../ui';
import type { RegistrationDialogProps } from './types';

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
