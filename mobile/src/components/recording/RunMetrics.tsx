import {
  formatDuration,
  getCurrentPaceSecPerKm,
  getRunTotals,
  getTrackedDistanceM,
  MS_PER_SECOND,
} from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClockValue } from '../../hooks/useClockValue';
import { getShownMovingSeconds } from '../../services/recording/liveMetrics';
import type { OpenRun } from '../../services/tracking/types';
import { DistanceMetric, PaceMetric, Text } from '../ui';

/** Sampled once a second, the timer would sometimes skip a digit. */
const CLOCK_SAMPLING_INTERVAL_MS = 200;

interface RunMetricsProps {
  run: OpenRun;
  /** Shown between the timer and the grid. A tick of the timer does not re-render them. */
  children: ReactNode;
}

export function RunMetrics({ run, children }: RunMetricsProps): ReactNode {
  const { t } = useTranslation();
  const movingSeconds = useClockValue(
    (nowMs) => getShownMovingSeconds(run, nowMs),
    CLOCK_SAMPLING_INTERVAL_MS,
  );
  const movingMs = movingSeconds * MS_PER_SECOND;
  const { distanceM, avgPaceSecPerKm } = getRunTotals(getTrackedDistanceM(run.tracking), movingMs);
  const currentPaceSecPerKm =
    run.status === 'recording' && !run.isInterrupted
      ? getCurrentPaceSecPerKm(run.tracking, movingMs)
      : null;
  const duration = formatDuration(movingSeconds);

  return (
    <>
      <View>
        <Text variant="overline" color="secondaryText" numberOfLines={1}>
          {run.race?.name ?? t('run.freeRun')}
        </Text>
        <Text
          variant="metricTimer"
          color={run.status === 'paused' ? 'warningText' : 'text'}
          aria-label={`${t('common.time')}: ${duration}`}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {duration}
        </Text>
      </View>
      {children}
      <DistanceMetric label={t('common.distance')} distanceM={distanceM} isLarge />
      <View style={styles.row}>
        <PaceMetric
          label={t('run.currentPace')}
          paceSecPerKm={currentPaceSecPerKm}
          isLarge
          style={styles.cell}
        />
        <PaceMetric
          label={t('common.averagePace')}
          paceSecPerKm={avgPaceSecPerKm}
          isLarge
          style={styles.cell}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
