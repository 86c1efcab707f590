import { findTemplate, flattenSteps, TEMPLATES, MIDDLING_PACES } from '@coach/engine/library'
import { describe as describeSession, newSession } from '@coach/engine/planning'
import { racePlan } from '@coach/engine/race'
import { DISTANCES, isTriathlon } from '@coach/engine/records'
import { onboardedAthlete } from '@coach/engine/testing'
import { minutesRange, sessionSteps } from '@coach/engine/workout'
import { describe, expect, test } from 'vitest'
import { encodeWorkout } from './encode'
import { decodeWorkout } from './testing/decode'
import { raceWorkout, sessionWorkout } from './workouts'

const NOW = '2027-01-04T08:00:00.000Z'
const TRI = { sport: 'tri', ftpW: 220, cssSecPer100m: 110 }
const stateOf = (profile, more = {}) =>
  onboardedAthlete({ profile, goal: { distance: 'olympic' }, ...more }).state
const sessionOf = (template, minutes) =>
  newSession('athlete-1', describeSession(template, minutes, MIDDLING_PACES), {
    id: template.id,
    date: '2027-01-05',
    why: '',
  })
const roundTrip = (workout) => decodeWorkout(encodeWorkout(workout, NOW))
const sent = (steps, name = 'Run') => roundTrip({ key: 'a', name, sport: 'run', steps })
const step = (fields) => ({ name: 'Step', notes: 'Notes', kind: 'work', ...fields })

/** What a watch should read for these steps, worked out apart from the encoder. */
function expected(steps, sport, pool, inPool) {
  return steps.map(({ repeat, steps: inner, kind, zone, byEffort, sec, m, reps, target }) => {
    if (repeat) return { repeat, steps: expected(inner, sport, pool, inPool) }
    if (inPool && sec) return kind === 'rest' || (zone === 1 && byEffort) ? { kind: 'rest', sec } : { kind }
    const metres = { pace: 1000, swimPace: 100 }[target.type]
    return {
      kind,
      ...(sec && { sec }),
      ...(m && { m: expect.closeTo(sport === 'swim' && pool === '25yd' ? m * 0.9144 : m, 2) }),
      ...(reps && { reps }),
      ...(target.type === 'power' && { watts: [target.low, target.high] }),
      ...(metres && { speed: [target.high, target.low].map((pace) => expect.closeTo(metres / pace, 2.9)) }),
    }
  })
}

describe('every session of the library', () => {
  test.each([
    ['as written', 'natural', () => stateOf(TRI)],
    ['at its shortest, in a yard pool', 'least', () => stateOf({ ...TRI, pool: '25yd', units: 'imperial' })],
    ['at its longest, by effort', 'most', () => stateOf({ sport: 'tri' }, { recentResult: null })],
  ])('round-trips %s', async (_, length, athlete) => {
    const state = athlete()
    expect(TEMPLATES.length).toBeGreaterThan(300)
    for (const template of TEMPLATES) {
      const session = sessionOf(template, minutesRange(template, state.profile)[length])
      const { steps, raw, workout } = await roundTrip(sessionWorkout(state, session))
      expect(steps, template.id).toEqual(
        expected(
          sessionSteps(state, session),
          template.sport,
          state.profile.pool,
          workout.sub_sport === 'lap_swimming',
        ),
      )
      expect(workout.num_valid_steps).toBe(raw.length)
      const labels = flattenSteps(sessionSteps(state, session)).map(({ label }) => label)
      const names = new Set(raw.flatMap((each) => each.wkt_step_name ?? []))
      expect(names.size, template.id).toBe(new Set(labels).size)
      expect(Buffer.byteLength(workout.wkt_name)).toBeLessThanOrEqual(31)
      expect(Math.max(...raw.map((each) => Buffer.byteLength(each.wkt_step_name ?? '')))).toBeLessThanOrEqual(
        15,
      )
    }
  })
})

test('5:00–5:30/km is 3.030–3.333 m/s', async () => {
  const { steps, file } = await sent([step({ m: 1000, target: { type: 'pace', low: 300, high: 330 } })])
  expect(steps).toEqual([{ kind: 'work', m: 1000, speed: [3.03, 3.333] }])
  expect(file.type).toBe('workout')
})

test('30 × 30/30 is one repeat group', async () => {
  const { raw } = await sent([
    { repeat: 30, steps: [step({ sec: 30 }), step({ sec: 30, kind: 'recovery' })] },
  ])
  expect(raw).toHaveLength(3)
  expect(raw[2]).toMatchObject({ duration_value: 0, target_value: 30 })
})

test('4 × 100 in a yard pool is 400 yd and 16 lengths', async () => {
  const steps = [{ repeat: 4, steps: [{ kind: 'work', zone: 2, label: 'Swim', m: 100 }] }]
  const session = {
    ...sessionOf(
      TEMPLATES.find(({ sport }) => sport === 'swim'),
      10,
    ),
    steps,
  }
  const { workout, raw } = await roundTrip(sessionWorkout(stateOf({ ...TRI, pool: '25yd' }), session))
  expect(workout).toMatchObject({ sport: 'swimming', pool_length: 22.86, pool_length_unit: 'statute' })
  expect((raw[1].target_value * raw[0].duration_value) / 2286).toBe(16)
  expect(raw[0].notes).toBe('Swim. 100 yd (4 lengths)')
})

const fileOf = (id, profile = TRI, more = {}) => {
  const [state, template] = [stateOf(profile, more), findTemplate(id)]
  return roundTrip(sessionWorkout(state, sessionOf(template, minutesRange(template, state.profile).natural)))
}

test('step names keep what tells the steps apart', async () => {
  const names = async (id) => [...new Set((await fileOf(id)).raw.flatMap((each) => each.wkt_step_name ?? []))]
  expect(await names('bike-fast-cadence-3')).toEqual(
    expect.arrayContaining(['Light gear 95', 'Light gear 105', 'Light gear 115']),
  )
  expect(await names('strength-foundation-4')).toEqual(
    expect.arrayContaining(['Split squat L', 'Split squat R']),
  )
  const alike = [
    'Supercalifragilistic one',
    'Supercalifragilistic two',
    'Supercalifragilistical',
    'Supercalifragilisticak',
  ]
  const { raw } = await sent(alike.map((name) => step({ name, sec: 60 })))
  expect(new Set(raw.map((each) => each.wkt_step_name)).size).toBe(4)
})

test('each exercise has a title that its steps point to', async () => {
  const { raw, titles, workout } = await fileOf('strength-foundation-4')
  const titleOf = (each) =>
    titles.find(({ exercise_name }) => exercise_name === each.exercise_name).wkt_step_name
  const exercises = raw.filter(({ intensity }) => intensity === 'active')
  expect(exercises.map(titleOf)).toEqual(exercises.map(({ notes }) => notes.split('.')[0]))
  expect(new Set([...exercises, ...titles].map((each) => each.exercise_category))).toEqual(
    new Set(['unknown']),
  )
  expect(workout.num_valid_steps).toBe(raw.length)
})

test('a pool step names its stroke, with the pace as its second target, and only rests are timed', async () => {
  const strokes = async (id) =>
    (await fileOf(id)).raw.filter(({ intensity }) => intensity === 'active').map((each) => each.target_value)
  const [FREE, BACK, BREAST, FLY, DRILL] = [0, 1, 2, 3, 4]
  expect(await strokes('swim-recovery-2')).toEqual([FREE, BACK, DRILL])
  expect(await strokes('swim-medley-2')).toEqual([FLY, BACK, BREAST, FREE])
  expect(await strokes('swim-catch-2')).toEqual([DRILL, FREE])
  expect((await fileOf('swim-pull-1')).raw[1]).toMatchObject({
    target_type: 'swim_stroke',
    secondary_target_type: 'speed',
    equipment: 'swim_pull_buoy',
  })
  const timed = (await fileOf('swim-intro-3')).raw.filter(({ duration_type }) => duration_type === 'time')
  expect(timed.map(({ intensity }) => intensity)).toEqual(['rest', 'rest', 'rest'])
})

test('heart rate is the target for those who prefer it or have no pace, in steps of three minutes or more', async () => {
  const mainSet = async (...athlete) => (await fileOf('run-cruise-3', ...athlete)).steps[2].steps
  const [effort, jog] = await mainSet({ ...TRI, thresholdHr: 170, prefersHeartRate: true })
  expect([effort, Object.keys(jog)]).toEqual([
    { kind: 'work', sec: 360, beats: [162, 169] },
    ['kind', 'sec', 'speed'],
  ])
  expect((await mainSet({ ...TRI, thresholdHr: 170 }))[0]).toHaveProperty('speed')
  expect((await mainSet({ ...TRI, thresholdHr: 170 }, { recentResult: null }))[0].beats).toEqual([162, 169])
})

test('a long name is cut between characters', async () => {
  expect((await sent([step({ sec: 60 })], 'é'.repeat(40))).workout.wkt_name).toBe('é'.repeat(15))
})

test('a workout of over 50 steps is refused', () => {
  expect(() => sent(Array(51).fill(step({ sec: 60 })))).toThrow('has 51 steps, and a watch takes 50')
})

test.each(DISTANCES)(
  'the race plan of a %s has every split, in kilometres and in miles',
  async (distance) => {
    for (const units of ['metric', 'imperial']) {
      const profile = { ...(isTriathlon(distance) && TRI), units }
      const { state } = onboardedAthlete({ profile, goal: { distance } })
      for (const leg of isTriathlon(distance) ? ['swim', 'bike', 'run'] : ['run']) {
        const splits = racePlan(state).splits.filter((split) => split.leg === leg)
        const { steps } = await roundTrip(raceWorkout(state, leg))
        expect(steps.map(({ m }) => m)).toEqual(splits.map(({ distanceM }) => expect.closeTo(distanceM, 1)))
        splits.forEach(({ paceSec, watts }, index) => {
          const [low, high] = steps[index].watts ?? steps[index].speed
          expect(low).toBeLessThan(watts ?? 1000 / paceSec)
          expect(high).toBeGreaterThanOrEqual(watts ?? 1000 / paceSec)
        })
      }
    }
  },
)
