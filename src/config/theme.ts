/** Design tokens. Plain data without imports, so the web console shares the colours. */
export const colors = {
  page: '#131313',
  purchasePage: '#000000',
  sheet: '#1A1A1A',
  /** Opaque surface of floating elements: the tab capsule, toasts and status pills. */
  elevated: '#262626',
  imagePlaceholder: '#2A2A2A',
  card: 'rgba(255, 255, 255, 0.08)',
  cardBorder: 'rgba(255, 255, 255, 0.1)',
  input: 'rgba(255, 255, 255, 0.1)',
  inputBorder: 'rgba(255, 255, 255, 0.2)',
  /** Fill of unselected chips, secondary buttons and icon discs. */
  control: 'rgba(255, 255, 255, 0.1)',
  controlBorder: 'rgba(255, 255, 255, 0.4)',
  track: 'rgba(255, 255, 255, 0.16)',
  selected: '#FFFFFF',
  photoPill: 'rgba(0, 0, 0, 0.6)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',

  text: '#FFFFFF',
  textSecondary: 'rgba(255, 255, 255, 0.72)',
  textMuted: 'rgba(255, 255, 255, 0.6)',
  /** Text and icons on white, gold, success and the accent gradient. */
  textOnLight: '#131313',

  accent: '#FF6B9D',
  accentWarm: '#FF6B35',
  sun: '#FF8A5C',
  gold: '#FFD700',
  success: '#00E096',
  /** Fills and dots only: as text it is below 4.5:1 on cards, so text uses `dangerText`. */
  danger: '#FF3B30',
  dangerText: '#FF8A82',
  superLike: '#5AB8F5',
  boost: '#C08BFF',

  accentTint: 'rgba(255, 107, 157, 0.14)',
  goldTint: 'rgba(255, 215, 0, 0.12)',
  successTint: 'rgba(0, 224, 150, 0.12)',
  dangerTint: 'rgba(255, 59, 48, 0.16)',
} as const;

export const gradients = {
  accent: [colors.accent, colors.accentWarm],
  gold: ['#FFE45C', '#FFC400'],
  /** Vertical, under text at the bottom of a photo. */
  photoScrim: ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.7)', 'rgba(0, 0, 0, 0.92)'],
  /** Vertical, fades scrolling content into the page. */
  pageFade: ['rgba(19, 19, 19, 0)', colors.page],
} as const;

export const shadows = { floating: '0 8px 24px rgba(0, 0, 0, 0.45)' } as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 40,
  gutter: 20,
} as const;

export const radii = {
  photo: 12,
  card: 16,
  input: 16,
  dialog: 20,
  sheet: 24,
  deckCard: 24,
  pill: 999,
} as const;

export const typography = {
  hero: { fontSize: 32, lineHeight: 38, fontWeight: '900' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  dialog: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

export const motion = {
  fadeMs: 200,
  screenMs: 250,
  imageMs: 300,
  pulseMs: 900,
  toastMs: 4000,
  spring: { damping: 28, stiffness: 280, mass: 1 },
  pressedOpacity: 0.7,
  disabledOpacity: 0.45,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 54,
  buttonMedium: 48,
  input: 52,
  header: 60,
  avatar: 64,
  dot: 10,
  icon: 18,
  tabBarWidth: 264,
  tabBarHeight: 64,
  dialogMaxWidth: 340,
  sheetMaxWidth: 560,
} as const;

/** Fixed by the sign-in providers' branding rules. */
export const brandColors = {
  button: '#FFFFFF',
  appleText: '#000000',
  googleText: '#1F1F1F',
  googleBlue: '#4285F4',
  googleGreen: '#34A853',
  googleYellow: '#FBBC05',
  googleRed: '#EA4335',
} as const;
