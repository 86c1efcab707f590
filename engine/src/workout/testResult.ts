import { findTemplate, flattenSteps } from '../library'
import { RUN_METRES } from '../race'
import { activityOf } from '../records'
import type { OnboardedState, Payload, PlannedSession, Pool, SessionTemplate } from '../records'
import { poolMetres } from './text'

export type TestResult = NonNullable<Payload<'sessionDone'>['test']>

/** One number that the athlete reads off the watch after a test. */
export interface TestQuestion {
  label: string
  answer:
    { type: 'runTime'; metres: number } | { type: 'swimTime'; distance: number } | { type: 'pace' | 'watts' }
}

export interface TestProtocol {
  questions: TestQuestion[]
  /** From the answers in the questions' order: seconds, seconds per km or watts. */
  resultOf: (answers: number[], pool: Pool) => TestResult
  /** Why the answers can't both be right. */
  problemWith?: (answers: number[]) => string | null
}

const RUN_5K: TestProtocol = {
  questions: [{ label: 'Your 5K time', answer: { type: 'runTime', metres: RUN_METRES['5k'] } }],
  resultOf: ([sec = 0]) => ({ run: { distanceM: RUN_METRES['5k'], timeSec: Math.round(sec) } }),
}

/** The pace of the last 20 minutes is threshold pace, which is by definition that of a one-hour race. */
const RUN_30_MINUTES: TestProtocol = {
  questions: [{ label: 'Average pace of the last 20 minutes', answer: { type: 'pace' } }],
  resultOf: ([secPerKm = 0]) => ({ run: { distanceM: Math.round(3_600_000 / secPerKm), timeSec: 3600 } }),
}

function powerTest(label: string, ftpShare: number): TestProtocol {
  return {
    questions: [{ label, answer: { type: 'watts' } }],
    resultOf: ([watts = 0]) => ({ ftpW: Math.round(watts * ftpShare) }),
  }
}
const BIKE_20_MINUTES = powerTest('Average power of the 20 minutes', 0.95)
const BIKE_RAMP = powerTest('Power of your best minute', 0.75)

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

/** How a test session's result becomes a threshold. Null for any other session. */
export function testProtocolOf(template: SessionTemplate): TestProtocol | null {
  if (template.role !== 'test') return null
  const work = flattenSteps(template.steps).filter((step) => step.kind === 'work')
  const has = (measure: 'm' | 'sec', amount: number) => work.some((step) => step[measure] === amount)
  if (template.sport === 'run') return has('m', RUN_METRES['5k']) ? RUN_5K : RUN_30_MINUTES
  if (template.sport === 'bike') return has('sec', 1200) ? BIKE_20_MINUTES : BIKE_RAMP
  return has('m', 1000) ? SWIM_1000 : SWIM_400_200
}

/** A test that is done, as by an import, and whose result has not been entered. */
export function lacksTestResult(state: OnboardedState, session: PlannedSession): boolean {
  if (
    session.status !== 'done' ||
    session.thresholdsBefore ||
    findTemplate(session.templateId)?.role !== 'test'
  )
    return false
  const activity = activityOf(state, session)
  return !state.efforts.some(({ id, source }) => id === activity?.id && source === 'test')
}
