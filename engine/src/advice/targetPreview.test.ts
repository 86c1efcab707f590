import { expect, test } from 'vitest'
import { addDays, formatDate, mondayOf } from '../calendar'
import { findTemplate, flattenSteps, TEMPLATES } from '../library'
import { firstGoalPaceWeek } from '../planning'
import { racePlan } from '../race'
import { triathlete } from '../race/testing'
import { MONDAY, onboardedAthlete } from '../testing'
import { formatTime } from '../units'
import { formatTarget, sessionSteps } from '../workout'
import { previewTarget } from './targetPreview'

const preview = (athlete, targetTimeSec, pinnedLegs) =>
  previewTarget(athlete.state, { targetTimeSec, pinnedLegs }, athlete.today)

function addRehearsal(athlete, distance, date = addDays(MONDAY, 2)) {
  const { id } = TEMPLATES.find(({ role, raceDistance }) => role === 'goalPace' && raceDistance === distance)
  const known = new Set(athlete.state.sessions.map((session) => session.id))
  athlete.write('sessionAdded', { templateId: id, date })
  return athlete.state.sessions.find((session) => session.templateId === id && !known.has(session.id))
}

const stepsById = ({ state }) =>
  Object.fromEntries(
    state.sessions.map((session) => [session.id, flattenSteps(sessionSteps(state, session))]),
  )

test('in the base phase it names the first goal-pace session and its week', () => {
  const athlete = onboardedAthlete()
  const { before, after, sessions, training } = preview(athlete, 15_000)
  expect([before.assessment, before.legs[0].pace, after.legs[0].pace]).toEqual([null, '5:41/km', '5:55/km'])
  expect(sessions).toEqual([])
  expect(training).toContain(
    `first goal-pace session comes in the week of ${formatDate(firstGoalPaceWeek(athlete.state, MONDAY))}`,
  )
  expect(training).toMatch(/5:52.5:58\/km/)
})

test('the week that it names does bring the first goal-pace session', () => {
  const athlete = onboardedAthlete({ goal: { distance: 'half', raceDate: addDays(MONDAY, 62) } })
  const { training } = preview(athlete, 7000)
  const isRehearsal = ({ templateId }) => findTemplate(templateId)?.raceDistance === 'half'
  for (let day = 0; day < 62 && !athlete.sessionsOn(athlete.today).some(isRehearsal); day++) athlete.train(1)
  expect(training).toContain(`week of ${formatDate(mondayOf(athlete.today))}:`)
})

test('saving changes exactly the sessions that it lists, to the ranges that it shows, and no other step', () => {
  const athlete = onboardedAthlete({ goal: { targetTimeSec: 15_000 } })
  const rehearsal = addRehearsal(athlete, 'marathon')
  addRehearsal(athlete, '10k', addDays(MONDAY, 4))
  const old = stepsById(athlete)
  const { sessions } = preview(athlete, 14_100)
  athlete.write('targetChanged', { targetTimeSec: 14_100 })

  const changes = Object.entries(stepsById(athlete)).flatMap(([id, steps]) =>
    steps
      .filter((step, index) => step.target.low !== old[id][index].target.low)
      .map((step) => ({ id, step })),
  )
  expect(sessions.map(({ id }) => id)).toEqual([rehearsal.id])
  expect(changes.length).toBeGreaterThan(0)
  for (const { id, step } of changes) {
    expect([id, step.goalPace, formatTarget(step.target, athlete.state.profile)]).toEqual([
      rehearsal.id,
      true,
      sessions[0].after,
    ])
  }
})

test('a finished session keeps its steps', () => {
  const athlete = onboardedAthlete({ goal: { targetTimeSec: 15_000 } })
  const { id, durationMin } = addRehearsal(athlete, 'marathon', MONDAY)
  athlete.write('sessionDone', { sessionId: id, durationMin, rpe: 6 })
  const steps = stepsById(athlete)[id]
  expect(preview(athlete, 14_100).sessions).toEqual([])
  athlete.write('targetChanged', { targetTimeSec: 14_100 })
  expect(stepsById(athlete)[id]).toEqual(steps)
})

test('past the clamp, sessions stay and the clamp is explained', () => {
  const athlete = onboardedAthlete({ goal: { targetTimeSec: 13_000 } })
  addRehearsal(athlete, 'marathon')
  expect(preview(athlete, 12_000)).toMatchObject({
    sessions: [],
    training: expect.stringMatching(/goal-pace sessions stay as they are/),
    clampNotes: [expect.stringMatching(/asks for 4:44\/km\. Training stays at 5:31\/km/)],
  })
})

test('a triathlon’s legs and watts are those of the race plan once saved', () => {
  const athlete = triathlete('half_ironman')
  const { after } = preview(athlete, 21_300, { swim: 2100 })
  athlete.write('targetChanged', { targetTimeSec: 21_300, pinnedLegs: { swim: 2100 } })
  const planned = racePlan(athlete.state).legs
  expect(after.legs.map(({ time, watts }) => [time, watts])).toEqual(
    planned.map(({ timeSec, watts }) => [formatTime(timeSec), watts]),
  )
  expect(after.legs[0]).toMatchObject({ time: '35:00', pace: '1:51/100 m' })
})

test('clearing previews the forecast', () => {
  const { after } = preview(onboardedAthlete({ goal: { targetTimeSec: 15_000 } }), null)
  expect(after).toMatchObject({ sec: 14_387, assessment: null })
})
