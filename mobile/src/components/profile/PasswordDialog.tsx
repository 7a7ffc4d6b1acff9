import { setPasswordSchema } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSession';
import { FormDialog, Input } from '../ui';

interface PasswordDialogProps {
  title: string;
  onSaved: () => void;
  onClose: () => void;
}

export function PasswordDialog({ title, onSaved, onClose }: PasswordDialogProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { api } = useAccount();
  const form = useForm(setPasswordSchema, () => ({ password: '' }));

  async function savePassword({ password }: { password: string }): Promise<void> {
    await api.setPassword(password);
    // The password is saved even if this fails, and the next refresh corrects `hasPassword`.
    session.refreshUser().catch(() => {});
    onSaved();
    onClose();
  }

  return (
    <FormDialog
      title={title}
      submitLabel={t('profile.password.save')}
      onSubmit={() => form.submitValues(savePassword)}
      onClose={onClose}
    >
      <Input
        label={t('profile.password.label')}
        hint={t('profile.password.hint')}
        value={form.values.password}
        onChangeText={(password) => form.changeValues({ password })}
        error={form.fieldErrors.password}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
      />
    </FormDialog>
  );
}
