import { analyseRecording, createDash, DEMO_CAR, DEMO_PLAN, drivePass, parseDatagram, toRecording } from '../src'
import type { Packet } from '../src/live/packet'
import type { Motion } from '../src/live/sample'
import { expectWithin, packetAt, summaryOf } from './drives'

const IN_THE_AIR: Partial<Motion> = { travel: [0, 0, 0, 0], accelMs2: -0.5, slipRatio: [0, 0, 0, 0] }

/** Full throttle in a gear that turns 160 rpm for each m/s. */
const floored = (rpm: number, torqueNm: number, rest: Partial<Motion> = {}): Partial<Motion> => {
  const speedMs = rpm / 160
  const wheelRadS = Array(4).fill(speedMs / 0.32) as Motion['wheelRadS']
  return { throttle: 255, rpm, torqueNm, powerKw: torqueNm * rpm / 9549, speedMs, wheelRadS, ...rest }
}

const sweep = (seconds: number, perS: number, at: (share: number) => Partial<Motion>) =>
  Array.from({ length: Math.round(seconds * perS) }, (_, index) => at(index / seconds / perS))

const inTime = (perS: number, motions: Partial<Motion>[]) =>
  motions.map((motion, index) => packetAt(Math.round(index * 1000 / perS), motion))

const analyse = (packets: Packet[]) => analyseRecording(toRecording(packets), DEMO_CAR.weightKg)

/** Whether the shift light is on at some revs, once the dash has seen a drive. */
const lightsAt = (packets: Packet[], rpm: number) => toRecording([...packets, packetAt(0, floored(rpm, 400))])
  .map(({ bytes }) => parseDatagram(bytes))
  .map(createDash())
  .pop()!.shiftLight

describe('a soft limiter', () => {
  const held = (perS: number, holdingNm: number, holdS = 1) => inTime(perS, [
    ...sweep(5, perS, (share) => floored(4000 + 2440 * share, 400)),
    ...sweep(0.2, perS, (share) => floored(6440 + 60 * share, 400 + (holdingNm - 400) * share)),
    ...sweep(holdS, perS, () => floored(6500, holdingNm)),
    ...sweep(0.5, perS, (share) => floored(5000 + 200 * share, 400, { gear: 4 })),
  ])

  test.each([[10, 15], [60, 15], [170, 15], [60, 260], [60, -5]])(
    'is found at %i packets a second, holding the revs with %i N·m',
    (perS, holdingNm) => {
      const { limiterRpm, dyno } = analyse(held(perS, holdingNm))
      expectWithin(0.01, limiterRpm, 6500)
      expect(Math.min(...dyno.map(({ torqueNm }) => torqueNm))).toBeGreaterThan(380)
      expect([6100, 6350].map((rpm) => lightsAt(held(perS, holdingNm), rpm))).toEqual([false, true])
    },
  )

  test('is where the torque ends, though spinning wheels carry the revs past it', () => {
    const overrun = inTime(60, [
      ...sweep(5, 60, (share) => floored(4000 + 2440 * share, 400)),
      ...sweep(0.2, 60, (share) => floored(6440 + 60 * share, 400 - 398 * share)),
      ...sweep(0.4, 60, (share) => floored(6500 + 260 * share, 2)),
      ...sweep(1, 60, () => floored(6560, 2)),
    ])
    expectWithin(0.002, analyse(overrun).limiterRpm, 6500)
  })

  test('is not seen in a shift, in traction control, or at a top speed set by the air', () => {
    const pull = sweep(4, 60, (share) => floored(4000 + 2200 * share, 400))
    const reinedIn = sweep(1, 60, (share) => floored(6200 + 500 * share, 200))
    const flatOut = sweep(5, 60, (share) => floored(6200 + 10 * share, 398))
    const drives = [held(60, 15, 0.1), inTime(60, [...pull, ...reinedIn]), inTime(60, [...pull, ...flatOut])]
    expect(drives.map((packets) => analyse(packets).limiterRpm)).toEqual([undefined, undefined, undefined])
  })
})

describe('a jump', () => {
  const onTheGround = drivePass(DEMO_CAR, DEMO_PLAN)
  const takeOff = onTheGround.findIndex(({ motion }) => motion.gear === 4 && motion.rpm > 6000)
  const jump = (torqueAt: (step: number) => number) => onTheGround.map((packet, index) => {
    const step = index - takeOff
    const rpm = Math.min(7990, 6000 + step * 60)
    const wheelRadS = Array(4).fill(rpm * Math.PI / 30 / DEMO_CAR.ratios[3]) as Motion['wheelRadS']
    const torqueNm = rpm < 7990 ? 300 : torqueAt(step)
    const flying = { ...packet.motion, ...IN_THE_AIR, rpm, wheelRadS, torqueNm, powerKw: torqueNm * rpm / 9549 }
    return step >= 0 && step < 70 ? { ...packet, motion: flying } : packet
  })

  test.each([
    ['bounce', (step: number) => step % 4 < 2 ? 20 : -60],
    ['stay', () => 20],
  ])('whose revs %s at the end of the dial moves neither the limiter nor the dyno', (_, torqueAt) => {
    const { limiterRpm, dyno } = analyse(jump(torqueAt))
    expectWithin(0.01, limiterRpm, DEMO_CAR.limiterRpm)
    expect(dyno.map(({ rpm }) => rpm)).toEqual(analyse(onTheGround).dyno.map(({ rpm }) => rpm))
    expect(lightsAt(jump(torqueAt), 7350)).toBe(true)
    expect(summaryOf(jump(torqueAt)).handling.limitedOnTop).toBe(0)
  })

  test('is not seen in a recording that has no suspension travel at all', () => {
    const flat = onTheGround.map((packet) => ({ ...packet, motion: { ...packet.motion, travel: IN_THE_AIR.travel! } }))
    expect(analyse(flat)).toEqual(analyse(onTheGround))
  })
})
