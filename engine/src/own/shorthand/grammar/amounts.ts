import { METRES_PER_MILE } from '../../../units'
import { Unread } from '../context'
import { STILL_BREAK } from '../intensities'
import type { Token } from '../tokens'
import { isBreakWord, isRestful, rules, startsPhrase } from './term'
import type { Amount, Scan, TermBody } from './term'

const SUFFIXES = ['x', 'percent', 'figure', 'sets', 'reps', 'watts', 'rpe']
const REST: TermBody = { type: 'intensity', intensity: STILL_BREAK }

export const length = (amount: Amount): TermBody => ({ type: 'amount', amount })
export const seconds = (value: number): TermBody => length({ value, unit: 'sec', scale: 1 })
export const said = ({ intensity, from, to }: Token): TermBody => ({
  type: 'intensity',
  intensity: intensity!,
  from,
  to,
})

export function amount(figure: Token, unit?: Token): TermBody[] {
  const { value = 0, upper } = figure
  const written = { unit: unit?.unit, scale: unit?.value ?? 1 }
  if (figure.tag === 'clock')
    return [
      length({
        value,
        upper,
        ...(written.scale === 3600 ? { unit: 'sec', scale: 60 } : { unit: unit ? 'sec' : 'clock', scale: 1 }),
      }),
    ]
  // On a whiteboard, 2.30 is two and a half minutes.
  const clock = /^(\d)\.([0-5][05])$/.exec(figure.text)
  if (clock && (!unit || written.scale === 60) && clock[2] !== '25')
    return [seconds(Number(clock[1]) * 60 + Number(clock[2]))]
  if (upper === undefined || upper > value) return [length({ value, upper, ...written })]
  // "40-20" falls, so it is no range.
  return [length({ value, scale: 1 }), { type: 'link', link: 'slash' }, length({ value: upper, ...written })]
}

/** The seconds in a unit of time. Before or after another, "m" is minutes. */
const secondsIn = ({ unit, value }: Token): number =>
  unit === 'm' ? 60 : unit === 'sec' || unit === 's' ? value! : 0

/** "1h30", "2 min 30 s". But in "8 x 1 min 30s jog" the second figure is the break. */
function compound([large, unit, small, smallUnit]: Token[], { ahead, before }: Scan): TermBody | null {
  const scale = secondsIn(unit!)
  if (scale < 60 || small!.value! >= 60 || large!.value! >= 60 || large!.upper) return null
  if (smallUnit ? secondsIn(smallUnit) !== scale / 60 : SUFFIXES.includes(ahead()?.tag ?? '')) return null
  const isOwnStep =
    (before?.type === 'count' && isRestful(ahead())) || (!smallUnit && small!.value! % 15 !== 0)
  return scale === 60 && !small!.isGlued && isOwnStep
    ? null
    : seconds((large!.value! + small!.value! / 60) * scale)
}

/** "Mile @ 10k pace", "mile, 1200, 800" and "mile repeats x 5", but not the heading "Mile repeats". */
function opensWithUnit(unit: Token, scan: Scan): boolean {
  const next = scan.ahead()
  if (unit.unit !== 'metres' || !startsPhrase(scan) || !next) return false
  if (next.text.endsWith('s')) return scan.ahead(1)?.tag === 'x'
  return unit.text === 'mile' && ['at', 'in', 'x', 'intensity', 'comma', 'slash', 'dash'].includes(next.tag)
}

export const AMOUNT_RULES = rules([
  ['num unit num unit?', compound],
  [
    "num? '1' slash '2'|'4' 'mile'|'miles'|'mi'|'lap'",
    ([whole, , , part, unit]) => amount({ ...part!, value: (whole?.value ?? 0) + 1 / part!.value! }, unit),
  ],
  [
    "'1'|'3' slash '2'|'4' 'mile'|'mi'|'lap'",
    ([top, , part, unit]) => amount({ ...part!, value: top!.value! / part!.value! }, unit),
  ],
  [
    "num 'and' fraction unit",
    ([whole, , part, unit]) => amount({ ...whole!, value: whole!.value! + part!.value! }, unit),
  ],
  [
    "'hour'|'minute'|'mile' 'and' fraction",
    ([unit, , part]) => amount({ ...part!, value: 1 + part!.value! }, unit),
  ],
  ["num 'hundred' unit?", ([figure, , unit]) => amount({ ...figure!, value: 100 * figure!.value! }, unit)],
  // "r:30", "R90", "20R" and a swimmer's "+15" are rests.
  [
    "'r' colon|'='? num|clock unit?",
    ([, , figure, unit], { context, ahead, hasAmount }) =>
      ahead()?.tag === 'x' ||
      (context.sport === 'run' &&
        hasAmount &&
        isRestful(ahead()) &&
        ahead()!.text !== 'r' &&
        !figure!.isGlued)
        ? null
        : [{ type: 'link', link: 'comma' }, ...amount(figure!, unit), REST],
  ],
  [
    "num|clock unit? 'r'",
    ([figure, unit], { context, before, ahead }) =>
      (ahead()?.isGlued && ['num', 'clock', 'colon'].includes(ahead()!.tag)) ||
      (context.sport === 'run' && (before?.type === 'count' || figure!.value! >= 200))
        ? null
        : [...amount(figure!, unit), REST],
  ],
  [
    "'+' num|clock 's'|'sec'|'secs'|'\"'?",
    ([, figure, unit], { context, ahead }) =>
      context.sport === 'swim' &&
      (unit || figure!.value! % 25 !== 0) &&
      !['x', 'unit', 'sets'].includes(ahead()?.tag ?? '') &&
      !isRestful(ahead())
        ? [{ type: 'link', link: 'comma' }, ...amount(figure!, unit), REST]
        : null,
  ],
  // Daniels writes miles as "2E" and "1T".
  [
    "num 'e'|'t'|'l'",
    ([figure, letter], { context }) =>
      context.sport === 'run' && letter!.isGlued && figure!.value! < 20
        ? [length({ value: figure!.value!, unit: 'metres', scale: METRES_PER_MILE }), said(letter!)]
        : null,
  ],
  [
    "num|clock|fraction unit 's'|reps?",
    ([figure, unit, plural], scan) => {
      if (
        unit!.unit === 'laps' &&
        scan.ahead()?.tag === 'of' &&
        ![scan.ahead(1)?.text, scan.ahead(2)?.text].includes('track')
      )
        throw new Unread(scan.span, 'has no known length. Give a distance or a time.')
      const isPlural = plural ?? (unit!.text === 's' && figure!.value! >= 100 && figure!.value! % 50 === 0)
      return [
        ...amount(figure!, unit),
        ...(isPlural && scan.before?.type !== 'count' ? [{ type: 'plural' as const }] : []),
      ]
    },
  ],
  // No swim is that short, so "1-4 easy" and "3 hard" say which repetitions.
  [
    'num',
    ([figure], { context, hasSet, before, ahead }) => {
      const isWhich = figure!.upper !== undefined || ahead()?.intensity !== undefined
      return context.sport === 'swim' &&
        hasSet &&
        isWhich &&
        figure!.value! < 15 &&
        before?.type !== 'count' &&
        !isBreakWord(ahead()) &&
        before?.type !== 'lead'
        ? { type: 'part' }
        : null
    },
  ],
  ['num|clock', ([figure]) => amount(figure!)],
  // "4 x mile", "a minute's rest", "lap jog"
  [
    "'a'|'an'? unit",
    ([article, unit], scan) => {
      const isOne =
        article ??
        (scan.before?.type === 'count' ||
          opensWithUnit(unit!, scan) ||
          (/^(lap|mile|minute|min)$/.test(unit!.text) &&
            (isRestful(scan.ahead()) || ['warmup', 'cooldown'].includes(scan.ahead()?.tag ?? ''))))
      return isOne && unit!.value! * (unit!.unit === 'laps' ? 400 : 1) >= 60
        ? amount({ ...unit!, value: 1 }, unit)
        : null
    },
  ],
])
