import { describe, expect, test } from 'vitest'
import { addDays } from '../calendar'
import { MONDAY, onboardedAthlete } from '../testing'
import { inWeek } from './amounts'

describe('on Sunday the draft', () => {
  const sizes = ({ state }) => state.weeks.slice(0, 3).map(({ plannedMinutes }) => plannedMinutes)
  const nextWeek = ({ state }) => inWeek(state.sessions, addDays(MONDAY, 7))

  test('is already the week that Monday brings after missed sessions', () => {
    const athlete = onboardedAthlete()
    athlete.train(2)
    athlete.goTo(addDays(MONDAY, 6))
    const draft = nextWeek(athlete)
    expect(sizes(athlete)[1]).toBe(253)
    athlete.train(1)
    expect(nextWeek(athlete)).toEqual(draft)
  })

  test('follows a skip of Sunday’s own session and its undoing, and leaves this week alone', () => {
    const athlete = onboardedAthlete()
    athlete.train(6)
    const [{ id: sessionId }] = athlete.sessionsOn(athlete.today)
    athlete.write('sessionAdded', { templateId: 'bike-endurance-1', date: athlete.today, durationMin: 200 })
    athlete.write('sessionSkipped', {
      sessionId: athlete.sessionsOn(athlete.today).find(({ sport }) => sport === 'bike').id,
    })
    const before = athlete.state.sessions
    athlete.write('sessionSkipped', { sessionId })
    expect(sizes(athlete)[1]).toBe(286)
    athlete.write('sessionReopened', { sessionId })
    expect(athlete.state.sessions).toEqual(before)
  })
})
