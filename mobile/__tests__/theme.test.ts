import { colors, tones } from '@/config/theme.config'

const luminance = (hex: string) => {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((level) => level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

const contrast = (ink: string, ground: string) => {
  const [darker, lighter] = [luminance(ink), luminance(ground)].sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

const PAIRS = [
  ...[colors.text, colors.muted, colors.primaryText, colors.error, colors.success].flatMap((ink) =>
    [colors.card, colors.page, colors.tint].map((ground) => [ink, ground])),
  ...[colors.primary, colors.secondary, colors.error].map((ground) => [colors.onColor, ground]),
  ...Object.values(tones).map(({ color, ground }) => [color, ground]),
]

test.each(PAIRS)('%s on %s meets WCAG AA', (ink, ground) => {
  expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5)
})
