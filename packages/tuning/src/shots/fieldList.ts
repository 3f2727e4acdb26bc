import { type FieldKey, PAGE_TYPES, type PageType } from '@ctc/contract'
import { factsOn, PANEL_FIGURES, SPECS } from './sheets'

/** A new car cannot be tuned without these. */
export const NEEDED_FIGURES: FieldKey[] = [...SPECS, 'drivetrain']

/** A page's fields, in Review's order. The name is left out, since choosing the car settles it. */
export const fieldsOn = (page: PageType): FieldKey[] => page === 'stats'
  ? [...NEEDED_FIGURES, 'game', 'piValue', 'piClass', 'tires']
  : [...page === 'gearing' ? ['gearCount' as const] : [], ...factsOn(page), ...PANEL_FIGURES[page] ?? []]

const PAGES = new Map(PAGE_TYPES.flatMap((page) => fieldsOn(page).map((field) => [field, page] as const)))

/** The page that a field is read from. */
export const pageOfField = (field: FieldKey): PageType => PAGES.get(field) ?? 'stats'
