import { returnSchedule, stageMinutes } from '../../athlete'
import { addDays, daysBetween, mondayOf, weekdayIndex, windowStart } from '../../calendar'
import { templateOf } from '../../library'
import { equipmentOf, isEndurance } from '../../records'
import type { Day, OnboardedState, PlannedSession, Profile, Reduction, SessionTemplate } from '../../records'
import { minutesRange } from '../../workout'
import { availableMinutes, restDayOf } from '../season/days'
import { describe, newSession, sessionIdOf } from '../sessions'
import { mainSession, removed, replaced } from './outcome'
import { closestTemplate, easyFamilies, equipmentFor, isEasy, WALK } from './standIns'

export interface ReturnDay {
  date: Day
  /** 1 to 4. */
  stage: number
  /** The day's exact total; 0 on a weekday with no time. */
  minutes: number
  /** The check-in that unlocks this stage is still to come. */
  isExpected: boolean
}

/** Someone who is free all week keeps the plan's rest day. Where the return begins on it, it comes on the fourth day. */
function isRestDay(profile: Profile, first: Day, date: Day): boolean {
  const rest = restDayOf(profile)
  const isPutOff = rest === weekdayIndex(first) && daysBetween(first, date) < 7
  return isPutOff ? daysBetween(first, date) === 3 : rest === weekdayIndex(date)
}

/** Every day in the window that falls in a return. Where two returns overlap, the later episode sets the day. */
export function returnDays({ episodes, profile }: OnboardedState, today: Day): Map<Day, ReturnDay> {
  const days = new Map<Day, ReturnDay>()
  for (const episode of episodes) {
    const starts = returnSchedule(episode, today)
    const [first] = starts
    if (!first) continue
    const oldest = windowStart(today)
    stageMinutes(episode.normalDayMin ?? 0, episode.availableMinutes).forEach((cap, index) => {
      const [from, until] = starts.slice(index) as [Day, Day]
      for (let date = from < oldest ? oldest : from; date < until; date = addDays(date, 1)) {
        const minutes = isRestDay(profile, first, date) ? 0 : Math.min(cap, availableMinutes(profile, date))
        days.set(date, { date, stage: index + 1, minutes, isExpected: from > today })
      }
    })
  }
  return days
}

function reductionOn({ stage, isExpected }: ReturnDay): Reduction {
  const condition = isExpected ? ', once you have checked in Great or OK' : ''
  return { cause: 'return', note: `Stage ${stage} of your return${condition}. Keep it easy.` }
}

function gentleTemplate(
  session: PlannedSession,
  day: ReturnDay,
  profile: Profile,
  isTravel: boolean,
): SessionTemplate | undefined {
  const template = templateOf(session)
  if (!template || (isTravel && template.sport !== 'run'))
    return closestTemplate([WALK], day.minutes, profile, [])
  const { least, most } = minutesRange(template, profile)
  const isOwnChoice = session.isPinned && isEasy(template) && least <= day.minutes && day.minutes <= most
  if (isOwnChoice && !(isTravel && template.equipment.length > 0)) return template

  const comeback = `${template.sport}-comeback`
  let families =
    day.stage <= 2 ? [comeback, ...easyFamilies(template)] : [...easyFamilies(template), comeback]
  if (!isEndurance(template.sport)) families = ['mobility-gentle-flow']
  else if (template.role === 'walk') families = []
  // The day's exact minutes may be more than was planned, and the extra must not be running.
  else if (template.sport === 'run' && day.minutes > session.durationMin) families = [comeback]
  return closestTemplate(
    [...families, WALK],
    day.minutes,
    profile,
    isTravel ? [] : equipmentFor(template, profile),
  )
}

/** One easy session takes the day's exact minutes, and the others go. Once one is finished, the day is over. */
export function returning(
  sessions: PlannedSession[],
  day: ReturnDay,
  { hasTrained, isTravel }: { hasTrained: boolean; isTravel: boolean },
  profile: Profile,
): PlannedSession[] {
  const isOver = hasTrained || day.minutes === 0 || sessions.some(({ isRace }) => isRace)
  const kept = isOver
    ? undefined
    : mainSession(
        sessions.filter(({ isOptional }) => !isOptional),
        ({ sport }) => isEndurance(sport),
      )
  return sessions.map((session) => {
    if (session.isRace) {
      const note = 'You are still returning to training. Ask a doctor before you race.'
      return { ...session, reduction: { cause: 'return', note } }
    }
    if (session !== kept)
      return removed(session, {
        cause: 'return',
        note: day.minutes === 0 ? 'A rest day in your return.' : 'A return day has one easy session.',
      })
    return replaced(session, gentleTemplate(session, day, profile, isTravel), day.minutes, reductionOn(day))
  })
}

/** Whether a return day that the planner left empty gets a session. */
function needsSession({ weeks, goal, progress }: OnboardedState, { date, minutes }: ReturnDay): boolean {
  const monday = mondayOf(date)
  const week = weeks.find(({ weekStart }) => weekStart === monday)
  if (minutes === 0 || !week || week.isOutline || date < (progress.startedOn ?? date)) return false
  return goal.raceDate === null || date <= goal.raceDate
}

/** The session for an empty return day: a walk, or for a triathlete an easy ride, so that it adds no running. */
export function returnSession(
  state: OnboardedState,
  day: ReturnDay,
  isTravel: boolean,
): PlannedSession | undefined {
  if (!needsSession(state, day)) return undefined
  const { profile, user } = state
  const families =
    profile.sport === 'tri' ? ['bike-comeback', 'bike-recovery', 'bike-endurance', WALK] : [WALK]
  const template = closestTemplate(families, day.minutes, profile, isTravel ? [] : equipmentOf(profile))
  if (!template) return undefined
  return newSession(user.id, describe(template, day.minutes, profile), {
    id: sessionIdOf(user.id, day.date, 'return'),
    date: day.date,
    origin: 'return',
    why: 'A little easy movement on each day that you have time shows whether you are ready for more.',
    reduction: reductionOn(day),
  })
}
