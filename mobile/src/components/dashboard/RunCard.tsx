import { formatDateTime, type RunSummary } from '@chipless/core';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityCard, type ActivityStatus } from './ActivityCard';
import { useRun } from '../../hooks/useRun';
import { getRunTitle } from '../../i18n/getRunTitle';
import type { QueuedRun } from '../../services/upload/types';
import type { IconName } from '../ui';

function getRunIcon({ raceId, source }: RunSummary): IconName {
  if (raceId !== null) return 'flag-outline';
  return source === 'gps' ? 'walk-outline' : 'watch-outline';
}

function getVerdictStatus({ status }: RunSummary, t: TFunction): ActivityStatus | undefined {
  if (status === 'submitted') return { label: t('dashboard.submitted'), tone: 'primary' };
  if (status === 'rejected') return { label: t('summary.result.rejected'), tone: 'error' };
  return undefined;
}

function getUploadStatus({ failureMessage }: QueuedRun, t: TFunction): ActivityStatus {
  return failureMessage === null
    ? { label: t('summary.upload.waiting'), tone: 'warning' }
    : { label: t('summary.upload.failed'), tone: 'error' };
}

export function RunCard({ run }: { run: RunSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActivityCard
      icon={getRunIcon(run)}
      title={getRunTitle(run, t)}
      subtitle={formatDateTime(run.startedAt)}
      totals={run}
      status={getVerdictStatus(run, t)}
      onPress={() => navigation.navigate('RunSummary', { runId: run.id })}
    />
  );
}

/** The title and the totals appear once the run has been read from storage. */
export function QueuedRunCard({ queuedRun }: { queuedRun: QueuedRun }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useRun(queuedRun.id).data?.run;
  return (
    <ActivityCard
      icon="cloud-upload-outline"
      title={run ? getRunTitle(run, t) : t('dashboard.queuedRun')}
      subtitle={formatDateTime(queuedRun.startedAt)}
      totals={run}
      status={getUploadStatus(queuedRun, t)}
      onPress={() => navigation.navigate('RunSummary', { runId: queuedRun.id })}
    />
  );
}
