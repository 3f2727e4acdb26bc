import fs from 'node:fs/promises'
import path from 'node:path'
import { PAGE_TYPES, SHOWN_TIRES, SLIDER_KEYS } from '@ctc/contract'
import { z } from 'zod'

const truthSchema = z.object({
  file: z.string(),
  /** `other` is a screen that must be refused. */
  pageType: z.enum([...PAGE_TYPES, 'other']),
  game: z.string().optional(),
  car: z.object({ year: z.number(), make: z.string(), model: z.string() }).optional(),
  fields: z.record(z.string(), z.union([z.number(), z.string()])).default({}),
  units: z.record(z.string(), z.string().optional()).default({}),
  positions: z.partialRecord(z.enum(SLIDER_KEYS), z.number()).default({}),
  locked: z.array(z.enum(SLIDER_KEYS)).default([]),
  /** Null where the Ratings view names none. */
  tires: z.enum(SHOWN_TIRES).nullish(),
  topGearSpeed: z.number().optional(),
  /** Another language or game: reading it right and refusing it both pass. */
  mayRefuse: z.boolean().optional(),
})

/** What one picture really shows. */
export type Truth = z.infer<typeof truthSchema>

/** The rows of a folder's labels.json. */
export const readLabels = async (folder: string): Promise<Truth[]> => {
  const file = path.join(folder, 'labels.json')
  const { data, error } = z.array(truthSchema).safeParse(JSON.parse(await fs.readFile(file, 'utf8')))
  if (error) {
    throw new Error(`${file} is not a list of labels:\n${z.prettifyError(error)}`)
  }
  return data
}
