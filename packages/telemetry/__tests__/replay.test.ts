import { execFile } from 'node:child_process'
import dgram from 'node:dgram'
import { once } from 'node:events'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { gzipSync } from 'node:zlib'
import { demoDrive } from '../src'
import { encodeRecording } from './drives'

jest.setTimeout(60_000)

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'replay-'))
afterAll(() => fs.rmSync(folder, { recursive: true }))

const save = (name: string, bytes: Uint8Array) => {
  fs.writeFileSync(path.join(folder, name), bytes)
  return path.join(folder, name)
}

const replay = (...args: string[]) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', '__scripts/replay.ts', ...args], {
    cwd: path.join(__dirname, '../../..'),
  })

test('it prints a recording\'s analysis', async () => {
  const drive = demoDrive()
  const file = save('demo.fdo.gz', gzipSync(encodeRecording([...drive, { atMs: 20_000, bytes: new Uint8Array(9) }])))
  const analysis = JSON.parse((await replay(file, '--analyse', '--weight', '1185')).stdout)
  const point = { rpm: 6750, powerKw: expect.any(Number), torqueNm: expect.any(Number) }
  expect(analysis).toEqual({
    packets: drive.length,
    dropped: 1,
    durationMs: expect.closeTo(drive.at(-1)!.atMs, -1),
    maxDriftDeg: 0,
    limiterRpm: expect.closeTo(7600, -2),
    lapsMs: [],
    dyno: expect.arrayContaining([point]),
    wheelDyno: expect.arrayContaining([point]),
  })
})

test('it sends a recording to loopback, byte for byte', async () => {
  const datagrams = demoDrive().slice(0, 12)
  const socket = dgram.createSocket('udp4').bind(0, '127.0.0.1')
  await once(socket, 'listening')
  const received: Uint8Array[] = []
  const all = new Promise((resolve) =>
    socket.on('message', (bytes) => received.push(new Uint8Array(bytes)) === datagrams.length && resolve(null)),
  )
  try {
    await Promise.all([
      all,
      replay(save('short.fdo.gz', gzipSync(encodeRecording(datagrams))), '--port', String(socket.address().port)),
    ])
  } finally {
    socket.close()
  }
  expect(received).toEqual(datagrams.map(({ bytes }) => bytes))
})

test('bad input is refused by name', async () => {
  const refusal = (text: string) => ({ code: 1, stdout: '', stderr: expect.stringContaining(text) })
  await expect(
    replay(save('notes.txt', Buffer.from('no packets here')), '--analyse', '--weight', '1200'),
  ).rejects.toMatchObject(refusal('not a gzipped recording'))
  await expect(replay('--analyse')).rejects.toMatchObject(refusal('needs --weight'))
  await expect(replay('--analyse', '--weight', '5')).rejects.toMatchObject(refusal('from 100 to 10000'))
})
