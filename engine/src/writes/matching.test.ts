import { describe, expect, it } from 'vitest'
import { athleteWith, day, orders, recording } from './testing'

const [EASY, LONG, TEMPO] = ['run-easy-1', 'run-long-1', 'run-tempo-1']

/** Imports the recordings one by one in every order, and gives the minutes that each session was done with. */
function matched(sessions, recordings, options?) {
  const outcomes = orders(recordings).map((order) => {
    const { athlete, ids, session, doneWith } = athleteWith(sessions, options)
    for (const each of order) athlete.write('activitiesImported', { activities: [each] })
    const all = [
      ...ids,
      ...athlete.state.sessions.filter((s) => s.isRace && s.date <= day(7)).map((s) => s.id),
    ]
    for (const id of all) expect(session(id).status === 'done').toBe(doneWith(id).length > 0)
    return all.map(doneWith)
  })
  for (const outcome of outcomes) expect(outcome).toEqual(outcomes[0])
  return outcomes[0]
}

describe('on its day', () => {
  it.each([
    ['a run of about its length', 43, {}, [43]],
    ['a few minutes', 8, {}, []],
    ['another sport', 45, { sport: 'bike' }, []],
    ['a walk', 45, { sport: 'other' }, []],
    ['an impossible run', 45, { distanceM: 30_000 }, []],
  ])('an easy run after %s', (_, minutes, fields, expected) => {
    expect(matched([[EASY, 0, 45]], [recording(0, '06:00', minutes, fields)])).toEqual([expected])
  })

  it('a walk finishes a planned walk', () => {
    expect(matched([['run-walking-1', 0, 45]], [recording(0, '06:00', 45, { sport: 'other' })])).toEqual([
      [45],
    ])
  })

  it('the main run takes the session, and not the jog beside it', () => {
    expect(matched([[EASY, 0, 45]], [recording(0, '05:00', 16), recording(0, '05:20', 44)])).toEqual([[44]])
  })
})

describe('a day early or late', () => {
  const weekend = [
    [EASY, 4, 40],
    [LONG, 5, 100],
  ]

  it.each([
    ['the day before', [recording(4, '08:00', 96)], [[], [96]]],
    ['the day after', [recording(6, '06:00', 110)], [[], [110]]],
    ['two days before', [recording(3, '08:00', 100)], [[], []]],
    ['twice', [recording(4, '08:00', 98), recording(5, '08:00', 104)], [[98], [104]]],
    ['not at all, after an easy run that went long', [recording(4, '08:00', 60)], [[60], []]],
  ])('a long run done %s', (_, recordings, expected) => {
    expect(matched(weekend, recordings)).toEqual(expected)
  })

  it('a long ride counts too, and an easy session does not', () => {
    const sessions = [
      ['bike-long-1', 5, 150],
      [EASY, 2, 40],
    ]
    const recordings = [recording(4, '08:00', 160, { sport: 'bike' }), recording(1, '08:00', 40)]
    expect(matched(sessions, recordings)).toEqual([[160], []])
  })

  // Threshold pace is 5:15/km.
  it.each([
    ['at 5:50/km', { distanceM: 7700 }, [45]],
    ['with no distance', {}, [45]],
    ['at 6:40/km', { distanceM: 6750 }, []],
    ['at 6:40/km with fast laps', { distanceM: 6750, detail: { laps: [{ sec: 300, metres: 1000 }] } }, [45]],
  ])('a hard session, and a run of its length the day before %s', (_, fields, expected) => {
    expect(matched([[TEMPO, 2, 45]], [recording(1, '06:00', 45, fields)])).toEqual([expected])
  })

  it('says when it was planned, and counts towards consistency', () => {
    const { athlete } = athleteWith([[LONG, 6, 100]])
    athlete.write('activitiesImported', { activities: [recording(5, '08:00', 100)] })
    expect(athlete.state.analyses).toMatchObject([
      {
        text: expect.stringContaining('It was planned for Sun 10 Jan.'),
        worked: 'You did the planned time.',
      },
    ])
    expect(athlete.state.consistency).toBe(100)
  })
})

describe('a workout in parts', () => {
  const parts = [recording(5, '08:00', 15), recording(5, '08:17', 50), recording(5, '09:25', 35)]

  it('counts as one session', () => {
    expect(matched([[LONG, 5, 100]], parts)).toEqual([[15, 50, 35]])
    expect(matched([[LONG, 6, 100]], parts)).toEqual([[15, 50, 35]])
  })

  it('is not a morning run and an evening run', () => {
    expect(matched([[LONG, 5, 100]], [recording(5, '08:00', 55), recording(5, '18:00', 45)])).toEqual([[55]])
  })

  it('is analysed whole, and again when a part is deleted', () => {
    const { athlete } = athleteWith([[LONG, 5, 100]])
    const activities = parts.map((part) => ({ ...part, distanceM: part.durationSec * 2.5 }))
    athlete.write('activitiesImported', { activities })
    for (const { text, worked } of athlete.state.analyses) {
      expect(text).toMatch(/1 h 40 min of 1 h 40 min planned, 15 km, 6:40\/km\. It was recorded in 3 parts\./)
      expect(worked).toBe('You did the planned time.')
    }
    athlete.write('activityDeleted', { activityId: athlete.state.activities[2].id })
    expect(athlete.state.analyses.map(({ text }) => text.includes('1 h 5 min of'))).toEqual([true, true])
  })
})

describe('a race', () => {
  const racing = (distance, sport = 'run') => ({ profile: { sport }, goal: { distance, raceDate: day(5) } })
  const warmUp = recording(5, '08:20', 25, { distanceM: 3900 })
  const race = recording(5, '09:00', 23.5, { distanceM: 5020 })
  const coolDown = recording(5, '09:35', 32, { distanceM: 5000 })

  it('is the run of its distance, and of two the faster', () => {
    expect(matched([], [warmUp], racing('5k'))).toEqual([[]])
    expect(matched([], [warmUp, race, coolDown], racing('5k'))).toEqual([[23.5]])
  })

  it.each([
    ['given up', [recording(5, '09:00', 130, { distanceM: 24_000 })], [130]],
    [
      'saved in two parts',
      [recording(5, '09:00', 130, { distanceM: 24_000 }), recording(5, '11:11', 105, { distanceM: 18_400 })],
      [130, 105],
    ],
    ['whose file puts it on the day before', [recording(4, '23:10', 238, { distanceM: 42_400 })], [238]],
  ])('is a marathon %s', (_, recordings, expected) => {
    expect(matched([[EASY, 4, 30]], recordings, racing('marathon'))).toEqual([[], expected])
  })

  it('is not an easy run of its distance the day before', () => {
    expect(matched([], [recording(4, '08:00', 33, { distanceM: 5000 })], racing('5k'))).toEqual([[]])
  })

  it("is a triathlon's run, and not the jog before the swim", () => {
    const recordings = [
      recording(5, '06:00', 22, { distanceM: 3400 }),
      recording(5, '07:30', 80, { sport: 'bike', distanceM: 40_000 }),
      recording(5, '08:52', 55, { distanceM: 9900 }),
    ]
    expect(matched([], recordings, racing('olympic', 'tri'))).toEqual([[55]])
  })
})
