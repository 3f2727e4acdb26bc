import type { PhotoBox } from '@ctc/contract'
import { clamp } from 'es-toolkit'
import { ImageManipulator, type ImageManipulatorContext, type ImageRef, SaveFormat } from 'expo-image-manipulator'
import pLimit from 'p-limit'
import * as PhotoFileService from './PhotoFileService'

export const CROP_FRAME = { width: 116, height: 52 }

/** How much of the frame the value fills at most. The rest shows a sign or a digit that the reader may have missed. */
const FILL = { width: 0.7, height: 0.6 }

/** Points for each pixel of the photo. More would only enlarge the blur. */
const MAX_SCALE = 4

const frameAround = ([left, top, right, bottom]: PhotoBox, photo: ImageRef) => {
  const pixelsPerPoint = Math.max(
    (right - left) * photo.width / (CROP_FRAME.width * FILL.width),
    (bottom - top) * photo.height / (CROP_FRAME.height * FILL.height),
    1 / MAX_SCALE,
  )
  const span = (side: 'width' | 'height', middle: number) => {
    const length = Math.min(photo[side], Math.round(CROP_FRAME[side] * pixelsPerPoint))
    return [clamp(Math.round(middle * photo[side] - length / 2), 0, photo[side] - length), length]
  }
  const [[originX, width], [originY, height]] = [span('width', (left + right) / 2), span('height', (top + bottom) / 2)]
  return { originX, originY, width, height }
}

const render = (context: ImageManipulatorContext) => context.renderAsync().finally(() => context.release())

// A decoded photo takes up to 20 MB, so only one is open, and only while crops wait.
const inTurn = pLimit(1)
let opened: { name: string, photo: ImageRef } | undefined

const close = () => {
  opened?.photo.release()
  opened = undefined
}

const open = async (name: string): Promise<ImageRef> => {
  if (opened?.name !== name) {
    close()
    opened = { name, photo: await render(ImageManipulator.manipulate(await PhotoFileService.uriOf(name))) }
  }
  return opened.photo
}

/** Cuts one value out of a kept photo, as a temporary image. */
export const cropValue = (name: string, box: PhotoBox): Promise<string> => inTurn(async () => {
  try {
    const photo = await open(name)
    const crop = await render(ImageManipulator.manipulate(photo).crop(frameAround(box, photo)))
    return (await crop.saveAsync({ format: SaveFormat.PNG }).finally(() => crop.release())).uri
  } finally {
    if (inTurn.pendingCount === 0) {
      close()
    }
  }
})
