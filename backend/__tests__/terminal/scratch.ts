import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

export const CAR = { powerKw: 300, weightKg: 1400, frontWeightPct: 52.5, drivetrain: 'RWD' }

/** A folder that is removed after the suite. */
export const SCRATCH_DIR = fs.mkdtempSync(path.join(os.tmpdir(), 'ctc-terminal-'))

afterAll(() => fs.rmSync(SCRATCH_DIR, { recursive: true }))

/** Writes a file in that folder, and returns its path. */
export const scratchFile = (name: string, content: string | Buffer) => {
  const file = path.join(SCRATCH_DIR, name)
  fs.writeFileSync(file, content)
  return file
}
