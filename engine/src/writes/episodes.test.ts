import { describe, expect, it } from 'vitest'
import { currentEpisode, needsClearance } from '../athlete'
import { addDays, sevenDaysFrom } from '../calendar'
import { plannedMinutes } from '../planning/reductions/testing'
import { MONDAY, onboardedAthlete } from '../testing'

const day = (offset) => addDays(MONDAY, offset)
const checkIn = (athlete, feeling) => athlete.write('checkedIn', { date: athlete.today, feeling })
const statusesFrom = (athlete, first) =>
  new Set(athlete.state.sessions.filter(({ date }) => date >= first).map(({ status }) => status))

/** Sick from Monday, and well again on Wednesday. Six hours over six days make a normal day of 60 minutes. */
function recovering({ availableMinutes, symptoms, profile } = {}) {
  const athlete = onboardedAthlete({ profile })
  const episodeId = athlete.write('episodeStarted', { kind: 'sick', symptoms })
  athlete.goTo(day(2))
  athlete.write('episodeEnded', { episodeId, availableMinutes })
  return { athlete, episodeId }
}

/** Each day's minutes after that morning's check-in. */
function live(athlete, feelings) {
  return feelings.map((feeling) => {
    if (feeling) checkIn(athlete, feeling)
    const minutes = plannedMinutes(athlete, athlete.today)
    athlete.train(1)
    return minutes
  })
}

describe('sick mode', () => {
  it('pauses every session from its start, also in weeks planned later', () => {
    const athlete = onboardedAthlete()
    athlete.train(2)
    const done = athlete.state.sessions.filter(({ status }) => status === 'done')
    athlete.write('episodeStarted', { kind: 'sick', start: MONDAY })
    expect(athlete.state.sessions.filter(({ status }) => status !== 'paused')).toEqual(done)
    athlete.goTo(day(70))
    expect(statusesFrom(athlete, day(70))).toEqual(new Set(['paused']))
  })

  it('is undone by removing an entry made by mistake', () => {
    const athlete = onboardedAthlete()
    const before = athlete.state.sessions
    athlete.write('episodeRemoved', { episodeId: athlete.write('episodeStarted', { kind: 'injured' }) })
    expect(athlete.state.sessions).toEqual(before)
  })

  it('refuses impossible dates and minutes', () => {
    const athlete = onboardedAthlete()
    expect(() => athlete.write('episodeStarted', { kind: 'sick', start: day(1) })).toThrow(/future/)
    const episodeId = athlete.write('episodeStarted', { kind: 'sick' })
    expect(() => athlete.write('episodeEnded', { episodeId, end: day(-1) })).toThrow(/before it started/)
    expect(() => athlete.write('episodeEnded', { episodeId, end: day(1) })).toThrow(/future/)
    expect(() => athlete.write('episodeEnded', { episodeId, availableMinutes: 0 })).toThrow(/Available time/)
    expect(() => athlete.write('episodeEnded', { episodeId: 'none' })).toThrow(/no longer on record/)
  })
})

describe('the return', () => {
  it('runs four stages of two days at 30, 50, 70 and 90%, in zones 1 and 2, and rests on the rest day', () => {
    const { athlete } = recovering()
    expect(live(athlete, Array(8).fill('ok'))).toEqual([18, 18, 30, 30, 42, 0, 54, 54])
    expect(
      Math.max(...athlete.state.sessions.filter(({ status }) => status === 'done').map(({ zone }) => zone)),
    ).toBeLessThanOrEqual(2)
    expect(athlete.state.episodes).toMatchObject([{ recoveredOn: day(10) }])
    expect(athlete.state.sessions.filter(({ date, reduction }) => date >= day(10) && reduction)).toEqual([])
  })

  it('keeps the promised minutes exactly, whatever the readiness, cycle or travel', () => {
    const profile = {
      cycleTracking: true,
      lastPeriodStart: day(-18),
      cycleLength: 28,
      reducePremenstrual: true,
    }
    const { athlete } = recovering({ availableMinutes: 25, profile })
    athlete.write('travelMarked', { date: day(6) })
    expect(live(athlete, ['exhausted', 'ok', 'ok', 'tired', 'ok', 'ok', 'ok'])).toEqual([
      18, 18, 25, 25, 25, 0, 25,
    ])
  })

  it('uses only available days, within their minutes', () => {
    const { athlete } = recovering({
      profile: { weeklyHours: 5, availability: { wed: 20, sat: 150, sun: 150 } },
    })
    expect(sevenDaysFrom(day(2)).map((date) => plannedMinutes(athlete, date))).toEqual([
      20, 0, 0, 50, 70, 0, 0,
    ])
  })

  it('moves on only with a Great or OK check-in, and a corrected one takes that back', () => {
    const { athlete } = recovering()
    expect(live(athlete, ['great', null, null, 'tired', 'exhausted', 'great', 'ok'])).toEqual([
      18, 18, 18, 18, 18, 0, 30,
    ])
    expect(currentEpisode(athlete.state).returnStep).toBe(3)
    checkIn(athlete, 'tired')
    expect([currentEpisode(athlete.state).returnStep, plannedMinutes(athlete, athlete.today)]).toEqual([
      2, 30,
    ])
  })

  it('holds its stage after the check-in that reached it has left the window', () => {
    const { athlete } = recovering()
    live(athlete, ['ok', 'ok', 'ok'])
    for (const offset of [40, 80, 120]) athlete.goTo(day(offset))
    expect(athlete.state.checkins).toEqual([])
    expect(athlete.state.episodes).toMatchObject([{ returnStep: 2, recoveredOn: null }])
  })

  it('never makes up a skipped day, and shows a day off as removed', () => {
    const { athlete } = recovering()
    athlete.write('sessionSkipped', {
      sessionId: athlete.sessionsOn(day(2)).find(({ status }) => status === 'planned').id,
    })
    expect([2, 3].map((offset) => plannedMinutes(athlete, day(offset)))).toEqual([0, 18])
    for (const date of [3, 4, 5, 6, 8, 9].map(day)) {
      athlete.write('dayOffTaken', { date })
      expect(new Set(athlete.sessionsOn(date).map(({ status }) => status))).toEqual(new Set(['removed']))
    }
  })

  it('starts over after a relapse', () => {
    const { athlete } = recovering()
    live(athlete, Array(5).fill('ok'))
    const episodeId = athlete.write('episodeStarted', { kind: 'sick' })
    expect(statusesFrom(athlete, athlete.today)).toEqual(new Set(['paused']))
    athlete.goTo(day(9))
    athlete.write('episodeEnded', { episodeId })
    expect(live(athlete, ['ok', 'ok', 'ok'])).toEqual([18, 18, 30])
  })
})

describe('a red flag', () => {
  it('holds the return until clearance, whatever the check-ins say', () => {
    const { athlete, episodeId } = recovering({ symptoms: 'a cough and some pain in my chest' })
    expect(live(athlete, ['great', 'great', 'great'])).toEqual([0, 0, 0])
    expect(statusesFrom(athlete, MONDAY)).toEqual(new Set(['paused']))
    athlete.write('episodeCleared', { episodeId })
    expect(live(athlete, ['great', 'great', 'great', 'great'])).toEqual([18, 18, 0, 30])
  })

  it('that is reported later joins the open episode, and needs a new clearance', () => {
    const athlete = onboardedAthlete()
    const episodeId = athlete.write('episodeStarted', { kind: 'injured', symptoms: ['Limping'] })
    athlete.write('episodeCleared', { episodeId })
    athlete.write('episodeStarted', { kind: 'injured', symptoms: ['Swollen, painful calf'] })
    expect(athlete.state.episodes).toMatchObject([
      { id: episodeId, clearedOn: null, symptoms: ['Limping', 'Swollen, painful calf'] },
    ])
  })
})

it('the week in which a return ends stays within the weekly hours', () => {
  const availability = { mon: 60, tue: 60, wed: 60, thu: 60, fri: 60, sat: 240, sun: 240 }
  for (let endsOn = 0; endsOn < 7; endsOn++) {
    const athlete = onboardedAthlete({ profile: { availability } })
    athlete.train(35 + endsOn)
    athlete.write('episodeEnded', { episodeId: athlete.write('episodeStarted', { kind: 'sick' }) })
    for (let day = 0; day < 14; day++) {
      athlete.write('checkedIn', { date: athlete.today, feeling: 'great' })
      athlete.train(1)
    }
    const weeks = athlete.state.weeks.filter(({ phase, isOutline }) => phase !== 'race' && !isOutline)
    expect(Math.max(...weeks.map(({ plannedMinutes }) => plannedMinutes))).toBeLessThanOrEqual(360)
  }
})

describe('a report that arrives after its episode has ended', () => {
  const madeAt = (minute) => ({ at: `${MONDAY}T09:${10 + minute}:00.000Z`, day: MONDAY })
  /** The writes in their order of arrival, each with the minute at which it was made. */
  function synced(symptoms, writes) {
    const athlete = onboardedAthlete()
    const episodeId = athlete.write('episodeStarted', { kind: 'sick', symptoms })
    athlete.goTo(day(1))
    for (const [minute, type, payload] of writes)
      athlete.write(type, { episodeId, ...payload }, madeAt(minute))
    return athlete
  }
  const report = (minute, symptom) => [minute, 'episodeStarted', { kind: 'sick', symptoms: [symptom] }]
  const ended = (minute, availableMinutes = 20) => [minute, 'episodeEnded', { availableMinutes }]

  it.each(['Fever', 'chest pain'])('joins it as if “%s” had come in time', (symptom) => {
    const late = synced(['Cough'], [ended(2), report(1, symptom)])
    const inTime = synced(['Cough'], [report(1, symptom), ended(2)]).state
    expect(late.state.episodes).toEqual(inTime.episodes)
    expect(late.state.episodes).toMatchObject([{ end: MONDAY, symptoms: ['Cough', symptom] }])
    expect(plannedMinutes(late, day(1))).toBe(symptom === 'Fever' ? 18 : 0)
  })

  it('opens a new pause if it was made after the end, though before a change of minutes', () => {
    const { state } = synced(['Cough'], [ended(1), ended(3, 30), report(2, 'Fever')])
    expect(currentEpisode(state)).toMatchObject({ end: null, symptoms: ['Fever'] })
  })

  it('is covered by a later clearance of the same red flag, and of no other', () => {
    const isHeld = (...writes) =>
      synced(['Limping'], [ended(4), ...writes]).state.episodes.map(needsClearance)
    expect(isHeld([2, 'episodeCleared'], report(1, 'still limping'))).toEqual([false])
    expect(isHeld([2, 'episodeCleared'], report(1, 'chest pain'))).toEqual([true])
    expect(isHeld([1, 'episodeCleared'], report(2, 'still limping'))).toEqual([true])
    expect(isHeld(report(2, 'chest pain'), [1, 'episodeCleared'])).toEqual([true])
  })

  it('holds the plan for a red flag even when the return is over', () => {
    const athlete = synced(['Cough'], [ended(2)])
    live(athlete, Array(10).fill('ok'))
    athlete.write('episodeStarted', { kind: 'sick', symptoms: ['Fever'] }, madeAt(1))
    expect(currentEpisode(athlete.state)).toBeUndefined()
    athlete.write('episodeStarted', { kind: 'sick', symptoms: ['Fainting'] }, madeAt(1))
    expect(statusesFrom(athlete, athlete.today)).toEqual(new Set(['paused']))
    athlete.write('episodeCleared', { episodeId: currentEpisode(athlete.state).id })
    expect(live(athlete, ['ok'])).toEqual([18])
  })
})

it('a finished return stays finished when its stored words become a red flag', () => {
  const { athlete } = recovering()
  live(athlete, Array(10).fill('ok'))
  const episodes = athlete.state.episodes.map((episode) => ({ ...episode, symptoms: ['Limping'] }))
  athlete.state = { ...athlete.state, episodes }
  athlete.train(1)
  athlete.write('episodeCleared', { episodeId: episodes[0].id })
  expect(athlete.state.episodes).toEqual(episodes)
})

it('weekdays added after a return bring no missed sessions into it', () => {
  const athlete = onboardedAthlete({ profile: { availability: { tue: 90, thu: 90, sun: 200 } } })
  athlete.write('episodeEnded', { episodeId: athlete.write('episodeStarted', { kind: 'sick' }) })
  for (let count = 0; count < 14; count++) {
    athlete.write('checkedIn', { date: athlete.today, feeling: 'ok' })
    athlete.train(1)
  }
  athlete.write('profileChanged', { availability: { mon: 60, tue: 90, wed: 60, thu: 90, sun: 200 } })
  expect(athlete.state.consistency).toBe(100)
})
