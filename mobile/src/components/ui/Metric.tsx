import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { MAX_METRIC_FONT_SCALE, space } from '../../theme';

export interface MetricProps {
  label: string;
  value: string;
  unit?: string;
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Metric({
  label,
  value,
  unit = '',
  isLarge = false,
  style,
}: MetricProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value} ${unit}`.trim()} style={style}>
      <Text variant="overline" color="secondaryText" maxFontSizeMultiplier={MAX_METRIC_FONT_SCALE}>
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text variant={isLarge ? 'metricLarge' : 'metric'}>{value}</Text>
        {unit !== '' && (
          <Text variant="label" color="secondaryText" maxFontSizeMultiplier={MAX_METRIC_FONT_SCALE}>
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
});
