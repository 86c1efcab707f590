import type { PlannedSession } from '@coach/engine/records'
import { expect, it } from 'vitest'
import { featuredSession } from './featured'

const [MON, TUE, WED] = ['2027-01-04', '2027-01-05', '2027-01-06']

const session = (id: string, date: string, fields: Partial<PlannedSession> = {}) =>
  ({
    id,
    date,
    sport: 'run',
    zone: 2,
    durationMin: 40,
    status: 'planned',
    isRace: false,
    ...fields,
  }) as PlannedSession

it('features the run before harder strength work, until the run is done', () => {
  const strength = session('strength', MON, { sport: 'strength', zone: 4 })
  expect(featuredSession([strength, session('run', MON)], MON, MON)?.id).toBe('run')
  expect(featuredSession([strength, session('run', MON, { status: 'done' })], MON, MON)?.id).toBe('strength')
})

it('features the next open session on a day off', () => {
  const sessions = [
    session('off', MON, { status: 'removed' }),
    session('skipped', TUE, { status: 'skipped' }),
    session('next', WED),
  ]
  expect(featuredSession(sessions, MON, MON)?.id).toBe('next')
})

it('never calls a missed session the next one', () => {
  expect(featuredSession([session('missed', TUE), session('next', WED)], MON, WED)?.id).toBe('next')
})

it('features nothing while the plan is paused', () => {
  expect(featuredSession([session('paused', MON, { status: 'paused' })], MON, MON)).toBeUndefined()
})

it('features an optional session only once it is done', () => {
  const optional = session('optional', MON, { isOptional: true, zone: 4 })
  expect(featuredSession([optional, session('easy', MON)], MON, MON)?.id).toBe('easy')
  expect(featuredSession([optional, session('next', WED)], MON, MON)?.id).toBe('next')
  expect(featuredSession([{ ...optional, status: 'done' }, session('next', WED)], MON, MON)?.id).toBe(
    'optional',
  )
})
