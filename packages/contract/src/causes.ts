/** What can be wrong with a photo, each with what to do about it. */
export const CAUSE_MESSAGES = {
  tooBright: 'The screen is too bright in this photo. Turn on a light or move closer, and shoot again.',
  blurred: 'The photo is blurred. Hold the phone still, move closer instead of zooming, and shoot again.',
  tooFar: 'The screen is too small in this photo. Move closer until it fills the frame, and shoot again.',
  tooOblique: 'The photo is taken too far from the side. Face the screen, and shoot again.',
  cutOff: 'Part of the page is cut off. Get the whole screen in the frame, and shoot again.',
  preview: 'The shop is previewing a part, so figures with an arrow are not the car’s. Highlight the installed part.',
} as const

export type Cause = keyof typeof CAUSE_MESSAGES

export const CAUSES = Object.keys(CAUSE_MESSAGES) as Cause[]
