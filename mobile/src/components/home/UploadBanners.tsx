import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueuedRuns } from '../../hooks/useQueuedRuns';
import type { QueuedRun } from '../../services/upload/types';
import { Notice } from '../ui';

/** Counts `runs` and leads to the oldest. */
function UploadBanner({
  state,
  runs,
}: {
  state: 'pending' | 'failed';
  runs: QueuedRun[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [oldestRun] = runs;
  if (!oldestRun) return null;
  return (
    <Notice
      tone={state === 'failed' ? 'error' : 'neutral'}
      icon="cloud-upload-outline"
      title={t(`home.uploads.${state}`, { count: runs.length })}
      message={oldestRun.failureMessage ?? t('home.uploads.pendingMessage')}
      action={{
        label: t('home.uploads.view'),
        onPress: () => navigation.navigate('RunSummary', { runId: oldestRun.id }),
      }}
    />
  );
}

export function UploadBanners(): ReactNode {
  const runs = useQueuedRuns();
  return (
    <>
      <UploadBanner state="failed" runs={runs.filter((run) => run.failureMessage !== null)} />
      <UploadBanner state="pending" runs={runs.filter((run) => run.failureMessage === null)} />
    </>
  );
}
