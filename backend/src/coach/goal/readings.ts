import { PLAUSIBLE_SECONDS, RUN_METRES } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { Units } from '@coach/engine/records'
import { durationReadings, parsePace, unitMetres } from '@coach/engine/units'
import type { SecondsRange } from '@coach/engine/units'
import { nearby } from '../language'
import type { Mention } from '../language'
import { anywhere } from '../language/pattern'
import type { Duration } from '../language/readers'
import { isAboutTarget } from '../situation'
import type { Situation } from '../situation'
import { FIRST_DIGIT } from './cues'
import type { Direction } from './directions'

interface Finish {
  kind: 'time'
  sec: number
  /** Set where it was given as a pace. */
  per?: Units
  /** Set where it was given as a change. */
  direction?: Direction
}
export type Reading =
  Finish | { kind: 'doubtful'; options: number[] } | { kind: 'unreadable'; message: string }

/** A time is read several times over, as a finish, a change and the base of another's change. */
const SECONDS = new WeakMap<Duration, number[]>()

export function secondsOf(duration: Duration): number[] {
  const known = SECONDS.get(duration)
  if (known) return known
  const readings = durationReadings(duration.text)
  // "3.45 hours" has been made 3h 45m by now, so a decimal that is left is a fraction: the parser's last reading.
  const seconds = readings.ok ? readings.value.seconds.slice(duration.form === 'units' ? -1 : 0) : []
  SECONDS.set(duration, seconds)
  return seconds
}

export const isWithin = (sec: number, { least, most }: SecondsRange): boolean => sec >= least && sec <= most

/** How far apart two times are, as a share: 0.1 is about ten percent, either way. */
export const apart = (sec: number, fromSec: number): number => Math.abs(Math.log(sec / fromSec))

export function nearest(options: number[], toSec: number): number | undefined {
  return [...options].sort((a, b) => apart(a, toSec) - apart(b, toSec))[0]
}

const raceMetres = ({ distance }: Situation): number | null =>
  isTriathlon(distance) ? null : RUN_METRES[distance]

export function unitNamedIn(text: string): Units | null {
  const unit = /\b(km|miles)\b/.exec(text)?.[1]
  return unit ? (unit === 'km' ? 'metric' : 'imperial') : null
}

function atPace(duration: Duration, per: Units, situation: Situation): Finish[] {
  const pace = parsePace(duration.text, per)
  const metres = raceMetres(situation)
  return pace.ok && metres ? [{ kind: 'time', sec: Math.round((pace.value * metres) / 1000), per }] : []
}

const PER_UNIT = anywhere('(?:per|a|each|every|/) (?:km|miles)|(?:km|miles) (?:pace|splits?|time)')
const OF_PACE = anywhere(`pace|hold|average|averaging|TIME (?:splits|a pop|apiece|each)|
  (?:to race|^km|^miles|(?:run|race|do) (?:it|the \\w+)|^DISTANCE) at TIME`)
const BOTH_UNITS: Units[] = ['metric', 'imperial']

/** The units in which a time with none of its own could be a pace, going by its clause and the message before. */
function paceUnitsFor(mention: Mention, situation: Situation): Units[] {
  if (mention.quantity.kind === 'PACE' || OF_PACE.test(nearby(mention))) return BOTH_UNITS
  if (!isAboutTarget(situation)) return []
  const { mentions, skeleton } = situation.previous()
  const last = mentions.findLast((each) => each.quantity.kind === 'PACE')?.quantity
  if (last?.kind === 'PACE') return last.per ? [last.per] : BOTH_UNITS
  return OF_PACE.test(skeleton) ? BOTH_UNITS : []
}

/** A time's first digit counts hours, or tens of minutes. */
const DIGIT_SECONDS = [3600, 600]
const ONLY_A_UNIT = /^per (?:km|miles)$/

function finishesOf(mention: Mention, situation: Situation): Finish[] {
  const { quantity } = mention
  const metres = raceMetres(situation)
  if (quantity.kind === 'SPEED' && metres) {
    return [{ kind: 'time', sec: Math.round((3600 * metres) / quantity.metresPerHour), per: situation.units }]
  }
  if (quantity.kind !== 'TIME' && quantity.kind !== 'PACE') return []
  if (quantity.kind === 'PACE' && quantity.per) return atPace(quantity, quantity.per, situation)
  if (quantity.form === 'bare' && FIRST_DIGIT.test(mention.before))
    return DIGIT_SECONDS.map((sec) => ({ kind: 'time', sec: (Number(quantity.text) + 1) * sec }))
  const words = ONLY_A_UNIT.test(mention.lead) ? mention.lead : nearby(mention)
  const named = unitNamedIn(PER_UNIT.exec(words)?.[0] ?? '')
  const paces = (named ? [named] : paceUnitsFor(mention, situation)).flatMap((per) =>
    atPace(quantity, per, situation),
  )
  const times = secondsOf(quantity).map((sec): Finish => ({ kind: 'time', sec: Math.round(sec) }))
  return named && paces.length > 0 ? paces : [...paces, ...times]
}

function whyUnreadable({ quantity }: Mention, situation: Situation): string {
  if (quantity.kind !== 'TIME' && !raceMetres(situation)) {
    return 'A triathlon has three paces, so I need a finish time for the whole race.'
  }
  const parsed = 'form' in quantity ? durationReadings(quantity.text) : null
  return parsed && !parsed.ok ? parsed.message : 'I can’t read that as a time or a pace.'
}

/** Two readings whose distances from the athlete's own time differ by less than this are both possible. */
const TOO_CLOSE = 0.04

/**
 * The finish time that a quantity stands for. Of its readings (hours or minutes, a time or a pace, kilometres or
 * miles) the one nearest the athlete's own time wins, unless another is nearly as near.
 */
export function readAsFinish(mention: Mention, situation: Situation): Reading {
  const cost = ({ sec }: Finish): number => apart(sec, situation.usualSec)
  const all = finishesOf(mention, situation).sort((a, b) => cost(a) - cost(b))
  const [closest] = all
  if (!closest) return { kind: 'unreadable', message: whyUnreadable(mention, situation) }
  if (closest.sec === 0) return { kind: 'unreadable', message: 'A time must be more than zero.' }
  const [best, second] = all.filter(({ sec }) => isWithin(sec, PLAUSIBLE_SECONDS[situation.distance]))
  if (!best) {
    const isSpelledOut = 'form' in mention.quantity && mention.quantity.text.split(':').length === 3
    return isSpelledOut ? closest : { kind: 'doubtful', options: [closest.sec] }
  }
  const isClose = second && second.sec !== best.sec && cost(second) - cost(best) < TOO_CLOSE
  return isClose ? { kind: 'doubtful', options: [best.sec, second.sec] } : best
}

const NEAR_ENOUGH = 0.3

/** The finish times near the athlete's own that these quantities stand for. */
export function likelyFinishes(mentions: Mention[], situation: Situation): number[] {
  const readings = mentions.map((mention) => readAsFinish(mention, situation))
  return readings.flatMap((reading) =>
    reading.kind === 'time' && isLikelyFinish(reading, situation) ? reading.sec : [],
  )
}

/** Whether a reading is so near the athlete's own time that it is hard to take for anything else. */
export function isLikelyFinish(reading: Reading, situation: Situation): boolean {
  return reading.kind === 'time' && apart(reading.sec, situation.usualSec) < NEAR_ENOUGH
}

const FAR_SHARE = 0.25

/** Whether a finish time is over a quarter off both the target and the forecast, so that another reading is likelier. */
export function isFar(sec: number, { usualSec, forecastSec }: Situation): boolean {
  return [usualSec, forecastSec].every((ownSec) => apart(sec, ownSec) > Math.log(1 + FAR_SHARE))
}

/** A typical change, which settles whether "2:30 off" is hours or minutes. */
const USUAL_CHANGE = { share: 0.04, paceSec: 15 }

/** The seconds by which a quantity changes a finish time of `baseSec`. */
export function readAsChange(mention: Mention, baseSec: number, situation: Situation): number | null {
  const { quantity } = mention
  if (quantity.kind === 'PERCENT') return (baseSec * quantity.value) / 100
  if (quantity.kind !== 'TIME' && quantity.kind !== 'PACE') return null
  const options = [...secondsOf(quantity), ...(quantity.form === 'bare' ? [Number(quantity.text)] : [])]
  const isSecondsOfPace = /\bpace\b/.test(nearby(mention)) && Math.min(...options) < 60
  if (quantity.kind === 'TIME' && !PER_UNIT.test(nearby(mention)) && !isSecondsOfPace) {
    const modest = options.filter((sec) => quantity.form === 'clock' && sec < baseSec * FAR_SHARE)
    return nearest(modest.length > 0 ? modest : options, baseSec * USUAL_CHANGE.share) ?? null
  }
  const per = (quantity.kind === 'PACE' && quantity.per) || unitNamedIn(nearby(mention)) || situation.units
  const metres = raceMetres(situation)
  const each = nearest(options, USUAL_CHANGE.paceSec)
  return metres && each ? (each * metres) / unitMetres(per) : null
}
