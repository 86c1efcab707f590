import { lapMetres, Unread } from '../context'
import type { Token } from '../tokens'
import { endsPhrase, isBreakWord, NOTE, rules } from './term'
import type { Scan, TermBody } from './term'

const MEASURES = ['unit', 'x', 'sets', 'reps', 'times', 'percent']
/** A shorter time beside an unknown word may be a break. */
const QUICKEST_PACE_SEC = 210
const isMeasured = (token: Token | undefined): boolean => MEASURES.includes(token?.tag ?? '')

/** The size of a pool or track is a remark, unless laps follow that would be of another size. */
function venue(size: Token, { ahead, context, span }: Scan): TermBody {
  for (let at = 0; size.value !== lapMetres(context) && ahead(at); at++)
    if (['laps', 'lengths'].includes(ahead(at)!.unit ?? ''))
      throw new Unread(span, 'changes the size of a lap or length. Give each step as a distance.')
  return NOTE
}

/** Figures that are neither a length nor a count. They stay in the step's label. */
export const REMARK_RULES = rules([
  [
    "num|clock plus? figure|'cadence'|'cad'",
    ([, , word], { ahead }) => (word!.tag === 'numbered' && ahead()?.tag === 'num' ? null : NOTE),
  ],
  ["num 'r'", ([, letter], { ahead }) => (letter!.isGlued && ahead()?.text === 'm' ? NOTE : null)],
  [
    "pulse|'hr' colon|at|'under'|'below'? num figure?",
    ([, , beats], { before }) => (beats!.value! > 90 && before?.type !== 'count' ? NOTE : null),
  ],
  ['slope of|at? num percent?', (_, { ahead }) => (isMeasured(ahead()) ? null : NOTE)],
  [
    'numbered every? num slash|comma|dash num slash|comma|dash num',
    ([, , first]) => (first!.value! < 10 ? NOTE : null),
  ],
  ["'week'|'wk'|'day' num of num", () => NOTE],
  ['numbered every? num slash num', ([, , , , last]) => (last!.value! < 10 ? NOTE : null)],
  ["numbered every|of|at|colon? num figure|'s'?", (_, { ahead }) => (isMeasured(ahead()) ? null : NOTE)],
  ["'one'", (_, { ahead }) => (isMeasured(ahead()) ? null : [])],
  ['every num figure', () => NOTE],
  // The "I" of "I ran" is not Daniels' interval pace.
  [
    "'i' word",
    ([, word], { hasAmount }) => (hasAmount || word!.isGlued ? null : { type: 'note', isKnown: false }),
  ],
  [
    "'by'|per|'each'|every '25'|'50'|'100' 's'|'m'?",
    (_, { context }) => (context.sport === 'swim' ? NOTE : null),
  ],
  // "Set 2:" and "Session 1" name a part.
  [
    'sets|title|main num',
    ([word, number], { ahead, before }) =>
      before?.type !== 'amount' &&
      number!.value! < 20 &&
      (['colon', 'line', 'close', 'numbered'].includes(ahead()?.tag ?? '') ||
        (ahead()?.tag === 'dash' && !ahead(1)?.isGlued))
        ? word!.tag === 'main'
          ? { type: 'section', section: 'main' }
          : NOTE
        : null,
  ],
  [
    "'descend'|'desc'|'descending'|'build'|'progressive'|'ascend' num",
    ([word, reps], { ahead }) =>
      reps!.value! < 13 && !isMeasured(ahead()) && !isBreakWord(ahead())
        ? word!.intensity
          ? { type: 'intensity', intensity: { ...word!.intensity, use: undefined } }
          : NOTE
        : null,
  ],
  ["twice 'a'|per|'each'|every unit|numbered", () => NOTE],
  ["num 'c'", ([degrees]) => (degrees!.value! < 45 ? NOTE : null)],
  ["num unit 'late'", () => NOTE],
  ["'tss' colon? num", (_, { ahead }) => (isMeasured(ahead()) ? null : NOTE)],
  ["'css'|'ftp'|'threshold' 'is'|'was' clock|num", (_, { ahead }) => (isMeasured(ahead()) ? null : NOTE)],
  ["'eat'|'drink'|'fuel'|'sip'|'gel' every num unit", () => NOTE],
  // A name such as "C25K".
  [
    "word|'m' num 'k'?",
    ([letter, number, k], { ahead, hasLength, hasAmount }) =>
      letter!.text.length === 1 && !hasAmount && number!.isGlued && (k ?? !hasLength) && !isMeasured(ahead())
        ? NOTE
        : null,
  ],
  // "We meet at 7"
  [
    "'at' num|clock",
    (_, { before, ahead, hasLength, hasSet }) =>
      !hasLength && !hasSet && before?.type === 'note' && (endsPhrase(ahead()) || ahead()!.tag === 'filler')
        ? []
        : null,
  ],
  ["'pool'|'lido' open num unit close", ([, , size], scan) => venue(size!, scan)],
  ["num unit all in|'up'", (_, { ahead }) => (endsPhrase(ahead()) ? [] : null)],
  ["'from' clock slash? unit? pace?", ([, paces]) => (paces!.upper ? NOTE : null)],
  ["'from' clock slash? unit? or clock slash? unit? pace?", () => NOTE],
  // "shoot for 6:50", "leaving 8:30"
  [
    "clock 's'?",
    ([time], { before, ahead, hasLength }) =>
      hasLength &&
      before?.type === 'note' &&
      !before.isKnown &&
      time!.value! >= QUICKEST_PACE_SEC &&
      endsPhrase(ahead())
        ? NOTE
        : null,
  ],
  ["num|clock 'start'|'sharp'|'meet'", ([time]) => (/^(?:[5-9]|1\d)[.:]\d\d$/.test(time!.text) ? [] : null)],
  // "meetup 18:45"
  [
    'word clock',
    ([, time], { ahead }) =>
      time!.value! > 17 * 60 &&
      time!.value! < 20 * 60 &&
      !isMeasured(ahead()) &&
      ahead()?.tag !== 'at' &&
      !ahead()?.intensity
        ? NOTE
        : null,
  ],
  [
    "'25'|'33'|'50'|'200'|'400' unit 'pool'|'lido'|'track'",
    ([size], scan) => (scan.before?.type === 'count' ? null : venue(size!, scan)),
  ],
  // A date, or the time at which people meet.
  [
    'occasion num slash num',
    ([, first, , second], { ahead }) => {
      const isDate =
        Math.min(first!.value!, second!.value!) < 13 && Math.max(first!.value!, second!.value!) < 32
      return isDate && !isMeasured(ahead()) && ahead()?.tag !== 'slash' ? [] : null
    },
  ],
  [
    "occasion at|'from'? clock|num figure?",
    ([, , time, suffix], { ahead }) => {
      const isTime = time!.tag === 'clock' ? time!.value! >= 5 * 60 : time!.value! < 32
      return isTime &&
        (suffix ||
          !(
            isMeasured(ahead()) ||
            ahead()?.intensity ||
            (ahead()?.isGlued && ['dash', 'slash', 'comma'].includes(ahead()!.tag) && ahead(1)?.isGlued)
          ))
        ? []
        : null
    },
  ],
  ['num occasion', ([day]) => (day!.value! < 32 ? [] : null)],
  [
    'total colon? filler? num|clock unit? num? unit?',
    ([, , , , , more, unit]) => (more && !unit ? null : []),
  ],
  ['total colon? filler? num|clock unit?', () => []],
  [
    'num|clock unit? total',
    ([, , word], { before }) => (word!.text === '=' || before?.type === 'count' ? null : []),
  ],
  ["num 's'|'sec'|'secs'|'seconds' 'faster'|'quicker'|'slower'", () => NOTE],
])
