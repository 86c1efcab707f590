import { describe, expect, it } from 'vitest'
import { checkinChange } from '../../athlete'
import { addDays, sevenDaysFrom } from '../../calendar'
import { findTemplate, flattenSteps, TEMPLATES } from '../../library'
import { EQUIPMENT, putRecords } from '../../records'
import { MONDAY, onboardedAthlete } from '../../testing'
import { formatMinutes } from '../../units'
import { minutesRange, sessionSteps } from '../../workout'
import { settle } from '../../writes'
import { describe as described, newSession } from '../sessions'
import { applyReductions } from '.'
import { add, EASY_RUN, INTERVALS, plannedMinutes } from './testing'

const TUESDAY = addDays(MONDAY, 1)
const PREMENSTRUAL = {
  cycleTracking: true,
  lastPeriodStart: addDays(MONDAY, -23),
  cycleLength: 28,
  reducePremenstrual: true,
}
const checkIn = (athlete, feeling, more = {}) =>
  athlete.write('checkedIn', { date: athlete.today, feeling, ...more })
const otherDays = (athlete, day) => athlete.state.sessions.filter(({ date }) => date !== day)

describe('a day off', () => {
  it('removes the whole day, gives no other day a minute, survives a recalculation, and can be undone', () => {
    const athlete = onboardedAthlete()
    add(athlete, EASY_RUN, TUESDAY, 20)
    const { least } = minutesRange(findTemplate('run-track-3'), athlete.state.profile)
    add(athlete, INTERVALS, TUESDAY, least)
    const before = athlete.state.sessions
    athlete.write('dayOffTaken', { date: TUESDAY })
    expect(new Set(athlete.sessionsOn(TUESDAY).map(({ status }) => status))).toEqual(new Set(['removed']))
    expect(otherDays(athlete, TUESDAY)).toEqual(before.filter(({ date }) => date !== TUESDAY))
    athlete.write('dayOffUndone', { date: TUESDAY })
    expect(athlete.state.sessions).toEqual(before)
    athlete.write('dayOffTaken', { date: TUESDAY })
    athlete.write('weekRecalculated', {})
    expect(plannedMinutes(athlete, TUESDAY)).toBe(0)
  })

  it('is refused for a past day, unless it was taken in time and syncs late', () => {
    const athlete = onboardedAthlete()
    athlete.goTo(addDays(MONDAY, 3))
    expect(() => athlete.write('dayOffTaken', { date: TUESDAY })).toThrow(/in the past/)
    athlete.write('dayOffTaken', { date: TUESDAY }, { day: TUESDAY, at: `${TUESDAY}T07:00:00.000Z` })
    expect(plannedMinutes(athlete, TUESDAY)).toBe(0)
  })
})

describe('a check-in', () => {
  it('shortens the day at moderate readiness, and keeps its sessions and paces', () => {
    const athlete = onboardedAthlete()
    const [easy, intervals] = [add(athlete, EASY_RUN, MONDAY, 60), add(athlete, INTERVALS)]
    const work = () =>
      flattenSteps(sessionSteps(athlete.state, intervals())).filter(({ kind }) => kind === 'work')
    const [full, before] = [work(), plannedMinutes(athlete, MONDAY)]
    checkIn(athlete, 'tired')
    expect(easy()).toMatchObject({ durationMin: 51, intensityScale: 0.85, reduction: { cause: 'readiness' } })
    expect(work().length).toBeLessThan(full.length)
    expect(intervals().name).toBe(findTemplate(intervals().templateId).familyName)
    expect(work()[0].target).toEqual(full[0].target)
    const sentence = `Today is cut from ${formatMinutes(before)} to ${formatMinutes(plannedMinutes(athlete, MONDAY))}.`
    expect(checkinChange(athlete.state, MONDAY)).toBe(sentence)
  })

  it('swaps quality for zone 2 at low readiness', () => {
    const athlete = onboardedAthlete()
    const intervals = add(athlete, INTERVALS)
    const minutes = intervals().durationMin
    for (const age of [1, 2, 3])
      athlete.write('checkedIn', { date: addDays(MONDAY, -age), feeling: 'ok', hrvMs: 60 })
    checkIn(athlete, 'ok', { hrvMs: 42, sleepMin: 300 })
    expect(intervals()).toMatchObject({
      status: 'planned',
      zone: 2,
      intensityScale: 0.6,
      durationMin: Math.round(minutes * 0.6),
    })
  })

  it('removes the hard session when exhausted, with one free message, and a correction undoes both', () => {
    const athlete = onboardedAthlete()
    const intervals = add(athlete, INTERVALS)
    const before = athlete.state.sessions
    checkIn(athlete, 'exhausted')
    checkIn(athlete, 'exhausted', { sleepMin: 300 })
    expect(intervals().status).toBe('removed')
    expect(otherDays(athlete, MONDAY)).toEqual(before.filter(({ date }) => date !== MONDAY))
    expect(athlete.state.messages).toMatchObject([
      { role: 'coach', isFree: true, text: expect.stringContaining('The hard session is off the plan') },
    ])
    checkIn(athlete, 'great', { cleared: ['sleepMin'] })
    expect(athlete.state.sessions).toEqual(before)
    expect(athlete.state.messages).toEqual([])
  })

  it('changes neither a finished session nor the race', () => {
    const athlete = onboardedAthlete({
      goal: { distance: '10k', raceDate: addDays(MONDAY, 6) },
      profile: PREMENSTRUAL,
    })
    const done = add(athlete, INTERVALS)
    athlete.write('sessionDone', { sessionId: done().id, durationMin: 50, rpe: 8 })
    const finished = done()
    checkIn(athlete, 'exhausted')
    athlete.write('dayOffTaken', { date: MONDAY })
    expect(done()).toBe(finished)

    athlete.goTo(addDays(MONDAY, 6))
    const race = () => athlete.state.sessions.find(({ isRace }) => isRace)
    const planned = race()
    checkIn(athlete, 'exhausted')
    athlete.write('travelMarked', { date: athlete.today })
    expect(race()).toEqual({ ...planned, intensityScale: 1, status: 'planned' })
  })
})

describe('the cycle', () => {
  it('eases the five days before the period, and the lowest scale wins', () => {
    const athlete = onboardedAthlete({ profile: PREMENSTRUAL })
    const runs = sevenDaysFrom(MONDAY).map((day) => add(athlete, EASY_RUN, day, 40))
    expect(runs.map((run) => run().intensityScale)).toEqual([0.85, 0.85, 0.85, 0.85, 0.85, 1, 1])
    checkIn(athlete, 'tired')
    expect(runs[0]()).toMatchObject({ intensityScale: 0.85, durationMin: 34 })
    checkIn(athlete, 'exhausted')
    expect(runs[0]()).toMatchObject({ intensityScale: 0.6, durationMin: 24 })
    athlete.write('profileChanged', { reducePremenstrual: false })
    expect(runs[1]()).toMatchObject({ intensityScale: 1, durationMin: 40, reduction: null })
  })
})

describe('travel', () => {
  it('leaves one short session a day that needs no equipment, until it is unmarked', () => {
    const athlete = onboardedAthlete({
      profile: { sport: 'tri', weeklyHours: 12 },
      goal: { distance: 'half_ironman' },
    })
    const before = athlete.state.sessions
    const week = sevenDaysFrom(MONDAY)
    for (const date of week) athlete.write('travelMarked', { date })
    for (const date of week) {
      const kept = athlete.sessionsOn(date).filter(({ status }) => status === 'planned')
      expect(kept).toHaveLength(Math.min(1, athlete.sessionsOn(date).length))
      for (const { templateId, durationMin, sport } of kept) {
        expect(findTemplate(templateId).equipment).toEqual([])
        expect(['run', 'strength', 'mobility']).toContain(sport)
        expect(durationMin).toBeLessThanOrEqual(30)
      }
    }
    for (const date of week) athlete.write('travelUnmarked', { date })
    expect(athlete.state.sessions).toEqual(before)
  })
})

describe('every session of the library', () => {
  const { state } = onboardedAthlete({ profile: { equipment: EQUIPMENT } })
  const reduced = (template, facts) => {
    const session = newSession(state.user.id, described(template, template.durationMin, state.profile), {
      id: 'one',
      date: MONDAY,
      why: '',
    })
    const next = applyReductions({ ...state, ...facts, sessions: [session] }, MONDAY)
    const result = next.sessions.find(({ id }) => id === 'one')
    return {
      ...result,
      topZone: Math.max(...flattenSteps(sessionSteps(next, result)).map(({ zone }) => zone)),
    }
  }

  it('stays in zones 1 and 2, and gets no longer, at low readiness', () => {
    const checkins = [{ date: MONDAY, feeling: 'ok', readiness: 30 }]
    for (const template of TEMPLATES) {
      const session = reduced(template, { checkins })
      expect(session, template.id).toMatchObject({ status: 'planned', intensityScale: 0.6 })
      expect(Math.max(session.zone, session.topZone), template.id).toBeLessThanOrEqual(2)
      expect(session.durationMin, template.id).toBeLessThanOrEqual(template.durationMin)
    }
  })

  it.each([20, 60, 200])(
    'fills a return day exactly and easily, where a normal day is %i minutes',
    (normalDayMin) => {
      const episode = {
        id: 'e',
        kind: 'sick',
        start: MONDAY,
        end: MONDAY,
        symptoms: [],
        clearedOn: null,
        recoveredOn: null,
      }
      const { episodes } = putRecords(state, 'episodes', {
        ...episode,
        stageStarts: [],
        availableMinutes: null,
        normalDayMin,
      })
      for (const template of TEMPLATES) {
        const session = reduced(template, { episodes })
        expect(session, template.id).toMatchObject({ status: 'planned', durationMin: normalDayMin * 0.3 })
        expect(Math.max(session.zone, session.topZone), template.id).toBeLessThanOrEqual(2)
      }
    },
  )
})

it('changes nothing, not even an identity, when it runs again', () => {
  const athlete = onboardedAthlete({ profile: PREMENSTRUAL })
  checkIn(athlete, 'tired')
  athlete.write('travelMarked', { date: addDays(MONDAY, 12) })
  athlete.write('dayOffTaken', { date: TUESDAY })
  athlete.write('episodeEnded', { episodeId: athlete.write('episodeStarted', { kind: 'sick' }) })
  expect(applyReductions(athlete.state, MONDAY)).toBe(athlete.state)
  expect(settle(athlete.state, athlete.clock)).toEqual(athlete.state)
})
