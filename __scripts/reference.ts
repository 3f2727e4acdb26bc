import fs from 'node:fs'
import path from 'node:path'

/** Game screenshots and real recordings are other people's files, so they live outside the repository. */
export const REFERENCE_DIR = process.env.CTC_REFERENCE_DIR ?? path.join(__dirname, '../../shared')

export const HAS_REFERENCE = fs.existsSync(REFERENCE_DIR)

/** A file or folder of the reference material. */
export const referencePath = (...parts: string[]): string => path.join(REFERENCE_DIR, ...parts)
