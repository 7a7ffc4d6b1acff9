import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useQueuedRuns } from '../../hooks/useQueuedRuns';
import { useServices } from '../../hooks/useServices';
import { ErrorNotice, Notice } from '../ui';

/** Renders nothing once the run has left the upload queue. */
export function UploadNotice({ runId }: { runId: string }): ReactNode {
  const { t } = useTranslation();
  const { uploadQueue } = useServices();
  const queuedRun = useQueuedRuns().find(({ id }) => id === runId);
  const retry = useAction(() => uploadQueue.retryUpload(runId));

  if (!queuedRun) return null;
  if (queuedRun.failureMessage === null) {
    return (
      <Notice
        tone="warning"
        icon="cloud-upload-outline"
        title={t('summary.upload.waiting')}
        message={t('summary.upload.waitingMessage')}
      />
    );
  }
  return (
    <>
      <Notice
        tone="error"
        title={t('summary.upload.failed')}
        message={queuedRun.failureMessage}
        action={{ label: t('common.retry'), onPress: retry.execute }}
      />
      <ErrorNotice error={retry.error} />
    </>
  );
}
