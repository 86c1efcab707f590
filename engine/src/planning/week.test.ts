import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { addDays, mondayOf, sevenDaysFrom } from '../calendar'
import { brokenLimits, findTemplate } from '../library'
import { equipmentOf } from '../records'
import { onboardedAthlete } from '../testing'
import { anyAthlete } from '../testing/athletes'
import { minutesRange } from '../workout'
import { availableMinutes, weekDays, weekWarnings } from '.'
import { inWeek, sumOf } from './amounts'

const total = (sessions) => sumOf(sessions, ({ durationMin }) => durationMin)

function checkWeek(athlete) {
  const { state, today } = athlete
  const sessions = inWeek(state.sessions, mondayOf(today))
  const week = state.weeks.find(({ status }) => status === 'active')
  const training = sessions.filter(({ isRace }) => !isRace)
  const where = `week of ${today}`

  expect(weekWarnings(state, today), where).toEqual([])
  expect(week.plannedMinutes + week.optionalMinutes, where).toBe(total(sessions))
  expect(total(training), where).toBeLessThanOrEqual(state.profile.weeklyHours * 60)
  for (const session of training) {
    const template = findTemplate(session.templateId)
    const { least, most } = minutesRange(template, state.profile)
    expect(session.durationMin, session.templateId).toBeGreaterThanOrEqual(least)
    expect(session.durationMin, session.templateId).toBeLessThanOrEqual(most)
    expect(brokenLimits(template, state.profile)).toEqual([])
    expect(equipmentOf(state.profile)).toEqual(expect.arrayContaining(template.equipment))
    expect(session.why).not.toBe('')
    if (session.brickId)
      expect(
        athlete.sessionsOn(session.date).filter(({ brickId }) => brickId === session.brickId),
      ).toHaveLength(2)
  }
}

describe('any athlete', () => {
  test('gets a session on the first available day, and about their hours over the first seven days', () => {
    const property = fc.property(anyAthlete, (options) => {
      const athlete = onboardedAthlete(options)
      const { state, today } = athlete
      const days = sevenDaysFrom(today)
      const free = days.map((day) => availableMinutes(state.profile, day))
      expect(weekDays(state, today)).toEqual(days)
      expect(athlete.sessionsOn(days[free.findIndex((minutes) => minutes > 0)])).not.toEqual([])

      const planned = total(days.flatMap((day) => athlete.sessionsOn(day)))
      const sixBest = sumOf([...free].sort((a, b) => b - a).slice(0, 6), (minutes) => minutes)
      // The limits on running and walking hold a single day to a few hours.
      const trainable = sumOf(free, (minutes) => Math.min(minutes, 200))
      const wanted = state.profile.weeklyHours * 60
      expect(planned).toBeLessThanOrEqual(wanted * 1.1)
      expect(planned).toBeGreaterThanOrEqual(Math.min(wanted, sixBest, trainable) * 0.9)
      if (sixBest < wanted) expect(state.weeks[0].reason).toMatch(/available days/)
    })
    fc.assert(property, { seed: 20270106, numRuns: 200, endOnFailure: true })
  })

  test('gets the same plan from the same inputs, and again from Recalculate', () => {
    const property = fc.property(anyAthlete, fc.integer({ min: 0, max: 16 }), (options, days) => {
      const athlete = onboardedAthlete(options)
      expect(onboardedAthlete(options).state).toEqual(athlete.state)
      athlete.train(days)
      const thisWeek = () => inWeek(athlete.state.sessions, mondayOf(athlete.today))
      const before = thisWeek()
      athlete.write('weekRecalculated', {})
      expect(thisWeek()).toEqual(before)
      const once = athlete.state
      athlete.write('weekRecalculated', {})
      expect(athlete.state).toEqual(once)
    })
    fc.assert(property, { seed: 20270107, numRuns: 40 })
  })

  test('keeps the limits on spacing when the timetable changes mid-week', () => {
    const property = fc.property(
      anyAthlete,
      anyAthlete,
      fc.integer({ min: 8, max: 20 }),
      (options, other, days) => {
        const athlete = onboardedAthlete(options)
        athlete.train(days)
        athlete.write('profileChanged', { availability: other.profile.availability })
        const spacing = /in a row|beside|strength|rest day|hard days|built up to/i
        expect(weekWarnings(athlete.state, athlete.today).filter((warning) => spacing.test(warning))).toEqual(
          [],
        )
        for (const day of sevenDaysFrom(athlete.today)) {
          expect(total(athlete.sessionsOn(day))).toBeLessThanOrEqual(
            availableMinutes(athlete.state.profile, day),
          )
        }
      },
    )
    fc.assert(property, { seed: 20270109, numRuns: 40 })
  })

  test('keeps every limit in every week of a season, which never dwindles', () => {
    const property = fc.property(anyAthlete, (options) => {
      const athlete = onboardedAthlete(options)
      const sizes: number[] = []
      while (athlete.state.goal.status === 'active') {
        checkWeek(athlete)
        const week = athlete.state.weeks.find(({ status }) => status === 'active')
        if (['base', 'build', 'peak'].includes(week.phase) && !week.isDeload && !week.isPartial)
          sizes.push(week.plannedMinutes + week.optionalMinutes)
        if (week.phase === 'race') {
          expect(athlete.sessionsOn(options.goal.raceDate).map(({ isRace }) => isRace)).toEqual([true])
        }
        athlete.train(sevenDaysFrom(mondayOf(athlete.today)).filter((day) => day >= athlete.today).length)
      }
      expect(athlete.today).toBe(addDays(mondayOf(options.goal.raceDate), 14))
      sizes.forEach((size, index) =>
        expect(size).toBeGreaterThanOrEqual(Math.max(...sizes.slice(0, index)) * 0.9),
      )
    })
    fc.assert(property, { seed: 20270108, numRuns: 20, endOnFailure: true })
  })
})
