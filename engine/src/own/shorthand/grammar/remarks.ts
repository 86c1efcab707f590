import type { Token } from '../tokens'
import { isBreakWord, NOTE, rules } from './term'

const MEASURES = ['unit', 'x', 'sets', 'reps', 'times', 'percent']
const isMeasured = (token: Token | undefined): boolean => MEASURES.includes(token?.tag ?? '')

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
      (['colon', 'line', 'close'].includes(ahead()?.tag ?? '') ||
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
  // A date, or the time at which people meet.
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
