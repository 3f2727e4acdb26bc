import { errorReplySchema, readoutSchema } from '../src'

test('a cause that only a newer reader knows is dropped, and the rest of its reply is kept', () => {
  const caster = { value: 5, confidence: 0.5 }
  const readout = { pageType: 'alignment', fields: { caster }, locked: [], ranges: {}, candidates: [] }
  expect(readoutSchema.parse({ ...readout, fields: { caster: { ...caster, cause: 'smoke' } }, cause: 'covered' }))
    .toEqual({ ...readout, cause: 'covered' })

  const error = { code: 'UNKNOWN_PAGE', message: 'No.' }
  expect(errorReplySchema.parse({ error: { ...error, cause: 'smoke' } })).toEqual({ error })
})
