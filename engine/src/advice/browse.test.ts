import { expect, test } from 'vitest'
import { FAMILIES, findTemplate, minutesOf, TEMPLATES } from '../library'
import { onboardedAthlete } from '../testing'
import { distanceAt, minutesRange } from '../workout'
import { browseLibrary, neighboursOf } from './browse'

const { profile } = onboardedAthlete({ recentResult: { distanceM: 5000, timeSec: 2100 } }).state
const suited = new Set([findTemplate('run-tempo-3')])
const browse = (browsing, as = profile) => browseLibrary(as, suited, browsing).families
const leadOf = (browsing, family) =>
  browse(browsing).find(({ lead }) => lead.template.family === family)?.lead

test('lists every session once, under its family, at a length that it fits', () => {
  expect(browse({})).toHaveLength(FAMILIES.size)
  const listed = browse({}).flatMap(({ levels }) => levels.map(({ template }) => template.id))
  expect(listed.sort()).toEqual(TEMPLATES.map(({ id }) => id).sort())
  for (const browsing of [{}, { q: '20 min' }, { q: '3 hours' }, { maxMin: 30 }, { minMin: 90 }]) {
    for (const { template, minutes } of browse(browsing).flatMap(({ levels }) => levels)) {
      const { least, most } = minutesRange(template, profile)
      expect(minutes >= least && minutes <= most, template.id).toBe(true)
    }
  }
})

test('browsing opens on a mix of the athlete’s own sports', () => {
  const firstSports = (as) => [
    ...new Set(
      browse({}, as)
        .slice(0, 12)
        .map(({ lead }) => lead.template.sport),
    ),
  ]
  expect(firstSports(profile)).toEqual(['run', 'strength', 'mobility'])
  expect(firstSports({ ...profile, sport: 'tri' })).toEqual(['run', 'bike', 'swim', 'strength'])
})

test('leads with the athlete’s level when browsing, and with the best match when searching', () => {
  expect(leadOf({}, 'run-tempo').template.level).toBe(3)
  expect(leadOf({ q: 'steady 2x16' }, 'run-tempo').template.level).toBe(4)
})

test('goes by the athlete’s own minutes, and gives an easy session the length asked for', () => {
  const track = findTemplate('run-track-1')
  expect(leadOf({}, 'run-track').minutes).toBe(minutesOf(track, profile))
  expect(leadOf({ maxMin: track.durationMin }, 'run-track')).toBeUndefined()
  expect(leadOf({ q: '45 min ride' }, 'bike-endurance').minutes).toBe(45)
  expect(leadOf({ maxMin: 30 }, 'run-easy').minutes).toBe(30)
  expect(leadOf({ maxMin: 30 }, 'run-long')).toBeUndefined()
})

test('opens a search by distance at that distance, in the athlete’s own minutes', () => {
  const { minutes, distanceM } = leadOf({ q: '10 mile run' }, 'run-long')
  expect(distanceM).toBe(16_093)
  expect(Math.abs(distanceAt(findTemplate('run-long-1'), profile, minutes) - 16_093)).toBeLessThan(70)
  expect(leadOf({ q: 'steady run' }, 'run-tempo').template.level).toBe(3)
})

test('narrows to what suits, or to favourites', () => {
  const ids = (list) => list.map(({ lead }) => lead.template.id)
  expect(ids(browse({ onlySuited: true }))).toEqual(['run-tempo-3'])
  expect(ids(browse({ onlyFavourites: true }, { ...profile, favourites: ['swim-kick'] }))).toEqual([
    'swim-kick-1',
  ])
})

test('the first level has no easier one and the last no harder', () => {
  const around = (id) => Object.values(neighboursOf(findTemplate(id))).map((each) => each?.level)
  expect(['run-tempo-1', 'run-tempo-3', 'run-tempo-8'].map(around)).toEqual([
    [undefined, 2],
    [2, 4],
    [7, undefined],
  ])
})
