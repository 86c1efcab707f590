import { isEndurance } from '../../../records'
import { Unread } from '../context'
import type { Token } from '../tokens'
import { amount, length, said, seconds } from './amounts'
import { endsPhrase, isRestful, rules, startsPhrase } from './term'
import type { Count, Scan, TermBody } from './term'

const STRIDE_SEC = 20

function count(number: Token, { span }: Scan, more: Omit<Count, 'count'> = {}, extra = 0): TermBody {
  if (number.upper !== undefined) throw new Unread(span, 'leaves the number open. Choose one.')
  if (!Number.isInteger(number.value) || number.value === 0)
    throw new Unread(span, 'needs a whole number of repetitions.')
  return { type: 'count', count: number.value! + extra, ...more }
}

/** In "400 x 8" the count comes last. */
function isCountLast(first: Token, second: Token, { context, ahead }: Scan): boolean {
  const isLength = context.sport === 'swim' && second.value! % 25 === 0
  return (
    isEndurance(context.sport) &&
    first.value! >= 50 &&
    second.value! <= 40 &&
    !isLength &&
    ahead()?.tag !== 'unit'
  )
}

const isFigureAhead = ({ ahead }: Scan): boolean =>
  ['num', 'clock', 'open', 'unit', 'fraction'].includes(ahead()?.tag ?? '')

/** Counts, and the phrases that hold both a count and a length. */
export const COUNT_RULES = rules([
  [
    "repeat filler? x? num 'more' times|x|sets?",
    ([, , , times], scan) => count(times!, scan, { isAfter: true, isRepeat: true }, 1),
  ],
  [
    "repeat filler? 'whole'|'this'|'that'|'above'? sets? filler? x? num times|x|sets|reps?",
    ([, , , , , x, times, word], scan) =>
      x || word || !isFigureAhead(scan) ? count(times!, scan, { isAfter: true, isRepeat: true }) : null,
  ],
  ['repeat? filler? sets? twice', () => ({ type: 'count', count: 2, isAfter: true, isRepeat: true })],
  [
    "repeat filler? 'whole'? 'set'",
    (_, { ahead }) =>
      endsPhrase(ahead()) ? { type: 'count', count: 2, isAfter: true, isRepeat: true } : null,
  ],
  [
    "'repeat'|'rpt'",
    (_, { span }) => {
      throw new Unread(span, 'needs a number, as in “repeat 3 times”.')
    },
  ],
  [
    'num x num',
    ([first, , second], scan) =>
      isCountLast(first!, second!, scan)
        ? [...amount(first!), count(second!, scan, { isAfter: true })]
        : null,
  ],
  ['num x? sets of|x?', ([times], scan) => count(times!, scan, { isSets: true })],
  [
    'num reps of|x',
    ([times, , word], scan) =>
      isEndurance(scan.context.sport) || (word!.tag === 'of' && isFigureAhead(scan))
        ? count(times!, scan)
        : null,
  ],
  [
    'num reps',
    ([times], scan) =>
      isEndurance(scan.context.sport)
        ? count(times!, scan)
        : length({ value: times!.value!, upper: times!.upper, unit: 'reps', scale: 1 }),
  ],
  [
    "num 'by'",
    ([times], scan) => (scan.ahead()?.tag === 'num' && !scan.hasAmount ? count(times!, scan) : null),
  ],
  [
    "num of 'them'|'those'|'these'",
    ([times], scan) => count(times!, scan, { isAfter: true, isRepeat: true }),
  ],
  [
    "reps|sets|'number'|'many' colon num",
    ([word, , times], scan) =>
      startsPhrase(scan) && endsPhrase(scan.ahead()) && times!.value! <= 40 && isEndurance(scan.context.sport)
        ? count(times!, scan, { isSets: word!.tag === 'sets' })
        : null,
  ],
  // "2(5 x 400)"
  [
    'num',
    ([times], scan) =>
      startsPhrase(scan) && scan.ahead()?.tag === 'open' && scan.ahead()!.isGlued && times!.value! <= 20
        ? count(times!, scan)
        : null,
  ],
  // "30-30 x 18" doesn't rise, so it is no range.
  [
    'num',
    ([pair], { ahead }) => (pair!.upper! <= pair!.value! && ahead()?.tag === 'x' ? amount(pair!) : null),
  ],
  // "six four-minute climbs", "two half-hour blocks"
  [
    'num num|fraction unit word|intensity|sets',
    ([times, figure, unit, word], scan) =>
      /^[a-z]+$/.test(times!.text) &&
      times!.value! < 20 &&
      word!.text.endsWith('s') &&
      !isRestful(word) &&
      scan.before?.type !== 'count'
        ? [count(times!, scan), ...amount(figure!, unit), ...(word!.intensity ? [said(word!)] : [])]
        : null,
  ],
  ["'a' 'pair'|'couple' of", (_, { ahead }) => (ahead()?.tag === 'num' ? { type: 'count', count: 2 } : null)],
  ['num x|times', ([times], scan) => count(times!, scan)],
  [
    'x num times|sets|reps?',
    ([, times, word], scan) => {
      const isLength = !word && scan.ahead()?.tag === 'unit'
      const isReps =
        !isEndurance(scan.context.sport) &&
        !scan.hasAmount &&
        scan.before?.type === 'note' &&
        word?.tag !== 'sets'
      if (isLength || isReps) return null
      return count(times!, scan, { isAfter: true, isRepeat: word?.tag === 'sets' })
    },
  ],
  // "8 hill sprints of 10 s", "6 strides", "six 400s", "4 mile repeats"
  [
    'num intensity intensity|reps? of|x',
    ([times, word, another], scan) =>
      times!.value! <= 40 &&
      scan.before?.type !== 'count' &&
      /s$/.test((another ?? word)!.text) &&
      isFigureAhead(scan)
        ? [count(times!, scan), said(word!), ...(another?.intensity ? [said(another)] : [])]
        : null,
  ],
  [
    "num x? 'strides'|'striders'|'stride'",
    ([times, , word], scan) =>
      times!.value! <= 12 && scan.before?.type !== 'count' && word!.intensity
        ? [count({ ...times!, upper: undefined }, scan), seconds(STRIDE_SEC), said(word!)]
        : null,
  ],
  [
    "num num 's'|'m'|'k'|'km'|'min'|'minute'|'second'|'sec'|'mile' 's'|reps|'blocks'|'efforts'|'intervals'|'sprints'|'hills'|'strides'?",
    ([times, figure, unit, plural], scan) => {
      const mayBeBreak = figure!.value! < 200 && isRestful(scan.ahead())
      const isPlural =
        plural !== undefined || (unit!.text === 's' && figure!.value! % 25 === 0 && !mayBeBreak)
      if (!isPlural || times!.value! > 40 || (scan.before?.type === 'count' && !scan.before.isSets))
        return null
      return [count(times!, scan), ...amount(figure!, unit), ...(plural?.intensity ? [said(plural)] : [])]
    },
  ],
  [
    "num 'mile' 'repeats'|'reps'",
    ([times, mile], scan) =>
      scan.before?.type === 'count' || times!.value! < 3
        ? null
        : [count(times!, scan), ...amount({ ...times!, value: 1 }, mile)],
  ],
  // "3 laps of the 750 m course", "6 x 2 lengths of the 50 m pool"
  [
    "num 'laps'|'lengths'|'loops' of filler? num unit scenery|word?",
    ([times, lap, , , figure, unit], scan) =>
      (scan.before?.type === 'count' || lap!.text === 'lengths') && times!.upper === undefined
        ? amount({ ...figure!, value: times!.value! * figure!.value! }, unit)
        : [count(times!, scan), ...amount(figure!, unit)],
  ],
  [
    "num x? 'quarters'",
    ([times], scan) => [count(times!, scan), length({ value: 400, unit: 'metres', scale: 1 })],
  ],
])
