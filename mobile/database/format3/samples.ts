import { fromByteArray, toByteArray } from 'base64-js'
import type { DataStep } from '../format'

/** A sample was 34 floats, and has gained one at its end. */
const OLD_BYTES = 136
const NEW_BYTES = 140

/** Gives each stored sample a boost of zero, as on an engine that has none to wait for. */
export const addBoost: DataStep = () => Promise.resolve({
  sampleChunks: ({ samples }: { samples: string }) => {
    const old = toByteArray(samples)
    const count = Math.floor(old.length / OLD_BYTES)
    const widened = new Uint8Array(count * NEW_BYTES)
    for (let index = 0; index < count; index++) {
      widened.set(old.subarray(index * OLD_BYTES, (index + 1) * OLD_BYTES), index * NEW_BYTES)
    }
    return { samples: fromByteArray(widened) }
  },
})
