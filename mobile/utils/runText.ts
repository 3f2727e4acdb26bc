import { MILE_M, type TuningPage, type UnitSystem } from '@ctc/contract'
import type { Finding, Gap, RunResult, RunType, Standing, TipKey, WorkedKey } from '@ctc/telemetry'
import { compact } from 'es-toolkit'
import { isWhole } from '@/database/jsonColumn'
import type { setups } from '@/database/tables/setups'
import { t, type TextKey } from '@/lang/i18n'
import { formatMeasure } from './measures'
import { pageName } from './pageText'
import { formatMoment, formatSeconds } from './times'
import { versionName } from './versionText'

const NAMED_STRIPS = new Map<number, TextKey>([
  [MILE_M / 8, 'SPLIT_EIGHTH_MILE'],
  [MILE_M / 4, 'SPLIT_QUARTER_MILE'],
  [MILE_M / 2, 'SPLIT_HALF_MILE'],
  [MILE_M, 'SPLIT_MILE'],
])

/** A strip by its name, or else by its length. */
export const stripText = (stripM: number, unitSystem: UnitSystem): string => {
  const name = NAMED_STRIPS.get(stripM)
  return name ? t(name) : formatMeasure(stripM, 'distance', unitSystem)
}

/** What a time was set over. */
export const courseText = ({ distanceM, lineM }: Omit<RunResult, 'timeMs'>, unitSystem: UnitSystem): string =>
  lineM ? t('COURSE_LAP') : stripText(distanceM, unitSystem)

/** Some of the game's tabs by name, to stand in a sentence. */
export const tabsText = (pages: TuningPage[]): string =>
  t(pages.length > 1 ? 'TABS_NAMED' : 'TAB_NAMED', { names: pages.map(pageName).join(', ') })

/** A run's type by name. */
export const typeText = (type: RunType): string => t(`RUN_TYPE_${type.toUpperCase() as Uppercase<RunType>}`)

/** The mark of a run that was not driven in the car as it is built now. */
export const markOf = ({ standing = 'own', isOtherBuild }: { standing?: Standing, isOtherBuild: boolean }): string =>
  standing === 'own' ? (isOtherBuild ? t('MARK_otherBuild') : '') : t(`MARK_${standing}`)

/** When a run was driven, and on which version. */
export const drivenText = (startedAt: Date, setup: typeof setups.$inferSelect, unitSystem: UnitSystem): string =>
  compact([formatMoment(startedAt), isWhole(setup) && versionName(setup, unitSystem)]).join(' · ')

/** Something that worked, or a tip, as a sentence. */
export const findingText = (
  { key, seconds = 0, distanceM = 0, angleDeg = 0, gear = 0, rpm = 0 }: Finding<WorkedKey | TipKey>,
  unitSystem: UnitSystem,
): string =>
  t(`FOUND_${key}`, {
    seconds: seconds.toFixed(1),
    time: formatSeconds(seconds),
    distance: formatMeasure(distanceM, 'distance', unitSystem),
    angle: Math.round(angleDeg),
    gear,
    rpm,
  })

/** What to drive so that the car can be simulated. */
export const gapText = (gap: Gap): string => {
  switch (gap.key) {
    case 'NO_DYNO':
      return t('GAP_NO_DYNO')
    case 'MISSING_GEAR':
      return t('GAP_MISSING_GEAR', { gear: gap.gear })
    case 'MISSING_REVS':
      return t('GAP_MISSING_REVS', { revs: gap.revs.map((range) => t('GAP_REV_RANGE', { ...range })).join(', ') })
  }
}
