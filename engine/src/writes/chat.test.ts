import { describe, expect, it } from 'vitest'
import { addDays, formatDay } from '../calendar'
import { fingerprint, newMessage } from '../records'
import type { ProposedChange } from '../records'
import { MONDAY, onboardedAthlete } from '../testing'
import type { TestAthlete } from '../testing'
import { tryProposal } from './proposals'

const message = (athlete: TestAthlete, id: string, fields = {}) =>
  newMessage({
    id,
    userId: athlete.state.user.id,
    role: 'coach',
    text: id,
    createdAt: athlete.clock.now,
    ...fields,
  })

function propose(athlete: TestAthlete, proposedChange: ProposedChange) {
  const id = `card-${athlete.state.messages.length}`
  const { effects, proposedAgainst } = tryProposal(athlete.state, proposedChange, athlete.clock)
  athlete.write('messagesPosted', {
    messages: [message(athlete, id, { proposedChange, effects, proposedAgainst })],
  })
  return {
    effects,
    message: () => athlete.state.messages.find((each) => each.id === id),
    apply: () => athlete.write('proposalApplied', { messageId: id }),
    dismiss: () => athlete.write('proposalDismissed', { messageId: id }),
  }
}

const target = (targetTimeSec: number) => ({ type: 'targetTime', targetTimeSec }) as const

describe('the thread', () => {
  it('keeps its order at one instant, and when the clock goes back', () => {
    const athlete = onboardedAthlete()
    athlete.write('messagesPosted', { messages: [message(athlete, 'z'), message(athlete, 'm')] })
    athlete.write('messagesPosted', {
      messages: [message(athlete, 'a', { createdAt: '2026-12-01T00:00:00.000Z' })],
    })
    expect(athlete.state.messages.map(({ id }) => id)).toEqual(['z', 'm', 'a'])
  })
})

describe('a proposal', () => {
  it('changes nothing before Apply, and then applies once, as a change from chat', () => {
    const athlete = onboardedAthlete()
    const card = propose(athlete, target(13_500))
    expect(athlete.state.goal.targetTimeSec).toBeNull()
    card.apply()
    expect(athlete.state.targetChanges).toMatchObject([{ toSec: 13_500, source: 'chat' }])
    athlete.write('targetChanged', { targetTimeSec: null })
    expect(card.apply).toThrow('already been applied')
    expect(card.dismiss).toThrow('already been applied')
  })

  it('is refused once dismissed, replaced, or overtaken by another change of target', () => {
    const athlete = onboardedAthlete()
    const dismissed = propose(athlete, target(13_000))
    dismissed.dismiss()
    expect(dismissed.apply).toThrow('dismissed')
    const [older, newer] = [propose(athlete, target(13_500)), propose(athlete, target(13_800))]
    expect(older.apply).toThrow('newer proposal')
    athlete.write('targetChanged', { targetTimeSec: 15_000 })
    expect(newer.apply).toThrow('your target is now 4:10:00')
    expect(athlete.state.goal.targetTimeSec).toBe(15_000)
    newer.dismiss()
    expect(older.apply).toThrow('newer proposal')
  })

  it('wins over an offline change that was made before Apply and arrives after it', () => {
    const athlete = onboardedAthlete()
    const at = athlete.clock.now
    propose(athlete, target(13_500)).apply()
    athlete.write('targetChanged', { targetTimeSec: 15_000 }, { at })
    expect(athlete.state.goal.targetTimeSec).toBe(13_500)
  })

  it('is refused when its day has passed or its session has changed', () => {
    const athlete = onboardedAthlete()
    const dayOff = propose(athlete, { type: 'dayOff', dates: [MONDAY] })
    const sessionId = athlete.write('sessionAdded', {
      templateId: 'run-easy-1',
      date: addDays(MONDAY, 2),
      durationMin: 50,
    })
    const swap = propose(athlete, { type: 'swap', sessionId, templateId: 'run-easy-1', durationMin: 30 })
    athlete.write('sessionMoved', { sessionId, date: addDays(MONDAY, 3) })
    expect(swap.apply).toThrow('session has changed')
    athlete.goTo(addDays(MONDAY, 1))
    expect(dayOff.apply).toThrow('Mon 4 Jan is in the past')
  })

  it('marks every day of a trip', () => {
    const athlete = onboardedAthlete()
    const dates = [addDays(MONDAY, 1), addDays(MONDAY, 2)]
    propose(athlete, { type: 'travel', dates }).apply()
    expect(athlete.state.travelDays.map(({ date }) => date)).toEqual(dates)
  })

  it('names the sessions that its writes change, and is refused once it would change others', () => {
    const athlete = onboardedAthlete()
    const { date, name } = athlete.state.sessions.find(({ date }) => date > MONDAY)
    const card = propose(athlete, { type: 'dayOff', dates: [date] })
    expect(card.effects).toEqual(
      expect.arrayContaining([`Day off on ${formatDay(date)}.`, `${formatDay(date)} loses ${name}.`]),
    )
    athlete.write('sessionAdded', { templateId: 'run-easy-1', date })
    expect(card.apply).toThrow('no longer do what it says')
  })

  it('makes all of its writes or none', () => {
    const athlete = onboardedAthlete()
    const [first, second] = [1, 2].map((days) => addDays(MONDAY, days))
    const writes = [first, second].map((date) => ({
      type: 'sessionAdded',
      payload: { templateId: 'run-easy-1', date },
    }))
    const card = propose(athlete, { type: 'writes', writes })
    athlete.write('dayOffTaken', { date: second })
    expect(card.apply).toThrow('day off')
    athlete.write('dayOffUndone', { date: second })
    card.apply()
    expect(
      athlete.state.sessions.filter(({ origin }) => origin === 'athlete').map(({ date }) => date),
    ).toEqual([first, second])
  })

  it('is marked undone by the undo of its Apply', () => {
    const athlete = onboardedAthlete()
    const card = propose(athlete, {
      type: 'writes',
      writes: [{ type: 'profileChanged', payload: { weeklyHours: 8 } }],
    })
    expect(card.effects[0]).toBe('Weekly hours: 8 h, was 6 h.')
    card.apply()
    athlete.write('changeUndone', { changeId: card.message().changeId })
    expect([athlete.state.profile.weeklyHours, card.message().undone]).toEqual([6, true])
  })

  it('still applies, or is still out of date, when it was stored with no list of effects', () => {
    const athlete = onboardedAthlete()
    const stored = (id: string, targetThen: number | null) => {
      const proposedAgainst = fingerprint([athlete.state.goal.id, targetThen])
      athlete.write('messagesPosted', {
        messages: [message(athlete, id, { proposedChange: target(13_500), proposedAgainst })],
      })
      return () => athlete.write('proposalApplied', { messageId: id })
    }
    expect(stored('outdated', 15_000)).toThrow('goal has changed')
    stored('open', null)()
    expect(athlete.state.goal.targetTimeSec).toBe(13_500)
  })
})

it("gives back the goal with its forecast's history when a card's new goal is undone", () => {
  const athlete = onboardedAthlete()
  athlete.train(15)
  const { goal, forecastHistory } = athlete.state
  const writes = [{ type: 'goalStarted', payload: { type: 'offseason' } }]
  athlete.write('changeUndone', { changeId: propose(athlete, { type: 'writes', writes }).apply() })
  expect(forecastHistory.length).toBeGreaterThan(2)
  expect(athlete.state).toMatchObject({ goal, forecastHistory })
})
