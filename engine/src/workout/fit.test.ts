import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { brokenLimits, flattenSteps, MIDDLING_PACES, TEMPLATES, totalSeconds } from '../library'
import { isContinuous, workSeconds } from './anatomy'
import { fitForm, fitSteps, fittedName, minutesRange } from './fit'

const PACES = {
  slow: { thresholdPaceSecPerKm: 480, ftpW: 120, cssSecPer100m: 180, pool: '50m' },
  middling: MIDDLING_PACES,
  fast: { thresholdPaceSecPerKm: 200, ftpW: 340, cssSecPer100m: 75, pool: '25yd' },
}

const ofSort = (steps, isWanted) => flattenSteps(steps).filter(isWanted)
const isEffort = (step) => step.kind === 'work' && (step.zone >= 3 || step.goalPace)
const minutesOf = (template, steps, paces) => totalSeconds(steps, template.sport, paces) / 60

/** Both ends of the range, as written, and every seventh minute between. */
function someMinutes({ least, natural, most }) {
  const between = Array.from({ length: Math.floor((most - least) / 7) }, (_, index) => least + 7 * index + 1)
  return [least, natural, most, ...between]
}

function faultsOf(template, paces, minutes, steps) {
  const time = (list) => totalSeconds(list, template.sport, paces)
  const [fitted, written] = [ofSort(steps, isEffort), ofSort(template.steps, isEffort)]
  const longest = (list) => Math.max(0, ...list.map((step) => time([step])))
  const faults = {
    'wrong length': Math.abs(minutesOf(template, steps, paces) - minutes) > 0.5,
    'more work': time(fitted) > time(written) + 1e-6,
    'a longer effort': longest(fitted) > longest(written),
    'an empty step': ofSort(steps, (step) => !((step.sec ?? step.m ?? step.reps) > 0)).length > 0,
  }
  return Object.keys(faults).filter((fault) => faults[fault])
}

describe.each(Object.entries(PACES))('every session at %s paces', (_, paces) => {
  test('fits each length in its range with its purpose and the workout limits kept', () => {
    expect(TEMPLATES.length).toBeGreaterThan(300)
    const faults = TEMPLATES.flatMap((template) =>
      someMinutes(minutesRange(template, paces)).flatMap((minutes) => {
        const { steps, keepsPurpose } = fitForm(template, paces, minutes)
        const broken = brokenLimits(template, paces).length ? [] : brokenLimits({ ...template, steps }, paces)
        const lost = keepsPurpose || template.role === 'comeback' ? [] : ['purpose lost']
        const all = [...faultsOf(template, paces, minutes, steps), ...broken, ...lost]
        return all.map((fault) => `${template.id} in ${minutes} min: ${fault}`)
      }),
    )
    expect(faults).toEqual([])
  })

  test('is left as written at its own length', () => {
    for (const template of TEMPLATES) {
      expect(fitSteps(template, paces, minutesRange(template, paces).natural)).toEqual(template.steps)
    }
  })

  test('gives sound steps for any minutes and any reduction', () => {
    const scales = fc.constantFrom(1, 0.85, 0.6, 0.5)
    const cases = [fc.constantFrom(...TEMPLATES), fc.integer({ min: 1, max: 240 }), scales]
    const holds = (template, minutes, scale) => {
      const { steps, workShare } = fitForm(template, paces, minutes, scale)
      expect(faultsOf(template, paces, minutes, steps)).toEqual([])
      if (!isContinuous(template)) expect(workShare).toBeLessThanOrEqual(scale + 1e-9)
    }
    fc.assert(fc.property(...cases, holds), { seed: 7, numRuns: 1500 })
  })
})

const step = (kind, zone, minutes) => ({ kind, zone, label: kind, sec: minutes * 60 })
const cruise = {
  sport: 'run',
  role: 'quality',
  equipment: [],
  zone: 4,
  steps: [
    step('warmup', 2, 20),
    { repeat: 5, steps: [step('work', 4, 6), step('recovery', 1, 2)] },
    step('cooldown', 1, 15),
  ],
}
const shapeOf = (steps) => steps.map((each) => each.repeat ?? `${each.sec / 60} min`)
const fitted = (minutes, scale) => shapeOf(fitSteps(cruise, MIDDLING_PACES, minutes, scale))

describe('a 75-minute interval run', () => {
  test('loses only easy time in 60 minutes', () => expect(fitted(60)).toEqual(['12 min', 5, '8 min']))
  test('loses efforts once the warm-up is at its shortest', () =>
    expect(fitted(39)).toEqual(['10 min', 3, '5 min']))
  test('gains only easy time', () => expect(fitted(95)).toEqual(['20 min', 5, '20 min', '15 min']))
  test('keeps half of its work at the least', () => {
    expect(minutesRange(cruise, MIDDLING_PACES)).toEqual({ least: 39, whole: 55, natural: 75, most: 105 })
  })
  test('becomes an easy run where no effort fits after a warm-up', () => {
    expect(fitSteps(cruise, MIDDLING_PACES, 12)).toEqual([
      { kind: 'work', zone: 2, label: 'Easy running', sec: 720 },
    ])
  })
  test('is named for its efforts only while it has them all', () => {
    const named = (...fit) =>
      fittedName({ ...cruise, name: 'Cruise 5 × 6', familyName: 'Cruise' }, MIDDLING_PACES, ...fit)
    expect([named(55), named(54), named(75, 0.85)]).toEqual(['Cruise 5 × 6', 'Cruise', 'Cruise'])
  })
  test('has fewer efforts when reduced', () => {
    expect(workSeconds(cruise, fitSteps(cruise, MIDDLING_PACES, 75, 0.6), MIDDLING_PACES)).toBe(3 * 360)
  })
})

test('a classic keeps all of its work at every length in its range', () => {
  const classics = TEMPLATES.filter(({ isClassic }) => isClassic)
  expect(classics.length).toBeGreaterThan(100)
  for (const template of classics) {
    const { least, whole } = minutesRange(template, MIDDLING_PACES)
    expect([least, fitForm(template, MIDDLING_PACES, least).workShare], template.id).toEqual([whole, 1])
  }
})

test('a beginner or a returning runner gains walking, never running', () => {
  const gentle = TEMPLATES.filter(
    ({ sport, role }) => sport === 'run' && ['intro', 'comeback'].includes(role),
  )
  expect(gentle.length).toBeGreaterThan(0)
  for (const template of gentle) {
    const running = (steps) =>
      totalSeconds(
        ofSort(steps, (each) => !/walk/i.test(each.label)),
        'run',
        MIDDLING_PACES,
      )
    expect(running(fitSteps(template, MIDDLING_PACES, 80))).toBeLessThanOrEqual(running(template.steps))
  }
})
