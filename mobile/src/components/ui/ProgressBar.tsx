import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useColors } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** 1 is complete; larger values fill the bar. */
  fraction: number;
  height?: number;
}

export function ProgressBar({ label, fraction, height = 8 }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.floor(100 * Math.min(1, fraction));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.neutralTint }]}
    >
      <View style={{ height, width: `${percent}%`, backgroundColor: colors.primary }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
});
