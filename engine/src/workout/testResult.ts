import { activityOf } from '../records'
import type { OnboardedState, Payload, PlannedSession, Pool, SessionTemplate } from '../records'
import { poolMetres } from './text'

export type TestResult = NonNullable<Payload<'sessionDone'>['test']>

/** One number that the athlete reads off the watch after a test. */
export interface TestQuestion {
  label: string
  answer:
    | { type: 'runTime'; metres: number }
    | { type: 'swimTime'; distance: number }
    | { type: 'pace' | 'watts' | 'heartRate' }
  /** It may be left empty, and is then 0 among the answers. */
  isOptional?: true
}

export interface TestProtocol {
  questions: TestQuestion[]
  /** From the answers in the questions' order: seconds, seconds per km, watts or beats a minute. */
  resultOf: (answers: number[], pool: Pool) => TestResult
  /** Why the answers can't both be right. */
  problemWith?: (answers: number[]) => string | null
}

function runTrial(name: string, metres: number): TestProtocol {
  return {
    questions: [{ label: `Your ${name} time`, answer: { type: 'runTime', metres } }],
    resultOf: ([sec = 0]) => ({ run: { distanceM: metres, timeSec: Math.round(sec) } }),
  }
}

/** The pace of the last 20 minutes is threshold pace, which is by definition that of a one-hour race. */
const RUN_30_MINUTES: TestProtocol = {
  questions: [
    { label: 'Average pace of the last 20 minutes', answer: { type: 'pace' } },
    {
      label: 'Average heart rate of the last 20 minutes (optional)',
      answer: { type: 'heartRate' },
      isOptional: true,
    },
  ],
  resultOf: ([secPerKm = 0, beats = 0]) => ({
    run: { distanceM: Math.round(3_600_000 / secPerKm), timeSec: 3600 },
    ...(beats > 0 && { thresholdHr: beats }),
  }),
}

function powerTest(label: string, ftpShare: number): TestProtocol {
  return {
    questions: [{ label, answer: { type: 'watts' } }],
    resultOf: ([watts = 0]) => ({ ftpW: Math.round(watts * ftpShare) }),
  }
}

const swimTime = (distance: number): TestQuestion => ({
  label: `Your ${distance} time`,
  answer: { type: 'swimTime', distance },
})
const css = (sec: number, distance: number, pool: Pool) => ({
  cssSecPer100m: Math.round((100 * sec) / poolMetres(distance, pool)),
})

const SWIM_400_200: TestProtocol = {
  questions: [swimTime(400), swimTime(200)],
  resultOf: ([long = 0, short = 0], pool) => css(long - short, 200, pool),
  problemWith: ([long = 0, short = 0]) =>
    long < 2 * short ? 'The 200 should take at most half as long as the 400. Check both times.' : null,
}
const SWIM_1000: TestProtocol = {
  questions: [swimTime(1000)],
  resultOf: ([sec = 0], pool) => css(sec, 1000, pool),
}

const PROTOCOLS: Record<string, TestProtocol> = {
  'run-test-1': runTrial('5K', 5000),
  'run-test-2': RUN_30_MINUTES,
  'run-trial-3': runTrial('3 km', 3000),
  'run-trial-4': runTrial('10 km', 10_000),
  'bike-test-1': powerTest('Average power of the 20 minutes', 0.95),
  'bike-test-2': powerTest('Power of your best minute', 0.75),
  'bike-short-test-1': powerTest('Average power of the better effort', 0.9),
  'swim-test-1': SWIM_400_200,
  'swim-test-2': SWIM_1000,
}

/** How a test's result becomes a threshold. Null for any other session, and for a trial that sets none. */
export function testProtocolOf({ id }: Pick<SessionTemplate, 'id'>): TestProtocol | null {
  return PROTOCOLS[id] ?? null
}

/** A test that is done, as by an import, and whose result has not been entered. */
export function lacksTestResult(state: OnboardedState, session: PlannedSession): boolean {
  if (session.status !== 'done' || session.thresholdsBefore || !testProtocolOf({ id: session.templateId }))
    return false
  const activity = activityOf(state, session)
  return !state.efforts.some(({ id, source }) => id === activity?.id && source === 'test')
}
