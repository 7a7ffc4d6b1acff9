import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { radius, space, toneColors, useColors } from '../../theme';

const BADGE_COLORS = {
  ...toneColors,
  live: { foreground: 'onError', background: 'error' },
} as const;

export type BadgeTone = keyof typeof BADGE_COLORS;

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: BadgeTone }): ReactNode {
  const colors = useColors();
  const { foreground, background } = BADGE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="overline" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.pill },
  label: { letterSpacing: 0.6 },
});
