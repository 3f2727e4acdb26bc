import { generateTune, keptValue, parseCar, parseStyle, sharedText, type TuneOptions } from '@ctc/tuning'
import { SAMPLES_DIR } from '@/paths'
import { readCarFile } from '@/terminal/carFile'
import { gatherCar } from '@/terminal/gatherCar'
import { listPhotos } from '@/terminal/inputFiles'
import type { PhotoBatch } from '@/terminal/readPhotos'
import { tuneJson } from '@/terminal/tuneJson'
import { tuneText } from '@/terminal/tuneText'
import { asStockCar, matchTypedName } from '@/terminal/typedName'
import { UsageError } from '@/utils/UsageError'

interface TuneFlags {
  style: string
  strip?: string
  car?: string
  metric?: boolean
  json?: boolean
  sheet?: boolean
}

const readBatch = async (inputs: string[]): Promise<PhotoBatch> => {
  const files = await listPhotos(inputs)
  // A typed car starts much sooner without the OCR libraries.
  return files.length === 0 ? { read: [], refused: [] } : (await import('@/terminal/readPhotos')).readPhotos(files)
}

/** The `tune` command. Only the tune goes to standard output. */
export const tune = async (photos: string[], flags: TuneFlags): Promise<void> => {
  const style = parseStyle(flags.style, flags.strip)
  const { typed, warnings } = matchTypedName(flags.car === undefined ? parseCar({}) : await readCarFile(flags.car))
  const hasInput = photos.length > 0 || flags.car !== undefined
  if (!hasInput) {
    console.error('No photos and no --car, so these are the sample pages.')
  }

  const batch = await readBatch(hasInput ? photos : [SAMPLES_DIR])
  const stockCar = asStockCar(typed, batch)
  if (stockCar) {
    console.error(`No figures were given, so this is the stock ${stockCar.figures.name}.`)
  } else if (warnings.length > 0 && photos.length === 0 && typed.figures.powerKw === undefined) {
    throw new UsageError(`${warnings[0]} Give its full name, or powerKw, weightKg, frontWeightPct and drivetrain.`)
  }

  const gathered = gatherCar(batch, stockCar ?? typed)
  const car = { ...gathered, warnings: [...gathered.warnings, ...warnings] }
  const options: TuneOptions = {
    ...style,
    bias: typed.bias,
    unitSystem: flags.metric ? 'metric' : 'imperial',
    own: Object.fromEntries(typed.keep.map((field) => [field, keptValue(car.setup, field)])),
  }
  const result = generateTune(car.setup, options)

  if (flags.json || flags.sheet) {
    car.warnings.forEach((warning) => console.error(warning))
    console.log(flags.sheet
      ? sharedText({ name: car.label, options, setup: car.setup, tune: result })
      : JSON.stringify(tuneJson(car, result), null, 2))
  } else {
    console.log(tuneText(car, options, result))
  }
}
