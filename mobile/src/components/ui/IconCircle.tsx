import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type ColorName, radius, useColors } from '../../theme';

interface IconCircleProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

export function IconCircle({
  icon,
  size = 44,
  color = 'primaryText',
  fill = 'primaryTint',
}: IconCircleProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
