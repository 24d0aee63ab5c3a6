export type Scheme = 'light' | 'dark';

const light = {
  page: '#F7F8FA',
  card: '#FFFFFF',
  /** Quiet fills: tracks, chips, round buttons. */
  quiet: '#EDEFF3',
  /** The chosen part of a control that sits on `quiet`. */
  raised: '#FFFFFF',
  line: '#E3E6EB',
  inputEdge: '#8A909A',
  text: '#17191E',
  secondary: '#606670',
  accent: '#2C5B8E',
  accentLabel: '#FFFFFF',
  accentTint: '#E2EAF5',
  /** Amber is for crossings and agreed places only. */
  amber: '#E2A72E',
  amberLabel: '#17191E',
  amberTint: '#FAF1DA',
  amberText: '#7A5710',
  /** Red is for errors, deleting and today's line only. */
  red: '#B23B30',
  redLabel: '#FFFFFF',
  redTint: '#F9E7E4',
  scrim: 'rgba(14, 16, 20, 0.42)',
  frost: 'rgba(255, 255, 255, 0.97)',
  /** `boxShadow` values, for cards and for floating things. */
  lift: '0 1px 2px rgba(23, 25, 30, 0.04), 0 5px 14px rgba(23, 25, 30, 0.06)',
  float: '0 2px 6px rgba(23, 25, 30, 0.12), 0 10px 28px rgba(23, 25, 30, 0.2)',
};

export type Colours = typeof light;

const dark: Colours = {
  page: '#121417',
  card: '#1B1E22',
  quiet: '#25292F',
  raised: '#3A4048',
  line: '#2B2F36',
  inputEdge: '#69707B',
  text: '#E4E6E9',
  secondary: '#9298A0',
  accent: '#9BBBE0',
  accentLabel: '#121417',
  accentTint: '#202C3B',
  amber: '#E2A72E',
  amberLabel: '#17191E',
  amberTint: '#2E2819',
  amberText: '#E7BC62',
  red: '#EC9187',
  redLabel: '#1C0F0D',
  redTint: '#35211F',
  scrim: 'rgba(0, 0, 0, 0.6)',
  frost: 'rgba(44, 49, 56, 0.98)',
  lift: '0 1px 2px rgba(0, 0, 0, 0.3), 0 5px 14px rgba(0, 0, 0, 0.18)',
  float: '0 2px 6px rgba(0, 0, 0, 0.4), 0 10px 28px rgba(0, 0, 0, 0.5)',
};

export const COLOURS: Record<Scheme, Colours> = { light, dark };

export const space = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const corner = { input: 10, button: 12, card: 16, sheet: 26, round: 999 } as const;

export const size = { tap: 44, control: 52, floating: 58, column: 720, dialog: 560 } as const;

export const typeface = {
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  strong: 'Geist-SemiBold',
} as const;

export const typeScale = {
  page: { fontSize: 30, lineHeight: 36, letterSpacing: -0.6, fontFamily: typeface.strong },
  lead: { fontSize: 26, lineHeight: 31, letterSpacing: -0.5, fontFamily: typeface.strong },
  section: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, fontFamily: typeface.strong },
  body: { fontSize: 16, lineHeight: 23, fontFamily: typeface.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: typeface.regular },
  grid: { fontSize: 12, lineHeight: 16, fontFamily: typeface.regular },
} as const;

export const press = { scale: 0.97, opacity: 0.8, disabledOpacity: 0.5 };

export const SHEET_MS = 240;
