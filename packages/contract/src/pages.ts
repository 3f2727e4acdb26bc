/** The Tune menu's tabs, in the game's order. */
export const TUNING_PAGES = [
  'tires',
  'gearing',
  'alignment',
  'antiroll',
  'springs',
  'damping',
  'aero',
  'brakes',
  'diff',
] as const
export type TuningPage = (typeof TUNING_PAGES)[number]

export const PAGE_TYPES = ['stats', ...TUNING_PAGES] as const
export type PageType = typeof PAGE_TYPES[number]
