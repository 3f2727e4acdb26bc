import fs from 'node:fs'
import path from 'node:path'
import dotenv from 'dotenv'
import { parseConfig } from '@/config/runtime.config'
import { READOUT, serveWith } from './harness'

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(parseConfig({ CTC_HOST: '', CTC_TRUST_PROXY: ' ' })).toMatchObject({
    CTC_HOST: '127.0.0.1',
    CTC_TRUST_PROXY: 0,
  })
})

test('the example file lists every setting with its default', () => {
  const example = dotenv.parse(
    fs.readFileSync(path.join(__dirname, '../../.env.example'), 'utf8').replaceAll('# CTC_', 'CTC_'),
  )
  expect(parseConfig(example)).toEqual(parseConfig({}))
  expect(Object.keys(example).sort()).toEqual(Object.keys(parseConfig({ CTC_READER_THREADS: '1' })).sort())
})

test.each([
  ['CTC_PORT', 'eighty'],
  ['CTC_PORT', '70000'],
  ['CTC_RATE_LIMIT', '0'],
  ['CTC_READER_THREADS', '1.5'],
  ['CTC_UPLOAD_MEMORY_MB', '10'],
  ['CTC_TRUST_PROXY', 'true'],
  ['CTC_LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(`${name} cannot be "${value}"`)
})

test('a port that is taken is reported with the setting to change', async () => {
  const read = async () => READOUT
  const { url } = await serveWith(read)
  await expect(serveWith(read, { CTC_PORT: new URL(url).port })).rejects.toThrow(/EADDRINUSE.*CTC_PORT/)
})
