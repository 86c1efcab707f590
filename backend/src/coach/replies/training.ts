import { checkinChange, checkinOn, currentEpisode, readinessBand } from '@coach/engine/athlete'
import { addDays, formatDay, mondayOf, sevenDaysFrom } from '@coach/engine/calendar'
import { flattenSteps, templateOf } from '@coach/engine/library'
import { doneMinutes, weekDays, weekReason } from '@coach/engine/planning'
import { countsAsPlanned, PHASE_NAMES } from '@coach/engine/records'
import type { Day, OnboardedState, PlannedSession } from '@coach/engine/records'
import { capitalised, formatMinutes } from '@coach/engine/units'
import { formatStepTarget, sessionSteps } from '@coach/engine/workout'
import type { SessionHint } from '../plan/hints'
import { dayName, minutesOf, named, noSuchSession, sessionsMeant } from './findSession'
import { sentences } from './reply'
import type { Reply, Scene } from './reply'

const RECENT_DAYS = 14

function explain(session: PlannedSession, state: OnboardedState): string {
  const work = flattenSteps(sessionSteps(state, session)).filter(({ kind }) => kind === 'work')
  const main = work.find(({ zone }) => zone === session.zone) ?? work[0]
  const isPaced = main?.target && main.target.type !== 'rpe'
  const target = isPaced && formatStepTarget(main, main.sport ?? session.sport, state.profile)
  const purpose = templateOf(session)?.purpose
  return sentences(
    `${named(session)}${target ? `, at ${target}` : ''}.`,
    session.reduction?.note ?? session.why,
    purpose !== session.why && purpose,
  )
}

export function sessionReply(hint: SessionHint, { state, clock: { today } }: Scene): Reply {
  // "What are Thursday's intervals?" is answered with whatever Thursday holds.
  const exact = sessionsMeant(state, hint, today)
  const sessions =
    exact.length > 0 || hint.days.length === 0 ? exact : sessionsMeant(state, { ...hint, kind: null }, today)
  const [first] = sessions
  if (first) {
    const when = dayName(first.date, today)
    const day = when.replace(/^on /, '')
    const text = [
      `${capitalised(when)} you have:`,
      ...sessions.map((session) => explain(session, state)),
    ].join('\n\n')
    return {
      text,
      chips: first.isRace ? [] : [`Make ${day} shorter`, `Make ${day} easier`, `Take ${day} off`],
      topic: 'plan',
    }
  }
  const [day = today] = hint.days
  const closed = state.sessions.filter(({ date }) => date === day)
  const next = state.sessions.find(({ date, status }) => date > day && status === 'planned')
  const why = closed.map((session) => session.reduction?.note ?? `${session.name} is ${session.status}.`)
  const isRest = closed.length === 0 && !hint.sport && !hint.kind && next !== undefined
  const text = sentences(
    isRest
      ? `You rest ${dayName(day, today)}, which is when training turns into fitness.`
      : noSuchSession(hint, today),
    ...(hint.sport || hint.kind ? [] : new Set(why)),
    next && `Next is ${named(next)} ${dayName(next.date, today)}.`,
  )
  return { text, chips: ['How does my week look?'], topic: 'plan' }
}

export function nextTestReply(scene: Scene): Reply {
  const hint = { days: [], sport: null, kind: 'test' }
  if (sessionsMeant(scene.state, hint, scene.clock.today).length > 0) return sessionReply(hint, scene)
  return {
    text: 'You have no test this week or next. I plan one when a threshold is unknown, and again after a deload in the build. To test sooner, add one from the Library tab.',
    chips: ['What are my zones?'],
  }
}

export function deloadReply({ state: { goal, profile, weeks }, clock: { today } }: Scene): Reply {
  const next = weeks.find(({ isDeload, weekStart }) => isDeload && weekStart >= mondayOf(today))
  const text = sentences(
    'A deload is a week at 60% of your normal training, in which your body takes in the work before it.',
    `You have one every ${goal.type === 'race' ? profile.deloadEvery : 3} weeks.`,
    next &&
      (next.weekStart <= today ? 'This week is one.' : `The next starts on ${formatDay(next.weekStart)}.`),
  )
  return { text, chips: ['How does my week look?'] }
}

/** "Tue, 1 h 15 min: Tempo run + strength" */
function dayLine(day: Day, sessions: PlannedSession[]): string {
  const weekday = formatDay(day).slice(0, 3)
  const [main, ...others] = sessions.toSorted((a, b) => b.durationMin - a.durationMin)
  if (!main) return `${weekday}: rest`
  const names = [templateOf(main)?.familyName ?? main.name, ...others.map(({ sport }) => sport)]
  return `${weekday}, ${formatMinutes(minutesOf(sessions))}: ${names.join(' + ')}${main.status === 'planned' ? '' : ` (${main.status})`}`
}

export function weekReply(isNext: boolean, { state, clock: { today } }: Scene): Reply {
  const days = isNext ? sevenDaysFrom(addDays(mondayOf(today), 7)) : weekDays(state, today)
  const week = state.weeks.find(({ weekStart }) => weekStart === mondayOf(days[0] ?? today))
  const sessions = state.sessions.filter((session) => days.includes(session.date) && countsAsPlanned(session))
  const planned = minutesOf(sessions)
  const lead = sentences(
    `${isNext ? 'Next' : 'This'} week has ${formatMinutes(planned)} planned${isNext ? '' : `, and you have done ${formatMinutes(doneMinutes(state, days))}`}.`,
    week && `Phase: ${PHASE_NAMES[week.phase]}${week.isDeload ? ', in a lighter week' : ''}.`,
    currentEpisode(state)?.end === null
      ? 'Your plan is paused until you end sick mode in Health.'
      : week && weekReason(state, week),
  )
  const lines = days.map((day) =>
    dayLine(
      day,
      sessions.filter(({ date }) => date === day),
    ),
  )
  return {
    text: [lead, lines.join('\n')].join('\n\n').trim(),
    chips: isNext ? [] : ['What about next week?'],
    topic: 'plan',
  }
}

export function readinessReply({ state, clock: { today } }: Scene): Reply {
  const checkin = checkinOn(state, today)
  if (!checkin)
    return {
      text: 'Check in on the Today tab to get today’s score. One tap is enough, and sleep and HRV make it sharper. A low score lightens the day by itself.',
    }
  const facts = [`feeling ${checkin.feeling}`]
  if (checkin.sleepMin !== null) facts.push(`${formatMinutes(checkin.sleepMin)} of sleep`)
  if (checkin.hrvMs !== null) facts.push(`an HRV of ${checkin.hrvMs} ms`)
  const text = sentences(
    `Your readiness is ${checkin.readiness} out of 100: ${readinessBand(checkin.readiness).name.toLowerCase()}.`,
    `It comes from ${facts.join(', ')} and your last seven days of training.`,
    checkinChange(state, today),
  )
  return { text, chips: ['What is today’s session?'] }
}

export function recentReply({ state, clock: { today } }: Scene): Reply {
  const days = Array.from({ length: RECENT_DAYS }, (_, back) => addDays(today, -back))
  const due = state.sessions.filter(
    (session) =>
      days.includes(session.date) &&
      countsAsPlanned(session) &&
      (session.date < today || session.status === 'done'),
  )
  const done = due.filter(({ status }) => status === 'done')
  const minutes = doneMinutes(state, days)
  const analysis = state.analyses.findLast(({ date }) => days.includes(date))
  if (minutes === 0 && due.length === 0)
    return {
      text: 'There is no training on record in the last two weeks. Mark a session done, and I can tell you how it went.',
    }
  const text = sentences(
    `In the last two weeks you trained ${formatMinutes(minutes)}${due.length > 0 ? ` and did ${done.length} of ${due.length} planned sessions` : ''}.`,
    state.consistency !== null &&
      `Your consistency is ${state.consistency} out of 100: the share of planned minutes that you did over six weeks, with recent weeks counting most.`,
    analysis && `\n\nYour last session, ${formatDay(analysis.date)}: ${analysis.worked} ${analysis.change}`,
  )
  return { text: text.replace(' \n', '\n'), chips: ['How does my week look?'] }
}
