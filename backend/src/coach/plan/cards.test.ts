import { addDays } from '@coach/engine/calendar'
import { MONDAY, onboardedAthlete, TestAthlete } from '@coach/engine/testing'
import { describe, expect, it } from 'vitest'
import { say } from '../testing/conversation'

const day = (offset: number) => addDays(MONDAY, offset)

// Today is Monday 4 January 2027. The sessions are added one by one, so that a change to the planner moves none.
const SESSIONS = {
  tempo: ['run-tempo-3', 0, 55],
  easy: ['run-easy-1', 1, 50],
  climbs: ['run-long-climbs-3', 3, 45],
  long: ['run-long-1', 6, 120],
  fartlek: ['run-fartlek-2', 10, 40],
  nextLong: ['run-long-1', 13, 120],
} as const
const planned = onboardedAthlete()
planned.state = { ...planned.state, sessions: [] }
const ids = Object.fromEntries(
  Object.entries(SESSIONS).map(([name, [templateId, offset, durationMin]]) => [
    name,
    planned.write('sessionAdded', { templateId, date: day(offset), durationMin }),
  ]),
)

function answerTo(texts: string) {
  const athlete = new TestAthlete(MONDAY)
  athlete.state = planned.state
  return say(athlete, ...texts.split(' >> '))
}
const cardFor = (texts: string) => answerTo(texts).proposedChange

describe('the days of a card', () => {
  it.each([
    ['funeral on saturday so i cant train friday', [4]],
    ['cant train friday party on saturday', [4]],
    ['found out today that i cant run thursday', [3]],
    ['cant do friday, saturday is fine', [4]],
    ['cant do wed and i cant do fri either', [2, 4]],
    ['cant train thursday, back on saturday', [3, 4]],
    ['no training between wednesday and friday', [2, 3, 4]],
    ['no running tue or wed pls', [1, 2]],
    ['need 3 days off from tomorrow', [1, 2, 3]],
    ['next week i cant train tuesday to thursday', [8, 9, 10]],
    ['no running saturday to monday next week', [5, 6, 7]],
    ['cant train wed to sat except friday', [2, 3, 5]],
    ['cant train jan 12-13', [8, 9]],
    ['cant train on the 12th and 14th', [8, 10]],
    ['cant train 14/1', [10]],
    ['cant train 1/14', [10]],
    ['cant train a week on friday', [11]],
    ['no way i can train on friday', [4]],
    ['were hosting on friday so training is off', [4]],
    ['2moro off pls', [1]],
    ['i can train tuesday but not wednesday', [2]],
    ['what is on tomorrow >> cant make it', [1]],
    ['cant train thursday >> actually friday', [4]],
    ['i need a day off next month >> friday', [4]],
  ])('takes the right days off for “%s”', (text, offsets) => {
    expect(cardFor(text)).toEqual({ type: 'dayOff', dates: offsets.map(day) })
  })

  it.each([
    ['in paris fri-sun', [4, 5, 6]],
    ['going to spain thursday for 2 days', [3, 4]],
    ['leaving friday for a trip, back sunday', [4, 5, 6]],
    ['great run today. im away next tuesday and wednesday', [8, 9]],
    ['away wed to fri next week', [9, 10, 11]],
    ['away 30 jan - 2 feb', [26, 27, 28, 29]],
    ['away 8-9 february', [35, 36]],
  ])('marks the right travel days for “%s”', (text, offsets) => {
    expect(cardFor(text)).toEqual({ type: 'travel', dates: offsets.map(day) })
  })

  it.each([
    'i cant train in march',
    'i need a few days off',
    'i want a day off this week',
    'no run on 31 feb',
  ])('asks which days for “%s”', (text) => {
    expect(answerTo(text)).toMatchObject({ proposedChange: null, text: expect.stringMatching(/^Which days/) })
  })
})

describe('the session of a card', () => {
  it.each([
    ['move the long run to saturday', 'long', 5],
    ['im out on thursday so move the long run to saturday', 'long', 5],
    ['cant do sunday, can i do the long run saturday', 'long', 5],
    ['move the long run to saturday im working sunday', 'long', 5],
    ['move the long run to saturday not friday', 'long', 5],
    ['can i do the long run a day early', 'long', 5],
    ['move the long run to saturday >> actually friday', 'long', 4],
    ['move next weeks long run to saturday', 'nextLong', 12],
    ['move next thursdays run to saturday', 'fartlek', 12],
    ['move the hills to friday and keep the long run on sunday', 'climbs', 4],
    ['cant do thursday, move it to friday', 'climbs', 4],
    ['ill do the tempo on wednesday instead of today', 'tempo', 2],
    ['as im working friday move the long run to saturday', 'long', 5],
    ['push tomorrow back a day', 'easy', 2],
  ])('“%s” moves the %s session', (text, name, offset) => {
    expect(cardFor(text)).toEqual({ type: 'move', sessionId: ids[name], date: day(offset) })
  })

  it.each([
    ['party on thursday so make tomorrow shorter', 'easy', 35],
    ['tomorrow i can do 30 minutes', 'easy', 30],
    ['cant train for more than 30 min tomorrow', 'easy', 30],
    ['slept 5 hours, only have 40 minutes today', 'tempo', 40],
    ['2 hour meeting today so only 40 minutes to run', 'tempo', 40],
    ['the long run is too long, make it 90 minutes', 'long', 90],
    ['ran hard yesterday, make today easier', 'tempo', 55],
  ])('“%s” changes the %s session', (text, name, durationMin) => {
    expect(cardFor(text)).toMatchObject({ type: 'swap', sessionId: ids[name], durationMin })
  })

  it('swaps two days in one card', () => {
    expect(cardFor('swap today and tomorrow').writes.map(({ payload }) => payload)).toEqual([
      { sessionId: ids.tempo, date: day(1) },
      { sessionId: ids.easy, date: day(0) },
    ])
  })
})

it.each([
  'ive got thursday off work',
  'my sister is away on friday',
  'no need for a day off tomorrow',
  'what if i cant train friday',
  'i cant run in the heat',
  'im busy but ill get it done today',
  'can i do the run on thursday on a treadmill',
  'can my friend join the long run on saturday',
  'move tomorrows long run to saturday',
  'my brother ran a 10k in 41:00',
  'never move my long run to saturday',
  'cancel my day off on friday',
  'dont give me friday off, im fine',
  'do not mark friday off',
  'im confused about running in the heat',
  'im no longer away on friday',
  'cant run outside tomorrow is the treadmill ok',
  'skip the warm up today?',
  'feeling better, end sick mode',
  'i am over my cold',
  'recovered from the flu',
  'i have a 2 hour meeting tomorrow',
  'add 10 minutes to my warm up',
  '52:10 today, so close',
  'have to be home by 10:15 on sunday',
  'found a bug in the app',
  'i got my flu jab today',
  'my ankle does not hurt now',
  'before the injury i had my eye on 3:30',
  'my heart is set on this race',
  'the hills left me out of breath',
  'lost 2kg this month happy with that',
])('offers no card for “%s”', (text) => {
  expect(cardFor(text)).toBeNull()
})

describe('health in everyday words', () => {
  it.each([
    ['ive had a cold since sunday', 'sick'],
    ['i was sick last night', 'sick'],
    ['my kids gave me their cold', 'sick'],
    ['had a cough since friday', 'sick'],
    ['temp is 38.5', 'sick'],
    ['saw stars and had to sit down on the kerb, room still spinning', 'sick'],
    ['feeling better but knee still hurts', 'injured'],
    ['cant stop coughing', 'sick'],
    ['aching all over with a fever', 'sick'],
    ['lower back has seized up', 'injured'],
    ['knee was fine yesterday but hurts today', 'injured'],
  ])('“%s” offers the pause', (text, kind) => {
    expect(cardFor(text)).toMatchObject({ type: 'episode', kind })
  })

  it('lists the emergency signs beside any sickness', () => {
    expect(answerTo('temperature of 39.8 and a stiff neck').text).toMatch(
      /stiff neck, stop and call emergency/,
    )
  })

  it('gives the emergency signs for a symptom that it does not know, and understands its own chips', () => {
    const answer = answerTo('got some tingling in my fingers')
    expect(answer).toMatchObject({ text: expect.stringContaining('emergency'), isFree: true })
    expect(answer.chips.map((chip) => cardFor(chip)?.type)).toEqual(['episode', 'episode'])
  })
})

it('says when the taper starts', () => {
  expect(answerTo('when do i start tapering').text).toContain('The taper starts on')
})

it('leaves a triathlete the day’s other session when one sport is ruled out', () => {
  const athlete = onboardedAthlete({ profile: { sport: 'tri' }, goal: { distance: 'olympic' } })
  athlete.state = { ...athlete.state, sessions: [] }
  for (const templateId of ['run-easy-1', 'swim-aerobic-2'])
    athlete.write('sessionAdded', { templateId, date: day(1), durationMin: 45 })
  expect(say(athlete, 'cant swim tomorrow, pool is shut')).toMatchObject({
    proposedChange: { writes: [{ type: 'sessionSkipped' }] },
    text: expect.stringMatching(/skip Aerobic swim/),
  })
})

it('answers a question with no question mark', () => {
  expect(answerTo('when is my long run').text).toMatch(/^On Sunday/)
  expect(answerTo('is wednesday a rest day').text).toMatch(/^You rest on Wednesday/)
  expect(answerTo('when is my next deload').text).toContain('Your next recovery week starts on')
})
