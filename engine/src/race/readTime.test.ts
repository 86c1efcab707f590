import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { DISTANCES, RUN_DISTANCES } from '../records'
import { formatPace, formatTime, spellTime, unitMetres, unmistakableTime } from '../units'
import { PLAUSIBLE_SECONDS, RUN_METRES } from './distances'
import { splitTriathlon } from './legs'
import { readLegTime } from './readLegTime'
import { paceAlsoMeant, readRaceTime, readResultTime, writeTime } from './readTime'
import { triathlete } from './testing'

const seeded = { seed: 4, numRuns: 1000 }
const secOf = (text, distance, units = 'metric') => {
  const read = readRaceTime(text, distance, units)
  return read.ok ? read.sec : read.message
}

describe('a typed race time', () => {
  test.each([
    ...['3:45', '3.45', '3,45', '3h45', '3H45', ' 3 : 45 ', '3 45', '3;45', '3:45:00', '03:45:00', '3.45.00'],
    ...[
      '3 h 45 min',
      '3 hours, 45 minutes',
      '3hrs and 45 mins',
      '3h45m',
      '3:45h',
      '225 min',
      '225:00',
      '3.75 h',
    ],
    ...['３：４５', "3h45'", '13500s', '3h:45m', '3:45. ', '3 hr. 45 min.'],
  ])('%s is a 3:45:00 marathon', (text) => expect(secOf(text, 'marathon')).toBe(13_500))

  test.each([
    '22:30',
    '22.30',
    '22m30',
    '22’30”',
    "22'30''",
    '22.5',
    '22,5 min',
    '22:30 min',
    '2230',
    '0:22:30',
  ])('%s is a 22:30 5K', (text) => expect(secOf(text, '5k')).toBe(1350))

  test.each([
    ['1h30', 'half', 5400],
    ['90', 'half', 5400],
    ['1.5', 'half', 5400],
    ['4', 'marathon', 14_400],
    ['sub 4', 'marathon', 14_399],
    ['Sub-20', '5k', 1199],
    ['1:05', '10k', 3900],
    ['65:00', '10k', 3900],
    ['58:30', 'sprint', 3510],
    ['12:30', 'full_ironman', 45_000],
    ['12:30', '5k', 750],
    ['22:30.4', '5k', 1350],
    ['22:30.45', '5k', 1350],
    ['3h45:10', 'marathon', 13_510],
    ['5:20/km', 'marathon', 13_502],
    ['5.20 min/km', 'marathon', 13_502],
    ['5:20 per kilometre', 'marathon', 13_502],
    ['5:20 pace', 'marathon', 13_502],
    ['5 min/km', '10k', 3000],
    ['8:30/mi', 'marathon', 13_372],
    ['8:30 a mile', 'marathon', 13_372],
    ['12 km/h', '10k', 3000],
  ])('%s for %s is %i seconds', (text, distance, sec) => expect(secOf(text, distance)).toBe(sec))

  test('a pace without a unit is in the athlete’s own', () => {
    expect(secOf('8:30 pace', 'marathon', 'imperial')).toBe(13_372)
  })

  test.each([
    ['0', /more than zero/],
    ['0:00', /more than zero/],
    ['0:00/km', /more than zero/],
    ['-3:45', /negative/],
    ['fast', /“fast” is not a time/],
    ['5k', /not a time/],
    ['3:75', /up to 59, so 75/],
    ['3h75', /up to 59, so 75/],
    ['3:45:60', /up to 59, so 60/],
    ['3:5', /two digits/],
    ['3:', /Write a time as/],
    ['45m 3h', /hours, then minutes/],
    ['49:00:00', /48 hours/],
    ['  ', /Enter a time/],
    ['9'.repeat(5000), /too long/],
  ])('bad input %#: the message names the cause', (text, cause) =>
    expect(secOf(text, 'marathon')).toMatch(cause),
  )

  test('asks where no reading fits, or two do, and each offered answer reads', () => {
    expect(readRaceTime('45:00', 'marathon', 'metric').options).toEqual(['45:00:00', '45 min'])
    expect(readRaceTime('345', 'marathon', 'metric').options).toEqual(['5:45:00', '3:45:00'])
    expect(readRaceTime('3.45 h', 'marathon', 'metric').options).toEqual(['3:45:00', '3:27:00'])
    expect(readRaceTime('4:30', '5k', 'metric').options).toEqual(['4:30/km'])
    expect(readRaceTime('4:30', 'half', 'metric').options).toEqual(['4:30/km', '4:30:00'])
    expect(secOf('45 min', 'marathon')).toBe(2700)
  })

  test('a time under the world best reads, and is marked implausible', () => {
    expect(readRaceTime('12:00', '5k', 'metric')).toMatchObject({ sec: 720, isPlausible: false })
    expect(readRaceTime('1:42', 'marathon', 'metric')).toMatchObject({ sec: 6120, isPlausible: false })
  })

  test('a triathlon takes no pace', () => expect(secOf('5:20/km', 'olympic')).toMatch(/finish time/))

  test.each([
    ['swim', '38', 2280],
    ['swim', '2:00/100m', 2280],
    ['bike', '2:55', 10_500],
    ['bike', '30 km/h', 10_800],
    ['run', '6:00/km', 7595],
  ])('the %s of a half typed as %s is %i seconds', (leg, text, sec) => {
    expect(readLegTime(text, triathlete('half_ironman').state, 'half_ironman', leg).sec).toBe(sec)
  })

  test('a bike leg typed in watts is ridden at those watts', () => {
    const { state } = triathlete('half_ironman')
    const { sec } = readLegTime('170 W', state, 'half_ironman', 'bike')
    expect(splitTriathlon(state, 'half_ironman', 20_000, { bike: sec }).legs[2].watts).toBe(170)
  })

  test('a time for a field states its units where the short form would be misread', () => {
    const read = (text) => readRaceTime(text, 'marathon', 'metric')
    expect([13_500, 225].map((sec) => writeTime(sec, read))).toEqual(['3:45:00', '3m 45s'])
  })

  test('a result reads at any distance', () => {
    expect(readResultTime('6:10', 1609, 'metric').sec).toBe(370)
    expect(readResultTime('6:10', 50_000, 'metric').sec).toBe(22_200)
  })
})

describe('round trips', () => {
  const distances = fc.constantFrom(...DISTANCES)

  test('a formatted time parses back to itself, from half the world best up to 48 hours', () => {
    const cases = distances.chain((distance) =>
      fc.tuple(
        fc.constant(distance),
        fc.integer({ min: PLAUSIBLE_SECONDS[distance].least / 2, max: 172_800 }),
      ),
    )
    fc.assert(
      fc.property(cases, ([distance, sec]) => secOf(formatTime(sec), distance) === sec),
      seeded,
    )
  })

  test('any time at all parses back once its units are written', () => {
    const times = fc.oneof(fc.integer({ min: 1, max: 3600 }), fc.integer({ min: 1, max: 172_800 }))
    fc.assert(
      fc.property(distances, times, (distance, sec) =>
        [spellTime(sec), unmistakableTime(sec)].every((text) => secOf(text, distance) === sec),
      ),
      seeded,
    )
  })

  test('a formatted pace gives the time that has that pace', () => {
    const units = fc.constantFrom('metric', 'imperial')
    fc.assert(
      fc.property(
        fc.constantFrom(...RUN_DISTANCES),
        units,
        fc.integer({ min: 150, max: 1500 }),
        (race, unit, pace) => {
          const text = formatPace((pace * 1000) / unitMetres(unit), unit)
          expect(Math.abs(secOf(text, race) - (pace * RUN_METRES[race]) / unitMetres(unit))).toBeLessThan(
            0.501,
          )
        },
      ),
      seeded,
    )
  })

  test('any text gives a savable time or a message', () => {
    const typed = fc.string({ unit: fc.constantFrom(...'0123456789:.,; hms/ki\'"-'), maxLength: 10 })
    fc.assert(
      fc.property(typed, distances, (text, distance) => {
        const read = readRaceTime(text, distance, 'metric')
        return read.ok
          ? Number.isInteger(read.sec) && read.sec > 0 && read.sec <= 172_800
          : read.message.length > 0
      }),
      { ...seeded, numRuns: 5000 },
    )
  })
})

test.each([
  ['5:20', 'marathon', 'metric', '5:20/km'],
  ['5:20', 'marathon', 'imperial', null],
  ['3:45', 'marathon', 'metric', null],
  ['5:20:00', 'marathon', 'metric', null],
  ['5:20', 'half_ironman', 'metric', null],
])('“%s” for a %s in %s units also offers the pace %s to a 4-hour runner', (text, distance, units, pace) => {
  expect(paceAlsoMeant(text, distance, units, 14_400)).toBe(pace)
})
