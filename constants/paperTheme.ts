import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, darkColors, fonts, lightColors } from './theme';

export type AppTheme = MD3Theme & { colors: Colors };

function createTheme(baseTheme: MD3Theme, colors: Colors): AppTheme {
  return {
    ...baseTheme,
    roundness: 2,
    fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outlineVariant: colors.divider,
      elevation: { ...baseTheme.colors.elevation, level2: colors.surface, level3: colors.surface },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);
