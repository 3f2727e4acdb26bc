import './standIn'
import { File, Paths } from 'expo-file-system'
import { write } from '@/database/connection'
import * as DraftService from '@/services/DraftService'
import { firstColumn, restoreDump, upgrade } from '../support/dumps'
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
    weightKg: { text: '2600', unit: 'lb', turn: 5 },
    springFront: { text: '95', unit: 'kgf/mm', turn: 6 },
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

test('format 2’s capture keeps its order and its chosen car, and what comes next comes after it', async () => {
  restoreDump(2)
  const [listed] = JSON.parse(firstColumn('SELECT readout FROM shots')[0]).candidates
  // Far ahead, as a clock that has since been set back would leave them.
  const atMs = 4e12
  rawDatabase().run('UPDATE shots SET takenAtMs = ?, readAtMs = ?', [atMs - 9, atMs - 8])
  rawDatabase().run('UPDATE drafts SET edits = ?, choice = ?, answers = ?', [
    { powerKw: { text: '500', unit: 'hp', atMs } },
    { listId: listed.carId, typedName: '', atMs: atMs - 1 },
    [{ kind: 'otherBuild', shotId: 'a', atMs: atMs - 2 }],
  ].map((each) => JSON.stringify(each)))
  await upgrade()
  const shot = { id: 'b', hint: 'tires', localUri: 'b.jpg', isEncoded: true } as const
  await write((db) => DraftService.fileShots(db, undefined, [shot]))

  expect(await DraftService.loadDraft(undefined)).toMatchObject({
    edits: { powerKw: { text: '500', unit: 'hp', turn: atMs } },
    choice: { listed, turn: atMs - 1 },
    answers: [{ shotId: 'a', turn: atMs - 2 }],
    shots: [{ takenTurn: atMs - 9, readTurn: atMs - 8 }, { takenTurn: atMs + 1, readTurn: null }],
  })
})
