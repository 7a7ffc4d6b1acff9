import { formatDuration, formatPace, type RankingEntry } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SplitTable } from './SplitTable';
import { space } from '../../theme';
import { Card, Metric, Text } from '../ui';

interface RankingEntryDetailsProps {
  entry: RankingEntry;
  finishOrder: number;
  actions: ReactNode;
}

export function RankingEntryDetails({
  entry,
  finishOrder,
  actions,
}: RankingEntryDetailsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.metrics}>
        <Metric
          label={t('common.pace')}
          value={formatPace(entry.paceSecPerKm)}
          unit={t('common.paceUnit')}
          style={styles.metric}
        />
        <Metric
          label={t('ranking.pausedTime')}
          value={formatDuration(entry.pausedSeconds)}
          style={styles.metric}
        />
      </View>
      {actions}
      {entry.splits.length > 0 ? (
        <SplitTable splits={entry.splits} finishOrder={finishOrder} />
      ) : (
        <Text variant="caption" color="secondaryText">
          {t('ranking.noSplits')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginBottom: space.md },
  metrics: { flexDirection: 'row', gap: space.md },
  metric: { flex: 1 },
});
