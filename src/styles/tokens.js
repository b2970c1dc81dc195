const sharedColors = {
  offline: '#FF9A4D',
  onOffline: '#2B1400',
  onHeader: '#FFFFFF',
  headerBadge: '#04214A55',
  headerPressed: '#FFFFFF29',
  scrim: '#060D1A85',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#F1F5FA',
  surface: '#FFFFFF',
  surfaceVariant: '#E8EEF6',
  divider: '#E1E8F1',
  fieldBorder: '#C9D3E1',
  outline: '#7C8AA0',
  textPrimary: '#0F1D33',
  textSecondary: '#52617A',
  primary: '#0B5ED7',
  success: '#13733F',
  warning: '#964300',
  error: '#BE2429',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EEFE',
  successContainer: '#E1F4E8',
  warningContainer: '#FFEFDB',
  errorContainer: '#FDEBEB',
  headerStart: '#0A4DB8',
  headerEnd: '#0D68DE',
  headerAccent: '#1792FE',
  onHeaderSecondary: '#E9F2FF',
  headerField: '#FFFFFF',
  headerButton: '#FFFFFF',
  onHeaderButton: '#0B5ED7',
  inverseSurface: '#162133',
  inverseOnSurface: '#EBF1FA',
  inversePrimary: '#7DB9FF',
};

/** @type {typeof lightColors} */
export const darkColors = {
  ...sharedColors,
  background: '#0B1320',
  surface: '#162133',
  surfaceVariant: '#223047',
  divider: '#28364D',
  fieldBorder: '#364761',
  outline: '#74849E',
  textPrimary: '#EBF1FA',
  textSecondary: '#A3B1C7',
  primary: '#7DB9FF',
  success: '#6AD69A',
  warning: '#FFB870',
  error: '#FF9A96',
  onPrimary: '#04214A',
  primaryContainer: '#17355E',
  successContainer: '#133727',
  warningContainer: '#3B2912',
  errorContainer: '#431D22',
  headerStart: '#0B2554',
  headerEnd: '#0E3A80',
  headerAccent: '#1152AB',
  onHeaderSecondary: '#C5D9F7',
  headerField: '#0B1320',
  headerButton: '#7DB9FF',
  onHeaderButton: '#04214A',
  inverseSurface: '#EBF1FA',
  inverseOnSurface: '#0F1D33',
  inversePrimary: '#0B5ED7',
};

/** Colors of the app mark, identical in both themes. */
export const brandColors = {
  azure: '#1792FE',
  blue: '#0B5ED7',
  paleBlue: '#B5DBFF',
  white: '#FFFFFF',
};

/** Geometry of the app mark on a 100 × 100 square. Radii run clockwise from the top left. */
export const appMarkShapes = [
  ...[22, 37, 52, 67].map((y) => ({ x: 26, y, width: 17, height: 11, radii: [2, 2, 2, 2] })),
  { x: 47, y: 22, width: 27, height: 26, radii: [2, 13, 13, 2] },
  { x: 47, y: 52, width: 28, height: 26, radii: [2, 24, 2, 2], isAccent: true },
];

/** Colors of file thumbnails, identical in both themes. A transparent logo is shown on `paper`. */
export const thumbnailColors = {
  paper: '#FFFFFF',
  pdfMark: '#E5484D',
  chartBars: ['#1792FE', '#F47C20', '#0F9B8E', '#7C4DDB'],
};

/** Each Inter weight is its own font family, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontFamily: fonts.bold, letterSpacing: -0.5 },
  headline: { fontSize: 22, lineHeight: 28, fontFamily: fonts.bold, letterSpacing: -0.35 },
  title: { fontSize: 18, lineHeight: 24, fontFamily: fonts.semibold, letterSpacing: -0.2 },
  input: { fontSize: 16, lineHeight: 22, fontFamily: fonts.regular },
  rowTitle: { fontSize: 15, lineHeight: 20, fontFamily: fonts.semibold, letterSpacing: -0.1 },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fonts.semibold },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  bodySmall: { fontSize: 13, lineHeight: 18, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.medium },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = { tag: 6, field: 12, card: 16, header: 24, sheet: 28, full: 999 };

export const sizes = {
  touchTarget: 48,
  headerHeight: 60,
  maxContentWidth: 680,
  maxFontScale: 2,
  /** For titles that share a row with buttons and never scroll away. */
  maxHeaderFontScale: 1.5,
  scrollFadeHeight: 44,
  /** Left inset of a divider between rows that have an avatar. */
  rowDividerInset: 68,
  /** Bottom padding that keeps a list's last row clear of the Fab. */
  listBottomPadding: 96,
};

/** Values for the `boxShadow` style property. */
export const shadows = {
  card: '0px 1px 3px rgba(15, 29, 51, 0.08)',
  cardBottomEdge: '0px 2px 2px -1px rgba(15, 29, 51, 0.08)',
  fab: '0px 6px 16px rgba(15, 29, 51, 0.28)',
  sheet: '0px -4px 24px rgba(15, 29, 51, 0.16)',
  thumb: '0px 0px 0px 1px rgba(15, 29, 51, 0.14), 0px 2px 5px rgba(15, 29, 51, 0.28)',
};

export const opacity = { pressed: 0.7, disabled: 0.45 };

/** Animation durations in milliseconds. */
export const durations = { short: 140, medium: 220 };
