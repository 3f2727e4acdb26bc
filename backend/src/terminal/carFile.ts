import { parseCar, type TypedCar } from '@ctc/tuning'
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import JSON5 from 'json5'
import { readUpTo } from '@/terminal/inputFiles'
import { UsageError } from '@/utils/UsageError'

/** A car with every slider takes about 2 KB. */
const MAX_FILE_KB = 256

const EXAMPLE = '{ "powerKw": 300, "weightKg": 1400, "frontWeightPct": 52.5, "drivetrain": "RWD" }'

const parseText = (file: string, text: string): unknown => {
  try {
    return JSON5.parse(text)
  } catch (error) {
    const { lineNumber, columnNumber } = error as { lineNumber: number, columnNumber: number }
    throw new UsageError(
      `${file} is not valid JSON at line ${lineNumber}, column ${columnNumber}. Use straight quotes and decimal points, as in\n${EXAMPLE}`,
    )
  }
}

/** The car typed in a JSON file, which may have a byte-order mark, comments and trailing commas. */
export const readCarFile = async (file: string): Promise<TypedCar> => {
  const bytes = await readUpTo(file, MAX_FILE_KB * 1024)
  if (bytes.length > MAX_FILE_KB * 1024) {
    throw new UsageError(`${file} is over ${MAX_FILE_KB} KB. --car takes a small JSON file, such as\n${EXAMPLE}`)
  }
  return parseCar(parseText(file, legacyHookDecode(bytes)))
}
