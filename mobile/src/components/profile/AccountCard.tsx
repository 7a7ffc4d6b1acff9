import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordDialog } from './PasswordDialog';
import { SignOutDialog } from './SignOutDialog';
import { useServices } from '../../hooks/useServices';
import { useAccount } from '../../hooks/useSession';
import { ActionRow, Card, ConfirmDialog, Notice, Text } from '../ui';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { accountActions } = useServices();
  const { hasPassword } = useAccount().user;
  const [dialog, setDialog] = useState<'password' | 'signOut' | 'deletion' | null>(null);
  const [isPasswordSaved, setIsPasswordSaved] = useState(false);
  const passwordLabel = hasPassword ? t('profile.password.change') : t('profile.password.set');

  return (
    <Card>
      <Text variant="subheading" role="heading">
        {t('profile.account.title')}
      </Text>
      <ActionRow icon="key-outline" label={passwordLabel} onPress={() => setDialog('password')} />
      {isPasswordSaved && <Notice tone="primary" message={t('profile.password.saved')} />}
      <ActionRow
        icon="log-out-outline"
        label={t('profile.signOut.label')}
        onPress={() => setDialog('signOut')}
      />
      <ActionRow
        icon="trash-outline"
        label={t('profile.deletion.label')}
        color="errorText"
        onPress={() => setDialog('deletion')}
      />

      {dialog === 'password' && (
        <PasswordDialog
          title={passwordLabel}
          onSaved={() => setIsPasswordSaved(true)}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'signOut' && <SignOutDialog onClose={() => setDialog(null)} />}
      {dialog === 'deletion' && (
        <ConfirmDialog
          title={t('profile.deletion.confirmTitle')}
          message={t('profile.deletion.confirmMessage')}
          confirmLabel={t('profile.deletion.confirm')}
          onConfirm={accountActions.deleteAccount}
          onClose={() => setDialog(null)}
        />
      )}
    </Card>
  );
}
