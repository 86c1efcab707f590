import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { stateSchema } from '../records'
import { upgradeState } from '.'

function storedState() {
  const file = new URL('../../../frontend/src/store/testing/fixtures/b58491d.json', import.meta.url)
  const { disk } = JSON.parse(readFileSync(file, 'utf8'))
  return JSON.parse(JSON.parse(disk['persist:coach.cache']).cache).state
}

test('a state of format 1 becomes a valid one with the same sessions, and stays so when upgraded again', () => {
  const old = storedState()
  const state = upgradeState(old)
  expect(stateSchema.parse(state)).toEqual(state)
  const shown = ({ id, date, name, durationMin, status }) => ({ id, date, name, durationMin, status })
  expect(state.sessions.map(shown)).toEqual(old.sessions.map(shown))
  expect(upgradeState(state)).toEqual(state)
})

test('a session that stands on another day than its id names was moved from there', () => {
  const old = storedState()
  const { id, date } = old.sessions[1]
  old.sessions[1].date = '2027-01-17'
  const moved = upgradeState(old).sessions.filter(({ movedFrom }) => movedFrom)
  expect(moved).toContainEqual(expect.objectContaining({ id, movedFrom: date }))
  expect(moved.every(({ isPinned, id: other }) => isPinned || other === id)).toBe(true)
})

test('a session that was marked done keeps its activity, and a cycle that is not tracked is removed', () => {
  const old = storedState()
  old.profile = { ...old.profile, cycleTracking: false, lastPeriodStart: '2027-01-01' }
  old.activities = [{ id: 'a', source: 'manual', rpe: 4, matchedSessionId: 's' }]
  old.stamps['session:status:s'] = '2027-01-04T07:00:00.000Z'
  const { activities, profile } = upgradeState(old)
  expect(activities).toMatchObject([{ isMatchChosen: true, enteredAt: '2027-01-04T07:00:00.000Z' }])
  expect(profile.lastPeriodStart).toBeNull()
})
