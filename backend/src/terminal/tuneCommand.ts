import { generateTune, keptValue, parseCar, parseStyle, type TuneOptions } from '@ctc/tuning'
import { SAMPLES_DIR } from '@/paths'
import { readCarFile } from '@/terminal/carFile'
import { gatherCar } from '@/terminal/gatherCar'
import { listPhotos } from '@/terminal/inputFiles'
import type { PhotoBatch } from '@/terminal/readPhotos'
import { tuneJson } from '@/terminal/tuneJson'
import { tuneText } from '@/terminal/tuneText'

interface TuneFlags {
  style: string
  strip?: string
  car?: string
  metric?: boolean
  json?: boolean
}

const readBatch = async (inputs: string[]): Promise<PhotoBatch> => {
  const files = await listPhotos(inputs)
  // A typed car starts much sooner without the OCR libraries.
  return files.length === 0 ? { read: [], refused: [] } : (await import('@/terminal/readPhotos')).readPhotos(files)
}

const readTyped = async (file: string | undefined) => {
  const typed = file === undefined ? parseCar({}) : await readCarFile(file)
  const { name } = typed.figures
  // A car with no name starts sooner without the lists.
  return name ? (await import('@/terminal/typedName')).matchTypedName(typed, name) : { typed, warnings: [] }
}

/** The `tune` command. Only the tune goes to standard output. */
export const tune = async (photos: string[], flags: TuneFlags): Promise<void> => {
  const style = parseStyle(flags.style, flags.strip)
  const { typed, warnings } = await readTyped(flags.car)
  const hasInput = photos.length > 0 || flags.car !== undefined
  if (!hasInput) {
    console.error('No photos and no --car, so these are the sample pages.')
  }

  const gathered = gatherCar(await readBatch(hasInput ? photos : [SAMPLES_DIR]), typed)
  const car = { ...gathered, warnings: [...gathered.warnings, ...warnings] }
  const options: TuneOptions = {
    ...style,
    unitSystem: flags.metric ? 'metric' : 'imperial',
    own: Object.fromEntries(typed.keep.map((field) => [field, keptValue(car.setup, field)])),
  }
  const result = generateTune(car.setup, options)

  if (flags.json) {
    car.warnings.forEach((warning) => console.error(warning))
    console.log(JSON.stringify(tuneJson(car, result), null, 2))
  } else {
    console.log(tuneText(car, options, result))
  }
}
