import { addDays, daysBetween, formatDay, sevenDaysFrom, weeksBetween } from '@coach/engine/calendar'
import { doneMinutes, durationOf, seasonOf, weekReason, weeksAhead } from '@coach/engine/planning'
import { DISTANCE_WORDS } from '@coach/engine/race'
import { countsAsPlanned, isOffered, isTuneUp, PHASE_NAMES } from '@coach/engine/records'
import type { PlannedSession } from '@coach/engine/records'
import { formatDistance, formatMinutes } from '@coach/engine/units'
import { settingsOf } from '@coach/engine/writes'
import { fitting, hintIn, openSessions, sessionsAhead, weekIn, wholeMonthIn } from '../details'
import { bySport, dated, dayName, IS_FORECAST, joined, listed } from '../reply'
import { paragraphs, sentences, sizeOf } from '../reply'
import type { Answer, Scene } from '../reply'

function monthTotal(month: string, scene: Scene): string {
  const all = sessionsAhead(scene, addDays(`${month}-28`, 3)).filter(({ date }) => date.startsWith(month))
  const training = all.filter((each) => countsAsPlanned(each) && !each.isRace)
  if (!training[0]) return 'No training lies ahead in that month.'
  return `From ${formatDay(training[0].date)}, that month has ${formatMinutes(durationOf(training))} of training planned (${bySport(training, scene.state)}). ${IS_FORECAST}`
}

export const week: Answer = (scene) => {
  const [{ state, today }, start, month] = [scene, weekIn(scene), wholeMonthIn(scene)]
  if (month) return monthTotal(month, scene)
  const found = weeksAhead(state, today, start).find(({ weekStart }) => weekStart === start)
  if (!found) return `Your plan does not reach the week of ${formatDay(start)}.`
  const [days, sessions] = [sevenDaysFrom(start), found.sessions.filter(isOffered)]
  const brief = (s: PlannedSession): string =>
    `${s.name} (${joined(', ', sizeOf(s, state), s.isOptional && 'optional', s.status !== 'planned' && s.status)})`
  const lineOf = (day: string): string =>
    fitting(sessions, { days: [day] })
      .map(brief)
      .join(' + ') || 'rest'
  const doneFrom = (monday: string): string => formatMinutes(doneMinutes(state, sevenDaysFrom(monday)))
  const lead = sentences(
    `${['This week', 'Next week'][weeksBetween(today, start)] ?? `The week of ${formatDay(start)}`} has ${formatMinutes(found.plannedMinutes)} planned (${bySport(sessions.filter(countsAsPlanned), state) || 'no sessions'}).`,
    start <= today &&
      `You have done ${doneFrom(start)} so far, and did ${doneFrom(addDays(start, -7))} last week.`,
    `Phase: ${PHASE_NAMES[found.phase]}${found.isDeload ? ', in a lighter week' : ''}.`,
    found.isOutline ? IS_FORECAST : weekReason(state, found),
  )
  return paragraphs(lead, days.map((day) => `${formatDay(day)}: ${lineOf(day)}`).join('\n'))
}

export const deload: Answer = ({ state, today }) => {
  const weeks = seasonOf(state, today).filter(({ isDeload }) => isDeload)
  const [next, ...later] = weeks.filter(({ weekStart }) => weekStart > today)
  return sentences(
    `This week is ${weeks[0] === next ? 'not ' : ''}a deload.`,
    next ? `Your next recovery week starts on ${formatDay(next.weekStart)}.` : 'No other is planned.',
    later[0] && `Then: ${listed(later.map(({ weekStart }) => formatDay(weekStart)))}.`,
  )
}

export const taper: Answer = ({ state, today }) => {
  const weeks = seasonOf(state, today).filter(({ phase }) => phase === 'taper' || phase === 'race')
  if (!weeks[0]) return 'You have no race ahead, so there is no taper.'
  const start = weeks[0].weekStart > today ? `starts on ${formatDay(weeks[0].weekStart)}` : 'has begun'
  return `The taper ${start}. Up to the race, its weeks hold ${listed(weeks.map(({ minutes }) => formatMinutes(minutes)))}.`
}

export const phases: Answer = ({ state, today }) => {
  const starts = seasonOf(state, today).filter(({ phase }, place, all) => phase !== all[place - 1]?.phase)
  const { startedOn, raceDate } = state.goal
  const lines = starts.map(
    (s, place) => `${PHASE_NAMES[s.phase]}: ${place ? `from ${formatDay(s.weekStart)}` : 'now'}`,
  )
  return `You are in week ${weeksBetween(startedOn, today) + 1}${raceDate ? ` of ${weeksBetween(startedOn, raceDate) + 1}` : ''}. Your phases:\n${lines.join('\n')}`
}

export const biggestWeek: Answer = ({ state, today }) => {
  const [peak] = seasonOf(state, today).toSorted((a, b) => b.minutes - a.minutes || b.runM - a.runM)
  if (!peak) return null
  return `Your biggest week to come starts on ${formatDay(peak.weekStart)}: ${formatMinutes(peak.minutes)}, with about ${formatDistance(peak.runM, state.profile.units)} of running. ${IS_FORECAST}`
}

function longestBrick(scene: Scene): string {
  const parts = sessionsAhead(scene).filter(({ brickId }) => brickId)
  const bricks = parts.map((part) => parts.filter(({ brickId }) => brickId === part.brickId))
  const [top] = bricks.sort((a, b) => durationOf(b) - durationOf(a))
  return top ? `Your longest brick to come is ${dated(top, scene.today)}.` : 'Your plan has no brick to come.'
}

const EVERY_ONE = /\b(?:list|all|build|first|last|many|runs|rides|progress\w*)\b/
export const longest: Answer = (scene) => {
  const { state, today, text } = scene
  if (/\bbrick/.test(text)) return longestBrick(scene)
  const [season, asked] = [seasonOf(state, today), hintIn(text).sport]
  const lines = (['run', 'bike', 'swim'] as const).map((sport) => {
    const all = season.flatMap(({ long }) => long[sport] ?? []).filter(({ date }) => date >= today)
    const said = ({ minutes, distanceM, date }: (typeof all)[number]): string =>
      `${sizeOf({ sport, distanceM, durationMin: minutes }, state)}, ${sport === 'swim' ? 'in the week to' : 'on'} ${formatDay(date)}`
    const [top] = all.toSorted((a, b) => b.minutes - a.minutes)
    const list = EVERY_ONE.test(text) ? all.map(said) : []
    const lead = top && `Your longest ${sport.replace('bike', 'ride')} to come is ${said(top)}.`
    return sport === (asked ?? sport) && joined('\n', lead, ...list)
  })
  return paragraphs(...lines) || 'Your plan has no such long session to come.'
}

export const countdown: Answer = (scene) => {
  const { raceDate, courseName, distance } = scene.state.goal
  if (!raceDate || raceDate < scene.today)
    return 'You have no race ahead. Name one, and I can make it your goal.'
  const days = daysBetween(scene.today, raceDate)
  const tuneUps = dated(openSessions(scene).filter(isTuneUp), scene.today) || 'none'
  return `${courseName ?? `Your ${DISTANCE_WORDS[distance]}`} is ${dayName(raceDate, scene.today)}${days > 1 ? `, in ${days} days` : ''}${days > 13 ? ` (${Math.round(days / 7)} weeks)` : ''}. Tune-up races before it: ${tuneUps}.`
}

export const settings: Answer = ({ state }) => settingsOf(state).join('\n')
