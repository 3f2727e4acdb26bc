import AsyncStorage from '@react-native-async-storage/async-storage'
import { UNIT_SYSTEMS } from '@ctc/contract'
import { DEFAULT_PORT } from '@ctc/telemetry'
import { getLocales } from 'expo-localization'
import { z } from 'zod'

const STORAGE_KEY = 'preferences'

/** Phones keep the ports below 1024 for the system. */
export const PORT_RANGE = { min: 1024, max: 65_535 }

const portSchema = z.number().int().min(PORT_RANGE.min).max(PORT_RANGE.max)

/** A typed port, if it is digits alone and in range. */
export const parsePort = (text: string): number | undefined =>
  /^\s*\d+\s*$/.test(text) ? portSchema.safeParse(Number(text)).data : undefined

const localeUnitSystem = () => {
  const { measurementSystem, regionCode } = getLocales()[0]
  // Browsers give no measurement system, only a region.
  const imperial = measurementSystem ? measurementSystem !== 'metric' : regionCode === 'US' || regionCode === 'GB'
  return imperial ? 'imperial' : 'metric'
}

const preferencesSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS).catch(localeUnitSystem),
  port: portSchema.catch(DEFAULT_PORT),
  onboarded: z.boolean().catch(false),
  /** Setup shows all the changes on one sheet, in place of one tab at a time. */
  showsSheet: z.boolean().catch(false),
})

export type Preferences = z.infer<typeof preferencesSchema>

/** What a fresh install starts with. */
export const defaults = (): Preferences => preferencesSchema.parse({})

/** The stored preferences, with a default for each one that is missing. */
export const load = async (): Promise<Preferences> =>
  preferencesSchema.parse(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY) ?? '{}'))

/** Stores all the preferences. */
export const save = (preferences: Preferences): Promise<void> =>
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences))
