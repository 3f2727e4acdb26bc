export const colors = {
  /** The darkest that still reads as orange, and the lightest that carries white text at 4.5:1. */
  primary: '#c74f08',
  /** Orange for text, which must also hold on the page and on the tint. */
  primaryText: '#a84306',
  secondary: '#666666',
  tint: '#feeee4',
  page: '#f5f5f5',
  card: '#ffffff',
  border: '#d9d8d9',
  /** Edges of controls, which need 3:1. */
  outline: '#8c8c8c',
  text: '#333333',
  muted: '#666666',
  onColor: '#ffffff',
  error: '#c62828',
  errorTint: '#fdecea',
  success: '#187800',
  successTint: '#e9f5e5',
  caution: '#8a5300',
  cautionTint: '#fff4d6',
  amber: '#d98200',
  /** A chart's second line, beside the orange one. */
  blue: '#1565c0',
  backdrop: '#000000',
} as const

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const

export const radius = { card: 5, button: 10, round: 999 } as const

export const sizes = { topBar: 52, button: 55, touch: 44, icon: 24, content: 480 } as const

export const PRESSED_OPACITY = 0.6
export const DISABLED_OPACITY = 0.4

export const fonts = { regular: 'Roboto-Regular', semibold: 'Roboto-SemiBold' } as const

export const typography = {
  figure: { fontFamily: fonts.semibold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28 },
  sheetFigure: { fontFamily: fonts.semibold, fontSize: 21, lineHeight: 24 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  fine: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const

/** Text and ground for each kind of message. */
export const tones = {
  neutral: { color: colors.text, ground: colors.page },
  accent: { color: colors.primaryText, ground: colors.tint },
  success: { color: colors.success, ground: colors.successTint },
  caution: { color: colors.caution, ground: colors.cautionTint },
  error: { color: colors.error, ground: colors.errorTint },
} as const

export type Tone = keyof typeof tones
