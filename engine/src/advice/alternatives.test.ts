import { describe, expect, test } from 'vitest'
import { TEMPLATES } from '../library'
import { onboardedAthlete } from '../testing'
import { minutesRange } from '../workout'
import { alternativesFor, SWAP_WISHES } from './alternatives'
import { fitOffer } from './fitOffer'
import { limitsBrokenBy } from './warnings'

const triathlete = () =>
  onboardedAthlete({ profile: { sport: 'tri', weeklyHours: 10 }, goal: { distance: 'olympic' } })
const intervals = TEMPLATES.find(
  ({ sport, role, zone, level }) => sport === 'run' && role === 'quality' && zone === 4 && level === 3,
)

function withIntervals() {
  const athlete = triathlete()
  const id = athlete.write('sessionAdded', { templateId: intervals.id, date: athlete.today })
  return { athlete, session: athlete.state.sessions.find((session) => session.id === id) }
}

describe('alternatives', () => {
  test('start with the same kind of work, one level of a family each', () => {
    const { athlete, session } = withIntervals()
    const templates = alternativesFor(athlete.state, session, 'closest').map(({ template }) => template)
    expect(templates.slice(0, 3)).toMatchObject(Array(3).fill({ sport: 'run', zone: 4 }))
    expect(templates).not.toContain(intervals)
    expect(new Set(templates.map(({ family }) => family)).size).toBe(templates.length)
  })

  test.each([
    ['shorter', ({ minutes }, session) => minutes < session.durationMin],
    ['indoors', ({ template }) => template.indoors],
    ['noEquipment', ({ template }) => template.equipment.length === 0],
    ['otherSport', ({ template }) => template.sport !== 'run'],
  ])('meet the wish “%s”', (wish, meetsIt) => {
    const { athlete, session } = withIntervals()
    const alternatives = alternativesFor(athlete.state, session, wish)
    expect(alternatives.length).toBeGreaterThan(3)
    expect(alternatives.filter((alternative) => !meetsIt(alternative, session))).toEqual([])
  })

  test("don't turn a long ride into as long a run, nor a run-walk into unbroken running", () => {
    const athlete = triathlete()
    const alternativesTo = (templateId, wish) => {
      const id = athlete.write('sessionAdded', { templateId, date: athlete.today })
      return alternativesFor(
        athlete.state,
        athlete.state.sessions.find((session) => session.id === id),
        wish,
      )
    }
    expect(
      alternativesTo('bike-long-1', 'otherSport').find(({ template }) => template.role === 'long').minutes,
    ).toBe(90)
    expect(['intro', 'walk']).toContain(alternativesTo('run-intro-1', 'closest')[0].template.role)
  })

  test('of every planned session fit their minutes, and take no longer than it', () => {
    const { state } = triathlete()
    for (const session of state.sessions) {
      for (const { template, minutes } of SWAP_WISHES.flatMap((wish) =>
        alternativesFor(state, session, wish),
      )) {
        const { least, most } = minutesRange(template, state.profile)
        expect(minutes >= least && minutes <= Math.min(most, session.durationMin), template.id).toBe(true)
      }
    }
  })
})

describe('an offer to fit', () => {
  test('says what it changes', () => {
    const { state } = triathlete()
    const { least, natural } = minutesRange(intervals, state.profile)
    expect(fitOffer(state, intervals, natural + 10)).toEqual({
      fits: true,
      message: 'Only easy time is added.',
      instead: null,
    })
    expect(fitOffer(state, intervals, least).message).toContain('% of the main work')
  })

  test('names another session of the sport for every one that is too long for 25 minutes', () => {
    const { state } = triathlete()
    for (const template of TEMPLATES.filter((each) => minutesRange(each, state.profile).least > 25)) {
      const { fits, instead } = fitOffer(state, template, 25)
      expect([fits, instead.minutes, instead.template.sport], template.id).toEqual([
        false,
        25,
        template.sport,
      ])
      expect(fitOffer(state, instead.template, 25).fits).toBe(true)
    }
  })
})

describe('week limits', () => {
  test('an add names the limit that it breaks, and only until it is broken', () => {
    const athlete = onboardedAthlete()
    athlete.write('sessionAdded', { templateId: intervals.id, date: '2027-01-05' })
    const payload = { templateId: intervals.id, date: '2027-01-06' }
    expect(limitsBrokenBy(athlete.state, athlete.clock, 'sessionAdded', payload).join(' ')).toMatch(/hard/i)
    const sessionId = athlete.write('sessionAdded', payload)
    expect(
      limitsBrokenBy(athlete.state, athlete.clock, 'sessionSwapped', { sessionId, templateId: intervals.id }),
    ).toEqual([])
  })

  test('a write that would be refused breaks none', () => {
    const { state, clock } = onboardedAthlete()
    expect(
      limitsBrokenBy(state, clock, 'sessionAdded', { templateId: intervals.id, date: '2020-01-01' }),
    ).toEqual([])
  })
})

describe('the alternatives to half of a long brick', () => {
  const athlete = onboardedAthlete({
    profile: { sport: 'tri', weeklyHours: 11 },
    goal: { distance: 'half_ironman' },
  })
  const id = athlete.write('sessionAdded', { templateId: 'bike-long-brick-3', date: athlete.today })
  const [ride, run] = athlete.state.sessions.filter(({ brickId }) => brickId === id)
  const offered = (session) => SWAP_WISHES.flatMap((wish) => alternativesFor(athlete.state, session, wish))

  test('put the long ride near the top, and hold no hours of recovery', () => {
    const closest = alternativesFor(athlete.state, ride, 'closest').map(({ template }) => template.family)
    expect(closest.slice(0, 3)).toContain('bike-long')
    expect(
      offered(ride).filter(({ template, minutes }) => template.role === 'recovery' && minutes > 45),
    ).toEqual([])
  })

  test('hold no second ride, and no long run of 20 minutes', () => {
    expect(run.sport).toBe('run')
    expect(
      offered(run).filter(({ template }) => template.sport === 'bike' || template.family === 'run-long'),
    ).toEqual([])
  })
})
