import { type Box, grow, heightOf, widthOf } from '@/reader/image/box'
import { quantile } from '@/reader/numbers'

/** With fewer lines than this, the text may have been too small to detect. */
const ENOUGH_LINES = 12
/** People aim at the screen, so it is then sought in the middle of the frame, less this share on each side. */
const FRAME_MARGIN = 0.2
/** The outermost boxes on each side may be things in the room. */
const STRAYS = 0.04
const TEXT_MARGIN = 0.12
/** Detecting again pays only if the region shrinks to this share of its area. */
const MAX_AREA_SHARE = 0.55

const areaOf = (box: Box) => widthOf(box) * heightOf(box)

const growBy = (box: Box, share: number) => grow(box, share * widthOf(box), share * heightOf(box))

/** Where to detect again, if the screen takes up only a small part of the region that was searched. */
export const focusWithin = (searched: Box, boxes: Box[]): Box | undefined => {
  if (boxes.length < ENOUGH_LINES) {
    return growBy(searched, -FRAME_MARGIN)
  }
  const edge = (side: keyof Box, share: number) =>
    quantile(
      boxes.map((box) => box[side]),
      share,
    )
  const text = {
    left: edge('left', STRAYS),
    top: edge('top', STRAYS),
    right: edge('right', 1 - STRAYS),
    bottom: edge('bottom', 1 - STRAYS),
  }
  const focus = growBy(text, TEXT_MARGIN)
  return areaOf(focus) < MAX_AREA_SHARE * areaOf(searched) ? focus : undefined
}
