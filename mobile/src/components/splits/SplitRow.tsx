import { formatDuration, formatKilometres, formatPace, type Split } from '@chipless/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { splitStyles } from './splitStyles';
import { getCheckpointLabel } from '../../i18n/getCheckpointLabel';
import { radius, useColors } from '../../theme';
import { Text } from '../ui';

interface SplitRowProps {
  split: Split;
  /** Every split of the run, including `split`. */
  splits: Split[];
  /** Null for splits by kilometre. */
  finishOrder: number | null;
}

function getSplitName(
  { order, distanceM }: Split,
  finishOrder: number | null,
  t: TFunction,
): { short: string; full: string } {
  if (finishOrder !== null) {
    const label = getCheckpointLabel(order, finishOrder, t);
    return { short: order === finishOrder ? label : String(order), full: label };
  }
  if (distanceM < 1000) {
    const distance = formatKilometres(distanceM);
    return { short: distance, full: t('splits.remainder', { distance }) };
  }
  return { short: String(order), full: t('splits.kilometre', { order }) };
}

/** The length is proportional to speed, and the fastest split fills the column. */
function SpeedBar({ split, splits }: Omit<SplitRowProps, 'finishOrder'>): ReactNode {
  const colors = useColors();
  if (!split.paceSecPerKm) return null;

  const paces = splits.map(({ paceSecPerKm }) => paceSecPerKm ?? Infinity);
  const fraction = Math.min(...paces) / split.paceSecPerKm;
  return (
    <View
      style={[
        styles.bar,
        { width: `${100 * fraction}%`, backgroundColor: colors.primary },
        fraction < 1 && styles.slowerBar,
      ]}
    />
  );
}

export function SplitRow({ split, splits, finishOrder }: SplitRowProps): ReactNode {
  const { t } = useTranslation();
  const name = getSplitName(split, finishOrder, t);
  const time = formatDuration(split.seconds);
  const pace = formatPace(split.paceSecPerKm);

  return (
    <View
      accessible
      aria-label={t('splits.rowLabel', { name: name.full, time, pace })}
      style={splitStyles.row}
    >
      <View style={[splitStyles.nameColumn, splitStyles.row]}>
        <Text variant="metricInline" style={styles.name}>
          {name.short}
        </Text>
        <View style={styles.barTrack}>
          <SpeedBar split={split} splits={splits} />
        </View>
      </View>
      <Text
        variant="metricInline"
        color="secondaryText"
        align="right"
        style={splitStyles.valueColumn}
      >
        {pace}
      </Text>
      <Text variant="metricInline" align="right" style={splitStyles.valueColumn}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { minWidth: 56 },
  barTrack: { flex: 1 },
  bar: { height: 10, borderRadius: radius.pill },
  slowerBar: { opacity: 0.45 },
});
