import { range } from 'es-toolkit'

const SAMPLES_A_SECOND = 22_050
const NOTE_SAMPLES = 3000
const PEAK = 30_000

const littleEndian = (value: number, bytes: number) =>
  String.fromCharCode(...range(bytes).map((byte) => (value >> (8 * byte)) & 0xff))

const chunk = (name: string, body: string) => name + littleEndian(body.length, 4) + body

/** Uncompressed, one channel, 16 bits. */
const FORMAT = [[1, 2], [1, 2], [SAMPLES_A_SECOND, 4], [2 * SAMPLES_A_SECOND, 4], [2, 2], [16, 2]]
  .map(([value, bytes]) => littleEndian(value, bytes))
  .join('')

const note = (pitchHz: number) => range(NOTE_SAMPLES)
  .map((at) => PEAK * (1 - at / NOTE_SAMPLES) * Math.sin(2 * Math.PI * pitchHz * at / SAMPLES_A_SECOND))

/** Short, fading notes one after another, as the address of a WAV. */
export const chimeOf = (pitchesHz: number[]): string => {
  const samples = pitchesHz.flatMap(note).map((sample) => littleEndian(sample, 2)).join('')
  return `data:audio/wav;base64,${btoa(chunk('RIFF', `WAVE${chunk('fmt ', FORMAT)}${chunk('data', samples)}`))}`
}
