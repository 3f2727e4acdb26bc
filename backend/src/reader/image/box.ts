/** An upright rectangle. */
export interface Box {
  left: number
  top: number
  right: number
  bottom: number
}

/** From left to right. */
export const widthOf = (box: Box): number => box.right - box.left

/** From top to bottom. */
export const heightOf = (box: Box): number => box.bottom - box.top

/** Width times height. */
export const areaOf = (box: Box): number => widthOf(box) * heightOf(box)

/** Halfway across. */
export const centreX = (box: Box): number => (box.left + box.right) / 2

/** Halfway down. */
export const centreY = (box: Box): number => (box.top + box.bottom) / 2

/** Width in heights: about half the number of characters in a line of text. */
export const aspectOf = (box: Box): number => widthOf(box) / heightOf(box)

/** A box of no size. */
export const pointBox = (x: number, y: number): Box => ({ left: x, top: y, right: x, bottom: y })

/** The box with a margin on every side. */
export const grow = (box: Box, marginX: number, marginY = marginX): Box =>
  ({ left: box.left - marginX, top: box.top - marginY, right: box.right + marginX, bottom: box.bottom + marginY })

/** The smallest box around all of them. */
export const enclose = (boxes: Box[]): Box => ({
  left: Math.min(...boxes.map((box) => box.left)),
  top: Math.min(...boxes.map((box) => box.top)),
  right: Math.max(...boxes.map((box) => box.right)),
  bottom: Math.max(...boxes.map((box) => box.bottom)),
})

/** Whether the second box's centre lies in the first. */
export const holds = (region: Box, box: Box): boolean =>
  centreX(box) >= region.left
  && centreX(box) <= region.right
  && centreY(box) >= region.top
  && centreY(box) <= region.bottom

/** Whether two boxes sit on one line of text. */
export const onSameLine = (a: Box, b: Box): boolean =>
  Math.abs(centreY(a) - centreY(b)) < Math.max(heightOf(a), heightOf(b)) / 2
