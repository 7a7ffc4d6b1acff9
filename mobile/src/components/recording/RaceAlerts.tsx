import { getPausedMovementLimitM, type RaceProgress, type TimingPlan } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCheckpointLabel } from '../../i18n/getCheckpointLabel';
import { getValidFinishMs } from '../../services/recording/liveMetrics';
import { Notice } from '../ui';

interface RaceAlertsProps {
  plan: TimingPlan;
  progress: RaceProgress;
}

/** What decides the result: a missed checkpoint, movement during pauses, and the finish. */
export function RaceAlerts({ plan, progress }: RaceAlertsProps): ReactNode {
  const { t } = useTranslation();
  const [firstSkippedOrder] = progress.skippedOrders;
  return (
    <>
      {firstSkippedOrder !== undefined && (
        <Notice
          tone="error"
          title={t('run.alerts.missedTitle', {
            count: progress.skippedOrders.length,
            checkpoint: getCheckpointLabel(firstSkippedOrder, plan.checkpoints.length - 1, t),
          })}
          message={t('run.alerts.missedMessage')}
        />
      )}
      {progress.isPausedMovementSuspected && (
        <Notice
          tone="error"
          title={t('run.alerts.movedWhilePaused.title')}
          message={t('run.alerts.movedWhilePaused.message', {
            limitM: Math.round(getPausedMovementLimitM(plan)),
          })}
        />
      )}
      {getValidFinishMs(progress) !== null && (
        <Notice
          tone="primary"
          icon="flag-outline"
          title={t('run.alerts.finished.title')}
          message={t('run.alerts.finished.message')}
        />
      )}
    </>
  );
}
