import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, useColors } from '../../theme';
import { Text } from '../ui';

const MARKER_SIZE = 32;

const PODIUM_COLORS: Partial<Record<number, ColorName>> = {
  1: 'firstPosition',
  2: 'secondPosition',
  3: 'thirdPosition',
};

/** The podium colours are rings, because their contrast is too low for text. */
export function PositionMarker({ position }: { position: number | null }): ReactNode {
  const colors = useColors();
  const ringColor = position === null ? undefined : PODIUM_COLORS[position];
  return (
    <View style={[styles.marker, ringColor && { borderColor: colors[ringColor] }]}>
      <Text variant="metricInline">{position ?? '–'}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2.5,
    borderColor: 'transparent',
  },
});
