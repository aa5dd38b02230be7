export const colors = {
  primary: '#1E3A5F',
  primaryDark: '#152A45',
  primaryLight: '#24466F',
  accent: '#D4AF37',
  accentOnDark: '#E6C65C',
  background: '#F7F0E4',
  surface: '#FFFDF9',
  surfaceOnDark: 'rgba(255, 255, 255, 0.1)',
  border: '#E8DCC6',
  divider: '#F0E8D8',
  inputBorder: '#8D8672',
  track: '#D9CBAE',
  text: '#1B2B41',
  textSecondary: '#566173',
  textOnDark: '#FFFFFF',
  textSecondaryOnDark: '#C5D2E4',
  success: '#115E59',
  warning: '#6E4F0C',
  danger: '#8C3B2A',
  backdrop: 'rgba(14, 26, 43, 0.6)',
  transparent: 'transparent',
};

/** Text and fill pairs for chips, notices and icon tiles. */
export const tones = {
  success: { color: colors.success, fill: '#DDF0EC' },
  warning: { color: colors.warning, fill: '#FBEFCB' },
  danger: { color: colors.danger, fill: '#F8E4DE' },
  info: { color: colors.primary, fill: '#E3EBF6' },
  neutral: { color: colors.textSecondary, fill: '#EEE9DD' },
  onDark: { color: colors.accentOnDark, fill: colors.surfaceOnDark },
};

export const chartColors = {
  gold: colors.accent,
  navy: colors.primary,
  blue: '#7FA3CC',
  teal: '#2D8A84',
  muted: '#B8C7DB',
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = {
  small: 4,
  checkbox: 8,
  tile: 12,
  control: 14,
  card: 18,
  sheet: 26,
  pill: 999,
};

export const sizes = {
  border: 1,
  borderStrong: 2,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 36,
  marker: 10,
  bar: 12,
  step: 22,
  checkbox: 24,
  touchTarget: 44,
  control: 54,
  illustration: 84,
  textArea: 116,
  /** The narrowest column at normal text size; see useColumnWidth. */
  column: 132,
  /** Below this screen width, headers use their compact layout. */
  narrowScreen: 360,
};

const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

function createTextStyle(weight, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, letterSpacing };
}

export const typography = {
  amount: createTextStyle('bold', 36, 44, -0.8),
  hero: createTextStyle('bold', 30, 39, -0.6),
  title: createTextStyle('bold', 26, 34, -0.5),
  subtitle: createTextStyle('bold', 21, 28, -0.3),
  heading: createTextStyle('bold', 18, 25, -0.2),
  body: createTextStyle('regular', 16, 23),
  bodyStrong: createTextStyle('semiBold', 16, 23),
  secondary: createTextStyle('regular', 14, 20),
  secondaryStrong: createTextStyle('semiBold', 14, 20),
  caption: createTextStyle('regular', 13, 18),
  captionStrong: createTextStyle('semiBold', 13, 18),
};

/** Caps text scaling in bars that never scroll, so that they leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const shadows = { card: '0 2px 8px rgba(84, 64, 20, 0.06)' };

export const opacities = { pressed: 0.65, disabled: 0.45 };

export const durations = { transition: 220, pulse: 900, toast: 3500 };
