import sharp from 'sharp'
import { createReader } from '@/reader'

test('refuses a line of text that is no page', async () => {
  const reader = await createReader({ threads: 2 })
  const image = await sharp({ text: { text: 'Hello there world', dpi: 300 } }).extend(100).png().toBuffer()
  await expect(reader.read(image)).rejects.toMatchObject({ code: 'UNKNOWN_PAGE' })
  await reader.close()
}, 60_000)
