import { useEffect } from 'react'

/** The browser gives the nearest size that the camera has. */
const WANTED_WIDTH_PX = 4096

const enlarge = ({ target }: Event) => {
  if (target instanceof HTMLVideoElement && target.srcObject instanceof MediaStream) {
    target.srcObject.getVideoTracks().at(0)?.applyConstraints({ width: WANTED_WIDTH_PX }).catch(console.warn)
  }
}

/** expo-camera asks a browser for no size and so gets 640×480, in which no digit can be read. */
export const useFullResolution = (): void => useEffect(() => {
  document.addEventListener('playing', enlarge, { capture: true })
  return () => document.removeEventListener('playing', enlarge, { capture: true })
}, [])
