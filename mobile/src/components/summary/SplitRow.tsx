import { formatDuration, formatKilometres, formatPace, type Run, type Split } from '@chipless/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCheckpointLabel } from '../../i18n/getCheckpointLabel';
import { radius, space, useColors } from '../../theme';
import { Text } from '../ui';

interface SplitRowProps {
  run: Run;
  split: Split;
}

function getSplitName(
  { run, split: { order, distanceM } }: SplitRowProps,
  t: TFunction,
): { short: string; full: string } {
  if (run.result && run.finishOrder !== null) {
    const label = getCheckpointLabel(order, run.finishOrder, t);
    return { short: label, full: label };
  }
  if (distanceM < 1000) {
    const distance = formatKilometres(distanceM);
    return { short: distance, full: t('summary.splits.remainder', { distance }) };
  }
  return { short: String(order), full: t('summary.splits.kilometre', { order }) };
}

/** The length is proportional to speed, and the fastest split fills the column. */
function SpeedBar({ run, split }: SplitRowProps): ReactNode {
  const colors = useColors();
  if (!split.paceSecPerKm) return null;
  const paces = run.splits.map(({ paceSecPerKm }) => paceSecPerKm ?? Infinity);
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

export function SplitRow({ run, split }: SplitRowProps): ReactNode {
  const { t } = useTranslation();
  const name = getSplitName({ run, split }, t);
  const time = formatDuration(split.seconds);
  const pace = formatPace(split.paceSecPerKm);
  return (
    <View
      accessible
      aria-label={t('summary.splits.rowLabel', { name: name.full, time, pace })}
      style={styles.row}
    >
      <Text variant="bodyStrong" style={run.result ? styles.checkpoint : styles.kilometre}>
        {name.short}
      </Text>
      <View style={run.result ? styles.checkpointBar : styles.kilometreBar}>
        <SpeedBar run={run} split={split} />
      </View>
      <Text variant="metricInline" color="secondaryText" align="right" style={styles.figure}>
        {pace}
      </Text>
      <Text variant="metricInline" align="right" style={styles.figure}>
        {time}
      </Text>
    </View>
  );
}

/** The title and the column headings above the rows. */
export function SplitHeader({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  if (run.splits.length === 0) return null;
  return (
    <View style={styles.header}>
      <Text variant="subheading" role="heading">
        {t('summary.splits.title')}
      </Text>
      <View aria-hidden style={styles.row}>
        <Text variant="overline" color="secondaryText" style={styles.nameHeading}>
          {t(run.result ? 'summary.splits.checkpointColumn' : 'summary.splits.kilometreColumn')}
        </Text>
        <Text variant="overline" color="secondaryText" align="right" style={styles.figure}>
          {t('common.pace')}
        </Text>
        <Text variant="overline" color="secondaryText" align="right" style={styles.figure}>
          {t('common.time')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, marginTop: space.xl },
  row: { flexDirection: 'row', alignItems: 'center' },
  nameHeading: { width: '62%' },
  checkpoint: { width: '36%' },
  checkpointBar: { width: '26%' },
  kilometre: { width: '16%' },
  kilometreBar: { width: '46%' },
  figure: { width: '19%' },
  bar: { height: 10, borderRadius: radius.pill },
  slowerBar: { opacity: 0.45 },
});
