import type { TextStyle } from 'react-native';

/** `fill` is for shapes, `tint` for grounds, and `ink` for text on a tint, a card or the page. */
interface ToneColors {
  fill: string;
  tint: string;
  ink: string;
}

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const LIGHT = {
  dark: false,
  page: '#F5F4F0',
  card: '#FFFFFF',
  input: '#F2F1ED',
  border: '#E8E7E1',
  controlBorder: '#858B96',
  text: '#111827',
  secondaryText: '#5D6572',
  onFill: '#FFFFFF',
  scrim: 'rgba(15, 15, 23, 0.52)',
  tones: {
    neutral: { fill: '#858B96', tint: '#EDECE7', ink: '#4B5361' },
    accent: { fill: '#4361EE', tint: '#E8ECFD', ink: '#2A45C2' },
    success: { fill: '#0F7A58', tint: '#E8F5EF', ink: '#0F5233' },
    warning: { fill: '#FFB703', tint: '#FFF0C2', ink: '#5C3D00' },
    danger: { fill: '#C8372D', tint: '#FEF0EF', ink: '#9B2D24' },
  } satisfies Record<Tone, ToneColors>,
  shadows: {
    card: '0 3px 10px rgba(17, 24, 39, 0.06)',
    floating: '0 6px 18px rgba(17, 24, 39, 0.12)',
    action: '0 8px 24px rgba(67, 97, 238, 0.26)',
  } as Partial<Record<'card' | 'floating' | 'action', string>>,
};

export type Theme = typeof LIGHT;

export const DARK: Theme = {
  dark: true,
  page: '#0F0F17',
  card: '#1A1A26',
  input: '#252535',
  border: '#2A2A40',
  controlBorder: '#74748C',
  text: '#F0F0F8',
  secondaryText: '#A3A3BA',
  onFill: '#0F0F17',
  scrim: 'rgba(0, 0, 0, 0.62)',
  tones: {
    neutral: { fill: '#74748C', tint: '#2A2A3C', ink: '#C4C4D6' },
    accent: { fill: '#8B85F0', tint: '#2A2760', ink: '#B0ACF5' },
    success: { fill: '#2ED882', tint: '#0A2A1A', ink: '#5EFFA8' },
    warning: { fill: '#FFB830', tint: '#3A2A00', ink: '#FFD080' },
    danger: { fill: '#FF6B6B', tint: '#3A1A1A', ink: '#FF9B9B' },
  },
  shadows: {},
};

/** The same in both themes: a signature is ink on paper, and a camera's overlay is light on dark. */
export const FIXED_COLORS = {
  paper: '#FFFFFF',
  paperLine: '#858B96',
  ink: '#111827',
  camera: '#000000',
  cameraShade: 'rgba(0, 0, 0, 0.6)',
  onCamera: '#FFFFFF',
};

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = {
  badge: 8,
  input: 12,
  card: 16,
  sheet: 24,
  tabBar: 28,
  round: 999,
} as const;
export const SIZE = {
  target: 44,
  input: 48,
  button: 50,
  /** From a group's edge to its rows' content. */
  rowInset: 14,
  column: 680,
  form: 440,
  /** The least width that a row needs, at the usual text size. */
  narrowest: 280,
  tabBar: 68,
  raised: 60,
} as const;
export const DURATION = { quick: 160, usual: 240, pulse: 2_200 } as const;

export const TYPE = {
  hero: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  title: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  lead: { fontSize: 17, lineHeight: 24, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  supporting: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 11, lineHeight: 16, fontWeight: '600' },
  capitals: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
