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
  zoom: 0,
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
export { mockSceneOf as sceneOf }

const scenesIn = (folder: Directory) => folder.exists ? folder.list().map(({ uri }) => mockSceneOf(uri)) : []

/** The scenes of the photos that the app keeps, and of the originals left in the cache. */
export const keptScenes = () => scenesIn(new Directory(Paths.document, 'photos'))
export const cachedOriginals = () => scenesIn(new Directory(Paths.cache, 'originals'))

export const emptyCache = () => new Directory(Paths.cache).list().forEach((entry) => entry.delete())

beforeEach(() => {
  Object.assign(mockDevice, freshDevice())
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_, measured) => measured(mockDevice.size.width, mockDevice.size.height))
  for (const folder of [new Directory(Paths.document, 'photos'), new Directory(Paths.cache, 'originals')].filter(
    ({ exists }) => exists,
  )) {
    folder.delete()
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
    CameraView: ({ ref, zoom, onCameraReady, onMountError }) => {
      mockDevice.zoom = zoom
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: mockCacheFile(mockDevice.scene) }) }))
      useEffect(() => void (mockDevice.cameraStarts ? onCameraReady() : onMountError()), [])
      return null
    },
  }
})

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets:
      mockDevice.picked.length > 0
        ? mockDevice.picked.map((scene) => ({ uri: mockCacheFile(scene), fileName: `${scene}.jpg` }))
        : null,
  }),
}))

jest.mock('expo-image-manipulator', () => {
  const manipulate = (uri: string) => {
    let resized = {}
    const saveAsync = async (options) => {
      mockDevice.encoded.push({ ...resized, format: options.format })
      return { uri: mockCacheFile(mockSceneOf(uri), 'encoded') }
    }
    const context = {
      release: () => {},
      resize: (size) => {
        resized = size
        return context
      },
      renderAsync: async () => {
        if (mockSceneOf(uri) === 'not an image') {
          throw new Error('Could not load the image')
        }
        return { ...mockDevice.size, saveAsync, release: () => {} }
      },
    }
    return context
  }
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } }
})
