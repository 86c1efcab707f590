import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { addDays } from '../calendar'
import { MONDAY, onboardedAthlete } from '../testing'
import { formatChance, lossOver, spreadBetween } from './realRunners'
import { triathlete } from './testing'
import { assessTarget, suggestTargets } from './verdict'

const assess = (athlete, sec) => assessTarget(athlete.state, sec, athlete.today)
const coachMessages = (athlete) => athlete.state.messages.filter(({ id }) => id.startsWith('verdict-'))

describe('the chance and the verdict', () => {
  const athlete = onboardedAthlete()
  const { likelySec } = athlete.state.forecast

  test('the likely time is an even chance, and the verdict is the band of the chance', () => {
    expect(assess(athlete, likelySec)).toMatchObject({ chance: 0.5, verdict: 'realistic' })
    fc.assert(
      fc.property(fc.integer({ min: 11_000, max: 20_000 }), (sec) => {
        const { chance, verdict } = assess(athlete, sec)
        const band =
          chance >= 0.7
            ? 'comfortable'
            : chance >= 0.4
              ? 'realistic'
              : chance >= 0.15
                ? 'ambitious'
                : 'unrealistic'
        return verdict === band && chance < assess(athlete, sec + 1).chance
      }),
      { seed: 4, numRuns: 500 },
    )
    expect([0.01, 0.24, 0.99].map(formatChance)).toEqual(['under 1 in 10', 'about 2 in 10', 'over 9 in 10'])
  })

  test('from a half to a marathon, the middle runner loses about 8% on 40 km a week and 4% on 90, and varies less', () => {
    const lossOn = (km) => Math.exp(lossOver(42_195, km) - lossOver(21_097.5, km)) - 1
    expect([40, 90].map((km) => Math.round(100 * lossOn(km)))).toEqual([8, 4])
    expect(spreadBetween('half', 'marathon', 90)).toBeLessThan(spreadBetween('marathon', 'half', 40))
  })

  test('a triathlon, the same distance and unknown fitness get a verdict and no figure', () => {
    const athletes = [
      triathlete('olympic'),
      onboardedAthlete({ goal: { distance: '5k' } }),
      onboardedAthlete({ goal: { distance: '10k' }, recentResult: null }),
    ]
    const assessments = athletes.map((each) => assess(each, each.state.forecast.likelySec))
    expect(assessments).toMatchObject(athletes.map(() => ({ chance: null, verdict: 'realistic' })))
    expect(assessments[2].reason).toMatch(/provisional/)
  })

  test('the warning shows outside 70–130% of the forecast, and not at either end', () => {
    const runner = onboardedAthlete({ goal: { distance: '5k' } })
    expect([1049, 1050, 1950, 1951].map((sec) => assess(runner, sec).warning)).toEqual([
      expect.stringMatching(/17:29 is over 30% faster than your forecast of 25:00/),
      null,
      null,
      expect.stringMatching(/over 30% slower/),
    ])
  })

  test('the suggestions earn the verdicts that they are named for', () => {
    const { safe, likely, realistic, stretch } = suggestTargets(athlete.state)
    const verdicts = [safe, likely, realistic, realistic - 60, stretch].map(
      (sec) => assess(athlete, sec).verdict,
    )
    expect(verdicts).toEqual(['comfortable', 'realistic', 'realistic', 'ambitious', 'ambitious'])
  })

  test('a test is offered for an old effort only to an athlete who has been training', () => {
    const [keen, idle] = [onboardedAthlete(), onboardedAthlete()]
    expect(assess(keen, 14_000).testOffer).toBeNull()
    keen.train(42)
    idle.goTo(addDays(MONDAY, 42))
    expect([keen, idle].map((each) => assess(each, 14_000).testOffer)).toEqual([
      expect.stringMatching(/6 weeks ago/),
      null,
    ])
  })
})

describe('the verdict is no better than', () => {
  test("the hardest leg's", () => {
    const athlete = triathlete('half_ironman')
    athlete.write('targetChanged', { targetTimeSec: 21_900 })
    expect(athlete.state.goal.verdict).toBe('comfortable')
    athlete.write('targetChanged', { targetTimeSec: 21_900, pinnedLegs: { run: 9300 } })
    expect(athlete.state.goal.verdict).toBe('unrealistic')
    expect(assess(athlete, 21_900).reason).toMatch(/ride at your limit, it needs a swim at \d:\d\d\/100 m/)
    athlete.write('targetChanged', { targetTimeSec: 21_900, pinnedLegs: { swim: 2300 } })
    expect(athlete.state.goal.verdict).toBe('comfortable')
  })

  test('ambitious, where the question is finishing', () => {
    const athlete = triathlete('full_ironman', { weeklyHours: 3 })
    expect(assess(athlete, 12 * 3600).verdict).toBe('unrealistic')
    expect(assess(athlete, 20 * 3600)).toMatchObject({
      verdict: 'ambitious',
      reason: expect.stringMatching(/finishing/),
    })
  })
})

describe('when the forecast moves', () => {
  test.each([
    [1320, 'comfortable', /become comfortable/],
    [1700, 'unrealistic', /out of reach/],
  ])('a 5K in %i s makes the target %s, and the coach says so once', (timeSec, verdict, words) => {
    const athlete = onboardedAthlete()
    athlete.write('targetChanged', { targetTimeSec: 15_300 })
    expect(athlete.state.goal.verdict).toBe('realistic')
    const resultId = athlete.write('resultAdded', { distanceM: 5000, timeSec })
    expect(athlete.state.goal).toMatchObject({ verdict, targetTimeSec: 15_300 })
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
