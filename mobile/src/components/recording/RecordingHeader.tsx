import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useClockValue } from '../../hooks/useClockValue';
import { getGpsState, type GpsState } from '../../services/recording/liveMetrics';
import type { OpenRun } from '../../services/tracking/types';
import { type ColorName, radius, space, useColors } from '../../theme';
import { Icon, Text } from '../ui';

const GPS_COLORS: Record<GpsState, ColorName> = {
  waiting: 'secondaryText',
  good: 'primaryText',
  weak: 'warningText',
  lost: 'errorText',
  unused: 'secondaryText',
};

export function RecordingHeader({ run }: { run: OpenRun }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const gpsState = useClockValue((nowMs) => getGpsState(run, nowMs));
  const status = run.isInterrupted ? 'interrupted' : run.status;
  const dotColor = status === 'recording' ? colors.primary : colors.warning;
  return (
    <>
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      <Text variant="overline" role="heading" aria-live="polite" style={styles.status}>
        {t(`run.status.${status}`)}
      </Text>
      <Icon name="navigate-outline" size={14} color={GPS_COLORS[gpsState]} />
      <Text variant="label" color={GPS_COLORS[gpsState]} style={styles.gpsState}>
        {t(`run.gps.${gpsState}`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
  status: { flexGrow: 1, marginLeft: space.xs },
  gpsState: { flexShrink: 1 },
});
