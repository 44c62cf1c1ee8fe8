const sharedColours = {
  accent: '#B8943C',
  onAccent: '#141210',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#B3AAA0',
  headerControl: '#2B2824',
  logoBackground: '#141210',
  logoLace: '#F4EFE3',
  // Image tiles are light in both themes, so what is drawn on them does not change.
  onTile: '#141210',
  onTileSecondary: '#5F5751',
  tileBadge: '#FFFFFF',
  open: '#0B7A53',
  maybe: '#C98A12',
  scrim: 'rgba(0, 0, 0, 0.55)',
  viewerBackground: '#000000',
};

export const lightColours = {
  ...sharedColours,
  header: '#141210',
  background: '#FFFFFF',
  surface: '#F6F3EC',
  tile: '#F4EFE3',
  text: '#141210',
  /** Text on a fill of `text`, `success` or `danger`. */
  inverseText: '#FFFFFF',
  secondaryText: '#6B625C',
  border: '#E7E1D4',
  /** The outline of an input, which needs a contrast of 3 to be found when it is empty. */
  fieldBorder: '#9B9284',
  accentText: '#8B6A1E',
  accentPillText: '#7A5C14',
  accentSurface: '#F8EFD5',
  success: '#0B6B49',
  successSurface: '#E2F4EB',
  danger: '#BE123C',
  dangerSurface: '#FDE8EC',
};

export type Colours = typeof lightColours;
export type ColourName = keyof Colours;

export const darkColours: Colours = {
  ...sharedColours,
  header: '#000000',
  background: '#1B1917',
  surface: '#2B2824',
  tile: '#E3DCCB',
  text: '#F4EFE3',
  inverseText: '#141210',
  secondaryText: '#B3AAA0',
  border: '#3A3631',
  fieldBorder: '#6F675E',
  accentText: '#D9B65C',
  accentPillText: '#D9B65C',
  accentSurface: '#3A3015',
  success: '#5FD3A2',
  successSurface: '#12352A',
  danger: '#FF8FA3',
  dangerSurface: '#431A23',
};

export const tones = {
  neutral: { foreground: 'text', background: 'surface' },
  accent: { foreground: 'accentPillText', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const;

export type Tone = keyof typeof tones;

export const fonts = {
  serif: 'Fraunces-SemiBold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
};

export const typography = {
  display: { fontFamily: fonts.serif, fontSize: 36, lineHeight: 41 },
  title: { fontFamily: fonts.serif, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 23 },
  navigation: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;

export const radii = { small: 10, control: 14, card: 18, body: 22, sheet: 24, round: 999 };

export const GUTTER = 18;
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const REGULAR_PHONE_WIDTH = 375;
export const MAX_FONT_SCALE = 1.6;
/** Titles are large already, so they grow less than body text, as the system's own do. */
export const MAX_TITLE_FONT_SCALE = 1.3;
