import fs from 'node:fs'
import path from 'node:path'
import { TUNING_TEXT } from '@ctc/tuning'

const FOLDER = path.join(__dirname, '../lang/en')

test('no two files of wording share a key, since the later would replace the other’s line', () => {
  const tables = fs.readdirSync(FOLDER)
    .filter((file) => file !== 'index.ts')
    .flatMap((file) => Object.values<object>(jest.requireActual(path.join(FOLDER, file))))
  const keys = [TUNING_TEXT, ...tables].flatMap(Object.keys)
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([])
})
