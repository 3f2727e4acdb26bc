import fs from 'node:fs'
import type { Worker } from 'node:worker_threads'
import { fromBinary } from '@bufbuild/protobuf'
import { ModelProtoSchema } from 'onnx-buf'
import sharp from 'sharp'
import { createReader } from '@/reader'
import { MAX_WORK, withBudget } from '@/reader/ocr/budget'
import { MODEL_FILES } from '@/reader/ocr/models'
import { loadNetwork } from '@/reader/ocr/network'
import { streamline } from '@/reader/ocr/streamline'
import { SAMPLE_LABELS } from '../../../__scripts/pages/sample'
import { seeded } from '../../../__scripts/pages/seeded'
import { samplePath } from '../samples'
import { expectPage, READING_TIMEOUT_MS } from './expectPage'

jest.setTimeout(READING_TIMEOUT_MS)

const mockWorkers: Worker[] = []

jest.mock('node:worker_threads', () => {
  const threads = jest.requireActual('node:worker_threads')
  return {
    ...threads,
    Worker: class extends threads.Worker {
      constructor(...args: unknown[]) {
        super(...args)
        mockWorkers.push(this as never)
      }
    },
  }
})

const pageOfWords = () => {
  const random = seeded(1)
  const words = 'the council said that new roads would open after winter while prices rose again'.split(' ')
  const lines = Array.from({ length: 400 }, (_, index) =>
    `<text x="${80 + 390 * (index % 8)}" y="${80 + 46 * Math.floor(index / 8)}" font-size="30">`
    + `${random.sample(words, 3).join(' ')}</text>`)
  const page = `<svg xmlns="http://www.w3.org/2000/svg" width="3264" height="2448">${lines.join('')}</svg>`
  return sharp(Buffer.from(page)).flatten({ background: '#eee' }).jpeg().toBuffer()
}

describe('the workers', () => {
  test('are replaced when they die', async () => {
    const reader = await createReader({ threads: 2 })
    const first = mockWorkers.splice(0)
    await Promise.all(first.map((worker) => worker.terminate()))

    expectPage(await reader.read(fs.readFileSync(samplePath('tires'))), SAMPLE_LABELS.tires)
    expect([first.length, mockWorkers.length]).toEqual([3, 3])
    await reader.close()
  })

  test('report a model that cannot be loaded', async () => {
    await expect(loadNetwork(Buffer.from('no model'), 1, 1))
      .rejects.toMatchObject({ message: expect.stringMatching(/model/) })
  })
})

test.each(['detector', 'recogniser'] as const)('the streamlined %s answers as the published one does', async (name) => {
  const [width, height] = [320, name === 'detector' ? 64 : 48]
  const line = `<svg width="${width}" height="${height}"><text x="9" y="36" font-size="30">Springs 512.7</text></svg>`
  const grey = await sharp(Buffer.from(line)).flatten({ background: '#eee' }).greyscale().raw().toBuffer()
  const draw = () => Float32Array.from([...grey, ...grey, ...grey], (level) => level / 128 - 1)
  const file = fs.readFileSync(MODEL_FILES[name])
  const models = [file, streamline(file)]
  const [published, streamlined] = await Promise.all(models.map(async (model) => {
    const network = await loadNetwork(model, 1, 1)
    return network.run(draw, width, height).finally(network.close)
  }))
  const [before, after] = models.map((model) =>
    fromBinary(ModelProtoSchema, model).graph!.node.filter(({ opType }) => opType === 'Add').length)

  expect(published.some((chance) => chance > 0.1 && chance < 0.9)).toBe(true)
  expect(published.every((chance, at) => Math.abs(chance - streamlined[at]) < 0.001)).toBe(true)
  expect(after).toBeLessThan(before / 3)
})

describe('the budget', () => {
  const draw = () => new Float32Array()
  const fakeModels = () => {
    const run = jest.fn(async () => new Float32Array())
    return { run, models: { detector: { run }, recogniser: { run } } as any }
  }

  test('is shared by both networks, and each photo has its own', async () => {
    const { models } = fakeModels()
    const spent = withBudget(models)
    await spent.detector.run(draw, MAX_WORK, 1)

    await expect(spent.recogniser.run(draw, 1, 1)).rejects.toMatchObject({ code: 'UNKNOWN_PAGE' })
    await expect(withBudget(models).recogniser.run(draw, 1, 1)).resolves.toBeDefined()
  })

  test('runs none of a batch that would overdraw it', async () => {
    const { run, models } = fakeModels()
    const { recogniser } = withBudget(models)

    await expect(Promise.all(Array.from({ length: 500 }, () => recogniser.run(draw, 640, 48)))).rejects.toThrow()
    expect(run).not.toHaveBeenCalled()
  })

  test('stops the search of a page full of words', async () => {
    const reader = await createReader({ threads: 2 })
    await expect(reader.read(await pageOfWords())).rejects.toThrow(/too much text/)
    await reader.close()
  })
})
