import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenRunStatus } from '../../hooks/useOpenRunStatus';
import { useQueuedRuns } from '../../hooks/useQueuedRuns';
import { useServices } from '../../hooks/useServices';
import { joinSentences } from '../../i18n/joinSentences';
import { ConfirmDialog } from '../ui';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { accountActions } = useServices();
  const isRunOpen = useOpenRunStatus() !== null;
  const pendingRunCount = useQueuedRuns().length + (isRunOpen ? 1 : 0);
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
