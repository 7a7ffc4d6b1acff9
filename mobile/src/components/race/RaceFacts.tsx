import { formatDate, formatTime, type Race } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Card, DistanceMetric, Metric, ProgressBar, Text } from '../ui';

function TimeFact({ label, timestamp }: { label: string; timestamp: string }): ReactNode {
  return (
    <View style={styles.fact}>
      <Metric label={label} value={formatTime(timestamp)} />
      <Text variant="caption" color="secondaryText">
        {formatDate(timestamp)}
      </Text>
    </View>
  );
}

export function RaceFacts({ race }: { race: Race }): ReactNode {
  const { t } = useTranslation();
  const { registrationCount, capacity } = race;
  return (
    <Card>
      <View style={styles.row}>
        <DistanceMetric
          label={t('common.distance')}
          distanceM={race.distanceM}
          style={styles.fact}
        />
        <Metric
          label={t('races.detail.checkpoints')}
          value={String(race.checkpoints.length - 2)}
          unit={t('races.detail.plusStartAndFinish')}
          style={styles.fact}
        />
      </View>
      <View style={styles.row}>
        <TimeFact label={t('races.detail.startOpens')} timestamp={race.startWindowFrom} />
        <TimeFact label={t('races.detail.startCloses')} timestamp={race.startWindowTo} />
      </View>
      <View style={styles.capacity}>
        <View accessible style={styles.capacityLabels}>
          <Text variant="overline" color="secondaryText">
            {t('races.detail.athletes')}
          </Text>
          <Text variant="metricInline">{t('races.capacity', { registrationCount, capacity })}</Text>
        </View>
        <ProgressBar
          label={t('races.detail.placesTaken')}
          fraction={registrationCount / capacity}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  fact: { flex: 1 },
  capacity: { gap: space.xs },
  capacityLabels: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
