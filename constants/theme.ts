import { Dimensions, type TextStyle } from 'react-native';
import { moderateScale } from 'react-native-size-matters';

const SCALE_FACTOR = 0.3;
const MAX_SCALE = 1.08;

/** A window narrower than this, in points, gets the compact layout. */
export const COMPACT_WIDTH = 330;

/** Scales a design size to the screen. The cap keeps tablets at phone proportions. */
export function scaleSize(size: number): number {
  return Math.round(Math.min(moderateScale(size, SCALE_FACTOR), size * MAX_SCALE));
}

export const colors = {
  accent: '#FA8C4C',
  accentPale: '#FED7AA',
  accentTint: '#FFF0E5',
  accentTintLight: '#FFF7ED',
  accentTintStrong: '#FFEDD5',
  accentText: '#C2410C',
  text: '#111827',
  secondary: '#374151',
  muted: '#6B7280',
  mutedOnTint: '#4B5563',
  screen: '#F9FAFB',
  screenTransparent: 'rgba(249, 250, 251, 0)',
  card: '#FFFFFF',
  border: '#E5E7EB',
  controlBorder: '#8B93A1',
  divider: '#F3F4F6',
  success: '#15803D',
  successTint: '#DCFCE7',
  warning: '#B45309',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  heroStart: '#1F1612',
  heroEnd: '#C28522',
  onHero: '#FFFFFF',
  onHeroMuted: '#F5E9DC',
  onHeroSuccess: '#4ADE80',
  heroPill: 'rgba(31, 22, 18, 0.55)',
  heroPillBorder: 'rgba(255, 255, 255, 0.22)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and background pairs with a contrast of at least 4.5. */
export const tones = {
  accent: { foreground: 'accentText', background: 'accentTint' },
  neutral: { foreground: 'mutedOnTint', background: 'divider' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/** Adjacent series differ in lightness as well as hue. */
export const chartColors = ['#FA8C4C', '#1F1612', '#C28522', '#9A3412', '#FDBA74', '#0F766E', '#9CA3AF'] as const;

export const spacing = {
  xxs: scaleSize(2),
  xs: scaleSize(4),
  sm: scaleSize(8),
  md: scaleSize(12),
  lg: scaleSize(16),
  xl: scaleSize(20),
  xxl: scaleSize(28),
  gutter: scaleSize(Dimensions.get('window').width < COMPACT_WIDTH ? 16 : 20),
} as const;

export const radii = {
  small: scaleSize(6),
  tile: scaleSize(10),
  control: scaleSize(12),
  card: scaleSize(16),
  chip: scaleSize(20),
  sheet: scaleSize(24),
  round: 999,
} as const;

export const sizes = {
  border: 1,
  borderStrong: 2,
  touchTarget: 44,
  control: scaleSize(52),
  chip: scaleSize(34),
  checkbox: scaleSize(24),
  radioRing: scaleSize(7),
  progressBar: scaleSize(8),
  tabBar: scaleSize(60),
  tabBarInset: scaleSize(8),
  maxContentWidth: 520,
  icon: { small: scaleSize(14), medium: scaleSize(18), large: scaleSize(22), hero: scaleSize(30) },
  tile: { small: scaleSize(32), medium: scaleSize(36), row: scaleSize(40), large: scaleSize(48), hero: scaleSize(68) },
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const shadows = {
  floating: '0 4px 16px rgba(31, 22, 18, 0.14)',
  raised: '0 1px 3px rgba(17, 24, 39, 0.14)',
} as const;

export const MAX_FONT_SCALE = 1.6;

function createTextStyle(fontSize: number, lineHeight: number, fontWeight: TextStyle['fontWeight']) {
  return { fontSize: scaleSize(fontSize), lineHeight: scaleSize(lineHeight), fontWeight };
}

export const typography = {
  hero: createTextStyle(40, 48, '800'),
  title: createTextStyle(28, 34, '800'),
  figure: createTextStyle(22, 28, '800'),
  header: createTextStyle(18, 24, '700'),
  section: createTextStyle(16, 22, '700'),
  strong: createTextStyle(15, 20, '700'),
  label: createTextStyle(15, 20, '500'),
  link: createTextStyle(14, 20, '700'),
  body: createTextStyle(14, 20, '500'),
  note: createTextStyle(13, 18, '400'),
  caption: createTextStyle(12, 16, '600'),
  overline: { ...createTextStyle(12, 16, '600'), letterSpacing: 0.5, textTransform: 'uppercase' },
  tab: createTextStyle(10, 13, '600'),
} as const;

export type TextVariant = keyof typeof typography;
