import { PAGE_TYPES, type PageType } from '@ctc/contract'
import { Asset } from 'expo-asset'
import { launchImageLibraryAsync } from 'expo-image-picker'
import aero from '@/assets/samples/aero.png'
import alignment from '@/assets/samples/alignment.png'
import antiroll from '@/assets/samples/antiroll.png'
import brakes from '@/assets/samples/brakes.png'
import damping from '@/assets/samples/damping.png'
import diff from '@/assets/samples/diff.png'
import gearing from '@/assets/samples/gearing.png'
import springs from '@/assets/samples/springs.png'
import stats from '@/assets/samples/stats.png'
import tires from '@/assets/samples/tires.png'
import type { NewShot } from './ShotService'

const SAMPLES: Record<PageType, number> = {
  stats,
  tires,
  gearing,
  alignment,
  antiroll,
  springs,
  damping,
  aero,
  brakes,
  diff,
}

/** Two of every page. */
export const MAX_PICKED = PAGE_TYPES.length * 2

/** A phone decodes a photo whole, at four bytes a pixel. This admits the 48 and 50 MP of most cameras. */
export const MAX_MEGAPIXELS = 52

/** Opens the system's picker, which needs no permission. Resolves to nothing if it is cancelled. */
export const pickPhotos = async (): Promise<(Pick<NewShot, 'uri' | 'fileName'> & { megapixels: number })[]> => {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    selectionLimit: MAX_PICKED,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
  })
  return assets?.map(({ uri, fileName, width, height }) => ({ uri, fileName, megapixels: width * height / 1e6 })) ?? []
}

/** The bundled pages of the sample car. */
export const sampleShots = (): Promise<NewShot[]> => Promise.all(PAGE_TYPES.map(async (hint) => {
  // By address, since Android's release build counts a bundled image as downloaded though it is a resource and no file.
  const { localUri, uri } = await Asset.fromURI(Asset.fromModule(SAMPLES[hint]).uri).downloadAsync()
  return { uri: localUri ?? uri, hint, askedPage: hint, isBundled: true }
}))
