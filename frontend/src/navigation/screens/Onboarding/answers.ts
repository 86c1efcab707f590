import { impossibleResult, readResultTime } from '@coach/engine/race'
import type { TimeReading } from '@coach/engine/race'
import { PAYLOADS, PROFILE_DEFAULTS } from '@coach/engine/records'
import type { Payload, ProfileFields } from '@coach/engine/records'
import { unreadable } from '@coach/engine/units'
import { NO_GOAL, readGoal } from '../Goal/goalAnswers'
import type { GoalAnswers } from '../Goal/goalAnswers'
import { readFigure } from '../Settings/training/figures'
import type { FigureName } from '../Settings/training/figures'
import { suggestedTime } from './fields/availability'

/** What is chosen is held as the engine takes it, and what is typed as it was typed. */
export interface Answers extends Omit<ProfileFields, 'timezone'> {
  goal: GoalAnswers
  /** Null when fitness is unknown. */
  resultMetres: number | null
  typed: Record<'resultTime' | 'longestRun' | 'weight' | 'ftp' | 'css', string>
}

export const FIRST_ANSWERS: Answers = {
  ...PROFILE_DEFAULTS,
  ...suggestedTime(6),
  sport: 'run',
  goal: NO_GOAL,
  resultMetres: 5000,
  typed: { resultTime: '', longestRun: '', weight: '', ftp: '', css: '' },
}

/** Messages by the dotted path of the field at fault, as in a `Refusal`. */
export type Problems = Record<string, string>

export function readResult({ resultMetres, typed, units }: Answers): TimeReading | null {
  if (resultMetres === null) return null
  if (!typed.resultTime.trim()) return unreadable('Enter your time, or choose “I don’t know”.')
  const time = readResultTime(typed.resultTime, resultMetres, units)
  const fault = time.ok && impossibleResult({ distanceM: resultMetres, timeSec: time.sec })
  return fault ? unreadable(fault) : time
}

export function readAnswers(
  answers: Answers,
  timezone: string,
): { payload: Payload<'onboarded'>; problems: Problems } {
  const { goal: goalAnswers, resultMetres, typed, ...chosen } = answers
  const problems: Problems = {}
  const figure = (name: FigureName, text: string): number | null => {
    const parsed = readFigure(name, text, chosen)
    if (!parsed.ok) problems[`profile.${name}`] = parsed.message
    return parsed.ok ? parsed.value : null
  }
  const triathlete = () => ({
    weightKg: figure('weightKg', typed.weight),
    ftpW: figure('ftpW', typed.ftp),
    cssSecPer100m: figure('cssSecPer100m', typed.css),
  })
  const profile = {
    ...chosen,
    timezone,
    longestRunMin: figure('longestRunMin', typed.longestRun),
    ...(chosen.sport === 'tri' ? triathlete() : { bikeKind: null }),
    // Cycle dates that were entered and then switched off never leave the device.
    ...(!chosen.cycleTracking && { lastPeriodStart: null, cycleLength: null, reducePremenstrual: false }),
  }

  const goal = readGoal(goalAnswers, chosen.units)
  if (!goal.ok) problems['goal.courseElevationM'] = goal.message
  const result = readResult(answers)
  if (result && !result.ok) problems['recentResult.timeSec'] = result.message

  const payload = {
    profile,
    goal: goal.ok ? goal.value : { type: 'offseason' as const, distance: goalAnswers.distance ?? undefined },
    recentResult: result?.ok && resultMetres ? { distanceM: resultMetres, timeSec: result.sec } : null,
  }
  for (const { path, message } of PAYLOADS.onboarded.safeParse(payload).error?.issues ?? []) {
    problems[path.slice(0, 2).join('.')] ??= message
  }
  return { payload, problems }
}
