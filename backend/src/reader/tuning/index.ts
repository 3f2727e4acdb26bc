import { type Readout, scaleOf } from '@ctc/contract'
import { readHeader } from '@/reader/header'
import { type Box, enclose } from '@/reader/image/box'
import { refuseMotorsport } from '@/reader/refusal'
import type { Screen } from '@/reader/screen'
import { findPage } from '@/reader/tuning/findPage'
import { readMechBalance, readSpeeds } from '@/reader/tuning/performance'
import { locateValue } from '@/reader/tuning/rowValue'
import { measureRows, type SliderRow } from '@/reader/tuning/sliderRows'
import { readValues } from '@/reader/tuning/values'

const readSliders = async (
  screen: Screen,
  sliders: SliderRow[],
): Promise<Pick<Readout, 'fields' | 'locked' | 'ranges'>> => {
  const found = await Promise.all(sliders.map((slider) => locateValue(screen, slider)))
  const fields = await readValues(screen, sliders.flatMap((slider, index) => {
    const first = found[index]
    return first && first !== 'locked' ? [{ ...slider, first }] : []
  }))
  const ranges: Readout['ranges'] = {}
  for (const { row: { key } } of sliders) {
    const range = fields[key] && scaleOf(key, fields[key].unit).range
    Object.assign(ranges, range && { [key]: range })
  }
  return { fields, ranges, locked: sliders.filter((_, index) => found[index] === 'locked').map(({ row }) => row.key) }
}

const regionOf = (sliders: SliderRow[]): Box =>
  enclose(
    sliders.flatMap(({ row, strip, marks, track }) => [
      row.heading?.box ?? row.label,
      row.label,
      ...(track ? [track, ...marks.slice(0, 1)] : []).map(({ start, end }) => strip.toBox(start, end)),
    ]),
  )

/** Reads a tab of the Tune menu, or gives nothing if the screen is not one. */
export const readTuning = async (screen: Screen): Promise<Readout | undefined> => {
  const match = await findPage(screen)
  if (!match) {
    return undefined
  }
  const sliders = measureRows(screen, match.rows)
  const region = regionOf(sliders)
  const reading = readSliders(screen, sliders)
  const [read, header, speeds, balance] = await Promise.all([
    reading,
    readHeader(screen, region),
    match.page === 'gearing' ? readSpeeds(screen, match.rows, region, reading.then(({ fields }) => fields)) : {},
    match.page === 'antiroll' ? readMechBalance(screen, region) : {},
    refuseMotorsport(screen, region),
  ])
  const fields = { ...header.fields, ...read.fields, ...speeds, ...balance }
  const hasSliders = sliders.some(({ hasTrack }) => hasTrack) || Object.keys(read.fields).length > 0
  return hasSliders ? { pageType: match.page, ...read, fields, candidates: header.candidates } : undefined
}
