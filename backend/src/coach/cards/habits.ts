import { EQUIPMENT, PLAN_MODES, totalMinutes, WEEKDAYS } from '@coach/engine/records'
import type { Payload, Weekday } from '@coach/engine/records'
import { figuresIn, hintIn, hoursIn, minutesIn, OTHER_SPORT, weekdaysIn } from '../details'
import { anywhere, listOf } from '../language/pattern'
import { askFor } from '../reply'
import type { Answer, Scene } from '../reply'
import { dayOff, move } from './days'
import { changeProfile } from './propose'

type Fields = Payload<'profileChanged'>

const [TOO_LITTLE, TOO_MUCH] = [anywhere(listOf('tooLittle')), anywhere(listOf('tooMuch'))]

/** A plan is made harder or easier by an hour a week. That is no answer on one sport, one week or the paces. */
function stepIn(text: string): number {
  const isOfAPart = hintIn(text).sport ?? /pace|week|\bnot (?!coping)/.test(text)
  return isOfAPart ? 0 : Number(TOO_LITTLE.test(text)) - Number(TOO_MUCH.test(text))
}

export const hours: Answer = (scene) => {
  const { availability, weeklyHours: now } = scene.state.profile
  const weeklyHours = hoursIn(scene) ?? (stepIn(scene.text) && now + stepIn(scene.text))
  const text = `Your plan is built on ${now} hours a week. More hours make it harder, and fewer easier. How many do you want? If it is the paces that feel wrong, give me a recent race result.`
  const near = weeklyHours ? [Math.floor(weeklyHours), Math.ceil(weeklyHours)] : [now - 1, now + 1]
  const chips = near.map((each) => `Set my weekly hours to ${each}`)
  if (!weeklyHours) return askFor(text, ...chips)
  if (weeklyHours % 1) return askFor(`Weekly hours are whole. Do you want ${near.join(' or ')}?`, ...chips)
  const isTight = weeklyHours * 60 > totalMinutes(availability)
  const note = isTight ? 'Your days hold less, so tell me which has more time.' : ''
  return changeProfile(scene, { weeklyHours }, note)
}

const NO_MORE = anywhere(listOf('noMore'))
const AS_A_RULE = anywhere(listOf('asARule'))
const USUAL_DAY_MIN = 60
const EVERY_WEEK = 'That holds for every week.'

const BY_DAY_ONLY =
  'I can’t keep one kind of session off a weekday. I can free the whole day, or fix a weekly session on a day that suits.'

const lengthIn = ({ text, message }: Scene): number | undefined =>
  /\d (?:minutes|hours)/.test(text) ? minutesIn(message) : undefined

export const weekdays: Answer = (scene) => {
  const { text, state } = scene
  const [days, minutes] = [weekdaysIn(text), lengthIn(scene)]
  if (days.length === 0) return askFor('Which days can you train? Say “only Tuesday, Thursday and Sunday”.')
  if (!AS_A_RULE.test(text)) return NO_MORE.test(text) ? dayOff(scene) : null
  const { sport, kind } = hintIn(text)
  if (kind === 'long' && !NO_MORE.test(text)) return longDay(scene)
  if (kind || (sport && (sport !== 'run' || state.profile.sport === 'tri'))) return BY_DAY_ONLY
  const isOnly = /\bonly\b/.test(text) && !minutes && !NO_MORE.test(text)
  const out = text
    .split(/ but |(?=instead of)/)
    .flatMap((part) => (NO_MORE.test(part) ? weekdaysIn(part) : []))
  const minutesOn = (day: Weekday, now = state.profile.availability[day] ?? 0): number =>
    days.includes(day) ? (minutes ?? (out.includes(day) ? 0 : now || USUAL_DAY_MIN)) : isOnly ? 0 : now
  const availability = Object.fromEntries(WEEKDAYS.map((day) => [day, minutesOn(day)]))
  return changeProfile(scene, { availability }, EVERY_WEEK)
}

export const longDay: Answer = (scene) => {
  const wanted = scene.text.replace(/\b(?:instead of|not|than|from) (?:every |on )*\w+day/, '')
  const day = weekdaysIn(wanted).at(-1)
  if (!AS_A_RULE.test(scene.text)) return move(scene)
  const field = hintIn(scene.text).sport === 'bike' ? 'longRideDay' : 'longRunDay'
  return day ? changeProfile(scene, { [field]: day }, EVERY_WEEK) : askFor('Which weekday suits it?')
}

const HARD = anywhere('track|intervals?|tempo|hard|speed|hills?|reps|parkrun|play|football|spin|club')

export const fixedSession: Answer = (scene) => {
  const { text, state } = scene
  const { fixedSessions: all, availability: free } = state.profile
  const [named, { sport = 'run' }] = [weekdaysIn(text), hintIn(text)]
  const days = named.slice(0, /day and \w+day\b/.test(text) ? undefined : 1)
  if (!days[0]) return askFor('On which weekday is it?')
  const isHard = HARD.test(text) && !/\b(?:easy|social)\b/.test(text)
  const usual = OTHER_SPORT.test(text) ? 'Other sport' : `Club ${sport.replace('bike', 'ride')}`
  const name = /parkrun/.test(text) ? 'Parkrun' : usual
  const durationMin = lengthIn(scene) ?? USUAL_DAY_MIN
  const others = all.filter((each) => !days.includes(each.weekday) || each.sport !== sport)
  const fixedSessions = [...others, ...days.map((weekday) => ({ weekday, sport, durationMin, isHard, name }))]
  const availability = { ...free }
  for (const day of days) availability[day] = Math.max(durationMin, free[day] ?? 0)
  const note = 'The plan is built around it every week. Tell me again if its length or effort differs.'
  return changeProfile(scene, { fixedSessions, availability }, note)
}

export const noFixedSession: Answer = (scene) => {
  const all = scene.state.profile.fixedSessions
  const fixedSessions = all.filter(({ weekday }) => all[1] && !weekdaysIn(scene.text).includes(weekday))
  if (fixedSessions.length < all.length) return changeProfile(scene, { fixedSessions })
  return all[0] ? askFor('On which weekday is that one?') : 'You have no fixed weekly session.'
}

export const strength: Answer = (scene) => changeProfile(scene, { strength: !NO_MORE.test(scene.text) })

export const figure: Answer = (scene) => {
  const fields = figuresIn(scene)
  if (fields) return changeProfile(scene, fields)
  return /\d|\?/.test(scene.text) ? null : askFor('Which figure, and what is it now?')
}

const GEAR: Record<string, string> = {
  trainer: 'turbo|trainer',
  weights: 'gym|weights|dumbbells',
  band: 'bands?',
}

export const setting: Answer = (scene) => {
  const text = scene.text.replace(/\b(?:not|from|instead of) (?=miles|km|[lbp])\w+/, '')
  const unit = /\b(?:miles|imperial|km|metric)\b/.exec(text)?.[0]
  const planMode = PLAN_MODES.find((mode) => text.replace('ised', 'ized').includes(mode))
  const [, every] = /\b(\d)(?: \w\w)? weeks?/.exec(text.replace('third', '3').replace('fourth', '4')) ?? []
  const items = EQUIPMENT.filter((item) =>
    anywhere(GEAR[item] ?? `an? ${item.replace(/_/g, ' ')}`).test(text),
  )
  const others = scene.state.profile.equipment.filter((item) => !items.includes(item))
  const fields: Fields = {
    ...(unit && { units: unit === 'miles' || unit === 'imperial' ? 'imperial' : 'metric' }),
    ...(planMode && { planMode }),
    ...(every && { deloadEvery: Number(every) }),
    ...(items[0] && { equipment: NO_MORE.test(text) ? others : [...others, ...items] }),
  }
  return Object.keys(fields).length > 0 ? changeProfile(scene, fields) : null
}
