import { describe, expect, test } from 'vitest'
import { FAMILIES, searchTemplates, sizeAsked, TEMPLATES } from '..'

const search = (q) => searchTemplates({ q })

describe('a session that is asked for by name', () => {
  test.each(
    Object.entries({
      'Yasso 800': 'run-yasso-1',
      mona: 'run-mona-fartlek-2',
      'the michigan': 'run-michigan-2',
      '30-30s run': 'run-30-30-1',
      'cut down': 'run-cutdown-1',
      'kenyan hills': 'run-kenyan-hills-1',
      'medium long': 'run-medium-long-1',
      '1200s': 'run-1200s-1',
      '6x1600': 'run-mile-repeats-5',
      'six by mile': 'run-mile-repeats-5',
      '2 x 3 miles': 'run-long-repeats-7',
      '3x5k at marathon pace': 'run-marathon-pace-km-6',
      'mile trial': 'run-trial-1',
      '5k time trial': 'run-test-1',
      aquajogging: 'run-aqua-1',
      'norwegian 4x4': 'run-vo2-3',
      '20 minute tempo': 'run-lt-tempo-3',
      'thirty min tempo': 'run-lt-tempo-7',
      'speed work': 'run-track-1',
      Rønnestad: 'bike-30-15-1',
      '30-15s': 'bike-30-15-1',
      tabatas: 'bike-tabata-1',
      century: 'bike-century-3',
      'ironman race simulation': 'bike-race-simulation-4',
      'swim bike brick': 'swim-to-bike-1',
      '40x100': 'swim-hundreds-4',
      'broken 1500': 'swim-olympic-pace-4',
      '8 min ftp test': 'bike-short-test-1',
      'tabata run': 'run-tabata-1',
      T30: 'swim-timed-trial-2',
      'oregon 40/30': 'run-oregon-1',
      'sprint float sprint': 'run-flat-sprints-1',
    }),
  )('"%s" is %s', (q, id) => {
    expect(search(q)[0].id).toBe(id)
  })

  test('is among the first three families under each of its names', () => {
    for (const { family, familyName, aliases = [] } of TEMPLATES) {
      for (const name of [familyName, ...aliases]) {
        const families = [...new Set(search(name).map((match) => match.family))]
        expect(families.slice(0, 3), name).toContain(family)
      }
    }
    expect(FAMILIES.size).toBeGreaterThan(200)
  })
})

test.each(['rainy day', 'bad weather run', 'hotel room workout'])('"%s" finds sessions indoors', (q) => {
  expect([...new Set(search(q).map(({ indoors }) => indoors))]).toEqual([true])
})

describe('a distance', () => {
  test.each([
    ['8 km run', 8000, 'run-easy-1'],
    ['8,5km', 8500, 'run-easy-1'],
    ['easy 10k', 10_000, 'run-easy-1'],
    ['5K run', 5000, 'run-easy-1'],
    ['10 mile run', 16_093, 'run-long-1'],
    ['ten-mile run', 16_093, 'run-long-1'],
    ['20 miler', 32_187, 'run-long-1'],
    ['21 kilometres run', 21_000, 'run-long-1'],
    ['40 km ride', 40_000, 'bike-endurance-1'],
    ['a hundred mile ride', 160_934, 'bike-long-1'],
    ['1,500m swim', 1500, 'swim-continuous-1'],
    ['swim 2500', 2500, 'swim-continuous-1'],
    ['12 mi easy', 19_312, 'run-long-1'],
    ['mile swim', 1609, 'swim-continuous-1'],
  ])('in "%s" is %i m of %s', (q, metres, id) => {
    expect([sizeAsked(q), search(q)[0].id]).toEqual([{ metres }, id])
  })

  test.each(['10k', '5k pace', '1k repeats', '800m', '2 mile reps', '3 x 5k'])(
    'in "%s" is a race or a repetition',
    (q) => {
      expect(sizeAsked(q)).toEqual({})
      expect(search(q)[0].zone).toBeGreaterThanOrEqual(3)
    },
  )

  test('beside an effort is that effort’s', () => {
    expect(search('5 mile tempo')[0]).toMatchObject({ family: 'run-lt-tempo', zone: 4 })
    expect(search('8 mile tempo')[0]).toMatchObject({ sport: 'run', zone: 4 })
  })
})

test.each([
  ['no pool', 'pool'],
  ['swim without a pool', 'pool'],
  ['run not on a treadmill', 'treadmill'],
  ['ride, no turbo', 'trainer'],
])('"%s" finds only sessions that need no %s', (q, item) => {
  expect(search(q).length).toBeGreaterThan(5)
  expect(search(q).filter(({ equipment }) => equipment.includes(item))).toEqual([])
})
