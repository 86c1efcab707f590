import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { addDays } from '../calendar'
import { MONDAY, onboardedAthlete } from '../testing'
import { formatChance, shareWithin } from './realRunners'
import { triathlete } from './testing'
import { allowanceOf, assessTarget, suggestTargets, verdictOf } from './verdict'

const assess = (athlete, sec) => assessTarget(athlete.state, sec, athlete.today)
const coachMessages = (athlete) => athlete.state.messages.filter(({ id }) => id.startsWith('verdict-'))

describe('the verdict', () => {
  test.each([
    [245, 'comfortable'],
    [240, 'comfortable'],
    [235, 'realistic'],
    [232.8, 'realistic'],
    [230, 'ambitious'],
    [220, 'unrealistic'],
  ])('against a likely 4:00 with 3%% to gain, %d minutes is %s', (minutes, verdict) => {
    expect(verdictOf(Math.round(minutes * 60), 14_400, 3)).toBe(verdict)
  })

  test('with no time left to improve, the likely time is realistic and not comfortable', () => {
    expect(verdictOf(14_400, 14_400, 0)).toBe('realistic')
  })

  test.each([
    [6, null, 8.5],
    [null, null, 4.25],
    [60, null, 1.7],
    [24, 69, 2.125],
    [24, 70, 4.25],
  ])(
    '17 weeks before the taper, %s months of training at consistency %s allow %d%%',
    (months, consistency, percent) => {
      const { state } = onboardedAthlete({ profile: { trainingMonths: months } })
      const progress = { ...state.progress, startedOn: addDays(MONDAY, -14) }
      expect(allowanceOf({ ...state, progress, consistency }, MONDAY).percent).toBeCloseTo(percent)
    },
  )

  test('a session missed in the first two weeks does not halve the allowance', () => {
    const athlete = onboardedAthlete()
    athlete.goTo(addDays(MONDAY, 1))
    expect(athlete.state.consistency).toBe(0)
    expect(allowanceOf(athlete.state, athlete.today).percent).toBe(4.25)
    athlete.goTo(addDays(MONDAY, 14))
    expect(allowanceOf(athlete.state, athlete.today).percent).toBe(1.875)
  })

  test('a beginner’s fast gains end with the first goal that starts after their first year', () => {
    const athlete = onboardedAthlete({ profile: { trainingMonths: 9 } })
    athlete.goTo(addDays(MONDAY, 140))
    athlete.write('goalStarted', {
      type: 'race',
      distance: 'marathon',
      raceDate: addDays(athlete.today, 139),
    })
    expect(allowanceOf({ ...athlete.state, consistency: null }, athlete.today).percent).toBe(4.25)
  })

  test('the allowance is capped', () => {
    const { state } = onboardedAthlete({ goal: { raceDate: addDays(MONDAY, 400) } })
    expect(allowanceOf(state, MONDAY).percent).toBe(6)
  })

  test('the warning shows outside 70–130% of the forecast, and not at either end', () => {
    const athlete = onboardedAthlete({ goal: { distance: '5k' } })
    expect([1049, 1050, 1950, 1951].map((sec) => assess(athlete, sec).warning)).toEqual([
      expect.stringMatching(/17:29 is over 30% faster than your forecast of 25:00/),
      null,
      null,
      expect.stringMatching(/over 30% slower/),
    ])
  })

  test('an old effort brings the offer of a test before the calendar marks the verdict down', () => {
    const athlete = onboardedAthlete()
    const target = Math.round(athlete.state.forecast.likelySec * 0.976)
    expect(assess(athlete, target).testOffer).toBeNull()
    const later = assessTarget(athlete.state, target, addDays(MONDAY, 42))
    expect(later).toMatchObject({ verdict: 'realistic', testOffer: expect.stringMatching(/6 weeks ago/) })
  })

  test('suggestions are in order, and the realistic one is the fastest that is', () => {
    const athlete = onboardedAthlete()
    const { safe, likely, stretch, realistic } = suggestTargets(athlete.state, MONDAY)
    expect(safe > likely && likely > stretch).toBe(true)
    expect([safe, stretch, realistic, realistic - 1].map((sec) => assess(athlete, sec).verdict)).toEqual([
      'comfortable',
      'realistic',
      'realistic',
      'ambitious',
    ])
  })
})

describe('the chance', () => {
  test('follows real runners from a 5K to a marathon', () => {
    const athlete = onboardedAthlete()
    const chanceAt = (percent) => assess(athlete, 14_387 * (1 + percent / 100)).chance
    expect(chanceAt(7.2)).toBeCloseTo(0.5)
    expect(chanceAt(2.7)).toBeCloseTo(0.25)
    expect(chanceAt(0)).toBeCloseTo(0.149, 3)
    expect([-30, 2, 90].map((percent) => formatChance(chanceAt(percent)))).toEqual([
      'under 1 in 10',
      'about 2 in 10',
      'over 9 in 10',
    ])
  })

  test('is not given for a triathlon, the same distance or unknown fitness', () => {
    expect(assess(triathlete('olympic'), 10_000).chance).toBeNull()
    expect(assess(onboardedAthlete({ goal: { distance: '5k' } }), 1450).chance).toBeNull()
    expect(assess(onboardedAthlete({ recentResult: null }), 17_000)).toMatchObject({
      chance: null,
      reason: expect.stringMatching(/provisional/),
    })
  })

  test('lies from 0 to 1 and never falls for a slower target', () => {
    const percents = fc.integer({ min: -1000, max: 3000 })
    fc.assert(
      fc.property(percents, (tenths) => {
        const [here, slower] = [tenths, tenths + 1].map((at) =>
          shareWithin([-1.3, 2.7, 7.2, 13.7, 23.9], at / 10),
        )
        return here >= 0 && here <= slower && slower <= 1
      }),
      { seed: 4, numRuns: 1000 },
    )
  })
})

describe('when the forecast moves', () => {
  test.each([
    [1320, 'comfortable', /become comfortable/],
    [1700, 'unrealistic', /out of reach/],
  ])('a 5K in %i s makes the target %s, and the coach says so once', (timeSec, verdict, words) => {
    const athlete = onboardedAthlete()
    athlete.write('targetChanged', { targetTimeSec: 15_000 })
    expect(athlete.state.goal.verdict).toBe('realistic')
    const resultId = athlete.write('resultAdded', { distanceM: 5000, timeSec })
    expect(athlete.state.goal).toMatchObject({ verdict, targetTimeSec: 15_000 })
    athlete.write('resultRemoved', { resultId })
    athlete.write('resultAdded', { distanceM: 5000, timeSec })
    expect(coachMessages(athlete).map(({ text }) => text)).toEqual([expect.stringMatching(words)])
  })

  test('the coach says nothing of a verdict that the athlete chose', () => {
    const athlete = onboardedAthlete()
    for (const targetTimeSec of [15_000, 9000, 20_000]) athlete.write('targetChanged', { targetTimeSec })
    expect(athlete.state.goal.verdict).toBe('comfortable')
    expect(coachMessages(athlete)).toEqual([])
  })
})
