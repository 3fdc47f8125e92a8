const sharedColors = {
  primary: '#0A64FF',
  onPrimary: '#FFFFFF',
  secondary: '#5856D6',
  accent: '#00C7FF',
  success: '#1FBF6B',
  warning: '#FFB020',
  error: '#D92D20',
  /** Text and icons on `accent`, `success` and `warning`. */
  onAccent: '#0B0D14',
  videoBackground: '#000000',
  /** Behind controls and labels that lie on a picture. */
  overlay: 'rgba(11, 13, 20, 0.78)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const lightColors = {
  ...sharedColors,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F3F8',
  text: '#0B0D14',
  textMuted: '#565D70',
  outline: '#0B0D14',
  divider: '#E1E5EE',
  primaryText: '#0A55DB',
  secondaryText: '#5856D6',
  primaryContainer: '#E3EDFF',
  errorText: '#C4251A',
  buttonShadow: '#0B0D14',
  buttonOutline: '#0B0D14',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0B0D14',
  surface: '#161A26',
  surfaceVariant: '#202638',
  text: '#F5F7FC',
  textMuted: '#A3ABC2',
  outline: '#3A425C',
  divider: '#262C3F',
  primaryText: '#6FA8FF',
  secondaryText: '#8583F5',
  primaryContainer: '#12264D',
  errorText: '#FF8A80',
  buttonShadow: '#00C7FF',
  buttonOutline: '#0A64FF',
};

/** Each weight is its own family, because Android does not pick a custom font's file by `fontWeight`. */
export const fonts = {
  medium: 'Archivo_500Medium',
  bold: 'Archivo_700Bold',
  black: 'Archivo_900Black',
  /** For subtitles: iOS does not slant a custom font. */
  boldItalic: 'Archivo_700Bold_Italic',
  blackItalic: 'Archivo_900Black_Italic',
} as const;

export const typography = {
  screenTitle: { fontFamily: fonts.black, fontSize: 30, lineHeight: 36, textTransform: 'uppercase' },
  sheetTitle: { fontFamily: fonts.black, fontSize: 20, lineHeight: 26, textTransform: 'uppercase' },
  button: {
    fontFamily: fonts.black,
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  section: {
    fontFamily: fonts.black,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  tag: {
    fontFamily: fonts.black,
    fontSize: 10.5,
    lineHeight: 14,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  title: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const borderWidths = { control: 2, card: 3, sheet: 4 } as const;
export const radii = { tag: 2, control: 6, card: 8, sheet: 12 } as const;
export const durationsMs = { press: 150, transition: 250 } as const;

export const SHADOW_OFFSET = 4;
export const TOUCH_TARGET = 44;
export const DISABLED_OPACITY = 0.38;
export const PRESSED_OPACITY = 0.6;
/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 66;
export const MINI_PLAYER_HEIGHT = 64;
/** Lists, forms and sheets stay this narrow on a tablet. */
export const MAX_CONTENT_WIDTH = 680;

export function createShadow(color: string): { boxShadow: string } {
  return { boxShadow: `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0px ${color}` };
}
