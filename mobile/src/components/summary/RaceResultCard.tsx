import { formatDuration, type RaceResult, type Registration } from '@chipless/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RejectionList } from './RejectionList';
import type { LoadedRun } from '../../services/runs/runQueries';
import { ActionRow, Badge, Card, Metric, MetricRow, PaceMetric, Text } from '../ui';

interface RaceResultCardProps extends LoadedRun {
  registration?: Registration | null;
}

function VerdictBadge({ run, isProvisional, registration }: RaceResultCardProps): ReactNode {
  const { t } = useTranslation();
  if (registration?.status === 'dq')
    return <Badge label={t('summary.result.disqualified')} tone="error" />;
  if (isProvisional) return <Badge label={t('summary.result.provisional')} tone="warning" />;
  if (run.result) return <Badge label={t('summary.result.official')} tone="primary" />;
  return <Badge label={t('summary.result.rejected')} tone="error" />;
}

function ResultMetrics({ result }: { result: RaceResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <MetricRow>
      <Metric label={t('summary.result.time')} value={formatDuration(result.elapsedSeconds)} />
      <PaceMetric label={t('summary.result.pace')} paceSecPerKm={result.paceSecPerKm} />
      <Metric label={t('common.pausedTime')} value={formatDuration(result.pausedSeconds)} />
    </MetricRow>
  );
}

/** The result of a race run, or the reasons for its rejection. Renders nothing for a free run. */
export function RaceResultCard({
  run,
  isProvisional,
  registration,
}: RaceResultCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { result, raceSlug, rejectionReasons } = run;
  if (!result && rejectionReasons.length === 0) return null;
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="subheading" role="heading">
          {t('summary.result.title')}
        </Text>
        <VerdictBadge run={run} isProvisional={isProvisional} registration={registration} />
      </View>
      {registration?.status === 'dq' && <Text color="errorText">{registration.dqReason}</Text>}
      {result ? <ResultMetrics result={result} /> : <RejectionList run={run} />}
      {isProvisional && (
        <Text variant="caption" color="secondaryText">
          {t('summary.result.provisionalNote')}
        </Text>
      )}
      {raceSlug !== null && (
        <ActionRow
          icon="podium-outline"
          color="primaryText"
          label={t('summary.result.viewRanking')}
          onPress={() =>
            navigation.navigate('Ranking', { slug: raceSlug, ownBib: registration?.bib })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
