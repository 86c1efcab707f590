import { isEndurance } from '../../../workout'
import { Unread } from '../context'
import type { Token } from '../tokens'
import { amount, length, said, seconds } from './amounts'
import { isRestful, rules } from './term'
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
    "num num 's'|'m'|'k'|'km'|'min'|'minute'|'second'|'sec'|'mile' 's'|reps|'efforts'|'intervals'|'sprints'|'hills'|'strides'?",
    ([times, figure, unit, plural], scan) => {
      const isPlural =
        plural !== undefined || (unit!.text === 's' && figure!.value! % 25 === 0 && !isRestful(scan.ahead()))
      if (!isPlural || times!.value! > 40 || scan.before?.type === 'count') return null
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
  [
    "num x? 'quarters'",
    ([times], scan) => [count(times!, scan), length({ value: 400, unit: 'metres', scale: 1 })],
  ],
])
