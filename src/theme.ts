import type { TextStyle } from 'react-native';

export const colors = {
  ink: '#0f172a',
  text: '#111827',
  label: '#374151',
  secondary: '#6b7280',
  /** Too light for any text. */
  faint: '#9ca3af',
  hairline: '#e5e7eb',
  inputBorder: '#d1d5db',
  divider: '#f3f4f6',
  surface: '#ffffff',
  raised: '#f9fafb',
  link: '#2563eb',
  danger: '#dc2626',
  /** `danger` itself is too light for small text on its tint. */
  dangerText: '#b91c1c',
  dangerTint: '#fef2f2',
  good: '#15803d',
  goodTint: '#f0fdf4',
  warning: '#b45309',
  warningTint: '#fffbeb',
  scrim: 'rgba(15, 23, 42, 0.5)',
  onInk: '#ffffff',
  onInkSecondary: '#cbd5e1',
  onInkRaised: '#273449',
  onInkScrim: 'rgba(15, 23, 42, 0.95)',
  onInkGood: '#4ade80',
  onInkWarning: '#fbbf24',
  onInkDanger: '#fca5a5',
} as const;
export type ColorName = keyof typeof colors;

/** The meanings that colour carries, each as a text colour on its tint. */
export const tones = {
  neutral: { color: 'label', tint: colors.divider },
  good: { color: 'good', tint: colors.goodTint },
  warning: { color: 'warning', tint: colors.warningTint },
  danger: { color: 'dangerText', tint: colors.dangerTint },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  control: 8,
  card: 12,
  bubble: 14,
  dialog: 16,
  full: 999,
} as const;

export const sizes = { touch: 44, form: 640 } as const;

const fonts = {
  regular: { fontFamily: 'Inter', fontWeight: '400' },
  semibold: { fontFamily: 'Inter', fontWeight: '600' },
  bold: { fontFamily: 'Inter', fontWeight: '700' },
} as const;

export const type = {
  headline: { ...fonts.bold, fontSize: 22, lineHeight: 28 },
  title: { ...fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { ...fonts.regular, fontSize: 16, lineHeight: 22 },
  rowTitle: { ...fonts.semibold, fontSize: 15, lineHeight: 20 },
  detail: { ...fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  meta: { ...fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { ...fonts.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const opacity = { pressed: 0.7, disabled: 0.4 } as const;
