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

test('a session whose day has a stamp was moved', () => {
  const old = storedState()
  old.stamps[`session:date:${old.sessions[1].id}`] = '2027-01-04T07:00:00.000Z'
  const moved = upgradeState(old).sessions.filter(({ wasMoved }) => wasMoved)
  expect(moved.map(({ id }) => id)).toEqual([old.sessions[1].id])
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
