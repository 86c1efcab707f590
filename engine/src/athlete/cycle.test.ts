import { expect, it } from 'vitest'
import { addDays } from '../calendar'
import { cycleOn, isEasedForCycle } from '.'

const profile = (cycleLength) => ({
  cycleTracking: true,
  lastPeriodStart: '2027-01-01',
  cycleLength,
  reducePremenstrual: true,
})

it('names the phases of a 28-day cycle', () => {
  const phases = [1, 5, 6, 14, 16, 23, 24, 28, 29].map(
    (day) => cycleOn(profile(28), addDays('2026-12-31', day)).phase,
  )
  expect(phases.join(' ')).toBe(
    'menstrual menstrual follicular ovulation luteal luteal premenstrual premenstrual menstrual',
  )
  expect(cycleOn(profile(28), '2027-02-01')).toMatchObject({ dayOfCycle: 4, nextPeriod: '2027-02-26' })
})

it.each([21, 28, 40])('eases exactly the five days before every period of a %i-day cycle', (length) => {
  const offsets = Array.from({ length: length * 12 + 30 }, (_, index) => index - 30)
  const eased = offsets.filter((offset) => isEasedForCycle(profile(length), addDays('2027-01-01', offset)))
  expect(eased).toEqual(offsets.filter((offset) => offset >= 0 && offset % length >= length - 5))
  expect(eased).toHaveLength(60)
})

it('eases nothing unless tracking and the reduction are both on', () => {
  expect(isEasedForCycle({ ...profile(28), reducePremenstrual: false }, '2027-01-27')).toBe(false)
  expect(isEasedForCycle({ ...profile(28), cycleTracking: false }, '2027-01-27')).toBe(false)
})
