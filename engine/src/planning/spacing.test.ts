import { expect, test } from 'vitest'
import { clashOf } from './spacing'

const strain = (sport, kind = '') => ({ sport, isHard: kind === 'hard', isLong: kind === 'long' })
const SESSIONS = {
  'hard run': strain('run', 'hard'),
  'long run': strain('run', 'long'),
  'easy run': strain('run'),
  'hard ride': strain('bike', 'hard'),
  'hard swim': strain('swim', 'hard'),
  strength: strain('strength'),
}

test.each([
  ['hard run', 'hard ride', 1, 'hardDaysInARow'],
  ['hard run', 'hard ride', 0, undefined],
  ['hard run', 'hard run', 2, undefined],
  ['hard swim', 'hard run', 1, undefined],
  ['hard run', 'long run', 0, 'hardBesideLongRun'],
  ['long run', 'hard run', 1, 'hardBesideLongRun'],
  ['hard ride', 'long run', 1, undefined],
  ['strength', 'strength', 1, 'strengthTooSoon'],
  ['strength', 'strength', 2, undefined],
  ['strength', 'long run', 1, 'strengthBeforeKeyRun'],
  ['strength', 'hard run', 0, undefined],
  ['strength', 'easy run', 1, undefined],
  ['hard run', 'strength', 1, undefined],
])('a %s, then a %s after %d days: %s', (first, second, days, clash) => {
  expect(clashOf(SESSIONS[first], SESSIONS[second], days)).toBe(clash)
  expect(clashOf(SESSIONS[second], SESSIONS[first], -days)).toBe(clash)
})
