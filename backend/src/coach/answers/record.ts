import { ACTIVITY_NAMES, checkinChange, checkinOn, readinessBand } from '@coach/engine/athlete'
import { formatDay } from '@coach/engine/calendar'
import { durationOf } from '@coach/engine/planning'
import { countsAsPlanned } from '@coach/engine/records'
import type { Activity, Day, PlannedSession } from '@coach/engine/records'
import { capitalised, formatMinutes, formatPace } from '@coach/engine/units'
import { dayIn, fitting, hintIn, periodIn } from '../details'
import { bySport, dated, dayName, joined, paragraphs, sentences, sizeOf } from '../reply'
import type { Answer, Scene, Work } from '../reply'

const sessionOf = ({ matchedSessionId }: Activity, { state }: Scene): PlannedSession | undefined =>
  state.sessions.find(({ id }) => id === matchedSessionId)

/** A session that was marked done without its distance counts with the planned one, for the minutes done. */
function workOf(activity: Activity, scene: Scene): Work {
  const [planned, durationMin] = [sessionOf(activity, scene), activity.durationSec / 60]
  const estimate = planned?.distanceM && (planned.distanceM * durationMin) / planned.durationMin
  return { sport: activity.sport, durationMin, distanceM: activity.distanceM ?? estimate }
}

const doneOn = (days: Day[], { state }: Scene): Activity[] =>
  state.activities.filter(({ date, isFlagged }) => days.includes(date) && !isFlagged)

function againstPlan(days: Day[], { state, today }: Scene): string {
  const planned = fitting(state.sessions.filter(countsAsPlanned), { days })
  const due = planned.filter(({ date, status }) => date < today || status !== 'planned')
  const missed = due.filter(({ status }) => status !== 'done')
  const last = missed[0] ? `, and last missed ${dated(missed.slice(-2), today)}` : ''
  return due[0] ? `You did ${due.length - missed.length} of ${due.length} planned sessions${last}.` : ''
}

export const totals: Answer = (scene) => {
  if (/\b(?:yesterday|on \w+day)\b/.test(scene.text)) return lastSession(scene)
  const days = periodIn(scene)
  const [done, first, last] = [doneOn(days, scene), days[0], days.at(-1)]
  if (!first || !last) return 'I see only the last six weeks of your training.'
  if (!done[0]) return `You have no training on record from ${formatDay(first)} to ${formatDay(last)}.`
  const work = done.map((each) => workOf(each, scene))
  return sentences(
    `From ${formatDay(first)} to ${formatDay(last)} you trained ${formatMinutes(durationOf(work))} (${bySport(work, scene.state)}).`,
    days.length > 13 && `That is ${formatMinutes((durationOf(work) * 7) / days.length)} a week.`,
    againstPlan(days, scene),
    done.some(({ distanceM }) => !distanceM) && 'Distances that you did not record are estimates.',
  )
}

function described(activity: Activity, scene: Scene): string {
  const { state, today } = scene
  const { id, date, sport, durationSec, distanceM } = activity
  const pace =
    sport === 'run' && distanceM && formatPace((durationSec * 1000) / distanceM, state.profile.units)
  const size = sizeOf(workOf(activity, scene), state).replace(', ', distanceM ? ', ' : ', about ')
  const { worked, change } = state.analyses.find(({ activityId }) => activityId === id) ?? {}
  const name = sessionOf(activity, scene)?.name ?? ACTIVITY_NAMES[sport]
  return sentences(
    `${capitalised(dayName(date, today))} you did ${name} (${joined(', ', size, pace)}).`,
    worked,
    change,
  )
}

export const lastSession: Answer = (scene) => {
  const { state, today } = scene
  const [day, hint] = [dayIn(scene, 'past'), hintIn(scene.text)]
  const ofKind = fitting(state.sessions, hint).map(({ id }): string | null => id)
  const isAlike = ({ sport, matchedSessionId }: Activity): boolean =>
    hint.kind ? ofKind.includes(matchedSessionId) : sport === (hint.sport ?? sport)
  const found = day ? doneOn([day], scene) : state.activities.filter(isAlike).slice(-1)
  if (found[0]) return paragraphs(...found.map((each) => described(each, scene)))
  if (!day) return 'I have no such workout on record from the last six weeks.'
  return `I have no workout on record ${dayName(day, today)}. The plan had ${dated(fitting(state.sessions, { days: [day] }), today) || 'a rest'}.`
}

export const longestDone: Answer = (scene) => {
  const { sport = 'run' } = hintIn(scene.text)
  const all = doneOn(periodIn(scene), scene).filter((each) => each.sport === sport)
  const [top] = all.sort((a, b) => b.durationSec - a.durationSec)
  return `Your longest of the last six weeks: ${top ? described(top, scene) : 'none is on record.'}`
}

export const consistency: Answer = (scene) => {
  const score = scene.state.consistency
  return `Your consistency ${score === null ? 'has no score yet' : `is ${score} out of 100`}. It is the share of planned minutes that you did over six weeks, with recent weeks counting most. ${againstPlan(periodIn(scene), scene)}`
}

export const readiness: Answer = ({ state, today }) => {
  const checkin = checkinOn(state, today)
  if (!checkin) return 'Check in to get today’s readiness score: tell me how you feel, or tap it on Today.'
  const { feeling, sleepMin, hrvMs, readiness: score } = checkin
  const facts = joined(
    ', ',
    sleepMin && `${formatMinutes(sleepMin)} of sleep`,
    hrvMs && `an HRV of ${hrvMs} ms`,
  )
  return `Your readiness is ${score} out of 100: ${readinessBand(score).name.toLowerCase()}. It comes from ${joined(', ', `feeling ${feeling}`, facts)} and your last seven days of training. ${checkinChange(state, today)}`
}
