import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ui';

/** Asks before the user leaves the screen while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

  if (!pendingAction) return null;
  return (
    <ConfirmDialog
      title={t('form.discard.title')}
      message={t('form.discard.message')}
      confirmLabel={t('form.discard.confirm')}
      onConfirm={async () => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
