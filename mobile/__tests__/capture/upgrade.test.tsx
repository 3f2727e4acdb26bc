import './standIn'
import { File, Paths } from 'expo-file-system'
import * as DraftService from '@/services/DraftService'
import { restoreDump, upgrade } from '../support/dumps'
import { rawDatabase } from '../support/sqliteEngine'
import { keptScenes } from './device'

test('format 1’s capture keeps its shots, what was typed, and an original that was still in the cache', async () => {
  const original = new File(Paths.cache, 'picked.jpg')
  original.write('tires')
  restoreDump(1)
  rawDatabase().run('UPDATE drafts SET entries = ?, choice = ?', [
    JSON.stringify({
      weightKg: { text: '2600', unitSystem: 'imperial', atMs: 5 },
      springFront: { text: '95', unit: 'kgf/mm', unitSystem: 'imperial', atMs: 6 },
    }),
    JSON.stringify({ typedName: 'Project car' }),
  ])
  rawDatabase().run('INSERT INTO shots VALUES (\'b\', \'new\', \'batch\', \'tires\', ?, \'b.jpg\', NULL, 7, NULL)', [
    original.uri,
  ])
  await upgrade()

  const { edits, choice, shots } = await DraftService.loadDraft(undefined)
  expect(edits).toEqual({
    weightKg: { text: '2600', unit: 'lb', atMs: 5 },
    springFront: { text: '95', unit: 'kgf/mm', atMs: 6 },
  })
  expect(choice).toMatchObject({ typedName: 'Project car' })
  expect(shots).toMatchObject([
    {
      askedPage: 'stats',
      isEncoded: true,
      readout: { fields: { piValue: { value: 684 } } },
      readAtMs: expect.any(Number),
    },
    { askedPage: null, isEncoded: false, localUri: 'original-b.jpg', readout: null, takenAtMs: 7 },
  ])
  expect(keptScenes()).toEqual(['tires'])
})
