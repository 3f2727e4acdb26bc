import { type Fields, isTrusted, type Readout, scaleOf } from '@ctc/contract'
import { noop, sumBy } from 'es-toolkit'
import { findHeader, readHeader } from '@/reader/header'
import { type Box, enclose } from '@/reader/image/box'
import type { Stretch } from '@/reader/numbers'
import { refuseMotorsport } from '@/reader/refusal'
import type { Finding, Screen } from '@/reader/screen'
import { readGearing, readMechBalance } from '@/reader/tuning/performance'
import { findSliders, findValues, type Printed, type Slider } from '@/reader/tuning/sliders'
import { readValues } from '@/reader/tuning/values'
import { isLabel } from '@/reader/tuning/wording'

const boxOn = ({ strip }: Slider, columns?: Stretch) => columns && strip.toBox(columns.start, columns.end)

const rowBoxOf = (slider: Slider): Box => enclose([slider.label.box, boxOn(slider, slider.track) ?? slider.label.box])

const noteSlider = (screen: Screen, slider: Slider, printed: Printed | undefined, fields: Fields) => {
  const { key, heading, label, track, knob } = slider
  const note = (kind: Finding['kind'], box?: Box, text?: string) => box && screen.note({ kind, box, text })
  note('heading', heading?.label.box, heading?.text)
  note('row', label.box, key)
  note('track', boxOn(slider, track))
  note('knob', boxOn(slider, knob))
  if (printed && 'padlock' in printed) {
    note('padlock', printed.padlock)
  } else if (!fields[key]) {
    note('unread', enclose([rowBoxOf(slider), printed?.first.box ?? label.box]), key)
  }
}

type SliderReadout = Pick<Readout, 'fields' | 'locked' | 'ranges'>

const readSliders = async (screen: Screen, sliders: Slider[]): Promise<SliderReadout> => {
  const found = await findValues(screen, sliders)
  const fields = await readValues(screen, sliders.flatMap((slider, index) => {
    const printed = found[index]
    return printed && 'first' in printed ? [{ ...slider, first: printed.first }] : []
  }))
  const readout: SliderReadout = { fields, locked: [], ranges: {} }
  sliders.forEach((slider, index) => {
    const [{ key, isSure }, printed] = [slider, found[index]]
    const range = fields[key] && scaleOf(key, fields[key].unit).range
    Object.assign(readout.ranges, range && { [key]: range })
    readout.locked.push(...printed && 'padlock' in printed && isSure ? [key] : [])
    noteSlider(screen, slider, printed, fields)
  })
  return readout
}

/**
 * Whether some rows are truly sliders. Any screen may hold a word like a label, a level edge or a number, so it takes
 * two tracks, or three such signs in one row.
 */
const areSliders = (rows: Slider[], { fields, locked }: SliderReadout): boolean => {
  const signsIn = ({ key, heading, text, hasTrack }: Slider) =>
    sumBy([isLabel(heading?.text ?? ''), isLabel(text), hasTrack, isTrusted(fields[key]), locked.includes(key)], Number)
  return rows.filter(({ hasTrack }) => hasTrack).length > 1 || rows.some((row) => signsIn(row) > 2)
}

/** Reads a tab of the Tune menu, or gives nothing if the screen is not one. */
export const readTuning = async (screen: Screen): Promise<Readout | undefined> => {
  // The header's name is the longest line, so it is read while the rows are sought. Its readings are then free.
  let headStart: Promise<unknown> | undefined
  const found = await findSliders(screen, (label) => {
    headStart ??= findHeader(screen, { ...label, kind: 'sliders' }).catch(noop)
  })
  if (!found) {
    await headStart
    return undefined
  }
  const { page, sliders } = found
  const region = enclose(sliders.flatMap((slider) => [rowBoxOf(slider), (slider.heading ?? slider).label.box]))
  const reading = readSliders(screen, sliders)
  const [header, read, gearing, balance] = await Promise.all([
    readHeader(screen, region),
    reading,
    page === 'gearing' ? readGearing(screen, sliders, region, reading.then(({ fields }) => fields)) : undefined,
    page === 'antiroll' ? readMechBalance(screen, region) : {},
    refuseMotorsport(screen, region),
  ])
  const fields = { ...header.fields, ...read.fields, ...gearing?.fields, ...balance }
  const unread = sliders.map(({ key }) => key).filter((key) => !fields[key] && !read.locked.includes(key))
  return areSliders(sliders, read)
    ? { pageType: page, ...read, ...gearing, fields, ...unread.length > 0 && { unread }, candidates: header.candidates }
    : undefined
}
