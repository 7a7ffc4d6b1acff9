import { setPasswordSchema } from '@chipless/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSession';
import { useValidation } from '../../hooks/useValidation';
import { Button, Dialog, ErrorNotice, Input } from '../ui';

interface PasswordDialogProps {
  title: string;
  onSaved: () => void;
  onClose: () => void;
}

export function PasswordDialog({ title, onSaved, onClose }: PasswordDialogProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { api } = useAccount();
  const [password, setPassword] = useState('');
  const { fieldErrors, validateInput } = useValidation(setPasswordSchema);

  const save = useAction(async () => {
    const request = validateInput({ password });
    if (!request) return;
    await api.setPassword(request.password);
    // The password is saved even if this fails, and the next refresh corrects `hasPassword`.
    session.refreshUser().catch(() => {});
    onSaved();
    onClose();
  });

  return (
    <Dialog title={title} onClose={onClose}>
      <Input
        label={t('profile.password.label')}
        hint={t('profile.password.hint')}
        value={password}
        onChangeText={setPassword}
        error={fieldErrors.password}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
        onSubmitEditing={() => save.execute()}
      />
      <ErrorNotice error={save.error} />
      <Button label={t('profile.password.save')} isBusy={save.isPending} onPress={save.execute} />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Dialog>
  );
}
