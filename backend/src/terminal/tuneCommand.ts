import { generateTune, parseStyle, type TuneOptions } from '@ctc/tuning'
import { gatherCar } from '@/terminal/gatherCar'
import { tuneJson } from '@/terminal/tuneJson'
import { tuneText } from '@/terminal/tuneText'

interface TuneFlags {
  style: string
  strip?: string
  car?: string
  metric?: boolean
  json?: boolean
}

/** The `tune` command. Only the tune goes to standard output. */
export const tune = async (photos: string[], flags: TuneFlags): Promise<void> => {
  const options: TuneOptions = { ...parseStyle(flags.style, flags.strip), unitSystem: flags.metric ? 'metric' : 'imperial' }
  const car = await gatherCar(photos, flags.car)
  const result = generateTune(car.setup, options)

  if (flags.json) {
    car.warnings.forEach((warning) => console.error(warning))
    console.log(JSON.stringify(tuneJson(car, result), null, 2))
  } else {
    console.log(tuneText(car, options, result))
  }
}
