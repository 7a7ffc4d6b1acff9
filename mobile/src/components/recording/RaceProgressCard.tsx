import {
  formatDuration,
  type RaceProgress,
  toOfficialSeconds,
  type TrackingState,
} from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRanking } from '../../hooks/useRanking';
import {
  getDistanceToNextCheckpointM,
  getValidFinishMs,
} from '../../services/recording/liveMetrics';
import type { RunRace } from '../../services/tracking/types';
import { space } from '../../theme';
import { Card, DistanceMetric, Metric, MetricRow, ProgressBar } from '../ui';

const NO_VALUE = '–';

interface RaceProgressCardProps {
  race: RunRace;
  tracking: TrackingState;
  progress: RaceProgress;
}

/** Shows a dash while the server cannot be reached, since the last position may be long out of date. */
function PositionMetric({ race }: { race: RunRace }): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useRanking(race.publicSlug);
  const rankedEntries = data?.entries.filter(({ position }) => position !== null) ?? [];
  const position = rankedEntries.find(({ bib }) => bib === race.bib)?.position;
  const label = t('run.race.position');
  if (error || !position) return <Metric label={label} value={NO_VALUE} />;
  return (
    <Metric
      label={label}
      value={String(position)}
      unit={t('run.race.outOf', { total: rankedEntries.length })}
    />
  );
}

function NextTargetMetric({
  race: { plan },
  tracking,
  progress,
}: RaceProgressCardProps): ReactNode {
  const { t } = useTranslation();
  const { nextOrder } = progress;
  if (nextOrder === null) {
    const finishMs = getValidFinishMs(progress);
    return (
      <Metric
        label={t('run.race.raceTime')}
        value={finishMs === null ? NO_VALUE : formatDuration(toOfficialSeconds(finishMs))}
      />
    );
  }
  const isLastLeg = nextOrder === plan.checkpoints.length - 1;
  const legLabel = isLastLeg ? t('run.race.toFinish') : t('run.race.toCheckpoint');
  return (
    <DistanceMetric
      label={nextOrder === 0 ? t('run.race.toStart') : legLabel}
      distanceM={getDistanceToNextCheckpointM(tracking, plan, progress)}
    />
  );
}

export function RaceProgressCard(props: RaceProgressCardProps): ReactNode {
  const { t } = useTranslation();
  const { race, progress } = props;
  const finishOrder = race.plan.checkpoints.length - 1;
  const passedOrders = progress.passages.map(({ order }) => order).filter((order) => order > 0);
  const numberedCount = passedOrders.filter((order) => order < finishOrder).length;
  return (
    <Card style={styles.card}>
      <MetricRow>
        <PositionMetric race={race} />
        <Metric
          label={t('run.race.checkpoints')}
          value={String(numberedCount)}
          unit={t('run.race.outOf', { total: finishOrder - 1 })}
        />
        <NextTargetMetric {...props} />
      </MetricRow>
      <ProgressBar
        label={t('run.race.progress')}
        fraction={passedOrders.length / finishOrder}
        height={4}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
});
