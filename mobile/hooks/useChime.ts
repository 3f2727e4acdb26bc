import { useEffect } from 'react'
import { memoize } from 'es-toolkit'
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { chimeOf } from '@/utils/chime'

/** Rising says "next tab", and falling "look at the phone". */
const PITCHES_HZ = { next: [988, 1319], done: [988, 1319, 1976], look: [587, 440] }

type Chime = keyof typeof PITCHES_HZ

const soundOf = memoize((chime: Chime) => chimeOf(PITCHES_HZ[chime]))

/** Each has a player of its own, so that neither the next chime nor leaving the screen cuts it short. */
const play = (chime: Chime) => {
  const player = createAudioPlayer(soundOf(chime))
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => didJustFinish && player.release())
  player.play()
}

/** Plays a sweep's sounds, over any music and on a silenced phone too, since iOS gives no buzz with the camera on. */
export const useChime = (): ((chime: Chime) => void) => {
  useEffect(() => {
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(console.warn)
  }, [])

  return play
}
