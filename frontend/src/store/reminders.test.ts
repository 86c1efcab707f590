import { MONDAY, onboardedAthlete } from '@coach/engine/testing'
import { expect, it } from 'vitest'
import { PrintingPushService } from '../services/push'
import { plannedReminders } from './reminders'

const HOURS = { checkin: 7, session: 17 }
const threeDays = () =>
  onboardedAthlete({ profile: { weeklyHours: 3, availability: { mon: 60, wed: 60, sat: 90 } } })
const daysOf = (athlete, kind) =>
  plannedReminders(athlete.state, MONDAY, HOURS).flatMap((reminder) =>
    reminder.kind === kind ? reminder.day.slice(8) : [],
  )

function listeningService() {
  const [printed, fired] = [[], []]
  const service = new PrintingPushService((line) => printed.push(line))
  service.onMessage(({ text }) => fired.push(text))
  return { service, printed, fired }
}

it('reminds of each check-in and training day, until it is done or taken off', () => {
  const athlete = threeDays()
  expect(daysOf(athlete, 'checkin')).toHaveLength(14)
  expect(daysOf(athlete, 'session')).toEqual(['04', '06', '09', '11', '13', '16'])
  athlete.write('checkedIn', { date: MONDAY, feeling: 'great' })
  athlete.write('dayOffTaken', { date: '2027-01-06' })
  expect(daysOf(athlete, 'checkin')).not.toContain('04')
  expect(daysOf(athlete, 'session')).toEqual(['04', '09', '11', '13', '16'])
})

it('calls no sick athlete to a session, and nobody who has turned reminders off', () => {
  const athlete = threeDays()
  expect(plannedReminders(athlete.state, MONDAY, { checkin: null, session: null })).toEqual([])
  athlete.write('episodeStarted', { kind: 'sick' })
  expect(daysOf(athlete, 'session')).toEqual([])
})

it('leaves out an optional session', () => {
  const { state } = threeDays()
  const sessions = state.sessions.map((session) => ({ ...session, isOptional: session.date !== MONDAY }))
  expect(daysOf({ state: { ...state, sessions } }, 'session')).toEqual(['04'])
})

it('prints a reminder without its text, and fires it once', () => {
  const { service, printed, fired } = listeningService()
  const athlete = threeDays()
  for (let round = 0; round < 2; round++) {
    service.schedule(plannedReminders(athlete.state, MONDAY, { checkin: null, session: 17 }))
    service.fire(MONDAY, 16)
    service.fire(MONDAY, 17)
  }
  expect(printed).toEqual(
    ['04', '06', '09', '11', '13', '16'].map((day) => `Reminder: session on 2027-01-${day} at 17:00`),
  )
  expect(fired).toEqual([expect.stringContaining(athlete.sessionsOn(MONDAY)[0].name)])
})

it('does nothing after a refused permission', async () => {
  const { service, printed, fired } = listeningService()
  service.grantsPermission = false
  service.schedule(plannedReminders(threeDays().state, MONDAY, HOURS))
  service.fire(MONDAY, 7)
  expect([await service.requestPermission(), await service.getToken(), printed, fired]).toEqual([
    false,
    null,
    [],
    [],
  ])
})
