import { z } from 'zod'

/** What can be wrong with a photo, each with what to do about it. */
export const CAUSE_MESSAGES = {
  tooBright: 'The screen is too bright in this photo. Turn on a light or move closer.',
  blurred: 'The photo is blurred. Hold the phone still.',
  tooFar: 'The screen is too small in this photo. Move closer, or zoom in if you can’t, until it fills the frame.',
  tooOblique: 'The photo is taken too far from the side. Face the screen.',
  cutOff: 'Part of the page is cut off. Get the whole screen in the frame.',
  covered: 'Something covers part of the page, such as a cursor, a notice or another tab. Get a clear view of it.',
  banded: 'The screen’s flicker left dark bands in this photo. Turn the screen’s brightness up.',
  language: 'The game’s menus are not in English. Switch the game to English for the photos, or type the values.',
  preview: 'The shop is previewing a part, so figures with an arrow are not the car’s. Highlight the installed part.',
} as const

export type Cause = keyof typeof CAUSE_MESSAGES

/** A cause that only a newer reader knows is dropped, so that the rest of its reply still serves. */
export const causeSchema = z.enum(Object.keys(CAUSE_MESSAGES) as Cause[]).optional().catch(undefined)
