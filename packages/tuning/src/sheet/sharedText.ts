import { type BySlider, KG_PER_LB, KW_PER_HP, SLIDER_KEYS, type SliderKey, TUNING_PAGES } from '@ctc/contract'
import { compact, intersection } from 'es-toolkit'
import { formatValue, noteText } from '../model/format'
import { hasOldFigures } from '../model/setup'
import type { PartKey } from '../model/shop'
import type { Note, SetupState, TunedSetting } from '../model/types'
import { PARTS } from '../parts/catalog'
import { partsToFit } from '../parts/evidence'
import { installPart } from '../setup/refit'
import { settingOf } from '../targets/fixedValues'
import { english, type TextKey, textKey, type Translate } from '../text/english'
import { generateTune } from '../tune/generate'
import type { Tune, TuneOptions } from '../tune/types'
import { sheetLines, shortKnobText } from './lines'
import { sharedParts } from './sharedParts'

/** Discord and forums print what is between two of these as it is, in columns. */
const FENCE = '```'
const NO_VALUE = '-'
const UNCONFIRMED = '*'

/** The notes without which a value would mislead, in words for a player who has no app. */
const SHARED_NOTES: Partial<Record<TextKey, TextKey>> = {
  NOTE_GEARS_ASSUMED: 'SHEET_GEARS_ASSUMED',
  NOTE_STAY_ON_GRAPH: 'NOTE_STAY_ON_GRAPH',
  NOTE_SPARE_GEARS: 'NOTE_SPARE_GEARS',
  NOTE_WINGS_IF_ANY: 'NOTE_WINGS_IF_ANY',
}

export interface SharedTune {
  name: string
  /** Absent for a setup that is no style's. */
  options?: TuneOptions
  setup: SetupState
  /** The tune for that setup. Without one, the setup's own values are shared. */
  tune?: Tune
}

type Settings = BySlider<TunedSetting & { isUnconfirmed?: boolean }>

/** A typed name can neither end the fence, nor start a line, nor steer a terminal. */
const plainName = (name: string): string =>
  name.replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ').replaceAll('`', '\'').trim()

const carLines = ({ name, options, setup }: SharedTune, lacksParts: boolean, t: Translate): string[] => {
  const { style, stripM } = options ?? {}
  const { car: { powerKw, weightKg, frontWeightPct, drivetrain, game, piClass, piValue }, tires } = setup
  const [hp, kw, lb, kg] = [powerKw / KW_PER_HP, powerKw, weightKg / KG_PER_LB, weightKg].map(Math.round)
  const layout = t('SHEET_LAYOUT', { drivetrain, percent: frontWeightPct })
  return compact([
    plainName(name),
    style && t(stripM ? 'SHEET_STRIP' : 'SHEET_STYLE', { style: t(textKey('STYLE', style)), stripM: stripM ?? '' }),
    compact([game.toUpperCase(), compact([piClass, piValue]).join(' '), layout]).join(', '),
    t('SHEET_FIGURES', { hp, kw, lb, kg }),
    (lacksParts || hasOldFigures(setup)) && t('SHEET_BEFORE_PARTS'),
    tires && t('SHEET_TIRES', { compound: t(textKey('COMPOUND', tires)) }),
  ])
}

/** Only a tune knows how much power a slide needs. */
const partName = (part: PartKey, tune: Tune | undefined, t: Translate): string => {
  const params = tune?.parts.find((advice) => advice.part === part)?.params
  return t(textKey('PART', part === 'driftPower' && !params ? 'enginePower' : part), params)
}

/** A setup keeps only the speed that its final drive was set for, so the words come from its style. */
const instructionOf = ({ setup, options }: SharedTune, speedMs?: number) => {
  const instruction = speedMs && options ? generateTune(setup, options).settings.finalDrive?.instruction : undefined
  return instruction?.speedMs === speedMs ? instruction : undefined
}

const settingsOf = (shared: SharedTune): Settings => Object.fromEntries(SLIDER_KEYS.map((field) => {
  const told = shared.setup.unconfirmed[field]
  const unconfirmed = told && { ...told, instruction: instructionOf(shared, told.speedMs), isUnconfirmed: true }
  return [field, settingOf(shared.setup, field) ?? unconfirmed]
}))

/** This car's padlocks are nothing to the other player, so the needed parts that hold sliders back count as fitted. */
const withSlidersOpen = (shared: SharedTune): SharedTune => {
  const { options, setup, tune } = shared
  const fitted = partsToFit(tune?.parts ?? [])
    .filter((part) => PARTS[part].drivetrain ?? intersection(PARTS[part].unlocks ?? [], setup.locked).length > 0)
    .reduce(installPart, setup)
  return options && fitted !== setup ? { ...shared, setup: fitted, tune: generateTune(fitted, options) } : shared
}

const cellText = (field: SliderKey, setting: Settings[SliderKey], t: Translate): string => {
  if (setting?.value !== undefined) {
    return formatValue(field, setting.value, setting.unit, t)
  }
  if (setting?.position !== undefined) {
    return shortKnobText(setting.position, t)
  }
  return setting ? t('SHEET_BY_GRAPH') : NO_VALUE
}

/** A block for each tab, with their columns in line. */
const tabBlocks = (settings: Settings, sliders: SliderKey[], tuneNotes: Note[], t: Translate): string[][] => {
  const cell = (field: SliderKey) =>
    cellText(field, settings[field], t) + (settings[field]?.isUnconfirmed ? UNCONFIRMED : '')
  const tabs = TUNING_PAGES.flatMap((page) => {
    const lines = sheetLines(page, sliders)
    const ends = lines.some(({ fields }) => fields.length > 1) ? [t('SHEET_F'), t('SHEET_R')] : []
    const rows = lines.map(({ label, fields }) => [t(label), ...fields.map(cell)])
    const notes = [
      ...lines.flatMap(({ fields }) => settings[fields[0]]?.instruction?.note ?? []).map((note) => noteText(note, t)),
      ...tuneNotes.map(({ topic, key, params }) => topic === page && SHARED_NOTES[key] && t(SHARED_NOTES[key], params)),
    ]
    return rows.length > 0 ? [{ rows: [[t(textKey('PAGE', page)).toUpperCase(), ...ends], ...rows], notes }] : []
  })
  const widths = [0, 1].map((column) =>
    Math.max(...tabs.flatMap(({ rows }) => rows.map((cells) => cells.at(column)?.length ?? 0))))
  return tabs.map(({ rows, notes }) => [
    ...rows.map((cells) => cells.map((cell, column) => cell.padEnd(widths.at(column) ?? 0)).join('  ').trimEnd()),
    ...compact(notes),
  ])
}

/** A whole tune as text to paste, with every value and part, since it is for another player's car. */
export const sharedText = (given: SharedTune, t: Translate = english): string => {
  const shared = withSlidersOpen(given)
  const { options, setup, tune } = shared
  const settings: Settings = tune?.settings ?? settingsOf(shared)
  const sliders = SLIDER_KEYS.filter((field) => settings[field])
  const toFit = tune ? partsToFit(tune.parts) : []
  const parts = sharedParts(setup, sliders, toFit, options?.style).map((part) => partName(part, tune, t))
  const blocks = [
    carLines(shared, toFit.length > 0, t),
    ...parts.length > 0 ? [[t('SHEET_PARTS').toUpperCase(), ...parts]] : [],
    ...tabBlocks(settings, sliders, tune?.notes ?? [], t),
    ...sliders.some((field) => settings[field]?.isUnconfirmed) ? [[`${UNCONFIRMED} ${t('SHEET_UNCONFIRMED')}`]] : [],
  ]
  return [FENCE, blocks.map((lines) => lines.join('\n')).join('\n\n'), FENCE].join('\n')
}
