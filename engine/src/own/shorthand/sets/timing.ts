import type { Sport } from '../../../records'
import { METRES_PER_MILE, unitMetres } from '../../../units'
import { poolMetres } from '../../../workout'
import { isTime } from '../clauses'
import type { Clause } from '../clauses'
import { Unread } from '../context'
import type { Context } from '../context'
import { ofTarget } from '../figures'
import { MOVING_BREAK, STILL_BREAK } from '../intensities'
import type { Intensity } from '../intensities'
import { addBreak, afterEach, lastEfforts } from './breaks'
import { intensityOf, isBlock, leavesOf, secondsOf } from './items'
import type { Item, Leaf } from './items'

/** Seconds per metre. Anything quicker is no time for a repetition, and so must be a rest. */
const QUICKEST: Partial<Record<Sport, number>> = { swim: 0.56, run: 0.13 }
/** "Off" mostly gives a rest, so it is a send-off only where that leaves room to spare. */
const OFF_MARGIN = 1.3
const LEAST_REST_SEC = 5
const RUN_PACES = { fastest: 140, slowest: 540 }

function secondsIn(clause: Clause): number {
  const { value, upper = value, scale, unit } = clause.amount!
  if (unit && !isTime(clause)) throw new Unread(clause, 'is neither a pace nor a time.')
  return ((value + upper) / 2) * (unit === 'm' || (!unit && value < 10) ? 60 : scale)
}

/** "in 3:30" is a repetition's time. "@ 3:30" may also be a pace, and is a target only where it can't be both. */
function targetOf(
  { size, clause }: Leaf,
  { lead }: Clause,
  sec: number,
  context: Context,
): Intensity | undefined {
  const { sport, profile } = context
  const metres = size.measure === 'm' ? size.value : NaN
  if (sport === 'swim') {
    const pace = (sec * 100) / poolMetres(metres, profile.pool)
    return (pace > 0 && ofTarget('swimPace', [pace, pace], context)) || undefined
  }
  const writtenUnit = clause.amount?.unit === 'metres' ? clause.amount.scale : NaN
  const mayBePace = lead === 'at' && metres !== Math.round(METRES_PER_MILE)
  const paces = (mayBePace ? [metres, unitMetres(profile.units), writtenUnit] : [metres])
    .map((length) => (sec * 1000) / length)
    .filter((pace) => pace >= RUN_PACES.fastest && pace <= RUN_PACES.slowest)
  const pace = Math.min(...paces)
  const isClear = sport === 'run' && Math.abs(Math.max(...paces) - pace) < 2
  return (isClear && ofTarget('pace', [pace, pace], context)) || undefined
}

function isSendOff({ size }: Leaf, { lead }: Clause, sec: number, { sport }: Context): boolean {
  if (lead === 'off' && (sport !== 'swim' || size.measure !== 'm')) return false
  if (size.measure === 'sec') return sec > size.value
  return sec >= size.value * (QUICKEST[sport] ?? 0) * (lead === 'off' ? OFF_MARGIN : 1)
}

/** What an effort leaves of a send-off, at its typed pace or else at the athlete's own. */
function restLeft(effort: Leaf, sendOffSec: number, context: Context): number {
  const { measure, value } = effort.size
  const target = measure === 'm' ? intensityOf(effort.words)?.target : undefined
  const lengths = target?.type === 'swimPace' ? poolMetres(value, context.profile.pool) / 100 : value / 1000
  const isPaced = target?.type === 'swimPace' || target?.type === 'pace'
  const sec = isPaced ? ((target.low + target.high) / 2) * lengths : secondsOf(effort, context)
  return Math.max(LEAST_REST_SEC, Math.round((sendOffSec - sec) / 5) * 5)
}

/** A time after "on", "off", "every", "at" or "in": a target, a rest, or a send-off whose rest is what the effort leaves. */
export function addTiming(items: Item[], clause: Clause, context: Context): void {
  const sec = secondsIn(clause)
  const efforts = lastEfforts(items, clause)
  if (!efforts[0]) throw new Unread(clause, 'has no length before it, as in 8 x 100 on 1:45.')
  const later = clause.words.filter((word) => word.from > clause.from)
  const said = { from: clause.from, to: later[0]?.from ?? clause.to }
  for (const effort of efforts) if (!intensityOf(effort.words)) effort.words.push(...later)

  if (clause.lead === 'in' || (clause.lead === 'at' && context.sport !== 'swim')) {
    const last = leavesOf(items).at(-1)!
    // "100 jog in 45s" is about the jog, but "on 1:45, hold 1:30" about the effort.
    const timed =
      last.isBreak && last.size.measure === 'm' ? [] : isBlock(items.at(-1)!) ? efforts : efforts.slice(-1)
    for (const effort of timed)
      effort.words.push({ ...said, intensity: targetOf(effort, clause, sec, context) })
    if (last.sendOffSec) last.size.value = restLeft(efforts.at(-1)!, last.sendOffSec, context)
    return
  }
  const rest = (value: number, intensity: Intensity): Leaf => ({
    clause,
    isBreak: true,
    size: { measure: 'sec', value },
    words: [{ from: 0, to: 0, intensity }],
  })
  if (isSendOff(efforts[0], clause, sec, context))
    return afterEach(items, efforts, (effort) => {
      effort.words.push(said)
      return { ...rest(restLeft(effort, sec, context), STILL_BREAK), sendOffSec: sec }
    })
  if (clause.lead === 'every' || sec < 1)
    throw new Unread(
      clause,
      'is no longer than the step before it. Write it as a repeat, as in 6 x (30 s fast, 4 min easy).',
    )
  addBreak(items, rest(Math.round(sec), MOVING_BREAK), true)
}
