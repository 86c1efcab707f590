import { MIDDLING_PACES } from '../../../library'
import type { Sport } from '../../../records'
import { METRES_PER_MILE, unitMetres } from '../../../units'
import { poolMetres } from '../../../workout'
import { Unread } from '../context'
import { ofRace, ofSwimOffset, ofTarget } from '../figures'
import { EXACTNESS } from '../intensities'
import type { Intensity } from '../intensities'
import type { Token } from '../tokens'
import { asTerm, bandOf, isLead, isRestful, rules } from './term'
import type { Scan, TermBody } from './term'

/** In a pool, more than this is the rest at the wall. */
const LONGEST_OFFSET_SEC: Record<Sport, number> = { run: 20, swim: 14, bike: 0, strength: 0, mobility: 0 }
const SHIFTED: Intensity = { exactness: EXACTNESS.feel, byEffort: true, isRelative: true }

function pace(time: Token, metres: number, { context, span }: Scan): TermBody {
  const isSwim = context.sport === 'swim'
  const [low, high] = bandOf(time).map((sec) => (sec * (isSwim ? 100 : 1000)) / metres) as [number, number]
  const intensity =
    context.sport === 'bike' ? null : ofTarget(isSwim ? 'swimPace' : 'pace', [low, high], context)
  if (!intensity) throw new Unread(span, `is not a pace for a ${context.sport}.`)
  return { type: 'intensity', intensity }
}

function metresOf(count: Token | undefined, unit: Token | undefined, { context }: Scan): number {
  if (context.sport === 'swim') return poolMetres(count?.value ?? 100, context.profile.pool)
  if (unit?.unit === 'laps') return 400
  if (unit?.unit === 'm' && !count) return METRES_PER_MILE
  return (count?.upper ?? count?.value ?? 1) * (unit?.value ?? 1)
}

/** A bare "7:00 pace" is per the athlete's unit or per the text's, whichever is nearer to how they run. */
function paceUnitOf({ value = 0 }: Token, { context: { profile }, writtenUnitM }: Scan): number {
  const own = unitMetres(profile.units)
  const usual = profile.thresholdPaceSecPerKm ?? MIDDLING_PACES.thresholdPaceSecPerKm
  const gap = (metres: number): number => Math.abs(Math.log((value * 1000) / metres / usual))
  return writtenUnitM && gap(writtenUnitM) < gap(own) ? writtenUnitM : own
}

/** "5k pace" is an intensity, but "5 x 1k efforts" and "2 mile effort" are lengths. */
function racePace(
  count: Token | undefined,
  unit: Token | undefined,
  word: Token | undefined,
  scan: Scan,
): TermBody | null {
  const { context, before, hasAmount } = scan
  const isDistance = unit
    ? unit.unit === 'metres' || unit.unit === 'm'
    : word !== undefined && count!.value! >= 200
  const isLed =
    isLead(before, 'at') || (before?.type === 'link' && before.link === 'slash' && word !== undefined)
  const isPace =
    word?.tag === 'pace' || (word?.intensity?.goalPace && (hasAmount || context.sport !== 'swim'))
  const isLast =
    !scan.ahead() || ['close', 'comma', 'line', 'with', 'off', 'stop', 'num'].includes(scan.ahead()!.tag)
  const isRung = !scan.hasSet && before?.type === 'amount' && before.amount.scale === 1000
  const isBareRace =
    !word &&
    !isRung &&
    hasAmount &&
    isLast &&
    ['3', '5', '10'].includes(count?.text ?? '') &&
    unit?.text === 'k'
  if (
    !isDistance ||
    before?.type === 'count' ||
    !(
      isPace ||
      isLed ||
      (word && (hasAmount || (scan.hasSet && unit?.text === 'k' && count!.value! > 2))) ||
      isBareRace
    )
  )
    return null
  const metres = metresOf(count, unit, scan)
  if (context.sport === 'run') return metres < 200 ? null : asTerm(ofRace(metres, context))
  const isShort = context.sport === 'swim' && (count?.value ?? 1) * (unit?.value ?? 1) <= 400
  return asTerm({ exactness: EXACTNESS.name, zone: isShort ? 5 : 4 })
}

/** After a named pace: "CSS + 5", "MP - 10s". A runner's has no unit of length to rely on, so that step goes by effort. */
function offset([sign, sec]: Token[], { before, ahead, context }: Scan): TermBody | null {
  const named = before?.type === 'intensity' ? before.intensity : undefined
  if (named?.exactness !== EXACTNESS.name || named.use || named.byEffort) return null
  if (
    isRestful(ahead()) ||
    ['x', 'unit', 'percent'].includes(ahead()?.tag ?? '') ||
    sec!.value! > LONGEST_OFFSET_SEC[context.sport]
  )
    return null
  return asTerm(
    context.sport === 'swim' ? ofSwimOffset(sign!.text === '+' ? sec!.value! : -sec!.value!) : SHIFTED,
  )
}

const PACE = "pace|'effort'|'race_pace'|'race_effort'|'rp'|'goal_pace'"

/** Paces, as figures and as races. */
export const PACE_RULES = rules([
  [
    "clock 'min'|'mins'? slash|per num? unit? pace?",
    ([time, , , count, unit], scan) => {
      const isPer = count
        ? [100, 400, 500].includes(count.value!) && !isRestful(scan.ahead())
        : unit && unit.unit !== 'sec'
      return isPer && (!count || scan.hasAmount) ? pace(time!, metresOf(count, unit, scan), scan) : null
    },
  ],
  [
    "num 'min'|'mins' slash|per unit pace?",
    ([time, , , unit], scan) =>
      unit!.unit === 'metres'
        ? pace({ ...time!, value: time!.value! * 60, upper: undefined }, unit!.value!, scan)
        : null,
  ],
  [
    'clock pace',
    ([time], scan) =>
      pace(
        time!,
        scan.context.sport === 'swim' ? metresOf(undefined, undefined, scan) : paceUnitOf(time!, scan),
        scan,
      ),
  ],
  ["'+'|dash num 's'|'sec'|'secs'? slash|per num|unit unit?", offset],
  ["'+'|dash num 's'|'sec'|'secs'|'seconds'?", offset],
  [
    `num unit? dash|slash|'to'|'and'|'or' num unit ${PACE}?`,
    ([low, lowUnit, , count, unit, word], scan) =>
      (word || isLead(scan.before, 'at')) &&
      low!.value! < 50 &&
      unit!.unit === 'metres' &&
      (!lowUnit || lowUnit.unit === 'metres') &&
      (scan.hasAmount || word)
        ? racePace(count, unit, word, scan)
        : null,
  ],
  [
    "num 'k'|'km' dash|slash|'to' intensity pace|'effort'?",
    ([, , , race], { context, before }) =>
      race!.intensity!.raceM && before?.type !== 'count'
        ? asTerm(ofRace(race!.intensity!.raceM, context))
        : null,
  ],
  [`num unit? ${PACE}?`, ([count, unit, word], scan) => racePace(count, unit, word, scan)],
  [
    `unit ${PACE}?`,
    ([unit, word], scan) => (unit!.value! > 1000 ? racePace(undefined, unit, word, scan) : null),
  ],
  [
    `fraction`,
    ([half], { before, context, ahead }) =>
      context.sport === 'run' && half!.text === 'half' && isLead(before, 'at') && ahead()?.tag !== 'unit'
        ? asTerm(ofRace(21_097.5, context))
        : null,
  ],
])
