import { addDays } from '@coach/engine/calendar'
import { findTemplate } from '@coach/engine/library'
import { isTuneUp } from '@coach/engine/records'
import { MONDAY, onboardedAthlete, TestAthlete } from '@coach/engine/testing'
import { describe, expect, it } from 'vitest'
import { say } from '../testing/conversation'

const day = (offset: number) => addDays(MONDAY, offset)

// Today is Monday 4 January 2027, and the race is on Sunday 23 May.
const planned = {
  run: onboardedAthlete({ goal: { targetTimeSec: 14_400 } }),
  tri: onboardedAthlete({
    profile: { sport: 'tri', weeklyHours: 9, ftpW: 230 },
    goal: { distance: 'half_ironman' },
  }),
}
const APPLY = 'Apply'

function after(texts: string, sport = 'run') {
  const athlete = new TestAthlete(MONDAY)
  athlete.state = planned[sport].state
  for (const text of texts.split(' >> ')) {
    if (text === APPLY) athlete.write('proposalApplied', { messageId: athlete.state.messages.at(-1).id })
    else say(athlete, text)
  }
  return athlete
}
const answerTo = (texts: string, sport?: string) => after(texts, sport).state.messages.at(-1)
const plan = ({ state }) => ({
  ...state,
  messages: [],
  stamps: {},
  undoable: [],
  forecast: state.forecast.likelySec,
})
const longRun = ({ sessions }) => sessions.find(({ templateId }) => findTemplate(templateId)?.role === 'long')
const added = ({ sessions }) => sessions.find(({ origin }) => origin === 'athlete')

const CHANGES = [
  ['skip the long run', (state) => longRun(state).status, 'skipped'],
  ['add a 30 minute swim on friday', added, { sport: 'swim', date: day(4), durationMin: 30 }],
  ['swap saturday and sunday', (state) => longRun(state).date, day(5)],
  ['cut sunday to 10k', (state) => Math.round(longRun(state).distanceM / 500), 20],
  [
    'can i ride instead of the long run',
    (s) => s.sessions.find(({ swappedFrom }) => swappedFrom).sport,
    'bike',
  ],
  ['make this week easier', (s) => s.sessions.some((each) => each.date <= day(6) && each.zone > 2), false],
  [
    'i swam 1500m in 35 minutes',
    (s) => s.activities[0],
    { sport: 'swim', durationSec: 2100, distanceM: 1500 },
  ],
  ['swam 2000m at lunch, 42 min', (state) => state.activities[0].distanceM, 2000],
  ['swam 1800 yards in 35 minutes', (state) => Math.round(state.activities[0].distanceM), 1646],
  ['did 6 miles at 9:30 pace', (state) => state.activities[0].durationSec, 3420],
  ['long run on saturday just for this week', (state) => longRun(state).date, day(5)],
  ['on a cruise 12 to 14 jan, block it out', (state) => state.daysOff.length, 3],
  ['when is my long run >> skip that one', (state) => longRun(state).status, 'skipped'],
  ['id like a 45 minute recovery spin on friday', added, { sport: 'bike', durationMin: 45 }],
  ['cap the long run at 6 miles', (state) => Math.round(longRun(state).distanceM / 1609), 6],
  ['saturday and sunday should trade places', (state) => longRun(state).date, day(5)],
  ['the forecast is bad for the weekend, can i do the long run friday', (s) => longRun(s).date, day(4)],
  ['i have the kids every tuesday so keep it clear', (state) => state.profile.availability.tue, 0],
  ['make friday my regular day off', (state) => state.profile.availability.fri, 0],
  ['this plan is too hard', (state) => state.profile.weeklyHours, 5],
  ['the plan feels too easy', (state) => state.profile.weeklyHours, 7],
  ['im away the weekend of 16 jan', (state) => state.travelDays, [{ date: day(12) }, { date: day(13) }]],
  ['im abroad the week of 18 jan', (s) => [s.travelDays[0].date, s.travelDays.length], [day(14), 7]],
  ['wedding on 16 jan so that weekend is out', (s) => s.daysOff, [{ date: day(12) }, { date: day(13) }]],
  ['skip the next two runs', (s) => s.sessions.filter(({ status }) => status === 'skipped').length, 2],
  ['todays session is done', (state) => state.sessions.some(({ status }) => status === 'done'), true],
  ['i raced a 10k in 47:30 today', (state) => state.forecast.basis.timeSec, 2850],
  ['i can train 8 hours a week now', (state) => state.profile.weeklyHours, 8],
  ['i cant run on tuesdays anymore', (state) => state.profile.availability, { mon: 90, tue: 0 }],
  ['long runs on saturdays from now on', (state) => state.profile.longRunDay, 'sat'],
  [
    'i have track with my club every wednesday',
    (s) => s.profile.fixedSessions[0],
    { weekday: 'wed', isHard: true },
  ],
  ['no more strength sessions please', (state) => state.profile.strength, false],
  ['my max heart rate is 188', (state) => state.profile.maxHr, 188],
  ['i weigh 165 lbs', (state) => state.profile.weightKg, 74.8],
  ['switch to miles', (state) => state.profile.units, 'imperial'],
  [
    'i have a 10k race on 14 march',
    (s) => s.sessions.find(isTuneUp),
    { date: '2027-03-14', raceDistance: '10k' },
  ],
  ['my race has moved to 6 june', (state) => state.goal.raceDate, '2027-06-06'],
  ['i want to do the half instead', (state) => state.goal, { distance: 'half', raceDate: '2027-05-23' }],
  ['im away thursday to saturday', (state) => state.travelDays.length, 3],
  ['friday off >> Apply >> i can train on friday after all', (state) => state.daysOff.length, 0],
  ['im exhausted', (state) => state.checkins[0].feeling, 'exhausted'],
  ['i have a fever >> Apply >> im better now', (state) => state.episodes[0].end, MONDAY],
  ['it will be 28 degrees', (state) => state.goal.expectedTempC, 28],
  ['the course has 1000 ft of climbing', (state) => state.goal.courseElevationM, 305],
  ['what would it take to run 3:58?', (state) => state.profile.weeklyHours > 6, true],
  ['on holiday 12-14 jan and wont be training', (state) => state.daysOff.length, 3],
  ['take thursday off and add a swim on friday', (s) => [s.daysOff[0].date, added(s).date], [day(3), day(4)]],
  ['skiing 12 to 14 jan, there will be zero running', (state) => state.daysOff.length, 3],
  ['wedding on 15 may, so no running from the 13th to the 17th', (s) => s.daysOff[0].date, '2027-05-13'],
  ['saturday looks wet. trade it with sunday?', (state) => longRun(state).date, day(5)],
  ['just back from 30km on the bike, 70 minutes', (state) => state.activities[0].distanceM, 30_000],
  ['add a 30 minute swim after the long run', added, { sport: 'swim', date: day(6) }],
  ['i run with my club every tuesday and thursday', (state) => state.profile.fixedSessions.length, 2],
  ['swap saturday and sunday next week', (s) => s.sessions.find(({ isPinned }) => isPinned).date, day(12)],
  ['im unavailable tomorrow and the day after', (state) => state.daysOff.length, 2],
  ['the marathon is on the 22nd not the 23rd', (state) => state.goal.raceDate, '2027-05-22'],
  ['managed 6 easy miles in 57 min', (state) => Math.round(state.activities[0].distanceM), 9656],
  ['how long is the run on sunday >> make it an hour', (state) => longRun(state).durationMin, 60],
  ['drop to 7 hours', (state) => state.profile.weeklyHours, 7, 'tri'],
  ['set my goal to 3:50', (state) => state.goal.targetTimeSec, 13_800],
  ['my ftp is 260 now', (state) => state.profile.ftpW, 260, 'tri'],
  ['i want to do the bike in 3:10', (state) => state.goal.pinnedLegs, { bike: 11_400 }, 'tri'],
].map(([texts, read, expected, sport]) => ({ texts, read, expected, sport }))

describe('a card', () => {
  it.each(CHANGES)('for “$texts” makes that change', ({ texts, read, expected, sport }) => {
    expect({ value: read(after(`${texts} >> Apply`, sport).state) }).toMatchObject({ value: expected })
  })

  it.each(CHANGES)('for “$texts” is undone exactly by “undo that”', ({ texts, sport }) => {
    expect(plan(after(`${texts} >> Apply >> undo that >> Apply`, sport))).toEqual(plan(after(texts, sport)))
  })

  it('is undone in turn, the last first', () => {
    const both = 'friday off >> Apply >> switch to miles >> Apply >> undo that >> Apply'
    expect(after(both).state).toMatchObject({ profile: { units: 'metric' }, daysOff: [{ date: day(4) }] })
    expect(after(`${both} >> undo >> Apply`).state.daysOff).toEqual([])
  })

  it('for a bike in the shop takes out only rides', () => {
    const { sessions, daysOff } = after('bikes in the shop until sunday >> Apply', 'tri').state
    const skipped = sessions.filter(({ status }) => status === 'skipped').map(({ sport }) => sport)
    expect([new Set(skipped), daysOff]).toEqual([new Set(['bike']), []])
  })

  it('never takes a race out with the days round it', () => {
    const athlete = after('i have a half marathon on april 11 >> Apply >> i cant train from 9 to 12 april')
    expect(athlete.state.messages.at(-1)).toMatchObject({
      text: expect.stringContaining('Your race on Sun 11 Apr stays'),
      proposedChange: { dates: ['2027-04-09', '2027-04-10', '2027-04-12'] },
    })
  })

  it('comes for the new subject, after a question about the target', () => {
    const texts = 'what should I aim for? >> I have a half marathon on April 18, can you put it in the plan'
    expect(answerTo(texts).proposedChange.writes).toMatchObject([{ type: 'tuneUpAdded' }])
  })

  it.each([
    'I want to improve my VO2max',
    'what pace for 800s',
    'Should I skip breakfast before a run?',
    'tomorrow ill run before work',
    'should i skip the long run',
    'i didnt do todays run',
    'i skipped sundays run',
    'i might skip tomorrow',
    'add a 5 minute tempo run on friday',
    'take next week off >> forget it, the trip is cancelled',
    'what minute miles do i need on the day to hit my target?',
    'delete the run i just logged',
    'we used to ride every sunday',
    'on sunday ive only got my lunch hour',
    'bump me up to 7.5 hours a week',
    'shift everything back a day',
    'what splits would add up to a 3:45 finish for me?',
    'i ran a 19 minute 5k back in high school, twenty years ago',
    'next week looks too light, i want more of a challenge',
    'lay out the weekend for me, friday to monday',
    'my boss is away next week so work will be quiet',
    'the long run on 2 may has to go on 30 april',
    'is my race on 1 august',
    'i used to train 10 hours a week',
    'if i hold 5:30 per km what do i finish in',
    'what if i only trained 4 days a week',
  ])('does not come for “%s”', (text) => {
    expect(answerTo(text).proposedChange).toBeNull()
  })
})

describe('a question', () => {
  it.each([
    ['How fast should my easy runs be?', /^[^\n]*\nEasy \(zone 2\): 6:03–6:43\/km$/],
    ['whats my easy pace >> in miles?', /9:44–10:49\/mi/],
    ['whats my 5k pace', /^Your 5k pace is 5:00\/km/],
    ['what pace for 800s', /3:39–4:04 for 800 m/],
    ['my max hr is 190 >> Apply >> what heart rate for easy runs', /heart rate of 145–153/],
    ['what is a tempo run', /^A tempo run is 20 to 40 minutes[^]*5:09–5:31\/km/],
    ['do i have to breathe on both sides', /^It is useful and not required/],
    ['When is my next rest day?', /^Your next rest day is/],
    ['whats on sunday >> and saturday?', /^On Saturday|^You rest on Saturday/],
    ['whats on saturday >> and the day after', /^On Sunday/],
    ['how big is next week >> and the one after?', /^The week of Mon 18 Jan/],
    ['whats on three weeks from today', /Mon 25 Jan/],
    ['move the april 11 long run to the 10th', /^I can change sessions of this week and next/],
    ['how should i warm up for track', /^Before a hard session/],
    ['at what water temp are wetsuits banned', /ban wetsuits\.$/],
    ['whats a good marathon breakfast >> how long before the start?', /^About three hours before/],
    ['what does week 12 look like', /^The week of Mon 22 Mar[^]*Sun 28 Mar: /],
    ['what is on 18 april', /^On Sun 18 Apr: [^]*forecast/],
    ['whats the longest run in my plan', /^Your longest run to come is \d h.*km, on Sun/],
    ['i ran 8k in 50 minutes >> Apply >> how far have i run this week', /1 × run, 50 min, 8 km/],
    ['how much running is planned for march', /^From \w+ \d Mar, that month has \d\d h.*\d\d × run/],
    ['where could i find ten minutes on my finish time?', /10 min faster than your likely time/],
    ['whats on a fortnight today', /Mon 18 Jan/],
    ['what pace is a 3:30 marathon', /4:59\/km, or 8:01\/mi/],
    ['are 4 hours enough?', /^On 4 hours a week, your likely time is 4:\d\d:\d\d, [\d:]+ slower/],
    ['what if i trained 7 hours a week >> and 9?', /^On 9 hours a week.* faster/],
    ['am I on track?', /^Your target is 4:00:00[^]*Longest run/],
    ['could i run 3:45? >> what is that as a half?', /Half marathon: 1:47:55/],
    ['what could i run a 5k in', /5K: 25:00/],
    ['how much would 85F on race day cost me?', /^At 85 °F.* slower/],
    ['what would three weeks off do to my time', /^After 21 days off.* slower/],
    ['what pace per mile is a 3:50 marathon', /8:46\/mi/],
    ['what is a taper >> when is mine', /^The taper starts on/],
    ['i weigh 70 kg >> Apply >> how do i carb load', /560 to 700 g a day/],
  ])('“%s” gets its own answer', (texts, answer) => {
    expect(answerTo(texts)).toMatchObject({ text: expect.stringMatching(answer), isUnsure: false })
  })

  it('on a triathlete’s weekly hours is no change of target', () => {
    expect(answerTo('drop to 7.5 hours', 'tri')).toMatchObject({
      proposedChange: null,
      chips: ['Set my weekly hours to 7', 'Set my weekly hours to 8'],
    })
  })

  it('on the longest brick gets its ride and its run', () => {
    expect(answerTo('whats my longest brick', 'tri').text).toMatch(
      /^Your longest brick to come is .*\(\d h.*\) (on \w+ \d+ \w+) and .*\) \1\.$/,
    )
    expect(answerTo('whats my longest brick').text).toBe('Your plan has no brick to come.')
  })

  it('on race morning gets the opening pace, and a week later no old target', () => {
    const athlete = onboardedAthlete({ goal: { targetTimeSec: 14_400, raceDate: day(6) } })
    athlete.goTo(day(6))
    expect(say(athlete, 'What pace should I start at?').text).toMatch(/The start: .*5:4\d\/km/)
    athlete.write('resultAdded', { distanceM: 42_195, timeSec: 14_700, date: day(6) })
    athlete.goTo(day(13))
    for (const text of [
      'how should I pace the race?',
      'what is my target?',
      'is 3:50 realistic?',
      'am I on track?',
    ])
      expect(say(athlete, text).text).toMatch(/^Your race is over: you finished in 4:05:00, 5:00 over/)
  })
})

it.each([
  'i want easter monday off',
  'move the long run to easter saturday',
  'skip bank holiday monday',
  'im away easter weekend',
  'whats on easter sunday',
  'good friday off please',
  'i want easter monday off, 29 march',
])('takes no holiday for the coming weekday: %s', (text) =>
  expect(answerTo(text)).toMatchObject({
    proposedChange: null,
    text: expect.stringContaining('with the date'),
  }),
)

it.each(['i got flu over easter and still have a fever', 'my knee has hurt since easter sunday'])(
  'offers a pause whichever holiday is named: %s',
  (text) => expect(answerTo(text).proposedChange?.type).toBe('episode'),
)

it('takes back a session that was marked done by mistake', () => {
  const statuses = (athlete) => athlete.state.sessions.map(({ status }) => status)
  const marked = 'done todays run >> Apply'
  expect(statuses(after(marked))).toContain('done')
  const athlete = after(`${marked} >> i didnt actually do that run, ticked it by accident >> Apply`)
  expect(statuses(athlete)).toEqual(statuses(planned.run))
  expect(athlete.state.activities).toEqual([])
})

it('offers no day off to one who moves indoors', () => {
  const answer = answerTo('snowing here so ill have to do today on the treadmill')
  expect(answer).toMatchObject({ proposedChange: null, text: expect.stringContaining('treadmill') })
})

it('offers to drop the target for one who only wants to finish', () => {
  const answer = answerTo('forget the time, i just want to finish')
  expect(answer.proposedChange).toEqual({ type: 'targetTime', targetTimeSec: null })
})

it('corrects the figure that it has just given', () => {
  expect(after('whats my ftp >> thats out of date, its 250 >> Apply', 'tri').state.profile.ftpW).toBe(250)
})
