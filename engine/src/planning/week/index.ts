import { addDays, daysBetween, mondayOf } from '../../calendar'
import type { PlannedSession } from '../../records'
import { sumOf } from '../history'
import { goalRace } from '../races'
import { isNormalWeek } from '../season'
import { describe, newSession, sessionIdOf } from '../sessions'
import { balance } from './balance'
import { briefFor } from './brief'
import type { Brief } from './brief'
import { budgetFor } from './budget'
import { chooseTemplates } from './choose'
import { keySessions } from './keySessions'
import { trainingDays } from './place'
import { holdShares } from './shares'
import { slotsOn } from './slots'
import type { Job, Slot } from './slots'
import { addSupport } from './support'
import { whyOf } from './why'

const FIXED_JOBS: Job[] = ['long', 'brickRun', 'strength']

/** The key session comes first in its day, with a brick's run right after its ride. */
function orderInDay(slot: Slot): number {
  if (slot.after) return orderInDay(slot.after) + 0.5
  if (slot.sport === 'strength' || slot.sport === 'mobility') return slot.sport === 'strength' ? 5 : 6
  return slot.job === 'long'
    ? 0
    : slot.job === 'filler'
      ? 4
      : slot.mayBeHard && slot.sport !== 'swim'
        ? 1
        : slot.sport === 'swim'
          ? 3
          : 2
}

/** A week close to a race can be so small that nothing lands on the plan's first day. An easy session moves there. */
function startOnFirstDay({ days, index }: Brief, slots: Slot[]): void {
  const first = days.find(({ isFirst }) => isFirst)
  if (index > 1 || !first || slotsOn(slots, first).length > 0) return
  const movable = slots.filter(
    ({ mayBeHard, job, minutes }) => !mayBeHard && !FIXED_JOBS.includes(job) && minutes <= first.minutes,
  )
  const [slot] = movable.sort((a, b) => a.day.weekday - b.day.weekday)
  if (slot) slot.day = first
}

/** All seven days as the coach would plan them, whatever has happened in the week since it began. */
export function planWeek(brief: Brief): PlannedSession[] {
  const { state } = brief
  const { raceDate } = state.goal
  const race = raceDate !== null && mondayOf(raceDate) === brief.weekStart ? [goalRace(state, raceDate)] : []
  if (brief.minutes === 0) return race

  const budget = budgetFor(brief)
  const laidOut = keySessions(brief, budget)
  const days = trainingDays(brief, laidOut)
  addSupport(brief, laidOut, days, budget)
  const balanced = balance(brief, chooseTemplates(brief, laidOut, budget), days, budget)
  const slots = holdShares(brief, balanced, budget)

  startOnFirstDay(brief, slots)

  const sessions = brief.days.flatMap((day) => {
    const ordered = slotsOn(slots, day).sort((a, b) => orderInDay(a) - orderInDay(b))
    const idOf = (slot: Slot): string => sessionIdOf(state.user.id, day.date, `${ordered.indexOf(slot) + 1}`)
    return ordered.flatMap((slot) => {
      const { template, minutes, after } = slot
      if (!template) return []
      const ride = after ?? (ordered.some((other) => other.after === slot) ? slot : undefined)
      const fields = {
        id: idOf(slot),
        date: day.date,
        why: whyOf(brief, slot, template),
        brickId: ride ? idOf(ride) : null,
      }
      return [newSession(state.user.id, describe(template, minutes, state.profile), fields)]
    })
  })
  return [...sessions, ...race]
}

/**
 * A plan that began mid-week has its first seven days in two weeks. The second takes the first's minutes for
 * each weekday, so that any seven days in a row come to a whole week.
 */
export function afterFirstPartWeek(brief: Brief): Brief {
  const { state, history, weekStart } = brief
  const daysIn = daysBetween(state.progress.startedOn ?? weekStart, weekStart)
  if (daysIn < 1 || daysIn > 6 || !isNormalWeek(brief)) return brief
  const first = planWeek(briefFor(state, history, addDays(weekStart, -7)))
  const days = brief.days.flatMap((day) => {
    const minutes = sumOf(first, ({ date, durationMin }) =>
      date === addDays(day.date, -7) ? durationMin : 0,
    )
    const leeway = 5 - (minutes % 5 || (brief.minutes >= 300 ? 0 : 5))
    return minutes > 0 ? [{ ...day, minutes: Math.min(day.minutes, minutes + leeway) }] : []
  })
  return { ...brief, days }
}
