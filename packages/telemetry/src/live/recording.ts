export interface RecordedDatagram {
  /** Since the recording began. */
  atMs: number
  bytes: Uint8Array
}

/** Each record starts with a u32 time and a u16 length, little-endian. */
const HEADER_BYTES = 6
const LENGTH_OFFSET = 4

/**
 * The datagrams of an unzipped recording. One that the file's end cuts short comes back short, so it is dropped like
 * any other.
 */
export const decodeRecording = (file: Uint8Array): RecordedDatagram[] => {
  const view = new DataView(file.buffer, file.byteOffset, file.length)
  const datagrams: RecordedDatagram[] = []
  let at = 0
  while (at + HEADER_BYTES <= file.length) {
    const end = at + HEADER_BYTES + view.getUint16(at + LENGTH_OFFSET, true)
    datagrams.push({ atMs: view.getUint32(at, true), bytes: file.subarray(at + HEADER_BYTES, end) })
    at = end
  }
  return datagrams
}
