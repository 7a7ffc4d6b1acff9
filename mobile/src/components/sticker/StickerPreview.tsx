import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';

import { STICKER_SIZE } from './Sticker';
import { darkColors, lightColors, radius, space } from '../../theme';

export type Backdrop = 'dark' | 'light';

/** Leaves room for the buttons on a short screen. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.43;

interface StickerPreviewProps {
  backdrop: Backdrop;
  children: ReactNode;
}

/** Scales the sticker to fit, over a checkerboard. Neither is part of the captured view. */
export function StickerPreview({ backdrop, children }: StickerPreviewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * space.lg, height * MAX_WINDOW_HEIGHT_FRACTION);
  const colors = backdrop === 'dark' ? darkColors : lightColors;
  return (
    <View style={[styles.preview, { height: size, backgroundColor: colors.card }]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id="checkerboard" width={32} height={32} patternUnits="userSpaceOnUse">
            <Path d="M0 0h16v16H0zM16 16h16v16H16z" fill={colors.neutralTint} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#checkerboard)" />
      </Svg>
      <View collapsable={false} style={{ transform: [{ scale: size / STICKER_SIZE }] }}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
});
