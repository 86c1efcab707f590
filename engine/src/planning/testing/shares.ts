import { addDays, daysBetween, mondayOf } from '../../calendar'
import { FAMILIES, findTemplate, measureSteps, measureTemplate } from '../../library'
import type { OnboardedState, PlannedSession, SessionTemplate } from '../../records'
import { isContinuous, minutesRange, sessionSteps } from '../../workout'
import { inWeek, sumOf, trainingHistory } from '../history'
import { describe } from '../sessions'
import { weekWarnings } from '../warnings'
import { briefFor } from '../week/brief'
import type { Brief } from '../week/brief'
import { budgetFor } from '../week/budget'
import { levelFor, suitsAthlete } from '../week/candidates'

type Week = PlannedSession[]

const templateOf = ({ templateId }: PlannedSession) => findTemplate(templateId) as SessionTemplate
const measures = new WeakMap<PlannedSession, ReturnType<typeof measureSteps>>()

export const briefOf = (state: OnboardedState, today: string) =>
  briefFor(state, trainingHistory(state, today), mondayOf(today))

/**
 * The points by which the steps that the athlete sees go over a share, and stay under one. Goal pace, bricks and
 * tests are exempt: they may fill a share, and never overfill it.
 */
export function strayOfWeek({ state, intensity }: Brief, week: Week) {
  const [all, own] = [
    { mid: 0, high: 0 },
    { mid: 0, high: 0 },
  ]
  let point = 0
  for (const session of week.filter(({ sport }) => sport !== 'strength' && sport !== 'mobility')) {
    const measure =
      measures.get(session) ?? measureSteps(sessionSteps(state, session), session.sport, state.profile)
    measures.set(session, measure)
    point += (measure.totalSec - measure.frameSec) / 100
    for (const sum of ['goalPace', 'brick', 'test'].includes(templateOf(session).role) ? [all] : [all, own]) {
      sum.mid += measure.midSec
      sum.high += measure.highSec
    }
  }
  const gaps = (sum: typeof all) => {
    const [mid, high] = [sum.mid / point - intensity.mid, sum.high / point - intensity.high]
    return [mid, high, mid + high]
  }
  return { over: Math.max(...gaps(own)), under: -Math.min(...gaps(all)) }
}

/** Every library session at the athlete's level or up to two below, in their phase, that could take this one's place. */
function exchangesFor(brief: Brief, week: Week, session: PlannedSession): Week {
  const { state, running, weekStart } = brief
  const { role } = templateOf(session)
  const isOpen =
    ['quality', 'express', 'travel', 'easy'].includes(role) ||
    (role === 'technique' && session.sport !== 'swim')
  const day = brief.days.find(({ date }) => date === session.date)
  if (!isOpen || session.brickId || !day?.allowsHard || (session.sport === 'run' && running.isEasyOnly))
    return []
  const free = day.minutes - sumOf(week, (each) => (each.date === day.date ? each.durationMin : 0))
  const lastWeek = inWeek(state.sessions, addDays(weekStart, -7)).map(templateOf)
  const isFresh = (template: SessionTemplate) =>
    !lastWeek.some(
      ({ id, family }) => id === template.id || (state.profile.sport === 'tri' && family === template.family),
    )
  return [...FAMILIES.values()].flat().flatMap((template) => {
    if (template.byChoice) return []
    if (template.sport !== session.sport || !['quality', 'express'].includes(template.role)) return []
    if (brief.intensity.mid === 0 && template.zone < 5) return []
    const below = levelFor(brief, template) - template.level
    const isSuited =
      below >= 0 &&
      below <= 2 &&
      template.phases.includes(brief.libraryPhase) &&
      suitsAthlete(brief, template)
    const { whole, most } = minutesRange(template, state.profile)
    const minutes = Math.max(session.durationMin, Math.ceil(whole / 5) * 5)
    const fits = minutes <= Math.min(most, session.durationMin + free)
    return isSuited && isFresh(template) && fits ? [{ ...session, ...describe(template, minutes) }] : []
  })
}

/** The week at its old size: a plain easy session of the same sport pays for a longer one, and keeps 30 minutes. */
function paidFor(week: Week, changed: Week): Week | undefined {
  let next = week.map((session) => changed.find(({ id }) => id === session.id) ?? session)
  for (const { id, sport, durationMin } of changed) {
    const extra = durationMin - (week.find((each) => each.id === id)?.durationMin ?? 0)
    const isPlain = (each: PlannedSession) =>
      templateOf(each).role === 'easy' && isContinuous(templateOf(each))
    const payer = next.find((each) => each.sport === sport && isPlain(each) && each.durationMin - extra >= 30)
    if (extra > 0 && !payer) return undefined
    if (extra > 0)
      next = next.map((each) => (each === payer ? { ...each, durationMin: each.durationMin - extra } : each))
  }
  return next
}

/** The rules of docs/planning.md that go beyond the limits which an athlete is warned of. */
function keepsPlannersRules(brief: Brief, week: Week, changed: Week): boolean {
  const isHard = (each: PlannedSession) => measureTemplate(templateOf(each), brief.state.profile).isHard
  const isSteady = (each: PlannedSession) =>
    ['quality', 'express'].includes(templateOf(each).role) && !isHard(each)
  const isLong = ({ why }: PlannedSession) => /^The week's long/.test(why)
  const after = (a: PlannedSession, b: PlannedSession) => (daysBetween(a.date, b.date) + 7) % 7
  const isCrowded = (session: PlannedSession) => {
    const keys = week.filter(
      (each) =>
        each.sport === session.sport &&
        (isHard(each) || isLong(each)) &&
        [1, 6].includes(after(session, each)),
    )
    return (
      keys.length > 1 ||
      keys.some((each) => each.sport === 'run' && isLong(each) && after(session, each) === 1) ||
      week.some((each) => isLong(each) && each.date === session.date)
    )
  }
  const longRun = week.find((each) => each.sport === 'run' && isLong(each))?.durationMin ?? Infinity
  const hardRuns = week.filter((each) => each.sport === 'run' && isHard(each) && !isLong(each))
  return changed.every((session) => {
    const { family, sport } = templateOf(session)
    const others = week.filter((each) => each.id !== session.id)
    const same = others.filter((each) => each.sport === sport)
    const onHills = (name: string) => /hill|climb/.test(name)
    if (
      same.some(({ templateId }) => templateId.startsWith(family) || (onHills(family) && onHills(templateId)))
    )
      return false
    if (sport === 'run' && session.durationMin > longRun) return false
    if (!isHard(session)) return !brief.isNovice && !same.some(isSteady) && !isCrowded(session)
    if (sport === 'run' && hardRuns.length > 1 && budgetFor(brief).hasFewRuns) return false
    const isShared = others.some(
      (each) => each.date === session.date && each.sport !== 'swim' && (isHard(each) || isLong(each)),
    )
    return (sport === 'swim' || !isShared) && !same.some((each) => isSteady(each) && isCrowded(each))
  })
}

/** Tries every exchange of one or two sessions, for a week that is within `points` of its shares and breaks no limit. */
export function betterWeek(brief: Brief, week: Week, points: number): Week | undefined {
  const { state, weekStart } = brief
  const exchanges = week.flatMap((session) => exchangesFor(brief, week, session))
  for (const [at, first] of exchanges.entries()) {
    for (const second of [undefined, ...exchanges.slice(at).filter(({ id }) => id !== first.id)]) {
      const changed = second ? [first, second] : [first]
      const next = paidFor(week, changed)
      if (!next || Math.max(...Object.values(strayOfWeek(brief, next))) > points) continue
      if (!keepsPlannersRules(brief, next, changed)) continue
      // Weeks repeat their layout, so Sunday must suit a Monday like this one.
      const nextMonday = next
        .filter(({ date }) => date === weekStart)
        .map((each) => ({ ...each, date: addDays(weekStart, 7) }))
      const sessions = [...state.sessions.filter(({ date }) => date < weekStart), ...next, ...nextMonday]
      if (weekWarnings({ ...state, sessions }, weekStart).length === 0) return next
    }
  }
  return undefined
}
