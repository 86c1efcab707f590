import { expect, test } from 'vitest'
import { flattenSteps, TEMPLATES, totalSeconds, zoneTarget, MIDDLING_PACES } from '../library'
import { describe as describeSession, newSession } from '../planning'
import { onboardedAthlete } from '../testing'
import { workSeconds } from './anatomy'
import { minutesRange } from './fit'
import { sessionSteps, templateSteps } from './sessionSteps'

const triathlete = (profile, more) =>
  onboardedAthlete({ profile: { sport: 'tri', ...profile }, goal: { distance: 'olympic' }, ...more }).state
const sessionOf = (template, minutes, fields) =>
  newSession('athlete-1', describeSession(template, minutes, MIDDLING_PACES), {
    id: 'a',
    date: '2027-01-05',
    why: '',
    ...fields,
  })
const everyStep = (state) =>
  TEMPLATES.flatMap((template) =>
    flattenSteps(templateSteps(state, template)).map((step) => ({ sport: template.sport, ...step })),
  )

test.each([
  [1200, 40, 360],
  [315, 210, 115],
  [150, 600, 50],
])('every target is a range inside its zone at %d s/km, %d W and %d s/100 m', (pace, ftpW, cssSecPer100m) => {
  const state = triathlete({ ftpW, cssSecPer100m })
  state.profile.thresholdPaceSecPerKm = pace
  const strays = everyStep(state).filter(({ sport, zone, target, goalPace, percent }) => {
    const band = zoneTarget(sport, zone, state.profile)
    // A band such as sweet spot straddles two zones, and goal pace is the race's.
    const isInside =
      goalPace || percent || target.type === 'rpe' || (target.low >= band.low && target.high <= band.high)
    return !isInside || !(target.low > 0 && target.low < target.high)
  })
  expect(strays).toEqual([])
})

test('with unknown fitness no pace is invented', () => {
  const types = everyStep(triathlete({}, { recentResult: null })).map(({ target }) => target.type)
  expect(new Set(types)).toEqual(new Set(['rpe']))
})

test('a reduction shrinks the work that was prescribed, and changes no pace', () => {
  const { state } = onboardedAthlete()
  const quality = TEMPLATES.filter(({ sport, role }) => sport === 'run' && role === 'quality')
  expect(quality.length).toBeGreaterThan(20)
  for (const template of quality) {
    const minutes = minutesRange(template, state.profile).least
    const [whole, reduced] = [1, 0.85].map((intensityScale) =>
      sessionSteps(state, sessionOf(template, minutes, { intensityScale })),
    )
    const work = (steps) => workSeconds(template, steps, state.profile)
    expect(work(reduced), template.id).toBeLessThan(work(whole))
    const targets = (steps) => flattenSteps(steps).flatMap((step) => (step.zone >= 3 ? [step.target] : []))
    expect(targets(whole)).toEqual(expect.arrayContaining(targets(reduced)))
  }
})

test('a session whose template has left the library is easy time of its length', () => {
  const { state } = onboardedAthlete()
  const session = sessionOf({ ...TEMPLATES.find(({ id }) => id === 'run-cruise-1'), id: 'gone-1' }, 40)
  expect(sessionSteps(state, session)).toMatchObject([{ zone: 2, sec: 2400, target: { type: 'pace' } }])
})

test('the race is run at the pace of the target', () => {
  const { state } = onboardedAthlete({
    goal: { distance: '10k', raceDate: '2027-01-10', targetTimeSec: 3000 },
  })
  const race = state.sessions.find(({ isRace }) => isRace)
  expect(sessionSteps(state, race)).toMatchObject([
    { m: 10_000, target: { type: 'pace', low: 297, high: 303 } },
  ])
})

test("a triathlon's steps are its legs, and add up to the target", () => {
  const goal = { distance: 'olympic', raceDate: '2027-01-10', targetTimeSec: 10_000 }
  const state = triathlete({ ftpW: 200, cssSecPer100m: 120 }, { goal })
  const steps = sessionSteps(
    state,
    state.sessions.find(({ isRace }) => isRace),
  )
  expect(steps.map(({ target }) => target.type)).toEqual(['swimPace', 'rpe', 'power', 'rpe', 'pace'])
  expect(totalSeconds(steps, 'run', state.profile)).toBe(10_000)
})
