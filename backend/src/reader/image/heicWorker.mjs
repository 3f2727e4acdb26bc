// Converts one HEIC file to JPEG and ends, since WebAssembly blocks its thread and never gives memory back.
// Node loads this file as it stands.
import { parentPort, workerData } from 'node:worker_threads'
import libheif from 'libheif-js/wasm-bundle.js'
import sharp from 'sharp'

const CHANNELS = 3
const { file, sidePx } = workerData

// Loading sharp in this thread has turned its cache back on for the whole process.
sharp.cache(false)

/** libheif returns its errors. Running out of memory becomes a RangeError, as it is in JavaScript. */
const checked = (result) => {
  if (result.code?.value) {
    throw new (result.code === libheif.heif_error_Memory_allocation_error ? RangeError : Error)(result.message)
  }
  return result
}

// The package's simpler interface copies the image out as RGBA, which nearly doubles the memory.
const context = libheif.heif_context_alloc()
checked(libheif.heif_context_read_from_memory(context, file))
const handle = checked(libheif.heif_js_context_get_primary_image_handle(context))
const decoded = await libheif.heif_js_decode_image2(
  handle,
  libheif.heif_colorspace_RGB,
  libheif.heif_chroma_interleaved_RGB,
)
const [{ data, width, height, stride }] = checked(decoded).channels
// A tile that is missing from a cut file is only a warning to libheif, which paints it green.
if (libheif.heif_image_get_decoding_warnings(decoded.image.$$.ptr, 0, 0, 0) > 0) {
  throw new Error('Part of the image is missing')
}

// Rows are padded, and sharp takes them packed.
const rowBytes = width * CHANNELS
for (let row = 1; row < height; row++) {
  data.copyWithin(row * rowBytes, row * stride, row * stride + rowBytes)
}

// Handing back pixels would add two copies of them to this thread's peak.
const jpeg = await sharp(data.subarray(0, height * rowBytes), { raw: { width, height, channels: CHANNELS } })
  .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
  .jpeg({ quality: 95, chromaSubsampling: '4:4:4', optimiseCoding: false })
  .toBuffer()
parentPort.postMessage(jpeg)
