import fs from 'node:fs'
import path from 'node:path'
import { listPhotos } from '@/terminal/inputFiles'
import { SCRATCH_DIR } from './scratch'

const listFolderOf = async (names: string[]) => {
  const folder = fs.mkdtempSync(path.join(SCRATCH_DIR, 'album-'))
  names.forEach((name) => fs.writeFileSync(path.join(folder, name), ''))
  return (await listPhotos([folder])).map((file) => path.relative(folder, file))
}

test('a folder stands for its pictures, including those that the reader will refuse by name', async () => {
  const pictures = ['a.webp', 'B.JPG', 'c.jfif', 'd.HEIF', 'e.heic', 'f.avif', 'g.jxr', 'h.bmp', 'i.tiff']
  expect(await listFolderOf(['._B.JPG', 'Thumbs.db', 'car.json', 'clip.mov', ...pictures])).toEqual(pictures)
})

test('numbered shots are in the order in which they were taken', async () => {
  const shots = ['Screenshot.png', 'Screenshot (2).png', 'Screenshot (9).png', 'Screenshot (10).png']
  expect(await listFolderOf(shots)).toEqual(shots)
})

test('a folder without a picture is refused', async () => {
  await expect(listFolderOf(['notes.txt'])).rejects.toThrow(/no picture in/)
})
