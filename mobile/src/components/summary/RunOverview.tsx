import { formatDateTime, formatDuration, type Race } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RaceResultCard } from './RaceResultCard';
import { RunMap } from './RunMap';
import { UploadNotice } from './UploadNotice';
import { useRace } from '../../hooks/useRace';
import { getRunTitle } from '../../i18n/getRunTitle';
import type { LoadedRun } from '../../services/runs/runQueries';
import { space } from '../../theme';
import { Badge, Card, DistanceMetric, Metric, MetricRow, Notice, PaceMetric, Text } from '../ui';

function Overview({ run, isProvisional, race }: LoadedRun & { race?: Race }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.overview}>
      <View>
        <Text variant="title" role="heading">
          {getRunTitle(run, t)}
        </Text>
        <View style={styles.subtitle}>
          <Text color="secondaryText">{formatDateTime(run.startedAt)}</Text>
          {!isProvisional && <Badge label={t('summary.upload.uploaded')} />}
        </View>
      </View>
      <UploadNotice runId={run.id} />
      {run.gpsGapSeconds > 0 && (
        <Notice
          tone="warning"
          icon="navigate-outline"
          title={t('summary.gpsGap.title', { duration: formatDuration(run.gpsGapSeconds) })}
          message={t('summary.gpsGap.message')}
        />
      )}
      <RunMap route={run.route} race={race} />
      <Card>
        <MetricRow>
          <DistanceMetric label={t('common.distance')} distanceM={run.distanceM} />
          <Metric label={t('common.time')} value={formatDuration(run.movingSeconds)} />
          <PaceMetric label={t('common.pace')} paceSecPerKm={run.avgPaceSecPerKm} />
        </MetricRow>
      </Card>
      <RaceResultCard run={run} isProvisional={isProvisional} registration={race?.registration} />
    </View>
  );
}

/** The course and the registration appear once the race has loaded; the run does not wait for them. */
function RaceRunOverview({ raceId, ...loadedRun }: LoadedRun & { raceId: string }): ReactNode {
  const race = useRace(raceId).data;
  return <Overview {...loadedRun} race={race} />;
}

/** The part of a run's summary above its splits. */
export function RunOverview(loadedRun: LoadedRun): ReactNode {
  const { raceId } = loadedRun.run;
  if (raceId === null) return <Overview {...loadedRun} />;
  return <RaceRunOverview {...loadedRun} raceId={raceId} />;
}

const styles = StyleSheet.create({
  overview: { gap: space.md },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
