import type { PageType } from '@ctc/contract'
import type { PartKey, ShopSection } from '../model/shop'
import type { TextKey, TextParams } from '../text/english'

export interface PartAdvice {
  part: PartKey
  section: ShopSection
  kind: 'required' | 'upgrade'
  state: 'open' | 'installed' | 'skipped'
  name: TextKey
  benefit: TextKey
  /** For the placeholders of both. */
  params?: TextParams
  /** What serves on a car that is not offered it. */
  instead?: TextKey
  /** The car is at its class's cap, and this part raises PI. */
  movesUpClass: boolean
  /** The pages to shoot again once it is installed. */
  pages: PageType[]
}
