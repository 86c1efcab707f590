import { addDays, daysBetween, weeksBetween } from '../../calendar'
import { templateOf } from '../../library'
import { equipmentOf } from '../../records'
import type { Day, Equipment, OnboardedState, Role, SessionTemplate, TemplatePhase } from '../../records'
import { isNovice } from '../experience'
import type { Trained } from '../history'
import { intensityOf } from '../intensity'
import type { Intensity } from '../intensity'
import { levelsBefore } from '../levels'
import type { Levels } from '../levels'
import { hardDayLimit, NOVICE_WEEKS_WITHOUT_ZONE_5 } from '../limits'
import { weekShape } from '../season'
import type { WeekShape } from '../season'
import { strainOf } from '../spacing'
import type { Strain } from '../spacing'
import { referenceBefore, weekSize } from '../volume'
import type { WeekSize } from '../volume'
import { aroundRaces, capacityOf, usualDays } from './days'
import type { PlanDay } from './days'
import { runningFor } from './running'
import type { Running } from './running'

/** Everything that one week's plan rests on. It reads only the weeks before, so a week doesn't shift as it is lived. */
export interface Brief extends WeekShape, WeekSize {
  state: OnboardedState
  history: Trained[]
  days: PlanDay[]
  libraryPhase: TemplatePhase
  intensity: Intensity
  levels: Levels
  equipment: Equipment[]
  isNovice: boolean
  allowsZone5: boolean
  hardDays: number
  running: Running
  /** Weeks since each template and each family was last in the plan. */
  weeksSince: Map<string, number>
  lastSunday: Strain[]
  isGoalPaceDue: boolean
}

const LIBRARY_PHASES: Record<WeekShape['phase'], TemplatePhase> = {
  base: 'base',
  build: 'build',
  peak: 'peak',
  taper: 'taper',
  race: 'taper',
  recovery: 'base',
  offseason: 'base',
}

const TRACKED_ROLES: Role[] = ['test', 'goalPace', 'brick']

function plannedBefore(state: OnboardedState, weekStart: Day): { date: Day; template: SessionTemplate }[] {
  const earlier = []
  for (const { date, prescribed } of state.sessions) {
    const template = date < weekStart ? templateOf(prescribed) : undefined
    if (template) earlier.push({ date, template })
  }
  return earlier
}

/** Goal pace comes every second week of the build, and every week from the peak on. */
export function hasGoalPace({ phase, phaseIndex }: WeekShape): boolean {
  return phase === 'build' ? phaseIndex % 2 === 0 : phase === 'peak' || phase === 'taper' || phase === 'race'
}

export function briefFor(state: OnboardedState, history: Trained[], weekStart: Day): Brief {
  const { profile, goal, progress } = state
  const shape = weekShape(state, weekStart)
  const usual = usualDays(state, shape)
  const size = weekSize(state, shape, capacityOf(usual), referenceBefore(state, history, weekStart))
  const levels = levelsBefore(state, history, weekStart, addDays(weekStart, 7))
  const novice = isNovice(state, weekStart)

  const earlier = plannedBefore(state, weekStart)
  const weeksSince = new Map<string, number>()
  for (const { date, template } of earlier) {
    const weeks = weeksBetween(date, weekStart)
    weeksSince.set(template.id, weeks).set(template.family, weeks)
    if (TRACKED_ROLES.includes(template.role)) weeksSince.set(`${template.sport}:${template.role}`, weeks)
    if (template.role === 'goalPace') weeksSince.set('goalPace', weeks)
    if (template.zone === 5 && template.role !== 'technique') weeksSince.set('zone5', weeks)
  }
  const lastDay = addDays(weekStart, -1)
  const isCatchingUp = shape.phase === 'build' && weeksSince.get('goalPace') !== 1

  return Object.assign(shape, size, {
    state,
    history,
    days: aroundRaces(state, shape, usual),
    libraryPhase: LIBRARY_PHASES[shape.phase],
    intensity: intensityOf(profile.planMode, goal.distance, shape),
    levels,
    equipment: equipmentOf(profile),
    isNovice: novice,
    allowsZone5:
      !novice || daysBetween(progress.startedOn ?? weekStart, weekStart) >= NOVICE_WEEKS_WITHOUT_ZONE_5 * 7,
    hardDays: shape.phase === 'recovery' ? 0 : hardDayLimit(state, weekStart),
    running: runningFor(state, history, levels, weekStart, size.normalMinutes),
    weeksSince,
    lastSunday: earlier
      .filter(({ date }) => date === lastDay)
      .map(({ template }) => strainOf(template, profile)),
    isGoalPaceDue: hasGoalPace(shape) || isCatchingUp,
  })
}
