import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { darkColors, fonts, useColors } from '../theme';

// Each weight is a family of its own. With a bold fontWeight, Android would use the system font.
const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
  medium: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
  bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      dark: colors === darkColors,
      fonts: NAVIGATION_FONTS,
      colors: {
        primary: colors.primaryText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [colors],
  );
}
