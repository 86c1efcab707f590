import { addDays, formatDate } from '../calendar'
import { flattenSteps, templateOf, TEMPLATES } from '../library'
import { firstGoalPaceWeek, isNovice } from '../planning'
import {
  assessTarget,
  formatLegPace,
  goalPaceFor,
  LEG_NAMES,
  paceOf,
  raceLegs,
  raceSeconds,
  SPORT_LEGS,
  withTarget,
} from '../race'
import type { Assessment, LegPlan, TargetChoice } from '../race'
import { isTriathlon } from '../records'
import type { Day, OnboardedState, PlannedSession, Sport } from '../records'
import { formatTime } from '../units'
import { formatTarget } from '../workout'

/** One side of a change: the target, or the forecast where there is none. */
export interface PreviewSide {
  sec: number
  /** Null without a target. */
  assessment: Assessment | null
  /** One for a run. A triathlon's five add up to its time. */
  legs: { name: string; time: string; pace: string; watts: number | null }[]
}

export interface SessionChange extends Pick<PlannedSession, 'id' | 'date' | 'name' | 'sport'> {
  /** The range of its goal-pace steps. */
  before: string
  after: string
}

export interface TargetPreview {
  before: PreviewSide
  after: PreviewSide
  /** The open sessions whose steps change. */
  sessions: SessionChange[]
  /** What else follows for training, in a sentence or two. */
  training: string
  /** Where training is held back from the target's pace, and why. */
  clampNotes: string[]
  /** Set where the bike's power limit has shaped the legs. */
  powerNote: string | null
}

function sideOf(state: OnboardedState, legs: LegPlan[], today: Day): PreviewSide {
  const { targetTimeSec } = state.goal
  return {
    sec: raceSeconds(state),
    assessment: targetTimeSec === null ? null : assessTarget(state, targetTimeSec, today),
    legs: legs.map((plan) => ({
      name: LEG_NAMES[plan.leg],
      time: formatTime(plan.timeSec),
      pace: formatLegPace(plan.leg, paceOf(plan), state.profile),
      watts: plan.watts,
    })),
  }
}

function rangeText(state: OnboardedState, sport: Sport): string | null {
  const { target } = goalPaceFor(state, state.goal.distance, sport)
  return target && formatTarget(target, state.profile)
}

/** The sports in which a session rehearses the goal race's pace. */
function rehearsedSports(state: OnboardedState, session: PlannedSession): Sport[] {
  const template = templateOf(session)
  if (template?.raceDistance !== state.goal.distance) return []
  const steps = flattenSteps(template.steps).filter((step) => step.goalPace && !step.byEffort)
  return [...new Set(steps.map((step) => step.sport ?? template.sport))]
}

/** What a goal-pace session will ask: "Marathon pace at 5:38–5:44/km", or each leg's range in a triathlon. */
function describeRehearsal(state: OnboardedState): string {
  const { distance } = state.goal
  const effortIn = (sport: Sport): string => {
    const range = rangeText(state, sport)
    return range ? `at ${range}` : 'by effort'
  }
  if (isTriathlon(distance)) return SPORT_LEGS.map((sport) => `${sport} ${effortIn(sport)}`).join(', ')
  const template = TEMPLATES.find(
    ({ role, raceDistance }) => role === 'goalPace' && raceDistance === distance,
  )
  return `${template?.familyName ?? 'run'} ${effortIn('run')}`
}

function describeNextRehearsal(state: OnboardedState, today: Day): string {
  // The coach has already filled this week and the next, so a session still to come lies beyond them.
  const weekStart = firstGoalPaceWeek(state, addDays(today, 14))
  if (!weekStart) return 'No goal-pace session is planned at the moment.'
  const isFirst = state.weeks.some(({ status, phase }) => status === 'active' && phase === 'base')
  // A novice gets fast running only once they are ready for it.
  const week = `the week of ${formatDate(weekStart)}${isNovice(state, weekStart) ? ' at the earliest' : ''}`
  return `Your ${isFirst ? 'first' : 'next'} goal-pace session comes in ${week}: ${describeRehearsal(state)}.`
}

/** Old against new, for a target that is not saved yet. Refuses pinned legs that don't fit, as saving would. */
export function previewTarget(state: OnboardedState, choice: TargetChoice, today: Day): TargetPreview {
  const next = withTarget(state, choice)
  const { distance } = state.goal
  const rehearsals = state.sessions
    .filter(({ status, date }) => status === 'planned' && date >= today)
    .map((session) => ({ session, sports: rehearsedSports(state, session) }))
    .filter(({ sports }) => sports.length > 0)
  const ranges = (side: OnboardedState, sports: Sport[]): string =>
    sports.map((sport) => rangeText(side, sport) ?? 'by effort').join(' and ')
  const changes = rehearsals.map(({ session: { id, date, name, sport }, sports }) => {
    return { id, date, name, sport, before: ranges(state, sports), after: ranges(next, sports) }
  })
  const sessions = changes.filter(({ before, after }) => before !== after)

  const unchanged =
    changes.length > 0 ? 'Your goal-pace sessions stay as they are.' : describeNextRehearsal(next, today)
  const outlook = sessions.length > 0 ? [] : [unchanged]

  const race = raceLegs(next)
  const clampNotes = SPORT_LEGS.flatMap((sport) => {
    const { clampNote } = goalPaceFor(next, distance, sport)
    return clampNote ? `${isTriathlon(distance) ? `${LEG_NAMES[sport]}: ` : ''}${clampNote}` : []
  })
  return {
    before: sideOf(state, raceLegs(state).legs, today),
    after: sideOf(next, race.legs, today),
    sessions,
    training: [...outlook, 'Easy paces and weekly volume stay as they are.'].join(' '),
    clampNotes,
    powerNote: race.powerNote,
  }
}
