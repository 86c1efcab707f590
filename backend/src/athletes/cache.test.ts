import { MONDAY, onboardedAthlete } from '@coach/engine/testing'
import { expect, test } from 'vitest'
import { createStateCache, jsonOf } from './cache'

test('the cache counts large own sessions at their size', () => {
  const athlete = onboardedAthlete()
  const steps = Array.from({ length: 80 }, () => ({ kind: 'work', zone: 2, sec: 30, label: 'x'.repeat(80) }))
  for (let count = 0; count < 7; count++) {
    const templateId = `own-${athlete.write('templateAdded', { sport: 'run', steps })}`
    athlete.write('sessionAdded', { templateId, date: MONDAY })
  }
  const stored = { version: '1', state: athlete.state }
  expect(createStateCache().set('athlete', stored).calculatedSize).toBeGreaterThan(2 * jsonOf(stored).length)
})
