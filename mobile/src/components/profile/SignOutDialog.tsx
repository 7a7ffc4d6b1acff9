import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useOpenRunStatus } from '../../hooks/useOpenRunStatus';
import { useServices } from '../../hooks/useServices';
import { joinSentences } from '../../i18n/joinSentences';
import { ConfirmDialog } from '../ui';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { accountActions, uploadQueue } = useServices();
  const isRunOpen = useOpenRunStatus() !== null;
  const queuedRunCount = useStore(uploadQueue.store, ({ runs }) => runs.length);
  const pendingRunCount = queuedRunCount + (isRunOpen ? 1 : 0);
  return (
    <ConfirmDialog
      title={t('profile.signOut.confirmTitle')}
      message={joinSentences(
        isRunOpen && t('profile.openRunWarning'),
        pendingRunCount > 0
          ? t('profile.signOut.pendingUploads', { count: pendingRunCount })
          : t('profile.signOut.confirmMessage'),
      )}
      confirmLabel={t('profile.signOut.confirm')}
      confirmVariant="primary"
      onConfirm={accountActions.signOut}
      onClose={onClose}
    />
  );
}
