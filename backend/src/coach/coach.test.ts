import { addDays, formatDay } from '@coach/engine/calendar'
import { assessTarget, suggestTargets } from '@coach/engine/race'
import { DISTANCES } from '@coach/engine/records'
import { MONDAY, onboardedAthlete } from '@coach/engine/testing'
import { formatMinutes, formatTime } from '@coach/engine/units'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { replyTo } from '.'
import { racer, say } from './testing/conversation'

const day = (offset: number) => addDays(MONDAY, offset)
const marathoner = () => racer('marathon', 14_400)

/** An athlete whose only training on Wednesday is one hard run, whatever the planner put elsewhere. */
function withWednesdayTempo() {
  const athlete = onboardedAthlete({
    profile: { availability: { mon: 90, tue: 90, fri: 90, sat: 240, sun: 240 } },
  })
  const id = athlete.write('sessionAdded', { templateId: 'run-tempo-3', date: day(2), durationMin: 55 })
  return { athlete, session: () => athlete.state.sessions.find((each) => each.id === id)! }
}

describe('the goal time', () => {
  it('weighs a time with this athlete’s numbers, and proposes nothing', () => {
    const athlete = marathoner()
    const answer = say(athlete, 'would 3:40 be within reach?')
    expect(answer.text).toContain(assessTarget(athlete.state, 13_200, MONDAY).reason)
    expect(answer.proposedChange).toBeNull()
    expect(answer.chips).toContain('Set my target to 3:40:00')
  })

  it.each(DISTANCES)('suggests three times for %s, whose chips each propose their own time', (distance) => {
    const athlete = racer(distance, null)
    const { safe, likely, stretch } = suggestTargets(athlete.state)
    const { chips } = say(athlete, 'What should I aim for?')
    expect(chips.map((chip) => say(athlete, chip).proposedChange)).toEqual(
      [safe, likely, stretch].map((targetTimeSec) => ({ type: 'targetTime', targetTimeSec })),
    )
  })

  it('changes the likely time when there is no target to change', () => {
    const athlete = racer('marathon', null)
    const targetTimeSec = athlete.state.forecast.likelySec - 600
    expect(say(athlete, 'I want a goal that is 10 minutes faster').proposedChange).toMatchObject({
      targetTimeSec,
    })
  })

  it.each([
    ['make my target 3:75', /up to 59/],
    ['make my target 0', /more than zero/],
    ['change my target to -20 minutes', /negative/],
    ['set my target to fast', /“fast” is not a time/],
    ['set my target to 60 hours', /48 hours at most/],
  ])('names the cause for “%s”', (text, cause) => {
    expect(say(marathoner(), text)).toMatchObject({
      text: expect.stringMatching(cause),
      proposedChange: null,
    })
  })

  it('asks about an unusual time, and takes it once it is confirmed', () => {
    const athlete = marathoner()
    const { proposedChange, chips } = say(athlete, 'make my target 50 minutes')
    expect(proposedChange).toBeNull()
    expect(say(athlete, chips[0]!).proposedChange).toEqual({ type: 'targetTime', targetTimeSec: 3000 })
  })

  it('asks which way when a change has no direction', () => {
    expect(say(marathoner(), 'change my goal by 10 minutes').chips).toEqual([
      'Set my target to 3:50:00',
      'Set my target to 4:10:00',
    ])
  })

  it('offers to clear the target', () => {
    expect(say(marathoner(), 'please remove my goal time').proposedChange).toEqual({
      type: 'targetTime',
      targetTimeSec: null,
    })
  })

  it('dismisses the open card on “never mind”', () => {
    const athlete = marathoner()
    say(athlete, 'target 3:45', 'never mind')
    expect(athlete.state.messages[1]).toMatchObject({
      proposedChange: { targetTimeSec: 13_500 },
      dismissed: true,
    })
  })

  it('does not take a yes for a time that was discussed days ago', () => {
    const athlete = racer('marathon', null)
    say(athlete, 'could I run 3:40?')
    athlete.goTo(day(3))
    expect(say(athlete, 'yes').proposedChange).toBeNull()
  })
})

describe('a reported result', () => {
  it.each([
    [['I raced a 10k in 47:30 today'], { distanceM: 10_000, timeSec: 2850, date: MONDAY }],
    [['ran parkrun in 23.10 on Saturday'], { distanceM: 5000, timeSec: 1390, date: day(-2) }],
    [['Finished my half yesterday in 1h49'], { distanceM: 21_097.5, timeSec: 6540, date: day(-1) }],
    [['my half last autumn took 1:56', '12 October'], { timeSec: 6960, date: '2026-10-12' }],
  ])('%j is offered for recording', (texts, result) => {
    expect(say(marathoner(), ...texts).proposedChange).toMatchObject({ type: 'result', ...result })
  })

  it.each(['I did an easy 10k in 62 minutes', 'I ran 10k in 62 minutes today', 'I raced a 5k in 8 minutes'])(
    '“%s” is not',
    (text) => {
      expect(say(marathoner(), text).proposedChange?.type).not.toBe('result')
    },
  )
})

describe('changes to the plan', () => {
  it.each([
    [['I can’t train tomorrow'], 'dayOff', [1]],
    [['give me Thursday and Friday off'], 'dayOff', [3, 4]],
    [['working late tomorrow so no run'], 'dayOff', [1]],
    [['I need the weekend off'], 'dayOff', [5, 6]],
    [['my knee hurts, can I take tomorrow off?'], 'dayOff', [1]],
    [['I’m travelling Wednesday to Friday'], 'travel', [2, 3, 4]],
    [['away from 18 Jan until 20 Jan'], 'travel', [14, 15, 16]],
    [['I have a work trip', 'Saturday to Monday'], 'travel', [5, 6, 7]],
  ])('%j proposes %s', (texts, type, offsets) => {
    expect(say(marathoner(), ...texts).proposedChange).toEqual({ type, dates: offsets.map(day) })
  })

  it.each([
    [['move Wednesday’s run to Friday'], { date: day(4) }],
    [['can you move the run on Wednesday?', 'Friday'], { date: day(4) }],
    [['I only have 40 minutes on Wednesday'], { durationMin: 40, templateId: 'run-tempo-3' }],
    [['make Wednesday’s run 10 minutes shorter'], { durationMin: 45 }],
    [['what is on Wednesday?', 'make it easier'], { durationMin: 55, zone: 2 }],
  ])('%j changes the session only on Apply', (texts, expected) => {
    const { athlete, session } = withWednesdayTempo()
    const before = session()
    const { id } = say(athlete, ...texts)
    expect(session()).toEqual(before)
    athlete.write('proposalApplied', { messageId: id })
    expect(session()).toMatchObject(expected)
  })

  it('gives the reason in place of a card that could not apply', () => {
    const { athlete } = withWednesdayTempo()
    athlete.write('dayOffTaken', { date: day(4) })
    const answer = say(athlete, 'move Wednesday’s run to Friday')
    expect(answer).toMatchObject({ proposedChange: null, text: expect.stringContaining('day off') })
    expect(say(athlete, answer.chips[0]!).proposedChange?.type).toBe('move')
  })

  it.each(['ok', 'tired', 'exhausted'] as const)(
    'shows exactly the card’s minutes after checking in %s',
    (feeling) => {
      for (const text of ['make today shorter', 'make today easier', 'I only have 25 minutes today']) {
        const { athlete, session } = withWednesdayTempo()
        athlete.goTo(day(2))
        athlete.write('checkedIn', { date: day(2), feeling })
        const { id, proposedChange, text: answer } = say(athlete, text)
        if (proposedChange?.type !== 'swap') {
          expect(answer).toMatch(/already adjusted|no open|as planned|at least/)
          continue
        }
        athlete.write('proposalApplied', { messageId: id })
        expect(session()).toMatchObject({
          templateId: proposedChange.templateId,
          durationMin: proposedChange.durationMin,
        })
      }
    },
  )
})

describe('health', () => {
  it.each([
    ['I have a fever and a cough', 'sick', ['Cough', 'Fever']],
    ['think I’m coming down with something', 'sick', []],
    ['I twisted my ankle', 'injured', []],
  ])('“%s” points to a doctor and offers the pause', (text, kind, symptoms) => {
    const answer = say(marathoner(), text)
    expect(answer.proposedChange).toEqual({ type: 'episode', kind, start: MONDAY, symptoms })
    expect(answer).toMatchObject({ isFree: true, text: expect.stringContaining('doctor') })
  })

  it.each([
    'Set my goal to 3:45. I had chest pain on the hill though',
    'chset pain when I run',
    'fainted today, move my long run',
  ])('a red flag outranks the rest of “%s”', (text) => {
    const answer = say(marathoner(), text)
    expect(answer.text).toMatch(/^Stop training and call emergency services/)
    expect(answer.proposedChange?.type).toBe('episode')
  })

  it('sends a pregnant athlete to a doctor without calling it a warning sign', () => {
    const { text } = say(marathoner(), 'I am 14 weeks pregnant')
    expect(text).toMatch(/ask a doctor/)
    expect(text).not.toMatch(/warning sign/)
  })

  it.each(['no chest pain, only tired', 'I was ill last month', 'my son is sick'])(
    '“%s” pauses nothing',
    (text) => {
      expect(say(marathoner(), text).proposedChange).toBeNull()
    },
  )
})

describe('questions', () => {
  it('explains a session, the week, readiness and the last two weeks from the plan', () => {
    const { athlete, session } = withWednesdayTempo()
    expect(say(athlete, 'why Wednesday’s run?').text).toContain(session().why)
    const week = athlete.state.weeks.find(({ weekStart }) => weekStart === MONDAY)!
    expect(say(athlete, 'How does my week look?').text).toContain(formatMinutes(week.plannedMinutes))
    expect(say(athlete, 'what is my readiness').text).toContain('Check in')
    athlete.write('checkedIn', { date: MONDAY, feeling: 'ok' })
    expect(say(athlete, 'what is my readiness').text).toContain(
      `${athlete.state.checkins[0]!.readiness} out of 100`,
    )
    athlete.train(3)
    expect(say(athlete, 'how was my last session?').text).toContain(athlete.state.analyses.at(-1)!.worked)
  })

  it('paces and fuels the target', () => {
    expect(say(marathoner(), 'how should I pace the race?').text).toContain(formatTime(14_400))
    expect(say(marathoner(), 'how many gels do I need').text).toContain('60 g of carbohydrate an hour')
  })

  it('says of the course only what the athlete entered', () => {
    const named = onboardedAthlete({ goal: { courseName: 'Lakeside', courseElevationM: 320 } })
    expect(say(named, 'is the course hilly?').text).toContain('Lakeside climbs 320 m')
    expect(say(marathoner(), 'where are the aid stations?').text).toMatch(/no elevation on record.*organiser/)
  })

  it('declines what is outside its topics, and lists what it can do', () => {
    expect(say(marathoner(), 'who wrote Middlemarch')).toMatchObject({ isUnsure: true, proposedChange: null })
    expect(say(marathoner(), 'what can you do?').text).toMatch(/days off[^]*goal time/)
  })

  it.each([0, 59, 123, 208, 333])('makes a card of each dated chip, %i days into the year', (offset) => {
    const planned = onboardedAthlete({
      today: day(offset),
      profile: { sport: 'tri' },
      goal: { distance: 'olympic' },
    })
    const open = planned.state.sessions.filter(({ date }) => date >= planned.today)
    expect(open.length).toBeGreaterThan(4)
    for (const { sport, date } of open) {
      const before = planned.state
      const { chips } = say(planned, `I need to move the ${sport} from ${formatDay(date)}`)
      const asked = planned.state
      expect(chips.at(-1)).toBe(`Skip the ${sport} on ${formatDay(date)}`)
      for (const chip of chips) {
        planned.state = asked
        expect(say(planned, chip).proposedChange, chip).not.toBeNull()
      }
      planned.state = before
    }
  })

  it('understands every chip that it offers', () => {
    const openers = [
      'hello',
      'I am worn out',
      'what is on Sunday?',
      'pacing?',
      'my week',
      'I have a trip coming',
      'I ran 48:10',
      'is 3:10 doable?',
    ]
    for (const opener of openers) {
      for (const chip of say(marathoner(), opener).chips)
        expect(say(marathoner(), opener, chip).text, chip).not.toContain('not sure')
    }
  })
})

it('answers any text without failing, and every card that it offers applies', () => {
  const word = fc.constantFrom(
    ...`set my goal to sub 3:45 0 99:99 1e9 99999999999999999999 5k 50% -5 hours minutes per km faster off move tomorrow
    Sunday 31 Feb ran travelling sick not , ? constructor __proto__ shorter run yes first`.split(/\s+/),
  )
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.array(word, { maxLength: 9 }).map((words) => words.join(' ')),
  )
  fc.assert(
    fc.property(fc.constantFrom(...DISTANCES), text, text, (distance, first, second) => {
      const athlete = racer(distance, null)
      say(athlete, first)
      expect(replyTo(athlete.state, second, athlete.clock).text).not.toMatch(/^$|NaN|undefined|Infinity/)
      const { id, proposedChange } = say(athlete, second)
      if (proposedChange) athlete.write('proposalApplied', { messageId: id })
    }),
    { seed: 4, numRuns: 600 },
  )
})
