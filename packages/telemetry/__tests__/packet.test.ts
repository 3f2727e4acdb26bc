import fc from 'fast-check'
import {
  createConnection,
  decodeRecording,
  DEMO_CAR,
  DEMO_PLAN,
  drivePass,
  encodePacket,
  parseDatagram,
  toRecording,
} from '../src'
import { readRecording } from '../src/analysis'
import { encodeRecording, nonFinite, packetAt } from './drives'
import { everythingFrom } from './everything'

/** Laid out from the published offsets, so that it does not share the parser's table. */
const laidOut = (length: number, dash: number) => {
  const bytes = Buffer.alloc(length)
  bytes.writeInt32LE(1, 0)
  bytes.writeUInt32LE(4_000_000_000, 4)
  bytes.writeFloatLE(8500, 8)
  bytes.writeFloatLE(6000, 16)
  bytes.writeFloatLE(20, 32)
  bytes.writeFloatLE(20, 40)
  bytes.writeFloatLE(1.5, 92)
  bytes.writeInt32LE(3761, 212)
  bytes.writeInt32LE(998, 220)
  bytes.writeInt32LE(2, 224)
  bytes.writeFloatLE(28, dash + 12)
  bytes.writeFloatLE(300_000, dash + 16)
  bytes.writeFloatLE(477, dash + 20)
  bytes.writeFloatLE(-11, dash + 40)
  bytes.writeFloatLE(81.5, dash + 56)
  bytes.writeFloatLE(12.5, dash + 64)
  bytes.writeUInt16LE(3, dash + 68)
  bytes.set([255, 10, 20, 30, 4], dash + 71)
  return bytes
}

describe('parsing', () => {
  test.each([[324, 244], [311, 232], [331, 232]])('a %i-byte packet has its dash block at %i', (length, dash) => {
    expect(parseDatagram(laidOut(length, dash))).toMatchObject({
      kind: 'DRIVING',
      packet: {
        timestampMs: 4_000_000_000,
        raceTimeMs: 12_500,
        lapsDone: 3,
        car: { ordinal: 3761, piValue: 998, drivetrain: 'AWD', maxRpm: 8500 },
        motion: {
          speedMs: 28, rpm: 6000, powerKw: 300, torqueNm: 477, lastLapS: 81.5, driftDeg: 45, slipRatio: [0, 0, 1.5, 0],
          throttle: 255, brake: 10, clutch: 20, handbrake: 30, gear: 4, boostPsi: -11,
        },
      },
    })
  })

  test('a packet is read from the middle of a larger buffer', () => {
    const packet = laidOut(324, 244)
    expect(parseDatagram(Buffer.concat([Buffer.alloc(3), packet, Buffer.alloc(9)]).subarray(3, 327))).toEqual(
      parseDatagram(packet),
    )
  })

  test('the Sled format and menus are told from malformed packets', () => {
    expect([232, 324, 0, 323, 325, 1500].map((length) => parseDatagram(new Uint8Array(length)).kind))
      .toEqual(['SLED', 'MENU', 'MALFORMED', 'MALFORMED', 'MALFORMED', 'MALFORMED'])
  })

  test.each([NaN, Infinity, -Infinity, 3e38])('a packet holding %p is dropped', (value) => {
    for (const motion of [{ rpm: value }, { speedMs: value }, { torqueNm: value }, { slipRatio: [0, 0, 0, value] }]) {
      expect(parseDatagram(encodePacket(packetAt(0, motion as any))).kind).toBe('MALFORMED')
    }
  })
})

describe('fuzzing', () => {
  test('any bytes give a finite packet or none', () => {
    const noise = fc
      .constantFrom(232, 311, 324, 331, 40)
      .chain((length) => fc.uint8Array({ minLength: length, maxLength: length }))
    const damaged = fc.array(fc.tuple(fc.nat(323), fc.nat(255)), { maxLength: 12 }).map((hits) => {
      const bytes = encodePacket(packetAt(0))
      hits.forEach(([at, value]) => bytes.set([value], at))
      return bytes
    })
    fc.assert(
      fc.property(fc.oneof(noise, damaged), (bytes) => nonFinite(parseDatagram(bytes)).length === 0),
      { seed: 6, numRuns: 2000 },
    )
  })

  const pass = drivePass(DEMO_CAR, { ...DEMO_PLAN, packetsPerS: 15 })

  test('a drive with damaged bytes gives finite results', () => {
    const hits = fc.array(fc.tuple(fc.nat(pass.length - 1), fc.nat(323), fc.nat(255)), { maxLength: 600, size: 'max' })
    fc.assert(fc.property(hits, (damage) => {
      const recording = toRecording(pass)
      damage.forEach(([index, at, value]) => recording[index].bytes.set([value], at))
      expect(nonFinite(everythingFrom(readRecording(recording).summary!))).toEqual([])
    }), { seed: 6, numRuns: 15 })
  })

  test('a drive in which one field is stuck gives finite results', () => {
    for (const [field, real] of Object.entries(pass[0].motion)) {
      for (const value of [0, -7, 1e-20, 900]) {
        const stuck = pass.map((packet) => ({
          ...packet,
          motion: { ...packet.motion, [field]: Array.isArray(real) ? real.map(() => value) : value },
        }))
        const { summary } = readRecording(toRecording(stuck))
        expect(nonFinite(summary && everythingFrom(summary), `${field}=${value}`)).toEqual([])
      }
    }
  }, 60_000)
})

describe('recordings', () => {
  test('a record is its time, its length and its bytes', () => {
    expect(decodeRecording(Uint8Array.of(0, 0, 0, 0, 2, 0, 1, 2, 0x70, 0x11, 1, 0, 3, 0, 3, 4, 5)))
      .toEqual([{ atMs: 0, bytes: Uint8Array.of(1, 2) }, { atMs: 70_000, bytes: Uint8Array.of(3, 4, 5) }])
  })

  test('a file cut short keeps its whole packets and drops the last', () => {
    const file = encodeRecording(toRecording([packetAt(0), packetAt(20), packetAt(40)]))
    expect(readRecording(decodeRecording(file.subarray(0, -10)))).toMatchObject({ packets: 2, dropped: 1 })
  })
})

describe('the connection light', () => {
  const online = { listening: true, hasWifi: true }

  test('it is amber until packets come, green while they do, and amber 3 s after', () => {
    const connection = createConnection()
    expect(connection.status({ ...online, listening: false }, 0)).toMatchObject({ state: 'IDLE', light: 'GREY' })
    expect(connection.status(online, 0).light).toBe('AMBER')
    connection.receive(new Uint8Array(324), 1000)
    expect([3999, 4000].map((nowMs) => connection.status(online, nowMs).light)).toEqual(['GREEN', 'AMBER'])
  })

  test('without Wi-Fi it is grey, unless packets come all the same', () => {
    const connection = createConnection()
    expect(connection.status({ ...online, hasWifi: false }, 0)).toMatchObject({ state: 'NO_WIFI', light: 'GREY' })
    connection.receive(encodePacket(packetAt(0), 331), 0)
    expect(connection.status({ ...online, hasWifi: false }, 0).light).toBe('GREEN')
  })

  test('dropped packets are counted and never turn it green, and Sled asks for the Dash format', () => {
    const connection = createConnection()
    connection.receive(new Uint8Array(100), 0)
    expect(connection.status(online, 0)).toEqual({ state: 'WAITING', light: 'AMBER', packets: 0, dropped: 1 })
    connection.receive(new Uint8Array(232), 0)
    expect(connection.status(online, 0)).toEqual({ state: 'WRONG_FORMAT', light: 'AMBER', packets: 0, dropped: 2 })
  })
})
