import fs from 'node:fs/promises'
import path from 'node:path'
import { SAMPLES_DIR } from '@/paths'
import type { Reader } from '@/reader'

/** Between them, these take nearly every path that a good photo does. */
const PAGES = ['stats', 'gearing', 'springs', 'antiroll'] as const

/** Reads a few sample pages, so that no player waits for the reader's code to be compiled and its memory to grow. */
export const warmUp = (reader: Reader): Promise<unknown> => Promise.allSettled(
  PAGES.map(async (page) => reader.read(await fs.readFile(path.join(SAMPLES_DIR, `${page}.png`)), page)),
)
