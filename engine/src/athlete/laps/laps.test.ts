import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { addDays } from '../../calendar'
import { flattenSteps } from '../../library'
import { ownTemplateId } from '../../own'
import { suitedTemplates } from '../../planning'
import { MONDAY, onboardedAthlete } from '../../testing'
import { sessionSteps } from '../../workout'
import { effortsDone, heldEfforts } from '.'

function importLaps(athlete, sport, laps) {
  const sum = (field) => laps.reduce((total, lap) => total + (lap[field] ?? 0), 0)
  const activity = {
    externalId: 'file',
    sport,
    start: `${MONDAY}T06:00:00.000Z`,
    date: MONDAY,
    durationSec: sum('sec'),
    distanceM: sum('metres') || null,
    avgHr: null,
    detail: { laps },
  }
  athlete.write('activitiesImported', { activities: [activity] })
}

/** A 25:00 5K runner, whose 5K pace is about 4:54 to 5:03 a kilometre. */
function imported(text, laps, sport = 'run') {
  const athlete = onboardedAthlete({ profile: { ftpW: 200, cssSecPer100m: 110 } })
  for (const { id } of athlete.sessionsOn(MONDAY)) athlete.write('sessionSkipped', { sessionId: id })
  const templateId = ownTemplateId(athlete.write('templateAdded', { sport, text }))
  const id = athlete.write('sessionAdded', { templateId, date: MONDAY })
  importLaps(athlete, sport, laps)
  const session = athlete.state.sessions.find((each) => each.id === id)
  expect(session.status).toBe('done')
  const efforts = effortsDone(athlete.state, session)
  return {
    athlete,
    seconds: efforts?.map(({ done }) => done?.sec),
    held: heldEfforts(athlete.state, session),
    analysis: athlete.state.analyses[0],
  }
}

const lap = (sec, metres) => ({ sec, metres })
const WARM_UP = [lap(390, 1000), lap(385, 1000)]
const COOL_DOWN = [lap(400, 1000)]
const JOG = lap(120, 290)
const SIX_800S = '2k wu, 6 x 800 @ 5k pace, 2 min jog, 1k cd'
const reps = (...seconds) => seconds.flatMap((sec) => [lap(sec, 806), JOG])

describe('planned against done', () => {
  it('finds even efforts in range', () => {
    const { seconds, held, analysis } = imported(SIX_800S, [
      ...WARM_UP,
      ...reps(239, 240, 238, 241, 240, 239),
      ...COOL_DOWN,
    ])
    expect(seconds).toEqual([239, 240, 238, 241, 240, 239])
    expect(held).toBe(true)
    expect(analysis.text).toContain('All six efforts were in range.')
    expect(analysis.worked).toContain('every effort in its range')
  })

  it('says that the last two faded, and by how much', () => {
    const { held, analysis } = imported(SIX_800S, [
      ...WARM_UP,
      ...reps(241, 241, 241, 241, 248, 250),
      ...COOL_DOWN,
    ])
    expect(analysis.text).toContain(
      'Of six efforts, four were in range and two slower than the range. The last two faded by 8 s.',
    )
    expect(analysis.change).toContain('easier end')
    expect(held).toBe(false)
  })

  it('adds up an effort that an extra press or an automatic lap has split', () => {
    const laps = [
      ...WARM_UP,
      lap(60, 150),
      ...reps(240, 240),
      lap(90, 300),
      lap(151, 503),
      lap(50, 120),
      lap(70, 170),
      ...reps(239, 238, 240),
      ...COOL_DOWN,
    ]
    expect(imported(SIX_800S, laps).seconds).toEqual([240, 240, 241, 239, 238, 240])
    const tempo = [
      ...WARM_UP,
      lap(130, 340),
      lap(318, 1000),
      lap(316, 1000),
      lap(317, 1000),
      lap(249, 790),
      lap(400, 1000),
      lap(200, 500),
    ]
    expect(imported('15 min easy, 20 min tempo, 10 min easy', tempo).analysis.text).toContain(
      'The effort was in range.',
    )
  })

  it('leaves out the effort whose press was missed', () => {
    const { seconds, analysis } = imported(SIX_800S, [
      ...WARM_UP,
      ...reps(240, 241),
      lap(361, 1096),
      ...reps(242, 239, 238),
      ...COOL_DOWN,
    ])
    expect(seconds).toEqual([240, 241, undefined, 242, 239, 238])
    expect(analysis.text).toContain('Your laps show five of the six efforts: five were in range.')
  })

  it('tells efforts from recoveries of the same length, and does without laps for standing rests', () => {
    const pairs = Array.from({ length: 8 }, () => [lap(119, 402), lap(170, 401)]).flat()
    expect(
      imported('2k wu, 8 x 400 @ 5k, 400 jog', [lap(620, 1600), lap(155, 400), ...pairs]).seconds,
    ).toEqual(Array(8).fill(119))
    const stopped = [...WARM_UP, ...[240, 241, 242, 243, 244, 245].map((sec) => lap(sec, 803)), ...COOL_DOWN]
    expect(imported(SIX_800S, stopped).seconds).toEqual([240, 241, 242, 243, 244, 245])
  })

  it.each([
    [
      'automatic kilometres',
      '2k wu, 5 x 1k @ 10k pace, 2 min jog, 1k cd',
      [390, 385, 310, 340, 335, 345, 338, 370, 400].map((sec, at) => lap(sec, at % 2 ? 994 : 1007)),
    ],
    [
      'another session',
      SIX_800S,
      [...WARM_UP, ...Array.from({ length: 12 }, () => [lap(85, 300), lap(90, 200)]).flat(), ...COOL_DOWN],
    ],
    [
      'an easy run with laps of the same length',
      SIX_800S,
      [...WARM_UP, ...Array.from({ length: 6 }, () => [lap(310, 800), lap(116, 300)]).flat()],
    ],
    [
      'a treadmill without distance',
      '10 min wu, 5 x 3 min Z5, 2 min jog',
      [600, 180, 120, 180, 120, 180, 120, 180, 120, 180, 120].map((sec) => lap(sec)),
    ],
  ])('says nothing of %s', (_, text, laps) => {
    const { seconds, held, analysis } = imported(text, laps)
    expect([seconds, held]).toEqual([undefined, undefined])
    expect(analysis.text).not.toMatch(/range|faded/)
  })

  it('judges a ride by its watts, and a swim by its lengths', () => {
    const ride = [
      { sec: 600, watts: 120 },
      ...[200, 202, 198, 176, 172].flatMap((watts) => [
        { sec: 300, watts },
        { sec: 180, watts: 100 },
      ]),
    ]
    expect(imported('10 min wu, 5 x 5 min @ 100%, 3 min easy', ride, 'bike').analysis.text).toContain(
      'two under the range. The last two faded by 26 W.',
    )
    const wall = { sec: 15, kind: 'recovery' }
    const swim = [
      lap(500, 400),
      wall,
      ...Array.from({ length: 8 }, () => [lap(110, 100), wall]).flat(),
      lap(260, 200),
    ]
    expect(imported('400 wu, 8 x 100 @ CSS, 15s rest, 200 cd', swim, 'swim').analysis.text).toContain(
      'All eight efforts were in range.',
    )
  })

  it.each([
    ['up after efforts in range', 1, 1],
    ['nowhere after efforts that were all too slow', 1.08, 0],
  ])('moves the level %s', (_, slowness, rise) => {
    const athlete = onboardedAthlete()
    const suited = () =>
      suitedTemplates(athlete.state, athlete.today).find(({ family }) => family === 'run-tempo')
    for (const { id } of athlete.state.sessions) athlete.write('sessionSkipped', { sessionId: id })
    const before = suited()
    const id = athlete.write('sessionAdded', { templateId: before.id, date: MONDAY })
    const steps = flattenSteps(
      sessionSteps(
        athlete.state,
        athlete.state.sessions.find((each) => each.id === id),
      ),
    )
    const laps = steps.map(({ kind, sec, target }) =>
      lap(sec, Math.round((1000 * sec) / (kind === 'work' ? target.high * slowness : 420))),
    )
    importLaps(athlete, 'run', laps)
    athlete.goTo(addDays(MONDAY, 7))
    expect(suited().level - before.level).toBe(rise)
  })

  it('rewords a fade in the athlete’s new units', () => {
    const laps = [...WARM_UP, ...[600, 600, 600, 570].flatMap((metres) => [lap(180, metres), JOG])]
    const { athlete, analysis } = imported('2k wu, 4 x 3 min @ 5k pace, 2 min jog', laps)
    expect(analysis.text).toContain('The last one faded by 16 s/km.')
    expect(analysis.change).toContain('easier end')
    athlete.write('profileChanged', { units: 'imperial' })
    expect(athlete.state.analyses[0].text).toContain('faded by 25 s/mi.')
  })

  it('never gives an effort the time of anything else, whichever press is missed or added', () => {
    const times = [236, 238, 240, 242, 244, 246]
    const press = fc.record({
      at: fc.nat(13),
      isMissed: fc.boolean(),
      share: fc.integer({ min: 10, max: 90 }),
    })
    fc.assert(
      fc.property(press, ({ at, isMissed, share }) => {
        const laps = [...WARM_UP, ...reps(...times), ...COOL_DOWN]
        const [a, b] = [laps[at], laps[at + 1]]
        const part = lap(Math.round((a.sec * share) / 100), Math.round((a.metres * share) / 100))
        if (isMissed) laps.splice(at, 2, lap(a.sec + b.sec, a.metres + b.metres))
        else laps.splice(at, 1, part, lap(a.sec - part.sec, a.metres - part.metres))
        const { seconds } = imported(SIX_800S, laps)
        expect(seconds.filter((sec, place) => sec === times[place]).length).toBe(
          seconds.filter(Boolean).length,
        )
        expect(seconds.filter(Boolean).length).toBeGreaterThanOrEqual(isMissed ? 5 : 6)
      }),
      { seed: 16, numRuns: 40 },
    )
  })
})
