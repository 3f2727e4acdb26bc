import { parseCar, type TypedCar } from '@ctc/tuning'
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import JSON5 from 'json5'
import { readUpTo } from '@/terminal/inputFiles'
import { UsageError } from '@/utils/UsageError'

/** A car with every slider takes about 2 KB. */
const MAX_FILE_KB = 256

const EXAMPLE = '{ "powerKw": 300, "weightKg": 1400, "frontWeightPct": 52.5, "drivetrain": "RWD" }'

const notACar = (file: string, fault: string) =>
  new UsageError(`${file} ${fault}. A car file looks like this: ${EXAMPLE}`)

const parseText = (file: string, text: string): unknown => {
  if (text.trim() === '') {
    throw notACar(file, 'is empty')
  }
  try {
    return JSON5.parse(text)
  } catch (error) {
    const { lineNumber, columnNumber } = error as { lineNumber: number, columnNumber: number }
    throw notACar(
      file,
      `is not JSON at line ${lineNumber}, column ${columnNumber} (use straight quotes, and put a number with a comma `
      + 'in quotes)',
    )
  }
}

/** The car typed in a JSON file, which may have a byte-order mark, comments and trailing commas. */
export const readCarFile = async (file: string): Promise<TypedCar> => {
  const bytes = await readUpTo(file, MAX_FILE_KB * 1024)
  if (bytes.length > MAX_FILE_KB * 1024) {
    throw notACar(file, `is over ${MAX_FILE_KB} KB`)
  }
  return parseCar(parseText(file, legacyHookDecode(bytes)))
}
