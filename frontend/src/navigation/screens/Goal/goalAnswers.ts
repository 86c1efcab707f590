import { goalSchema } from '@coach/engine/records'
import type { Day, Distance, Goal, Payload, Units } from '@coach/engine/records'
import { formatElevation, METRES_PER_FOOT, parseNumber, unreadable } from '@coach/engine/units'
import type { Parsed } from '@coach/engine/units'

export interface GoalAnswers {
  type: Goal['type']
  distance: Distance | null
  raceDate: Day | null
  courseName: string
  elevation: string
}

export const NO_GOAL: GoalAnswers = {
  type: 'race',
  distance: null,
  raceDate: null,
  courseName: '',
  elevation: '',
}

function parseElevation(text: string, units: Units): Parsed<number> {
  const parsed = parseNumber(text, units === 'imperial' ? /ft|feet/ : /m|met(?:er|re)s/)
  if (!parsed.ok) return parsed
  const value = Math.round(parsed.value * (units === 'imperial' ? METRES_PER_FOOT : 1))
  const most = goalSchema.shape.courseElevationM.unwrap().maxValue ?? Infinity
  return value <= most
    ? { ok: true, value }
    : unreadable(`The elevation gain can be ${formatElevation(most, units)} at most.`)
}

/** The goal as the engine takes it, or why the elevation can't be read. The engine judges the rest. */
export function readGoal(answers: GoalAnswers, units: Units): Parsed<Payload<'goalStarted'>> {
  const { type, raceDate, courseName } = answers
  const distance = answers.distance ?? undefined
  if (type === 'offseason') return { ok: true, value: { type, distance } }
  const elevation = answers.elevation.trim() ? parseElevation(answers.elevation, units) : null
  if (elevation && !elevation.ok) return elevation
  return {
    ok: true,
    value: { type, distance, raceDate, courseName, courseElevationM: elevation?.value ?? null },
  }
}
