import { putRecords } from '../records'
import type { OnboardedState, PlannedSession } from '../records'
import type { TestResult } from '../workout'
import { ifLatest } from './context'
import type { WriteContext } from './context'
import { stampKey } from './stamps'

const FIELDS = ['ftpW', 'cssSecPer100m', 'thresholdHr'] as const

/** Sets the FTP, swim threshold and threshold heart rate that a test measured. Its session remembers what they replaced. */
export function withMeasured(
  state: OnboardedState,
  sessionId: string,
  result: TestResult,
  context: WriteContext,
): OnboardedState {
  return FIELDS.reduce((current, field) => {
    const value = result[field]
    const session = current.sessions.find(({ id }) => id === sessionId)
    if (value === undefined || !session) return current
    const remembering = putRecords(current, 'sessions', {
      ...session,
      thresholdsBefore: { [field]: current.profile[field] ?? null, ...session.thresholdsBefore },
      thresholdsMeasured: { ...session.thresholdsMeasured, [field]: value },
    })
    return ifLatest(remembering, stampKey('profile', field), context, (old) => ({
      ...old,
      profile: { ...old.profile, [field]: value },
    }))
  }, state)
}

/** Takes back what a test set. A value that was typed or tested since then stays. */
export function withoutMeasured(state: OnboardedState, test: PlannedSession): OnboardedState {
  return FIELDS.reduce((current, field) => {
    const before = test.thresholdsBefore?.[field]
    if (before === undefined) return current
    const measured = test.thresholdsMeasured?.[field] ?? current.profile[field]
    if (current.profile[field] === measured)
      return { ...current, profile: { ...current.profile, [field]: before } }
    // Undoing the next test must not bring this one's value back.
    const following = current.sessions
      .filter(({ id, thresholdsBefore }) => id !== test.id && thresholdsBefore?.[field] === measured)
      .map((next) => ({ ...next, thresholdsBefore: { ...next.thresholdsBefore, [field]: before } }))
    return putRecords(current, 'sessions', ...following)
  }, state)
}
