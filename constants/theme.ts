import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#f3f4f6',
  surface: '#ffffff',
  surfaceVariant: '#f3f4f6',
  border: '#e5e7eb',
  buttonBorder: '#d1d5db',
  controlBorder: '#848c99',
  textPrimary: '#1f2937',
  textSecondary: '#5f6775',
  primary: '#2e78b7',
  onPrimary: '#ffffff',
  primaryText: '#24669f',
  primaryContainer: '#e9f2fa',
  success: '#17753f',
  successContainer: '#e6f5ec',
  warning: '#9a5406',
  warningContainer: '#fdf2de',
  error: '#c22b2b',
  errorContainer: '#fdeded',
  teal: '#0e7078',
  tealContainer: '#e2f4f5',
  indigo: '#5050b8',
  indigoContainer: '#eeeefb',
  chartMuted: '#a9c9e5',
  chartPending: '#e9a23b',
  errorFill: '#c22b2b',
  overlay: '#11182752',
  watermark: '#1f29371a',
  qrForeground: '#111827',
  paper: '#ffffff',
  transparent: 'transparent',
};

export type ColorToken = keyof typeof lightColors;
export type Palette = Record<ColorToken, string>;

export const darkColors: Palette = {
  ...lightColors,
  background: '#11161d',
  surface: '#1c232d',
  surfaceVariant: '#29323e',
  border: '#323c4a',
  buttonBorder: '#4a5667',
  controlBorder: '#768293',
  textPrimary: '#eceff3',
  textSecondary: '#a3adbb',
  primaryText: '#84bdee',
  primaryContainer: '#1c354c',
  success: '#6fd397',
  successContainer: '#183829',
  warning: '#f0b85e',
  warningContainer: '#3e2f15',
  error: '#ff9494',
  errorContainer: '#452226',
  teal: '#66ced6',
  tealContainer: '#15383d',
  indigo: '#b0b0f7',
  indigoContainer: '#2c2d54',
  chartMuted: '#3d5a75',
  overlay: '#00000099',
};

/** Foreground and background pairs with a contrast of at least 4.5 in both themes. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  primary: { foreground: 'primaryText', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  teal: { foreground: 'teal', background: 'tealContainer' },
  indigo: { foreground: 'indigo', background: 'indigoContainer' },
  primaryFilled: { foreground: 'onPrimary', background: 'primary' },
  errorFilled: { foreground: 'onPrimary', background: 'errorFill' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof tones;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '600' },
  titleLarge: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  titleMedium: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  controlLabel: { fontSize: 15, lineHeight: 24, fontWeight: '400' },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badgeCount: { fontSize: 12, lineHeight: 18, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TypographyToken = keyof typeof typography;

export const spacing = { xxs: 2, xs: 4, sm: 6, md: 8, lg: 12, xl: 16, xxl: 24, xxxl: 32 } as const;

export const radii = { small: 8, control: 10, card: 12, bottomSheet: 20, full: 999 } as const;

export const sizes = {
  minTouchTarget: 44,
  minRegularWidth: 360,
  header: 48,
  button: 48,
  textInput: 56,
  listRow: 52,
  floatingActionButton: 56,
} as const;

/** Where the text of a `ListRow` starts after its icon or avatar. An `IconContainer` is as wide as an avatar. */
export const dividerInsets = { icon: 48, avatar: 68 } as const;

export const shadows = { card: '0 2px 4px #1118270f', floating: '0 4px 10px #1118273d' } as const;
