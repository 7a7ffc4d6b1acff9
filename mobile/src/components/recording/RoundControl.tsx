import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, space, useColors } from '../../theme';
import { Text, Touchable } from '../ui';

const MAIN_DIAMETER = 84;
const SIDE_DIAMETER = 64;

interface RoundControlProps extends Omit<ComponentProps<typeof Touchable>, 'style' | 'children'> {
  /** The text under the circle; by default `label`. */
  caption?: string;
  fill: ColorName;
  isMain?: boolean;
  /** The content of the circle. */
  children: ReactNode;
}

/** One column of the footer, all of which is the touch target. */
export function RoundControl({
  caption,
  fill,
  isMain = false,
  children,
  ...props
}: RoundControlProps): ReactNode {
  const colors = useColors();
  const diameter = isMain ? MAIN_DIAMETER : SIDE_DIAMETER;
  const circleStyle = {
    width: diameter,
    height: diameter,
    marginVertical: (MAIN_DIAMETER - diameter) / 2,
    backgroundColor: colors[fill],
  };
  return (
    <Touchable style={styles.control} {...props}>
      <View style={[styles.circle, circleStyle]}>{children}</View>
      <Text variant="label" color="secondaryText" align="center">
        {caption ?? props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: space.xs },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
