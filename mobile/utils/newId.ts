import { getRandomBytes } from 'expo-crypto'
import { customRandom, urlAlphabet } from 'nanoid'

/** A random id for a row or a file. Hermes has no `crypto`, so nanoid gets its bytes from Expo. */
export const newId: () => string = customRandom(urlAlphabet, 21, getRandomBytes)
