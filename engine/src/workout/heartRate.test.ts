import { expect, test } from 'vitest'
import { findTemplate, flattenSteps, ZONES } from '../library'
import { onboardedAthlete } from '../testing'
import { heartRateRange, readTest, templateSteps, testProtocolOf } from '.'

const ranges = (sport, pulses) => ZONES.map((zone) => Object.values(heartRateRange(sport, zone, pulses)))

test('zones follow threshold heart rate, which is nine tenths of a known maximum', () => {
  expect(ranges('run', { thresholdHr: 160 })).toEqual([
    [112, 135],
    [136, 143],
    [144, 151],
    [152, 159],
    [160, 170],
  ])
  expect(ranges('bike', { maxHr: 178 })).toEqual([
    [104, 129],
    [130, 143],
    [144, 149],
    [150, 159],
    [160, 178],
  ])
  expect([heartRateRange('run', 2, {}), heartRateRange('swim', 2, { thresholdHr: 160 })]).toEqual([
    undefined,
    undefined,
  ])
})

test('a step has a range from three minutes on, unless it goes by effort', () => {
  const { state } = onboardedAthlete({ profile: { thresholdHr: 160 } })
  const efforts = (id) =>
    flattenSteps(templateSteps(state, findTemplate(id))).filter(
      ({ zone, kind }) => kind === 'work' && zone > 2,
    )
  expect(efforts('run-ladder-2').map(({ heartRate }) => heartRate?.low)).toEqual([
    undefined,
    undefined,
    160,
    undefined,
    undefined,
  ])
  expect(efforts('run-km-repeats-1')[0].heartRate).toEqual({ low: 152, high: 159 })
  expect(efforts('run-long-climbs-1')[0]).not.toHaveProperty('heartRate')
})

test('the 30-minute test sets threshold heart rate, and taking it back restores the one before', () => {
  const athlete = onboardedAthlete()
  const read = (pulse) =>
    readTest(testProtocolOf({ id: 'run-test-2' }), ['5:10', pulse], athlete.state.profile)
  expect(read('').result).not.toHaveProperty('thresholdHr')
  expect(read('17')).toMatchObject({ ok: false, at: 1, message: expect.stringContaining('100 to 220') })
  const { result, summary } = read('171 bpm')
  expect(summary).toBe('Your threshold pace becomes 5:10/km, and your threshold heart rate 171 bpm.')

  const sessionId = athlete.write('sessionAdded', { templateId: 'run-test-2', date: athlete.today })
  athlete.write('sessionDone', { sessionId, durationMin: 47, rpe: 9, test: result })
  expect(athlete.state.profile.thresholdHr).toBe(171)
  athlete.write('sessionReopened', { sessionId })
  expect(athlete.state.profile.thresholdHr).toBeNull()
})

test('a threshold at or over the maximum is refused', () => {
  const athlete = onboardedAthlete({ profile: { maxHr: 180 } })
  expect(() => athlete.write('profileChanged', { thresholdHr: 180 })).toThrow(
    'must be under your maximum (180)',
  )
})
