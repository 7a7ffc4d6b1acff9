import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../theme';

/** The padding and spacing of a screen's scrolling content, clear of the home bar. */
export function useContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: space.md,
    paddingTop: space.lg,
    paddingHorizontal: space.lg,
    paddingBottom: insets.bottom + space.xxxl,
  };
}
