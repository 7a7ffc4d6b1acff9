import { getRaceProgress } from '@chipless/core';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveRoute } from './LiveRoute';
import { RaceAlerts } from './RaceAlerts';
import { RaceProgressCard } from './RaceProgressCard';
import { RecordingAlerts } from './RecordingAlerts';
import { RecordingHeader } from './RecordingHeader';
import { RunControls } from './RunControls';
import { RunLayout } from './RunLayout';
import { RunMetrics } from './RunMetrics';
import type { OpenRun } from '../../services/tracking/types';
import { ColorsOverride, recordingColors } from '../../theme';

interface RecordingPanelProps {
  run: OpenRun;
  onDiscard: () => Promise<void>;
}

/** Re-renders with each fix. Only the parts that show the time follow the clock. */
export function RecordingPanel({ run, onDiscard }: RecordingPanelProps): ReactNode {
  const { t } = useTranslation();
  const { race, tracking } = run;
  const progress = race && getRaceProgress(tracking, race.plan);
  return (
    <ColorsOverride value={recordingColors}>
      <StatusBar style="light" />
      <RunLayout
        closeButton={{ icon: 'chevron-down', label: t('run.minimize') }}
        header={<RecordingHeader run={run} />}
        footer={<RunControls run={run} progress={progress} onDiscard={onDiscard} />}
      >
        <RunMetrics run={run}>
          <RecordingAlerts run={run} />
          {progress && <RaceAlerts plan={race.plan} progress={progress} />}
          {progress && <RaceProgressCard race={race} tracking={tracking} progress={progress} />}
        </RunMetrics>
        <LiveRoute raceId={race?.id} route={run.route} />
      </RunLayout>
    </ColorsOverride>
  );
}
