import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { type Challenge, type LunchRunState, startLunchRun } from '@ctc/telemetry'
import type { Gearing } from '@ctc/tuning'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { buzz } from '@/utils/haptics'

/** Enough to get going in any car, and short of wheelspin in most. */
const FIRST_THROTTLE = 0.5

export type StripGauges = Omit<LunchRunState, 'gear'> & { gear: string, shiftLight: false }

export interface Outcome extends Pick<LunchRunState, 'status' | 'timeMs'> {
  gearing: Gearing
}

export interface Attempt {
  gauges: SharedValue<StripGauges>
  running: boolean
  outcome?: Outcome
  /** From 0 to 1. */
  throttle: number
  setThrottle: (throttle: number) => void
  launch: (gearing: Gearing) => void
  /** Back to the line, from a result or from the middle of a pass. */
  reset: () => void
}

const toGauges = (state: LunchRunState): StripGauges => ({ ...state, gear: String(state.gear), shiftLight: false })

const onTheLine = (challenge: Challenge) => toGauges(startLunchRun(challenge, challenge.gearbox.gearing)(0, 0))

/** Plays passes of a challenge. The car moves in a shared value, so the frames cause no render. */
export const useAttempt = (challenge: Challenge, onFinish: (outcome: Outcome) => void): Attempt => {
  const gauges = useSharedValue(onTheLine(challenge))
  const [throttle, setThrottle] = useState(FIRST_THROTTLE)
  // What the frames read, since state would reach them a render late.
  const pedal = useRef({ now: FIRST_THROTTLE, atLaunch: FIRST_THROTTLE })
  const [pass, setPass] = useState<{ step: ReturnType<typeof startLunchRun>, gearing: Gearing }>()
  const [outcome, setOutcome] = useState<Outcome>()

  const finish = useEffectEvent((ended: Outcome) => {
    setPass(undefined)
    setOutcome(ended)
    onFinish(ended)
  })

  useEffect(() => {
    if (!pass) {
      return
    }
    let gear = 1
    const advance = () => {
      const state = pass.step(performance.now(), pedal.current.now)
      gauges.set(toGauges(state))
      if (state.gear > gear) {
        gear = state.gear
        buzz('shift')
      }
      if (state.status === 'STAGED' || state.status === 'RUNNING') {
        frame = requestAnimationFrame(advance)
      } else {
        finish({ status: state.status, timeMs: state.timeMs, gearing: pass.gearing })
      }
    }
    let frame = requestAnimationFrame(advance)
    return () => cancelAnimationFrame(frame)
  }, [pass, gauges])

  // A move counts from its own instant, not from the next frame.
  const press = (share: number) => {
    pedal.current.now = share
    pass?.step(performance.now(), share)
    setThrottle(share)
  }

  return {
    gauges,
    running: pass !== undefined,
    outcome,
    throttle,
    setThrottle: press,
    launch: (gearing) => {
      buzz('go')
      pedal.current.atLaunch = pedal.current.now
      setPass({ step: startLunchRun(challenge, gearing), gearing })
    },
    reset: () => {
      press(pedal.current.atLaunch)
      gauges.set(onTheLine(challenge))
      setPass(undefined)
      setOutcome(undefined)
    },
  }
}
