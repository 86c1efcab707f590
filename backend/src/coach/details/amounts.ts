import { legSeconds, raceLegs, RUN_METRES, SPORT_LEGS } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { Distance, Leg, Payload, Units } from '@coach/engine/records'
import { KG_PER_POUND, parsePace, parseSwimPace } from '@coach/engine/units'
import { runsNamedIn } from '../goal/races'
import { nearest, secondsOf, unitNamedIn } from '../goal/readings'
import type { Mention, Message } from '../language'
import { anywhere, atEnd, atStart } from '../language/pattern'
import type { Scene } from '../reply'
import { hintIn } from './sessions'

const OF_SOMETHING_ELSE = atStart(
  '(?:of )?(?:meeting|drive|flight|shift|sleep|work|ago|late|early|pace|out of|is (?:\\w+ )?too|/|x)',
)
const NOT_WANTED = atEnd(
  'slept(?: for| about| only)*|instead of|rather than|(?<!back )from|not|at(?<!(?:cap|keep|limit|end|stop) .*)|x|rpe|effort|(?:(?<!would )like|was|felt) an?',
)

function amountsIn({ mentions }: Message, kind: 'TIME' | 'DISTANCE'): Mention[] {
  return mentions.filter(
    ({ quantity, before, after }) =>
      quantity.kind === kind && !NOT_WANTED.test(before) && !OF_SOMETHING_ELSE.test(after),
  )
}

/** The last length of time that is asked for or reported, in whichever reading is nearest to `usualSec`. */
export function secondsIn(message: Message, usualSec = 3600): number | undefined {
  const times = amountsIn(message, 'TIME').flatMap(({ quantity }) =>
    quantity.kind === 'TIME' ? quantity : [],
  )
  const time = times.findLast(({ form }) => form !== 'bare') ?? times.findLast(({ text }) => text !== '1')
  return time && nearest(secondsOf(time), usualSec)
}

export function minutesIn(message: Message, usualMin = 60): number | undefined {
  const sec = secondsIn(message, usualMin * 60)
  return sec && Math.round(sec / 60)
}

export function metresIn(message: Message): number | undefined {
  const quantity = amountsIn(message, 'DISTANCE').at(-1)?.quantity
  return quantity?.kind === 'DISTANCE' ? quantity.metres : undefined
}

const A_STEP = anywhere(`(?:by(?! \\d+ (?:\\w+day|am|pm))|add|tack|extra|another) \\d+|
  \\d+ (?:\\w+ )?(?:a week )?(?:shorter|longer|off|less|more|extra|fewer)`)
const LESS = anywhere('shorte[rn]|less|fewer|off|cut|trim|reduce|drop|lower|down|earlier|forward')

/** An amount is either the new value, or a step from the present one: "40 minutes", "10 minutes shorter". */
export function changedBy(present: number, amount: number, text: string): number {
  return A_STEP.test(text) ? present + (LESS.test(text) ? -amount : amount) : amount
}

const ASKED_UNIT = /\b(?:in|per|minutes|into|to|many|my|the|total) (?:km|miles)\b|\/ (?:km|miles)\b/g

export const unitsIn = ({ text, state }: Scene): Units =>
  unitNamedIn(text.match(ASKED_UNIT)?.at(-1) ?? '') ?? state.profile.units

const TRIATHLONS: [Distance, RegExp][] = [
  ['half_ironman', /\bhalf (?:iron|distance)|\b70\.3/],
  ['full_ironman', /(?<!half )\biron(?:man)?\b|\bfull distance|\b140\.6/],
  ['olympic', /\bolympic|\bstandard distance/],
  ['sprint', /\bsprint/],
]

export const runsIn = (message: Message): number[] =>
  message.clauses.flatMap((clause) => runsNamedIn(clause, message).map(({ metres }) => metres))

/** The race distances that a message names: triathlons first, then runs in their order. */
export function racesIn(message: Message): Distance[] {
  const standard = Object.entries(RUN_METRES) as [Distance, number][]
  return [
    ...TRIATHLONS.flatMap(([distance, name]) => (name.test(message.text) ? distance : [])),
    ...runsIn(message).flatMap(
      (metres) => standard.find(([, own]) => Math.abs(own / metres - 1) < 0.02)?.[0] ?? [],
    ),
  ]
}

const HOURS =
  /\b([\d.]+) hours\b(?! (?:marathon|any|is too))|(?:\b(?:to|do|it|try|be)|,) (\d+(?:\.5)?)\b(?![:.]| (?:km|miles|days))/g

export function hoursIn({ text, state: { profile } }: Scene): number | undefined {
  const isWanted = ({ index = 0 }): boolean => !/(?:sub|under|break|from|not) $/.test(text.slice(0, index))
  const [, hours, bare = hours] = [...text.matchAll(HOURS)].findLast(isWanted) ?? []
  return bare ? changedBy(profile.weeklyHours, Number(bare), text) : undefined
}

/** The finish time that a question supposes, if it names one that is anywhere near `usualSec`. */
export function finishIn({ message, situation }: Scene, usualSec = situation.usualSec): number | undefined {
  const times = message.mentions.flatMap(({ quantity, before, after }) =>
    quantity.kind === 'TIME' && !/^(?:a week|per week|weekly)/.test(after)
      ? secondsOf(quantity).map((sec) => sec - Number(/(?:sub|under|break\w*)$/.test(before)))
      : [],
  )
  return times.findLast((sec) => sec > usualSec * 0.6 && sec < usualSec * 1.6)
}

/** The pace that a message names, in seconds a kilometre. */
export function paceIn({ message, state, text }: Scene): number | undefined {
  const units = unitNamedIn(/(?<=\d )miles/.exec(text)?.[0] ?? '') ?? state.profile.units
  const [pace] = message.mentions.flatMap(({ quantity, after }) => {
    if (quantity.kind === 'SPEED') return 3_600_000 / quantity.metresPerHour
    const isPace =
      quantity.kind === 'PACE' ||
      (quantity.kind === 'TIME' && /^pace/.test(after) && !/^what pace/.test(text))
    const parsed = isPace && parsePace(quantity.text, (quantity.kind === 'PACE' && quantity.per) || units)
    return parsed && parsed.ok ? parsed.value : []
  })
  return pace
}

/** A triathlon's leg, with the time that a message names for it. */
export function legIn({ state, text, message }: Scene): { leg: Leg; sec: number; plannedSec: number } | null {
  const leg = isTriathlon(state.goal.distance) && SPORT_LEGS.find((each) => each === hintIn(text).sport)
  const plannedSec = leg ? legSeconds(raceLegs(state).legs, leg) : 0
  const sec = secondsIn(message, plannedSec) ?? 0
  return leg && Math.abs(sec / plannedSec - 1) < 0.4 ? { leg, sec, plannedSec } : null
}

type Fields = Payload<'profileChanged'>

/** The threshold, heart rate or weight that a message names. */
export function figuresIn(scene: Scene): Fields | null {
  const { text, state } = scene
  const { ftpW, pool, units } = state.profile
  const figures = text.replace(/(?:per|\/) 100|\d+ minutes test|from \d+/g, '').match(/\b\d[\d:.]*/g)
  const typed = figures?.at(-1) ?? ''
  const [value, css, pace] = [Number(typed), parseSwimPace(typed, pool), paceIn(scene)]
  const isPounds = /\b(?:lb|pound)/.test(text) || (units === 'imperial' && !/\b(?:kg|kilo)/.test(text))
  const readings: [RegExp, Fields | false | 0 | undefined][] = [
    [/\bcss|sw[ia]m/, css.ok && { cssSecPer100m: Math.round(css.value) }],
    [/\bftp|watts|ramp/, value && { ftpW: changedBy(ftpW ?? 0, value, text) }],
    [/\bmax/, value && { maxHr: value }],
    [/heart|lthr|bpm/, !/rest/.test(text) && value && { thresholdHr: value }],
    [/threshold/, pace && { thresholdPaceSecPerKm: Math.round(pace) }],
    [/weigh|kg|kilo|lb|pounds/, value && { weightKg: +(value * (isPounds ? KG_PER_POUND : 1)).toFixed(1) }],
  ]
  return readings.find(([words]) => words.test(text))?.[1] || null
}
