import { getLocales } from 'expo-localization'
import { I18n } from 'i18n-js'
import { en } from './en'

export type TextKey = keyof typeof en

const translations = new I18n(
  { en },
  { locale: getLocales()[0].languageCode ?? 'en', defaultLocale: 'en', enableFallback: true },
)

/** The wording for a key. `count` chooses between its `one` and `other` forms. */
export const t = (key: TextKey, values?: Record<string, string | number>): string => translations.t(key, values)
