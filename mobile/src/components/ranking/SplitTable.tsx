import { formatDuration, formatPace, type Split } from '@chipless/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCheckpointLabel } from '../../i18n/getCheckpointLabel';
import { space } from '../../theme';
import { Text } from '../ui';

interface SplitTableProps {
  splits: Split[];
  finishOrder: number;
}

export function SplitTable({ splits, finishOrder }: SplitTableProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.table}>
      <View style={styles.row}>
        <Text variant="overline" color="secondaryText" style={styles.name}>
          {t('ranking.split')}
        </Text>
        <Text variant="overline" color="secondaryText" align="right" style={styles.value}>
          {t('common.time')}
        </Text>
        <Text variant="overline" color="secondaryText" align="right" style={styles.value}>
          {t('common.pace')}
        </Text>
      </View>
      {splits.map(({ order, seconds, paceSecPerKm }) => (
        <View key={order} accessible style={styles.row}>
          <Text style={styles.name}>{getCheckpointLabel(order, finishOrder, t)}</Text>
          <Text variant="metricInline" align="right" style={styles.value}>
            {formatDuration(seconds)}
          </Text>
          <Text color="secondaryText" align="right" style={styles.value}>
            {t('common.paceValue', { value: formatPace(paceSecPerKm) })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  name: { flex: 4 },
  value: { flex: 3 },
});
