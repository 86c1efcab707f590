import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { currentEpisode, needsClearance, stageMinutes } from '../athlete'
import { addDays, mondayOf, weekdayOf, windowStart } from '../calendar'
import { plannedMinutes } from '../planning/reductions/testing'
import { countsAsPlanned, isFinished, isSame } from '../records'
import { MONDAY, TestAthlete } from '../testing'
import { advance, applyWrite, trimState } from '.'

const FIVE_DAYS = { tue: 75, wed: 60, thu: 75, sat: 180, sun: 150 }
const ALL_WEEK = { mon: 90, tue: 120, wed: 120, thu: 120, fri: 90, sat: 330, sun: 240 }
const CYCLE = {
  cycleTracking: true,
  lastPeriodStart: '2026-12-20',
  cycleLength: 27,
  reducePremenstrual: true,
}

const SEASONS = [
  ['a marathon', { sport: 'run', weeklyHours: 6, availability: FIVE_DAYS, ...CYCLE }, 'marathon', 20],
  [
    "a novice's 10K",
    { sport: 'run', weeklyHours: 3, availability: FIVE_DAYS, trainingMonths: 1, planMode: 'linear' },
    '10k',
    14,
  ],
  [
    'a half marathon',
    { sport: 'run', weeklyHours: 8, availability: ALL_WEEK, planMode: 'polarized', deloadEvery: 3 },
    'half',
    16,
  ],
  [
    'a full triathlon',
    { sport: 'tri', weeklyHours: 14, availability: ALL_WEEK, planMode: 'block' },
    'full_ironman',
    26,
  ],
  ['an off-season', { sport: 'tri', weeklyHours: 7, availability: FIVE_DAYS, ...CYCLE }, 'olympic', null],
]

/** A phone that settles every day, and a server that hears only the writes and keeps its state as JSON. */
class Pair extends TestAthlete {
  server = this.state

  write(type, payload) {
    const id = super.write(type, payload)
    const { clock } = this
    const stored = advance(JSON.parse(JSON.stringify(this.server)), clock)
    this.server = trimState(
      applyWrite(stored, { id, at: clock.now, day: clock.today, type, payload }, clock),
      clock.today,
    )
    // The chart's points and the coach's word on a verdict are dated when each side happened to look.
    const shown = ({ forecast, forecastHistory, messages, ...rest }) => ({
      ...rest,
      forecast: { ...forecast, computedAt: null },
      messages: messages.filter(({ id }) => !id.startsWith('verdict-')),
    })
    if (!isSame(shown(this.server), shown(this.state)))
      expect(shown(this.server), `${type} on ${this.today}`).toEqual(shown(this.state))
    return id
  }
}

function start(Athlete, profile, distance, weeks, offset) {
  const athlete = new Athlete(addDays(MONDAY, offset))
  const goal = weeks
    ? { type: 'race', distance, raceDate: addDays(MONDAY, weeks * 7 - 1) }
    : { type: 'offseason', distance }
  const recentResult = profile.trainingMonths ? null : { distanceM: 10_000, timeSec: 3000 }
  athlete.write('onboarded', { profile: { ...profile, timezone: 'Europe/Paris' }, goal, recentResult })
  return athlete
}

/** Makes a write that loses training, and checks that no other day of this week gains any. */
function loseTraining(athlete, date, type, payload) {
  const others = [...new Set(athlete.state.sessions.map((session) => session.date))].filter(
    (day) => day !== date && mondayOf(day) === mondayOf(athlete.today),
  )
  const before = others.map((day) => plannedMinutes(athlete, day))
  athlete.write(type, payload)
  expect(
    others.map((day) => plannedMinutes(athlete, day)),
    `${type} on ${date}`,
  ).toEqual(before)
}

function recalculate(athlete) {
  const week = () =>
    athlete.state.weeks.find(({ weekStart }) => weekStart === mondayOf(athlete.today))?.plannedMinutes ?? 0
  const before = week()
  athlete.write('weekRecalculated', {})
  // Levels may have moved since the week was planned, which shifts a few minutes.
  expect(week(), `the week of ${athlete.today}`).toBeLessThanOrEqual(before * 1.03 + 5)
}

function liveOneDay(athlete, chance) {
  const { today } = athlete
  const episode = currentEpisode(athlete.state)
  if (episode?.end === null && chance(0.25)) {
    athlete.write('episodeEnded', { episodeId: episode.id, availableMinutes: chance(0.5) ? 35 : null })
  } else if (episode && needsClearance(episode) && chance(0.3))
    athlete.write('episodeCleared', { episodeId: episode.id })
  else if (chance(0.015))
    athlete.write('episodeStarted', { kind: 'sick', symptoms: chance(0.3) ? ['Limping'] : [] })

  if (chance(0.7))
    athlete.write('checkedIn', {
      date: today,
      feeling: chance(0.8) ? 'ok' : chance(0.6) ? 'tired' : 'exhausted',
    })
  for (const type of ['dayOffTaken', 'travelMarked']) {
    const date = addDays(today, chance(0.5) ? 0 : chance(0.5) ? 2 : 16)
    if (chance(0.04)) loseTraining(athlete, date, type, { date })
  }
  const { goal, forecast } = athlete.state
  if (goal.type === 'race' && goal.status === 'active' && chance(0.04)) {
    athlete.write('targetChanged', {
      targetTimeSec: Math.round(forecast.predictedSec * (chance(0.5) ? 0.9 : 1.1)),
    })
  }
  if (chance(0.08)) recalculate(athlete)
  checkDay(athlete)

  for (const { id: sessionId, durationMin, zone } of athlete
    .sessionsOn(today)
    .filter(({ status }) => status === 'planned')) {
    if (chance(0.08)) loseTraining(athlete, today, 'sessionSkipped', { sessionId })
    else if (chance(0.93))
      athlete.write('sessionDone', { sessionId, durationMin, rpe: chance(0.9) ? zone * 2 - 1 : 10 })
  }
}

function checkDay(athlete) {
  const { state, today } = athlete
  for (const { date } of state.daysOff)
    expect(plannedMinutes(athlete, date), `the day off on ${date}`).toBe(0)
  const open = athlete.sessionsOn(today).filter(({ status }) => status === 'planned')
  const episode = currentEpisode(state)
  if (open.some(({ isRace }) => isRace)) return
  const free = state.profile.availability[weekdayOf(today)] ?? 0
  expect(plannedMinutes(athlete, today), today).toBeLessThanOrEqual(free)
  if (!episode || open.length === 0) return
  const cap = stageMinutes(episode.normalDayMin, episode.availableMinutes)[episode.returnStep - 1]
  expect(plannedMinutes(athlete, today), `the return on ${today}`).toBe(Math.min(cap, free))
  expect(Math.max(...open.map(({ zone }) => zone))).toBeLessThanOrEqual(2)
}

describe.each(SEASONS)('%s', (_, profile, distance, weeks) => {
  const lastDay = addDays(MONDAY, (weeks ?? 12) * 7 + 10)

  it.each([1, 2, 3])('lived with skips, sickness, days off, travel and target changes (seed %i)', (seed) => {
    const dice = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 6000 })
    const chance = (share) => dice.pop() < share * 10_000
    const athlete = start(Pair, profile, distance, weeks, seed * 2)
    const finished = new Map()
    while (athlete.today < lastDay) {
      liveOneDay(athlete, chance)
      const { sessions, weeks: planned } = athlete.state
      for (const session of sessions)
        if (isFinished(session) && !finished.has(session.id)) finished.set(session.id, session)
      for (const { weekStart, plannedMinutes: total } of planned.filter(({ isOutline }) => !isOutline)) {
        const counted = sessions.filter(
          (session) => mondayOf(session.date) === weekStart && countsAsPlanned(session),
        )
        expect(total, weekStart).toBe(counted.reduce((sum, { durationMin }) => sum + durationMin, 0))
      }
      athlete.goTo(addDays(athlete.today, 1))
      const kept = [...finished.values()].filter(({ date }) => date >= windowStart(athlete.today))
      const now = new Map(athlete.state.sessions.map((session) => [session.id, session]))
      expect(kept.filter((session) => !isSame(session, now.get(session.id)))).toEqual([])
    }
    expect(finished.size).toBeGreaterThan(20)
    expect(athlete.state.goal.status).toBe(weeks ? 'done' : 'active')
  })

  it('never dwindles for an athlete who does all that is asked, through tired days, days off and a cold', () => {
    const athlete = start(TestAthlete, profile, distance, weeks, 0)
    const sizes = []
    let episodeId
    for (let day = 0; athlete.today < lastDay; day++) {
      const week = athlete.state.weeks.find(({ weekStart }) => weekStart === athlete.today)
      if (week && !['taper', 'race', 'recovery'].includes(week.phase)) sizes.push(week.normalMinutes)
      if (day === 30) episodeId = athlete.write('episodeStarted', { kind: 'sick' })
      if (day === 35) athlete.write('episodeEnded', { episodeId })
      if (day % 16 === 3) athlete.write('dayOffTaken', { date: athlete.today })
      athlete.write('checkedIn', {
        date: athlete.today,
        feeling: day % 23 === 5 ? 'exhausted' : day % 5 === 1 ? 'tired' : 'ok',
      })
      athlete.train(1)
    }
    expect(sizes.length).toBeGreaterThan(9)
    expect(Math.min(...sizes), sizes.join(' ')).toBeGreaterThanOrEqual(sizes[0] * 0.95)
  })
})
