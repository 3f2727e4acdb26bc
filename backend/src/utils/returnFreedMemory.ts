/** The options' numbers in glibc's malloc.h. */
const M_MMAP_THRESHOLD = -3
const M_ARENA_MAX = -8

const LARGE_BLOCK_BYTES = 1024 * 1024

/**
 * Makes Linux's allocator hand each large block back to the system as soon as it is freed, and share the small ones
 * among threads. Left alone, it keeps tens of megabytes for every thread that has held a photo.
 * The environment variables for this work only if set before Node starts.
 */
export const returnFreedMemory = async () => {
  if (process.platform === 'linux') {
    const { default: koffi } = await import('koffi')
    const mallopt = koffi.load('libc.so.6').func('int mallopt(int, int)')
    mallopt(M_MMAP_THRESHOLD, LARGE_BLOCK_BYTES)
    mallopt(M_ARENA_MAX, 1)
  }
}
