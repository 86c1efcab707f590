import { PLAUSIBLE_SECONDS, RUN_METRES } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { Units } from '@coach/engine/records'
import { durationReadings, parsePace, unitMetres } from '@coach/engine/units'
import type { SecondsRange } from '@coach/engine/units'
import type { Mention } from '../language'
import type { Duration } from '../language/quantities'
import type { Situation } from '../situation'

export type Reading =
  | { kind: 'time'; sec: number; /** Set where it was given as a pace. */ per?: Units }
  | { kind: 'doubtful'; options: number[] }
  | { kind: 'unreadable'; message: string }

export function secondsOf({ text, form }: Duration): number[] {
  const readings = durationReadings(text)
  // "3.45 hours" has been made 3h 45m by now, so a decimal that is left is a fraction: the parser's last reading.
  return readings.ok ? readings.value.seconds.slice(form === 'units' ? -1 : 0) : []
}

export const isWithin = (sec: number, { least, most }: SecondsRange): boolean => sec >= least && sec <= most

/** How far apart two times are, as a share: 0.1 is about ten percent, either way. */
export const apart = (sec: number, fromSec: number): number => Math.abs(Math.log(sec / fromSec))

export function nearest(options: number[], toSec: number): number | undefined {
  return [...options].sort((a, b) => apart(a, toSec) - apart(b, toSec))[0]
}

export function raceMetres({ distance }: Situation): number | null {
  return isTriathlon(distance) ? null : RUN_METRES[distance]
}

export function unitNamedIn(text: string): Units | null {
  const unit = /\b(km|miles)\b/.exec(text)?.[1]
  return unit ? (unit === 'km' ? 'metric' : 'imperial') : null
}

function atPace(duration: Duration, per: Units, situation: Situation): Reading[] {
  const pace = parsePace(duration.text, per)
  const metres = raceMetres(situation)
  return pace.ok && metres ? [{ kind: 'time', sec: Math.round((pace.value * metres) / 1000), per }] : []
}

/** The unit of the pace that the athlete gave last, for "actually 5:15". */
function unitOfLastPace(situation: Situation): Units | null {
  const pace = situation.previous().mentions.findLast(({ quantity }) => quantity.kind === 'PACE')?.quantity
  return pace?.kind === 'PACE' && pace.per ? (pace.per === 'km' ? 'metric' : 'imperial') : null
}

const NEAR_ENOUGH = 0.3

function candidates({ quantity, clause }: Mention, situation: Situation): Reading[] {
  if (quantity.kind === 'SPEED') {
    const metres = raceMetres(situation)
    return metres
      ? [{ kind: 'time', sec: Math.round((3600 * metres) / quantity.metresPerHour), per: situation.units }]
      : []
  }
  if (quantity.kind !== 'TIME' && quantity.kind !== 'PACE') return []
  if (quantity.kind === 'PACE' && quantity.per)
    return atPace(quantity, quantity.per === 'km' ? 'metric' : 'imperial', situation)
  const times = secondsOf(quantity).map((sec): Reading => ({ kind: 'time', sec: Math.round(sec) }))
  const named = /\b(?:per|a|each|every|\/) (?:km|miles)\b|\b(?:km|miles) (?:pace|splits?|time)/.exec(
    clause.text,
  )
  const unit = (named && unitNamedIn(named[0])) ?? unitOfLastPace(situation)
  if (!unit && quantity.kind === 'TIME' && !/\b(?:pace|hold|average|averaging)\b/.test(clause.text))
    return times
  const paces = (unit ? [unit] : (['metric', 'imperial'] as const)).flatMap((per) =>
    atPace(quantity, per, situation),
  )
  return named ? [...paces, ...times.filter(() => paces.length === 0)] : [...paces, ...times]
}

/**
 * The finish time that a quantity stands for. Of its readings (hours or minutes, a time or a pace, kilometres or
 * miles) the one nearest the athlete's own time wins, unless another is nearly as near.
 */
export function readAsFinish(mention: Mention, situation: Situation): Reading {
  const { quantity } = mention
  const range = PLAUSIBLE_SECONDS[situation.distance]
  const usualSec = situation.usualSec || Math.sqrt(range.least * range.most)
  const all = candidates(mention, situation).filter((reading) => reading.kind === 'time')
  if (all.length === 0) {
    if (quantity.kind !== 'TIME' && !raceMetres(situation)) {
      return {
        kind: 'unreadable',
        message: 'A triathlon has three paces, so I need a finish time for the whole race.',
      }
    }
    const parsed = 'form' in quantity ? durationReadings(quantity.text) : null
    return {
      kind: 'unreadable',
      message: parsed && !parsed.ok ? parsed.message : 'I can’t read that as a time or a pace.',
    }
  }
  if (all.every(({ sec }) => sec === 0))
    return { kind: 'unreadable', message: 'A time must be more than zero.' }
  const cost = ({ sec, per }: (typeof all)[number]): number =>
    apart(sec, usualSec) + (per && per !== situation.units ? 0.02 : 0)
  const [best, second] = all.filter(({ sec }) => isWithin(sec, range)).sort((a, b) => cost(a) - cost(b))
  if (!best) {
    const isSpelledOut = quantity.kind === 'TIME' && quantity.text.split(':').length === 3
    return isSpelledOut && all[0]
      ? all[0]
      : {
          kind: 'doubtful',
          options: [
            nearest(
              all.map(({ sec }) => sec),
              usualSec,
            ) ?? 0,
          ],
        }
  }
  const isClose = second && apart(second.sec, best.sec) > 0.001 && cost(second) - cost(best) < 0.04
  return isClose ? { kind: 'doubtful', options: [best.sec, second.sec] } : best
}

/** Whether a reading is so near the athlete's own time that it is hard to take for anything else. */
export function isLikelyFinish(reading: Reading, situation: Situation): boolean {
  return reading.kind === 'time' && apart(reading.sec, situation.usualSec || reading.sec) < NEAR_ENOUGH
}

/** A change of about this share of the race is typical, which settles whether "2:30 off" is hours or minutes. */
const USUAL_CHANGE = 0.04

/** The seconds by which a quantity changes a finish time of `baseSec`. */
export function readAsChange(
  { quantity, clause }: Mention,
  baseSec: number,
  situation: Situation,
): number | null {
  if (quantity.kind === 'PERCENT') return (baseSec * quantity.value) / 100
  if (quantity.kind !== 'TIME' && quantity.kind !== 'PACE') return null
  const options = [...secondsOf(quantity), ...(quantity.form === 'bare' ? [Number(quantity.text)] : [])]
  const isOfPace =
    quantity.kind === 'PACE' ||
    /\b(?:per|a|each|every) (?:km|miles)\b/.test(clause.text) ||
    (/\bpace\b/.test(clause.text) && Math.min(...options) < 60)
  if (!isOfPace) return nearest(options, baseSec * USUAL_CHANGE) ?? null
  const per =
    quantity.kind === 'PACE' && quantity.per
      ? quantity.per === 'km'
        ? 'metric'
        : 'imperial'
      : unitNamedIn(clause.text)
  const metres = raceMetres(situation)
  const each = nearest(options, 15)
  return metres && each ? (each * metres) / unitMetres(per ?? situation.units) : null
}
