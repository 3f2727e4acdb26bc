import type { SliderKey } from '@ctc/contract'
import { intersection, uniqBy } from 'es-toolkit'
import { type PartKey, SHOP } from '../model/shop'
import type { SetupState } from '../model/types'
import { PARTS } from '../parts/catalog'
import { evidentlyHas, installedSpringKind } from '../parts/evidence'
import { RECIPES } from '../styles'
import type { TuneStyle } from '../styles/names'

const IN_SHOP_ORDER: PartKey[] = SHOP.flatMap(({ parts }) => parts)

const reachOf = (part: PartKey) => PARTS[part].unlocks?.length ?? 0

/**
 * What another car needs to take these sliders' values, in the shop's order. Of parts that replace each other, a ticked
 * one comes first, then the one that opens most, then the style's.
 */
export const sharedParts = (setup: SetupState, sliders: SliderKey[], toFit: PartKey[], style?: TuneStyle) => {
  const springs = installedSpringKind(setup)
  const opensSliders = (part: PartKey) => {
    const { unlocks = [], shownBy = [], springKind = springs } = PARTS[part]
    return intersection(shownBy.length > 0 ? shownBy : unlocks, sliders).length > 0
      && springKind === (springs ?? springKind)
  }
  const shown = IN_SHOP_ORDER.filter((part) => evidentlyHas(setup, part))
  const candidates = [
    ...setup.installed,
    ...toFit.filter((part) => !PARTS[part].unlocks),
    ...[...toFit, ...style ? RECIPES[style].required : [], ...shown]
      .filter((part) => opensSliders(part) && !setup.skipped.includes(part))
      .sort((a, b) => reachOf(b) - reachOf(a)),
  ]
  return intersection(IN_SHOP_ORDER, uniqBy(candidates, (part) => PARTS[part].slot ?? part))
}
