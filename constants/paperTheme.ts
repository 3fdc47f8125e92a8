// Paper's Babel plugin has no mapping for `MD3DarkTheme`, so importing it would bundle every component.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, darkColors, fonts, lightColors } from './theme';

export type AppTheme = MD3Theme & { colors: Colors };

function createTheme(colors: Colors, isDark: boolean): AppTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    roundness: 2,
    fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outlineVariant: colors.divider,
      elevation: { ...DefaultTheme.colors.elevation, level2: colors.surface, level3: colors.surface },
    },
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
