import { WEEKDAY_NAMES } from '../calendar'
import { Refusal, SHORTEST_TRAINING_DAY_MIN, WEEKDAYS } from '../records'
import type { Profile, Weekday } from '../records'
import { formatMinutes } from '../units'

const SHORTEST_LONG_MIN = 30
const LONG_DAYS = [
  { field: 'longRunDay', sport: 'run', noun: 'run' },
  { field: 'longRideDay', sport: 'bike', noun: 'ride' },
] as const

const total = (sessions: Profile['fixedSessions']): number =>
  sessions.reduce((sum, { durationMin }) => sum + durationMin, 0)

/** Each habit that the athlete's days and hours can't keep: the field at fault, and why. */
function* problemsOf(profile: Profile): Generator<[field: string, message: string]> {
  const { availability, fixedSessions, weeklyHours } = profile
  const fixedOn = (weekday: Weekday) => fixedSessions.filter((session) => session.weekday === weekday)
  for (const [at, { weekday, name }] of fixedSessions.entries()) {
    const [day, has, needs] = [WEEKDAY_NAMES[weekday], availability[weekday] ?? 0, total(fixedOn(weekday))]
    if (has < SHORTEST_TRAINING_DAY_MIN)
      yield [
        `fixedSessions.${at}.weekday`,
        `${name} is on ${day}, when you have no time to train. Give ${day} some time, or choose another day for it.`,
      ]
    if (needs > has)
      yield [
        `fixedSessions.${at}.durationMin`,
        `${day} has ${formatMinutes(has)}, and with ${name} it needs ${formatMinutes(needs)}. Give ${day} more time, or shorten the session.`,
      ]
  }
  if (total(fixedSessions) > weeklyHours * 60)
    yield [
      'fixedSessions',
      `Your weekly sessions take ${formatMinutes(total(fixedSessions))}, which is more than your ${weeklyHours} hours.`,
    ]

  const habitDays = new Set(fixedSessions.map(({ weekday }) => weekday))
  for (const { field, sport, noun } of LONG_DAYS) {
    const weekday = profile[field]
    if (weekday === null) continue
    if (sport === 'bike' && profile.sport === 'run')
      yield [field, 'A running plan has no long ride. Set a triathlon goal first.']
    habitDays.add(weekday)
    const day = WEEKDAY_NAMES[weekday]
    const sameSport = fixedOn(weekday).find((session) => session.sport === sport)
    const free = (availability[weekday] ?? 0) - total(fixedOn(weekday))
    if (sameSport)
      yield [field, `${day} already has ${sameSport.name}, so it can't also be your long-${noun} day.`]
    if (free < SHORTEST_LONG_MIN)
      yield [
        field,
        `${day} has ${free > 0 ? `only ${formatMinutes(free)}` : 'no time'} free, so it can't be your long-${noun} day. Give it more time, or choose another day for the long ${noun}.`,
      ]
  }
  if (habitDays.size === WEEKDAYS.length)
    yield ['fixedSessions', 'Your weekly sessions and long days take all seven days. Leave one for rest.']
}

export function checkHabits(profile: Profile, prefix = ''): void {
  const [problem] = problemsOf(profile)
  if (problem) throw new Refusal(problem[1], 'invalid', prefix + problem[0])
}
