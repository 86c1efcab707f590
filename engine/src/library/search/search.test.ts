import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import {
  findTemplate,
  flattenSteps,
  groupByFamily,
  MIDDLING_PACES,
  minutesOf,
  searchLibrary,
  searchTemplates,
  sizeAsked,
  TEMPLATES,
} from '..'

const search = (q, filters = {}) => searchTemplates({ q, ...filters })
const families = (q) => groupByFamily(search(q)).map(({ best }) => best.family)
const ownNamed = (name) => ({
  ...findTemplate('run-cruise-1'),
  id: name,
  family: name,
  name,
  familyName: name,
  aliases: undefined,
})
const ids = (q) => search(q).map(({ id }) => id)

describe('what athletes type', () => {
  test.each(
    Object.entries({
      tempo: 'run-lt-tempo',
      tmepo: 'run-lt-tempo',
      'temp ri': 'bike-tempo',
      fartleck: 'run-fartlek',
      'Fártlek ': 'run-fartlek',
      sweetspot: 'bike-sweet-spot',
      sst: 'bike-sweet-spot',
      'turbo sweet spot': 'bike-sweet-spot',
      'over/unders bike': 'bike-over-unders',
      '30/30s': 'bike-30-30',
      '40/20': 'bike-punches',
      hills: 'run-hill-repeats',
      'hill ride': 'bike-climbs',
      'long run': 'run-long',
      'marathon long run': 'run-long-marathon-pace',
      'easy ride': 'bike-endurance',
      'z2 bike': 'bike-endurance',
      'easy swim': 'swim-aerobic',
      vo2: 'run-vo2',
      'v02 max cycling': 'bike-vo2',
      parkrun: 'run-5k-pace',
      '10 km pace': 'run-10k-pace',
      'half marathon': 'run-half-pace',
      marthon: 'run-marathon-pace',
      '70.3 bike': 'bike-half-pace',
      'ironman swim': 'swim-full-pace',
      'ftp test': 'bike-test',
      'couch to 5k': 'run-intro',
      'beginner swim': 'swim-intro',
      'off the bike': 'run-off-bike',
      abs: 'strength-core',
      plyos: 'strength-jumps',
      achilles: 'strength-calves',
      'no equipment': 'strength-no-equipment',
      'strength for runners': 'strength-foundation',
      'warm up': 'mobility-pre-run',
      'stretch after a run': 'mobility-post-run',
      'foam roller': 'mobility-foam-rolling',
      lake: 'swim-open-water',
      'a tempo workout for tomorrow': 'run-lt-tempo',
    }),
  )('"%s" leads with %s', (q, family) => {
    expect(families(q)[0]).toBe(family)
  })

  test.each([
    ['treshold run', { sport: 'run', zone: 4 }],
    ['thresh cyling', { sport: 'bike', zone: 4 }],
    ['zone 2 cycling', { sport: 'bike', zone: 2 }],
    ['bkie', { sport: 'bike' }],
    ['run', { sport: 'run' }],
    ['yoga', { sport: 'mobility' }],
    ['vo2', { zone: 5 }],
    ['turbo', { equipment: ['trainer'] }],
    ['indoor run', { sport: 'run', indoors: true }],
  ])('"%s" finds only %o', (q, wanted) => {
    expect(search(q).length).toBeGreaterThan(10)
    for (const template of search(q)) expect(template).toMatchObject(wanted)
  })

  test.each([
    ['400s', 400],
    ['800m reps', 800],
    ['1k repeats', 1000],
    ['1,000 m', 1000],
    ['100s swim', 100],
  ])('"%s" finds repetitions of %i m', (q, metres) => {
    expect(search(q).length).toBeGreaterThan(1)
    for (const { id, steps } of search(q)) {
      expect(
        flattenSteps(steps).some((step) => step.kind === 'work' && step.m === metres),
        id,
      ).toBe(true)
    }
  })

  test('a set is found however it is written, and its repetitions where nobody has that set', () => {
    for (const q of ['4x8', '4 × 8 min', "4*8'", '4 X 8min']) {
      expect(ids(q).slice(0, 2), q).toEqual(['run-cruise-4', 'bike-threshold-3'])
    }
    expect(ids('10x100')).toEqual(['swim-css-short-3', 'swim-speed-6'])
    expect(ids('11x400 run')).toContain('run-threshold-400s-4')
  })

  test.each([
    ['45 min ride', 45],
    ['45min', 45],
    ['run 45', 45],
    ["45'", 45],
    ['45-minute run', 45],
    ['1h', 60],
    ['an hour', 60],
    ['half an hour', 30],
    ['1h30', 90],
    ['1:30', 90],
    ['1,5 hours', 90],
    ['1 hr 30 mins', 90],
    ['hour and a half', 90],
    ['two hour ride', 120],
    ['forty five minute ride', 45],
    ['Forty-Five min run', 45],
    ['two and a half hours', 150],
  ])('"%s" means %i minutes', (q, minutes) => {
    expect(sizeAsked(q)).toEqual({ minutes })
    expect(Math.abs(search(q)[0].durationMin - minutes)).toBeLessThanOrEqual(1)
  })

  test('a length also finds the easy sessions that take any length, and can be a bound', () => {
    expect(families('45 min ride').slice(0, 6)).toContain('bike-endurance')
    expect(sizeAsked('4x8 min')).toEqual({})
    const lengths = (q) => search(q).map(({ durationMin }) => durationMin)
    expect(Math.max(...lengths('swim under 30 min'))).toBe(30)
    expect(Math.min(...lengths('ride over 2 hours'))).toBe(120)
    expect([Math.min(...lengths('30-40 min run')), Math.max(...lengths('30-40 min run'))]).toEqual([30, 40])
  })

  test('lengths are the athlete’s own where their paces are given', () => {
    const paces = { ...MIDDLING_PACES, cssSecPer100m: 170 }
    const found = search('swim under 30 min', { paces })
    expect(found.length).toBeLessThan(search('swim under 30 min').length)
    expect(Math.max(...found.map((template) => minutesOf(template, paces)))).toBeLessThanOrEqual(30)
  })
})

describe('ranking', () => {
  test('every session comes first for its own name', () => {
    expect(TEMPLATES.filter((template) => search(template.name)[0] !== template)).toEqual([])
  })

  test('the list never goes empty while a family’s name is being typed', () => {
    for (const name of new Set(TEMPLATES.map(({ familyName }) => familyName))) {
      for (let typed = 1; typed <= name.length; typed++) {
        expect(search(name.slice(0, typed)).length, name.slice(0, typed)).toBeGreaterThan(0)
      }
    }
  })

  test('an exact word beats a longer one, and a near spelling counts only without either', () => {
    const own = ['Canel', 'Canalside', 'Canal'].map(ownNamed)
    const names = (q) => searchTemplates({ q, own }).map(({ familyName }) => familyName)
    expect(names('canal')).toEqual(['Canal', 'Canalside'])
    expect(names('canil')).toEqual(['Canel', 'Canal'])
  })

  test('the athlete’s own sessions are found with the library’s, and lead among equals', () => {
    const own = [ownNamed('Club night')]
    expect(search('club nite', { own })[0].id).toBe('Club night')
    expect(
      search('4x4 run', { own })
        .slice(0, 2)
        .map(({ id }) => id),
    ).toEqual(['Club night', 'run-cruise-1'])
    expect(search('', { own })).toEqual([...own, ...TEMPLATES])
    expect(search('swim', { own })).toEqual(search('swim'))
  })

  test('a word that was passed over is named as it was typed', () => {
    const passedOver = (q, filters) => searchLibrary({ q, ...filters }).passedOver
    expect(passedOver('zumbas run')).toEqual(['zumbas'])
    expect(passedOver('norwegian swim')).toEqual(['norwegian'])
    expect([passedOver('mona 90 min'), search('mona 90 min')[0].family]).toEqual([
      ['90 min'],
      'run-mona-fartlek',
    ])
    expect(search('norwegian swim')).toEqual(search('swim'))
    expect([
      passedOver('treshold run'),
      passedOver('the Michigan'),
      passedOver('tabata ride', { sport: 'run' }),
    ]).toEqual([[], [], []])
  })

  test('nonsense finds nothing, no words find everything, and no text breaks it', () => {
    expect(['zzzz', 'qwxyz', '水泳', 'z9', '9999 min'].flatMap((q) => search(q))).toEqual([])
    expect(search('  ')).toEqual(TEMPLATES)
    expect(search('run '.repeat(100_000))).toEqual(search('run'))
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (q) => new Set(search(q)).size === search(q).length),
      { seed: 1 },
    )
  })
})

describe('filters', () => {
  test('narrow a search together, with both ends of a length included', () => {
    const filters = { sport: 'run', zone: 4, minMin: 43, maxMin: 47, phase: 'taper' }
    expect(search('cruise', filters).map(({ durationMin }) => durationMin)).toEqual([43, 47])
    expect(search('cruise', { ...filters, phase: 'return' })).toEqual([])
  })

  test('by equipment keep what the athlete can do, or what uses one item', () => {
    const equipmentIn = (filters) => new Set(search('', filters).flatMap(({ equipment }) => equipment))
    expect(equipmentIn({ equipment: [] })).toEqual(new Set())
    expect(equipmentIn({ equipment: ['pool'] })).toEqual(new Set(['pool']))
    expect(new Set(search('', { uses: 'pull_buoy' }).map(({ family }) => family))).toEqual(
      new Set(['swim-pull']),
    )
  })

  test('groups keep each family’s best match first and its levels in order', () => {
    const [group] = groupByFamily(['run-tempo-4', 'run-cruise-1', 'run-tempo-2'].map(findTemplate))
    expect([group.best.id, group.levels.map(({ level }) => level)]).toEqual(['run-tempo-4', [2, 4]])
  })
})
