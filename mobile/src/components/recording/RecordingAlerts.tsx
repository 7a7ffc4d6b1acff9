import { formatDateTime } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIssueSettings } from '../../hooks/useIssueSettings';
import type { OpenRun } from '../../services/tracking/types';
import { ErrorNotice, Notice } from '../ui';

/** What threatens the recording itself, in a race or not. */
export function RecordingAlerts({ run }: { run: OpenRun }): ReactNode {
  const { t } = useTranslation();
  const settings = useIssueSettings();
  const { locationIssue } = run;
  return (
    <>
      {run.isInterrupted && (
        <Notice
          tone="warning"
          title={t('run.interrupted.title', { time: formatDateTime(run.lastActivityT) })}
          message={
            run.race ? t('run.interrupted.raceMessage') : t('run.interrupted.freeRunMessage')
          }
        />
      )}
      {locationIssue && (
        <Notice
          tone="error"
          title={t(`run.issues.${locationIssue}.title`)}
          message={t(`run.issues.${locationIssue}.message`)}
          action={{
            label: t('common.openSettings'),
            onPress: () => settings.execute(locationIssue),
          }}
        />
      )}
      {!locationIssue && !run.hasBackgroundPermission && (
        <Notice
          tone="warning"
          message={t('run.alerts.backgroundDenied')}
          action={{
            label: t('common.openSettings'),
            onPress: () => settings.execute('backgroundDenied'),
          }}
        />
      )}
      {run.hasStorageFailure && (
        <Notice
          tone="error"
          title={t('run.alerts.storageFailure.title')}
          message={t('run.alerts.storageFailure.message')}
        />
      )}
      <ErrorNotice error={settings.error} />
    </>
  );
}
