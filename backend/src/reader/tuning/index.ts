import { type Fields, type NumberField, type Readout, scaleOf, SLIDERS } from '@ctc/contract'
import { readHeader } from '@/reader/header'
import { type Box, enclose } from '@/reader/image/box'
import { refuseMotorsport } from '@/reader/refusal'
import type { Screen } from '@/reader/screen'
import { doubtRisingGears, weighValue } from '@/reader/tuning/evidence'
import { findPage } from '@/reader/tuning/findPage'
import { readRowValue } from '@/reader/tuning/rowValue'
import { readUnit } from '@/reader/tuning/sectionUnit'
import { measureRows, type SliderRow } from '@/reader/tuning/sliderRows'
import { readSpeeds } from '@/reader/tuning/speeds'

const readRow = async (screen: Screen, slider: SliderRow): Promise<NumberField | 'locked' | undefined> => {
  const { key } = slider.row
  const printed = await readRowValue(screen, slider)
  if (!printed || printed === 'locked') {
    return printed
  }
  const unit = SLIDERS[key].quantity && await readUnit(screen, slider, printed.readings)
  return weighValue(key, printed, unit, slider.position)
}

const readSliders = async (
  screen: Screen,
  sliders: SliderRow[],
): Promise<Pick<Readout, 'fields' | 'locked' | 'ranges'>> => {
  const results = await Promise.all(sliders.map((slider) => readRow(screen, slider)))
  const fields: Fields = {}
  const ranges: Readout['ranges'] = {}
  sliders.forEach(({ row: { key } }, index) => {
    const result = results[index]
    if (result && result !== 'locked') {
      const { range } = scaleOf(key, result.unit)
      fields[key] = result
      Object.assign(ranges, range && { [key]: range })
    }
  })
  return {
    fields: doubtRisingGears(fields),
    ranges,
    locked: sliders.filter((_, index) => results[index] === 'locked').map(({ row }) => row.key),
  }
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
  const [read, header, speeds] = await Promise.all([
    reading,
    readHeader(screen, region),
    match.page === 'gearing' ? readSpeeds(screen, match.rows, region, reading.then(({ fields }) => fields)) : {},
    refuseMotorsport(screen, region),
  ])
  const fields = { ...header.fields, ...read.fields, ...speeds }
  const hasSliders = sliders.some(({ hasTrack }) => hasTrack) || Object.keys(read.fields).length > 0
  return hasSliders ? { pageType: match.page, ...read, fields, candidates: header.candidates } : undefined
}
