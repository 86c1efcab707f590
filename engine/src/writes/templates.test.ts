import { describe, expect, it } from 'vitest'
import { alternativesFor } from '../advice'
import { addDays } from '../calendar'
import { flattenSteps, measureTemplate, templateOf } from '../library'
import { ownTemplateId } from '../own'
import { weekWarnings } from '../planning'
import { MONDAY, onboardedAthlete } from '../testing'
import { sessionSteps } from '../workout'

const TRACK = '2k wu, 3 x (4 x 400) @ 5k pace off 60s, 3 min between sets, 1k cd'
const SUNDAY = addDays(MONDAY, 6)

function withOwn(text = TRACK, sport = 'run') {
  const athlete = onboardedAthlete()
  const templateId = ownTemplateId(athlete.write('templateAdded', { sport, text }))
  const session = (id) => athlete.state.sessions.find((each) => each.id === id)
  const efforts = (id) =>
    flattenSteps(sessionSteps(athlete.state, session(id))).filter(
      ({ kind, zone }) => kind === 'work' && zone > 2,
    )
  const plan = (date, durationMin) => athlete.write('sessionAdded', { templateId, date, durationMin })
  return { athlete, templateId, session, efforts, plan }
}

describe('an own session', () => {
  it('is named after its main set, and weighed as a hard one', () => {
    const { athlete } = withOwn()
    const [template] = athlete.state.templates
    expect(template).toMatchObject({
      name: '3 × (4 × 400 m): 5k pace',
      zone: 5,
      role: 'quality',
      text: TRACK,
    })
    expect(measureTemplate(template, athlete.state.profile).isHard).toBe(true)
  })

  it('is planned with personal paces, and fitted with fewer efforts at the same pace', () => {
    const { efforts, plan } = withOwn()
    const [whole, short] = [efforts(plan(SUNDAY)), efforts(plan(SUNDAY, 46))]
    expect(whole).toHaveLength(12)
    // A 25:00 5K is 5:00/km.
    expect(whole[0].target.low).toBeLessThan(300)
    expect(whole[0].target.high).toBeGreaterThan(300)
    expect(short.length).toBeLessThan(12)
    expect(short[0].target).toEqual(whole[0].target)
  })

  it('follows the target time where it names the goal race’s pace', () => {
    const { athlete, efforts, plan } = withOwn('2 x 5k @ MP, 1k jog')
    const id = plan(SUNDAY)
    athlete.write('targetChanged', { targetTimeSec: Math.round(42.195 * 390) })
    expect(efforts(id)[0].target).toMatchObject({ low: 387, high: 393 })
  })

  it('counts in the week’s limits', () => {
    const { athlete, plan } = withOwn()
    plan(addDays(MONDAY, 3))
    plan(addDays(MONDAY, 4))
    expect(weekWarnings(athlete.state, addDays(MONDAY, 4)).join(' ')).toMatch(/hard/i)
  })

  it('is offered as a swap, swapped in and swapped back', () => {
    const { athlete, templateId, session } = withOwn('35 min easy')
    const easy = athlete.state.sessions.find(
      (each) => each.sport === 'run' && templateOf(each).role === 'easy',
    )
    expect(alternativesFor(athlete.state, easy, 'closest').map(({ template }) => template.id)).toContain(
      templateId,
    )
    athlete.write('sessionSwapped', { sessionId: easy.id, templateId })
    expect(templateOf(session(easy.id)).name).toBe('35 min: Easy')
    athlete.write('swapUndone', { sessionId: easy.id })
    expect(session(easy.id)).toEqual(easy)
  })

  it('can be swapped in for a shorter session too', () => {
    const { athlete, templateId } = withOwn('3 hours easy')
    expect(alternativesFor(athlete.state, athlete.state.sessions[0], 'own')).toMatchObject([
      { template: { id: templateId }, minutes: 180 },
    ])
  })

  it('keeps typed watts and paces, whatever the thresholds', () => {
    const { athlete, efforts, plan } = withOwn('10 min wu, 4 x 8 min @ 250W, 4 min easy', 'bike')
    const id = plan(SUNDAY)
    athlete.write('profileChanged', { ftpW: 300 })
    expect(efforts(id)[0].target).toEqual({ type: 'power', low: 245, high: 255 })
  })

  it('survives Recalculate, and comes back after a day off', () => {
    const { athlete, session, plan } = withOwn()
    const id = plan(SUNDAY)
    const before = session(id)
    athlete.write('weekRecalculated', {})
    athlete.write('dayOffTaken', { date: SUNDAY })
    athlete.write('dayOffUndone', { date: SUNDAY })
    expect(session(id)).toEqual(before)
  })

  it('is lightened on a tired day, paused by sickness, and whole again afterwards', () => {
    const { athlete, efforts, session, plan } = withOwn()
    const [today, later] = [plan(MONDAY), plan(SUNDAY)]
    athlete.write('checkedIn', { date: MONDAY, feeling: 'tired' })
    expect(efforts(today).length).toBeLessThan(12)
    const episodeId = athlete.write('episodeStarted', { kind: 'sick' })
    expect(session(later).status).toBe('paused')
    athlete.write('episodeRemoved', { episodeId })
    athlete.write('checkedIn', { date: MONDAY, feeling: 'great' })
    expect([efforts(today).length, efforts(later).length]).toEqual([12, 12])
  })

  it('gives way to an Exhausted check-in', () => {
    const { athlete, session, plan, efforts } = withOwn()
    const id = plan(MONDAY)
    athlete.write('checkedIn', { date: MONDAY, feeling: 'exhausted' })
    expect(session(id).status === 'removed' || efforts(id).length === 0).toBe(true)
  })
})

describe('editing and deleting', () => {
  it('changes the sessions still to do, and never a finished one', () => {
    const { athlete, templateId, session, efforts, plan } = withOwn()
    const [done, skipped, open] = [plan(MONDAY), plan(MONDAY), plan(SUNDAY)]
    athlete.write('sessionDone', { sessionId: done, durationMin: 60, rpe: 8 })
    athlete.write('sessionSkipped', { sessionId: skipped })
    const finished = [session(done), session(skipped)]

    athlete.write('templateEdited', {
      templateId,
      sport: 'run',
      name: 'Kilometres',
      text: '5 x 1k @ 10k, 2 min jog',
    })
    expect(session(open).name).toBe('Kilometres')
    expect(efforts(open).map(({ m }) => m)).toEqual(Array(5).fill(1000))

    athlete.write('templateDeleted', { templateId })
    expect(athlete.state.templates).toEqual([])
    expect([session(done), session(skipped)]).toEqual(finished)
    expect(efforts(skipped)).toHaveLength(12)
    athlete.write('sessionSwapped', {
      sessionId: open,
      templateId,
      durationMin: session(open).durationMin + 5,
    })
    expect(efforts(open)).toHaveLength(5)
  })

  it('lets the later of an edit and a deletion win', () => {
    const { athlete, templateId } = withOwn()
    const edit = { templateId, sport: 'run', text: '30 min easy' }
    athlete.write('templateDeleted', { templateId })
    athlete.write('templateEdited', edit, { at: `${MONDAY}T07:00:00.000Z` })
    expect(athlete.state.templates).toEqual([])
    athlete.write('templateEdited', edit)
    expect(athlete.state.templates).toMatchObject([{ id: templateId, durationMin: 30 }])
  })

  it('refuses what is no session, and the library’s own', () => {
    const { athlete } = withOwn()
    const add = (draft) => () => athlete.write('templateAdded', { sport: 'run', ...draft })
    const step = { kind: 'work', zone: 4, sec: 60 }
    const nested = (depth) => (depth === 0 ? [step] : [{ repeat: 2, steps: nested(depth - 1) }])
    expect(add({})).toThrow('as text or as steps')
    expect(add({ text: '6-8 x 400' })).toThrow('“6-8 x” leaves the number open')
    expect(add({ steps: [{ ...step, m: 400 }] })).toThrow('one of sec, m and reps')
    expect(add({ steps: [{ ...step, kind: 'rest' }] })).toThrow('at least one step of work')
    expect(add({ steps: nested(4) })).toThrow('nest 3 deep')
    expect(add({ steps: [{ repeat: 100, steps: [{ repeat: 100, steps: [step] }] }] })).toThrow('500 steps')
    expect(() => athlete.write('templateDeleted', { templateId: 'run-easy-1' })).toThrow('stay as they are')
    expect(() => athlete.write('templateDeleted', { templateId: 'own-unknown' })).toThrow('no such session')
    for (let count = 1; count < 100; count++) add({ steps: nested(3) })()
    expect(add({ steps: [step] })).toThrow('100 sessions of your own')
  })
})
