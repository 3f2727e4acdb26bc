import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

const STRENGTHS = { stage: ImpactFeedbackStyle.Light, shift: ImpactFeedbackStyle.Medium, go: ImpactFeedbackStyle.Heavy }

/** A tap in the hand. A device without a motor just stays still. */
export const buzz = (event: keyof typeof STRENGTHS): void => void impactAsync(STRENGTHS[event]).catch(() => undefined)
