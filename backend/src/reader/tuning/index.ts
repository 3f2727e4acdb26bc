import { DOUBTED_CONFIDENCE, type FieldKey, type Fields, isTrusted, type Readout, scaleOf } from '@ctc/contract'
import { mapValues, noop, omitBy, range } from 'es-toolkit'
import { inDoubt } from '@/reader/field'
import { findHeader, readHeader } from '@/reader/header'
import { type Box, enclose } from '@/reader/image/box'
import type { Stretch } from '@/reader/numbers'
import { refuseMotorsport } from '@/reader/refusal'
import type { Finding, Screen } from '@/reader/screen'
import { valuesAtOdds } from '@/reader/tuning/agreement'
import { readGearing, readMechBalance } from '@/reader/tuning/performance'
import { findSliders, findValues, type Printed, type Slider } from '@/reader/tuning/sliders'
import { isOneGround, px } from '@/reader/tuning/strip'
import { tabsAbove } from '@/reader/tuning/tabs'
import { showsTwoPages } from '@/reader/tuning/twoPages'
import { readValues } from '@/reader/tuning/values'
import { namesRow } from '@/reader/tuning/wording'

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

type SliderReadout = Pick<Readout, 'fields' | 'locked' | 'ranges' | 'cause'>

/** The same fields with some in doubt, and without their knobs. Of two pages in one frame, that is all of them. */
const withDoubts = (fields: Fields, atOdds: FieldKey[], isMixed: boolean) => mapValues(fields, (field, key) =>
  field && (isMixed || atOdds.includes(key))
    ? inDoubt({ ...field, position: undefined }, isMixed ? 'covered' : undefined)
    : field) as Fields

const readSliders = async (screen: Screen, sliders: Slider[]): Promise<SliderReadout> => {
  const found = await findValues(screen, sliders)
  const rows = sliders.flatMap((slider, index) => {
    const printed = found[index]
    return printed && 'first' in printed
      ? [{ ...slider, first: printed.first, isSure: slider.isSure && !printed.isBesidePadlock }]
      : []
  })
  const read = await readValues(screen, rows)
  // The edge of a cover can read as a digit, and a guess at what is under it is worth nothing.
  const fields = omitBy(read, (field) => !!field?.cause && field.confidence < DOUBTED_CONFIDENCE)
  const readout: SliderReadout = { fields, locked: [], ranges: {} }
  const padlocks = found.filter((printed) => printed && 'padlock' in printed)
  sliders.forEach((slider, index) => {
    const [{ key, isSure, text }, printed] = [slider, found[index]]
    const range = fields[key] && scaleOf(key, fields[key].unit).range
    Object.assign(readout.ranges, range && { [key]: range })
    // Whatever hides a label may leave a scrap of its value in the shape of a padlock.
    const isLocked = printed && 'padlock' in printed && isSure && (namesRow(text, key) || padlocks.length > 1)
    readout.locked.push(...isLocked ? [key] : [])
    noteSlider(screen, slider, printed, fields)
  })
  const values = rows.flatMap(({ key, first }) => isTrusted(fields[key]) ? first.box : [])
  const { right } = enclose([...sliders.map(rowBoxOf), ...values])
  const isHidden = ({ key, strip, labelEnd }: Slider) => !fields[key] && !readout.locked.includes(key)
    && !isOneGround(strip, range(strip.toColumn(right), labelEnd, -px(1)))
  const isCovered = sliders.some((slider) => read[slider.key]?.cause ?? isHidden(slider))
  return isCovered ? { ...readout, cause: 'covered' } : readout
}

/**
 * Whether some rows are truly sliders. Any screen may hold a word like a label, a level line and a number, as the
 * telemetry overlay does for each tire. So it takes a knob that fits its number, a padlock, two knobs, or the tabs.
 */
const areSliders = (screen: Screen, rows: Slider[], { fields, locked }: SliderReadout): boolean => {
  const named = rows.filter(({ key, text }) => namesRow(text, key))
  const tracked = named.filter(({ hasTrack }) => hasTrack)
  const isSettled = ({ key }: Slider) => isTrusted(fields[key]) || locked.includes(key)
  return tracked.some(({ key }) => fields[key]?.position !== undefined || locked.includes(key))
    || tracked.filter(({ isPlain }) => isPlain).length > 1
    || (tabsAbove(screen, rows[0].label.box.top).length > 0 && (tracked.length > 0 || rows.some(isSettled)))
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
  const [header, read, gearing, balance, isMixed] = await Promise.all([
    readHeader(screen, region),
    reading,
    page === 'gearing' ? readGearing(screen, sliders, region, reading.then(({ fields }) => fields)) : undefined,
    page === 'antiroll' ? readMechBalance(screen, region) : {},
    showsTwoPages(screen, found),
    refuseMotorsport(screen, region),
  ])
  if (!areSliders(screen, sliders, read)) {
    return undefined
  }
  const keys = sliders.map(({ key }) => key)
  const own = withDoubts({ ...read.fields, ...gearing?.fields }, valuesAtOdds(read.fields, keys), isMixed)
  const locked = isMixed ? [] : read.locked
  const unread = keys.filter((key) => !own[key] && !locked.includes(key))
  return {
    pageType: page,
    ...read,
    fields: { ...header.fields, ...own, ...balance },
    locked,
    ...unread.length > 0 && { unread },
    ...gearing && { gearList: isMixed ? { endSeen: false } : gearing.gearList },
    candidates: header.candidates,
    ...isMixed && { cause: 'covered' },
  }
}
