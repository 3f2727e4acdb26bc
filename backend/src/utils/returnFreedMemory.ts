/** The option's number in glibc's malloc.h. */
const M_MMAP_THRESHOLD = -3
const LARGE_BLOCK_BYTES = 1024 * 1024

/**
 * Makes Linux's allocator hand each large block back to the system as soon as it is freed. Left alone, it keeps tens of
 * megabytes for every thread that has held a photo. The environment variable for this works only before Node starts.
 */
export const returnFreedMemory = async () => {
  if (process.platform === 'linux') {
    const { default: koffi } = await import('koffi')
    koffi.load('libc.so.6').func('int mallopt(int, int)')(M_MMAP_THRESHOLD, LARGE_BLOCK_BYTES)
  }
}
