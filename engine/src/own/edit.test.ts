import { expect, it } from 'vitest'
import { TEMPLATES } from '../library'
import { isSame, ownDraftSchema } from '../records'
import { onboardedAthlete } from '../testing'
import { fitSteps, minutesRange } from '../workout'
import { inZone, nudged, previewOf, withStepReplaced } from '.'
import { EXAMPLES } from './shorthand/testing/examples'

const step = (more) => ({ kind: 'work', zone: 5, label: '5K pace', ...more })

it('saves a copy of any library session with its steps unchanged', () => {
  const { state } = onboardedAthlete()
  for (const { id, sport, steps, raceDistance } of TEMPLATES) {
    const preview = previewOf(state, ownDraftSchema.parse({ sport, steps, raceDistance }))
    expect(preview.template?.steps, `${id}: ${preview.message}`).toEqual(steps)
  }
})

it('plans any typed session with the steps that were typed', () => {
  const { state } = onboardedAthlete()
  const changed = EXAMPLES.filter(({ sport, text }) => {
    const { template } = previewOf(state, { sport, text })
    return (
      template &&
      !isSame(
        fitSteps(template, state.profile, minutesRange(template, state.profile).natural),
        template.steps,
      )
    )
  })
  expect(changed.map(({ text }) => text)).toEqual([])
})

it.each([
  [{ sec: 60 }, { sec: 55 }, { sec: 75 }],
  [{ sec: 68 }, { sec: 60 }, { sec: 75 }],
  [{ m: 400 }, { m: 350 }, { m: 500 }],
  [{ m: 1609 }, { m: 1600 }, { m: 1700 }],
  [{ reps: 8 }, { reps: 7 }, { reps: 9 }],
])('moves %o to round figures', (amount, shorter, longer) => {
  expect([nudged(step(amount), -1, 'run'), nudged(step(amount), 1, 'run')]).toEqual([
    step(shorter),
    step(longer),
  ])
})

it('keeps a swim at whole lengths, and never makes a step of nothing', () => {
  expect(nudged(step({ m: 50 }), -1, 'swim').m).toBe(25)
  expect(nudged(step({ m: 25 }), -1, 'swim')).toBeNull()
})

it('drops the pace and the label that another zone makes untrue', () => {
  expect(inZone(step({ m: 400, percent: [104, 107] }), 4, 'run')).toEqual({
    kind: 'work',
    zone: 4,
    label: 'Threshold',
    m: 400,
  })
})

it('removes a repeat with its last step', () => {
  const steps = [step({ sec: 60 }), { repeat: 3, steps: [step({ m: 400 })] }]
  expect(withStepReplaced(steps, [1, 0], [])).toEqual([steps[0]])
})
