// A phone's camera, picker and image tools. A "photo" is a file in Expo's in-memory file system that holds a scene's
// name. Import this before the app, so that the app gets these.
import { Image } from 'react-native'
import { Directory, File, Paths } from 'expo-file-system'

const freshDevice = () => ({
  permission: 'granted',
  /** What the player answers when asked for the camera. */
  answer: 'granted',
  asked: 0,
  canAskAgain: false,
  cameraStarts: true,
  /** While set, a picture lands only once this has resolved. */
  exposure: undefined as Promise<void> | undefined,
  /** What each picture was taken with. */
  taken: [] as object[],
  /** What the next pictures show, before `scene` again. */
  film: [] as string[],
  sounds: [] as string[],
  shared: [] as string[],
  /** What is on the TV. */
  scene: '',
  picked: [] as string[],
  size: { width: 4032, height: 3024 },
  encoded: [] as object[],
})

const mockDevice = freshDevice()
export { mockDevice as device }

let fileCount = 0

const mockCacheFile = (scene: string, folder = 'originals') => {
  const file = new File(Paths.cache, folder, `${fileCount++}.jpg`)
  file.create({ intermediates: true })
  file.write(scene)
  return file.uri
}

const mockSceneOf = (uri: string) => new File(uri).textSync()
export { mockCacheFile as cacheFile, mockSceneOf as sceneOf }

const scenesIn = (folder: Directory) => folder.exists ? folder.list().map(({ uri }) => mockSceneOf(uri)) : []

/** The scenes of the photos that the app keeps, and of the originals left in the cache. */
export const keptScenes = () => scenesIn(new Directory(Paths.document, 'photos'))
export const cachedOriginals = () => scenesIn(new Directory(Paths.cache, 'originals'))

export const cachedCopies = () => ['small', 'large'].flatMap((size) => scenesIn(new Directory(Paths.cache, size)))

export const emptyCache = () => new Directory(Paths.cache).list().forEach((entry) => entry.delete())

beforeEach(() => {
  Object.assign(mockDevice, freshDevice())
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_, measured) => measured(mockDevice.size.width, mockDevice.size.height))
  emptyCache()
  const photos = new Directory(Paths.document, 'photos')
  if (photos.exists) {
    photos.delete()
  }
})

jest.mock('expo-camera', () => {
  const { useCallback, useEffect, useImperativeHandle, useState } = jest.requireActual('react')
  const permission = () => ({
    status: mockDevice.permission,
    granted: mockDevice.permission === 'granted',
    canAskAgain: mockDevice.canAskAgain,
  })
  return {
    PermissionStatus: { DENIED: 'denied' },
    useCameraPermissions: () => {
      const [current, setCurrent] = useState(permission)
      const check = useCallback(async () => setCurrent(permission()), [])
      const ask = () => {
        Object.assign(mockDevice, { permission: mockDevice.answer, asked: mockDevice.asked + 1 })
        return check()
      }
      return [current, ask, check]
    },
    CameraView: ({ ref, animateShutter, onCameraReady, onMountError }) => {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async ({ shutterSound }) => {
          mockDevice.taken.push({ shutterSound, animateShutter })
          await mockDevice.exposure
          return { uri: mockCacheFile(mockDevice.film.shift() ?? mockDevice.scene) }
        },
      }))
      useEffect(() => void (mockDevice.cameraStarts ? onCameraReady() : onMountError()), [])
      return null
    },
  }
})

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: mockDevice.picked.length > 0
      ? mockDevice.picked.map((scene) => ({ uri: mockCacheFile(scene), fileName: `${scene}.jpg`, ...mockDevice.size }))
      : null,
  }),
}))

jest.mock('expo-sharing', () => ({ shareAsync: async (uri) => void mockDevice.shared.push(uri) }))

jest.mock('@/hooks/useChime', () => ({ useChime: () => (chime) => mockDevice.sounds.push(chime) }))

jest.mock('expo-image-manipulator', () => {
  const manipulate = (source: string | { uri: string }) => {
    const uri = typeof source === 'string' ? source : source.uri
    const steps = {}
    const saveAsync = async (options) => {
      mockDevice.encoded.push({ ...steps, format: options.format })
      return { uri: mockCacheFile(mockSceneOf(uri), options.compress < 0.8 ? 'small' : 'large') }
    }
    const context = {
      release: () => {},
      crop: (crop) => Object.assign(steps, { crop }) && context,
      resize: (size) => Object.assign(steps, size) && context,
      renderAsync: async () => {
        if (mockSceneOf(uri) === 'not an image') {
          throw new Error('Could not load the image')
        }
        return { ...mockDevice.size, uri, saveAsync, release: () => {} }
      },
    }
    return context
  }
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } }
})
