import { z } from 'zod'
import { DRIVETRAINS, GAMES, PI_CLASSES, TIRES } from './cars'
import { causeSchema } from './causes'
import { PAGE_TYPES } from './pages'
import { SLIDER_KEYS, type SliderKey } from './sliders'
import { FIGURE_UNITS, UNIT_NAMES } from './units'

export const READOUT_PATH = '/v1/readout'

/** From this confidence up, the player need not look at a field. */
export const TRUSTED_CONFIDENCE = 0.7

/** Whether a field was read well enough that the player need not look. */
export const isTrusted = (field?: { confidence: number }): boolean => (field?.confidence ?? 0) >= TRUSTED_CONFIDENCE

/** The most that a value gets when something speaks against it, however well it was read. */
export const DOUBTED_CONFIDENCE = 0.5

export const MAX_PHOTO_BYTES = 25 * 1024 * 1024

const share = z.number().min(0).max(1)
const photoBox = z.tuple([share, share, share, share])
/** A left, top, right and bottom, as shares of the upright photo. */
export type PhotoBox = z.infer<typeof photoBox>

const fieldOf = <T extends z.ZodType>(value: T) => z.object({
  value,
  confidence: share,
  /** Where the value is printed. */
  box: photoBox.optional(),
  /** Why it is doubtful, where that is known. */
  cause: causeSchema,
})

/** `position` is the knob's place on its track. */
const numberField = fieldOf(z.number()).extend({ unit: z.enum(UNIT_NAMES).optional(), position: share.optional() })
export type NumberField = z.infer<typeof numberField>

/** A figure in kW or kg, with the number and the unit that the screen printed. */
const figureField = <U extends string>(units: readonly [U, ...U[]]) =>
  numberField.extend({ printed: z.object({ value: z.number(), unit: z.enum(units) }).optional() })

const sliderFields = Object.fromEntries(SLIDER_KEYS.map((key) => [key, numberField])) as Record<
  SliderKey,
  typeof numberField
>

const fieldsSchema = z.object({
  name: fieldOf(z.string()),
  powerKw: figureField(FIGURE_UNITS.powerKw),
  weightKg: figureField(FIGURE_UNITS.weightKg),
  frontWeightPct: numberField,
  drivetrain: fieldOf(z.enum(DRIVETRAINS)),
  piClass: fieldOf(z.enum(PI_CLASSES)),
  piValue: numberField,
  game: fieldOf(z.enum(GAMES)),
  tires: fieldOf(z.enum(TIRES)),
  topSpeed: numberField,
  topGearSpeed: numberField,
  graphEndSpeed: numberField,
  mechBalance: numberField,
  /** In no reply: Review works it out from `gearList`, or the player gives it. */
  gearCount: numberField,
  ...sliderFields,
}).partial()
export type Fields = z.infer<typeof fieldsSchema>
export type FieldKey = keyof Fields

/** A car as one game sells it. The lists lack some of these for some cars. */
const stockSchema = z.object({
  piValue: z.number(),
  drivetrain: z.enum(DRIVETRAINS),
  powerKw: z.number(),
  weightKg: z.number(),
  frontWeightPct: z.number(),
  topSpeedKmh: z.number(),
  gears: z.number(),
  electric: z.boolean(),
  /** The number by which this game's telemetry knows the car, where that has been seen in this game. */
  ordinal: z.number(),
}).partial()
export type Stock = z.infer<typeof stockSchema>

const candidateSchema = z.object({
  carId: z.string(),
  label: z.string(),
  score: share,
  /** Its likely number in telemetry. FH6's is mostly carried over from FH5, so only the one in `stock` is proof. */
  ordinal: z.number().optional(),
  year: z.number(),
  make: z.string(),
  model: z.string(),
  /** The games whose list has this car. */
  games: z.array(z.enum(GAMES)),
  stock: z.partialRecord(z.enum(GAMES), stockSchema).optional(),
})
export type Candidate = z.infer<typeof candidateSchema>

/** Whether a listed car fits the name well enough that the player need not choose. */
export const isTrustedMatch = (candidate?: { score: number }): boolean =>
  isTrusted(candidate && { confidence: candidate.score })

export const readoutSchema = z.object({
  pageType: z.enum(PAGE_TYPES),
  fields: fieldsSchema,
  locked: z.array(z.enum(SLIDER_KEYS)),
  /** Rows whose label was seen, with neither a value nor a padlock. */
  unread: z.array(z.enum(SLIDER_KEYS)).optional(),
  /** On Gearing: whether the list plainly ends below its last gear, and how many lines the graph has. */
  gearList: z.object({ endSeen: z.boolean(), graphLines: z.number().int().positive().optional() }).optional(),
  ranges: z.partialRecord(z.enum(SLIDER_KEYS), z.object({ min: z.number(), max: z.number() })),
  candidates: z.array(candidateSchema).max(3),
  /** On a stats page: which of its two modes the panel was in. Ratings has no power or weight. */
  panel: z.enum(['specs', 'ratings']).optional(),
  /** Why fields are missing or doubtful, where the photo shows it. */
  cause: causeSchema,
})
export type Readout = z.infer<typeof readoutSchema>
