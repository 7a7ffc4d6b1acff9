import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

/** Replaces the system theme for a subtree. */
export const ColorsOverride = createContext<Colors | null>(null);

export function useColors(): Colors {
  const systemColors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return useContext(ColorsOverride) ?? systemColors;
}
