import { describeBasis, forecastFor, plausibleRunSeconds, runLengthName } from '@coach/engine/race'
import type { Feeling } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import { doubtsAbout } from '@coach/engine/writes'
import { dayIn, fitting, hintIn, isBlank, metresIn, onFirstDay, paceIn, runsIn, secondsIn } from '../details'
import { OTHER_SPORT, OWNS_A_SESSION } from '../details/sessions'
import { daysNamedIn } from '../language/dates'
import { anywhere } from '../language/pattern'
import { askFor, dated, dayName, sizeOf } from '../reply'
import type { Answer } from '../reply'
import { held, propose } from './propose'

const EXTRA = anywhere(
  'extra|unplanned|additional|another|bonus|not (?:planned|scheduled|[oi]n (?:the|my) (?:plan|schedule))',
)
const IN_PART = anywhere('half|part|most|some|short|only|early')
const SPORT_WORDS = [/\b(?:ran|run)\b/, /\b(?:bike|ride|rode|cycl)/, /\bsw[ia]m/]
/** They settle whether "1:10" is hours or minutes. */
const USUAL_SEC_PER_METRE: Record<string, number> = { run: 0.36, bike: 0.13, swim: 1.3 }

function effortIn(text: string, zone = 2): number {
  const [, told] =
    /\b(?:rpe|effort|(?:like|was|about) an?) (\d+)|(\d+) (?:\/|out of) 10/.exec(text)?.filter(Boolean) ?? []
  return Number(told ?? (/\beasy\b/.test(text) ? 3 : /\b(?:hard|tough)\b/.test(text) ? 7 : zone * 2 - 1))
}

/** Finishes the day's session of that kind, or else records a workout that was not planned. */
export const log: Answer = (scene) => {
  const { state, today, text, message } = scene
  if (/\b(?:month|year)s? ago|\blast (?:month|year)/.test(text) && !dayIn(scene, 'past')) return null
  const date = dayIn(scene, 'past') ?? today
  const open = state.sessions.filter(({ status, isRace }) => status === 'planned' && !isRace)
  const asPlanned = fitting(open, { days: [date] }).map(({ id, durationMin, zone }) =>
    held('sessionDone', { sessionId: id, durationMin, rpe: effortIn(text, zone) }),
  )
  if (asPlanned[1] && /\b(?:both|all|everything)\b/.test(text) && !/\d/.test(text))
    return propose(scene, asPlanned)
  if (SPORT_WORDS.filter((words) => words.test(text.replace(/instead of .*/, ''))).length > 1)
    return 'I can log that, one workout at a time. Give me each with its sport and minutes.'
  const isIt = isBlank(hintIn(text)) && /\b(?:it|that|the session)\b/.test(text) && !/\d/.test(text)
  const owner = daysNamedIn(text, today).find(({ trail }, _, all) => all[1] && OWNS_A_SESSION.test(trail))
  const hint = hintIn(isIt ? scene.situation.previous().text : text, owner?.days ?? [date])
  const isOther = !hint.sport && OTHER_SPORT.test(text)
  const [session] = isOther || EXTRA.test(text) ? [] : onFirstDay(fitting(open, hint))
  const sport = isOther ? 'other' : (session?.sport ?? hint.sport ?? 'run')
  const distanceM = /metres reps/.test(text) ? undefined : metresIn(message)
  const isAsPlanned = session && Math.abs((distanceM ?? 0) / (session.distanceM ?? 1) - 1) < 0.15
  const plannedSec = session && (distanceM ? isAsPlanned : !IN_PART.test(text)) ? session.durationMin * 60 : 0
  const toldSec = secondsIn(message, distanceM && distanceM * (USUAL_SEC_PER_METRE[sport] ?? 0.6))
  const sec = toldSec ?? (((paceIn(scene) ?? 0) * (distanceM ?? 0)) / 1000 || plannedSec)
  if (!sec) return askFor(`I can log that as ${session ? 'done' : 'an extra workout'}. How long did it take?`)
  const rpe = effortIn(text, session?.zone)
  const figures = { durationMin: Math.ceil(sec / 60), durationSec: Math.round(sec), rpe, distanceM }
  const extra = held('activityLogged', { sport, date, ...figures })
  const write = session ? held('sessionDone', { sessionId: session.id, ...figures }) : extra
  const noun = sport.replace('other', 'workout').replace('bike', 'ride')
  const what = session ? `mark ${session.name} done` : `log an extra ${noun}`
  const lead = `I can ${what} ${dayName(date, today)}: ${sizeOf({ sport, ...figures }, state)}, at an effort of ${rpe} out of 10.`
  return propose(scene, [write], lead, doubtsAbout(state, write.type, write.payload, scene).join(' '))
}

/** Takes back the latest finished session that the words fit. */
export const reopen: Answer = (scene) => {
  const day = dayIn(scene, 'past')
  const done = scene.state.sessions.filter(({ status }) => status === 'done')
  const session = fitting(done, hintIn(scene.text, day ? [day] : [])).at(-1)
  if (!session) return 'I have no such session marked as done.'
  const lead = `I can mark ${dated([session], scene.today)} as not done.`
  return propose(scene, [held('sessionReopened', { sessionId: session.id })], lead)
}

const A_RACE = /\b(?:rac[ei]|pb|parkrun|result|trial|all out|half|mara|time is|tune up|paces|forecast|zones)/
const LONG_AGO =
  /\blast (?!\w+day|weekend|night)|(?:months?|years?) ago|back in|(?:pb|best) (?:is|was)(?! now)/

export const result: Answer = (scene) => {
  const { state, today, text, message } = scene
  const [distanceM] = runsIn(message)
  // A run is a result only where it is called a race, since a result sets every training pace.
  if (distanceM && (!A_RACE.test(text) || /in training|training run|long run|\beasy\b/.test(text)))
    return log(scene)
  const usualSec = distanceM && (forecastFor(state, '10k').predictedSec * distanceM) / 10_000
  const timeSec = Math.round(secondsIn(message, usualSec) ?? 0)
  if (!distanceM || timeSec < plausibleRunSeconds(distanceM).least)
    return askFor('If that was a race, I can record it. What was the distance, and your time?')
  const what = `${runLengthName(distanceM, state.profile.units)} in ${formatTime(timeSec)}`
  const date = dayIn(scene, 'past') ?? (LONG_AGO.test(text) ? null : today)
  if (!date) return askFor(`I can record your ${what}. On what date was it? You can say “12 April”.`)
  const card = propose(scene, { type: 'result', distanceM, timeSec, date }, `Shall I record your ${what}?`)
  const moved = card.effects?.find((line) => line.startsWith('Forecast'))
  return card.effects ? { ...card, text: `${card.text} ${moved ?? describeBasis(state)}` } : card
}

const FEELINGS: [Feeling, RegExp][] = [
  ['exhausted', anywhere('exhausted|shattered|wiped|drained|no energy|wrecked|empty|in the tank')],
  ['tired', anywhere('tired|knackered|fatigued|worn out|run down|rough|dead|shot|heavy|awful|flat')],
  ['great', anywhere('great|fresh|strong|amazing|fantastic')],
  ['ok', anywhere('ok|good|fine')],
]

export const checkIn: Answer = (scene) => {
  const { text, today: date } = scene
  const feeling = FEELINGS.find(([, words]) => words.test(text.replace(/\bnot (?:\w+ ?){1,3}/g, '')))?.[0]
  if (!feeling) return null
  const sleepMin = /sle(?:ep|pt)/.test(text) ? Number(/([\d.]+) hours/.exec(text)?.[1]) * 60 || null : null
  const hrvMs = Number(/\bhrv (?:\w+ )?(\d+)/.exec(text)?.[1]) || null
  const isLow = feeling === 'tired' || feeling === 'exhausted'
  const rest = 'Then go easy: a light day or a rest costs you nothing. See a doctor if it lasts two weeks.'
  const advice = isLow ? rest : 'Good to hear. Keep to the plan, and don’t add to it.'
  if (!isLow && !/check|hrv/.test(text)) return advice
  const writes = [held('checkedIn', { date, feeling, sleepMin: sleepMin && Math.round(sleepMin), hrvMs })]
  const card = propose(scene, writes, `${advice} I can check you in as ${feeling}.`)
  return { ...(card.effects ? card : { text: advice }), chips: isLow ? ['Take today off'] : [] }
}
