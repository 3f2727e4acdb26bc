import { isSliderKey, type Readout, TRUSTED_CONFIDENCE } from '@ctc/contract'
import type { Label } from '../../../__scripts/pages/label'

/** A slow, loaded machine may need this long for a handful of photos. */
export const READING_TIMEOUT_MS = 120_000

/** Checks that a readout holds exactly a tuning page's sliders, units, knobs and padlocks, and trusts them. */
export const expectPage = (readout: Readout, label: Label, mayDoubt: string[] = []) => {
  const keys = Object.keys(label.fields).filter(isSliderKey)
  expect(readout.pageType).toBe(label.pageType)
  expect(readout.locked.toSorted()).toEqual(label.locked.toSorted())
  expect(Object.keys(readout.fields).filter(isSliderKey).sort()).toEqual(keys.sort())
  for (const key of keys) {
    const { value, unit, position, confidence } = readout.fields[key]!
    expect({ key, value, unit }).toEqual({ key, value: label.fields[key], unit: label.units[key] })
    // A value in doubt cannot vouch for its knob.
    if (!mayDoubt.includes(key) || position !== undefined) {
      expect(Math.abs(position! - label.positions[key]!)).toBeLessThanOrEqual(0.02)
      expect(confidence).toBeGreaterThanOrEqual(TRUSTED_CONFIDENCE)
    }
  }
}
