import { METRES_PER_MILE } from '../../../units'
import { Unread } from '../context'
import { ofFeltPercent, ofPercent, ofPulse, ofRace, ofRpe, ofTarget, ofZone } from '../figures'
import type { Token } from '../tokens'
import { PACE_RULES } from './paces'
import { asTerm, bandOf, isBreakWord, isLead, NOTE, rules } from './term'
import type { Scan, TermBody } from './term'

function percent(low: Token, high: Token | undefined, of: Token | undefined, scan: Scan): TermBody | null {
  const band = bandOf(low, high)
  if (of?.tag === 'slope' || band[1] < 20) return NOTE
  if (of?.tag === 'pulse' || of?.text === 'hr') return asTerm(ofPulse(band))
  const isOfThreshold = scan.context.sport === 'bike' || (of !== undefined && of.text !== 'effort')
  return asTerm(isOfThreshold ? ofPercent(band, scan.context) : ofFeltPercent(band))
}

const OF = "slope|pulse|'hr'|'ftp'|'cp'|'threshold'|'effort'|pace?"

/** Figures that say how hard a step is. */
export const TARGET_RULES = rules([
  [
    `num percent dash|'to' num percent of? ${OF}`,
    ([low, , , high, , , of], scan) => percent(low!, high, of, scan),
  ],
  [
    `num percent? slash num percent ${OF}`,
    ([on, , , off, , of], scan) => {
      if (off!.value! > 75) throw new Unread(scan.span, 'holds two efforts. Give each its own length.')
      return percent(on!, undefined, of, scan)
    },
  ],
  [`num percent of? ${OF}`, ([value, , , of], scan) => percent(value!, undefined, of, scan)],
  [
    "num watts dash|'to' num watts",
    ([low, , , high], { context }) => asTerm(ofTarget('power', bandOf(low!, high), context)),
  ],
  [
    'num watts',
    ([watts], { context }) =>
      context.sport === 'bike' ? asTerm(ofTarget('power', bandOf(watts!), context)) : null,
  ],
  ['num perKg', () => NOTE],
  [
    'num kmh|mph',
    ([speed, unit], { context }) => {
      const [slow, fast] = bandOf(speed!).map(
        (each) => 3600 / each / (unit!.tag === 'mph' ? METRES_PER_MILE / 1000 : 1),
      )
      return (context.sport === 'run' && asTerm(ofTarget('pace', [fast!, slow!], context))) || NOTE
    },
  ],
  ["zone num dash|slash|'to' zone num", ([, , , , zone]) => asTerm(ofZone(bandOf(zone!)))],
  [
    'zone num slash num',
    ([, low, slash, high], { ahead }) =>
      slash!.isGlued && high!.value === low!.value! + 1 && ahead()?.tag !== 'unit'
        ? asTerm(ofZone(bandOf(high!)))
        : null,
  ],
  ["zone num 'hr'|pace|'power'|'a'|'b'?", ([, zone]) => asTerm(ofZone(bandOf(zone!)))],
  ["rpe colon|of? num slash '10'", ([, , value]) => asTerm(ofRpe(bandOf(value!)))],
  ['rpe colon|of? num', ([, , value]) => asTerm(ofRpe(bandOf(value!)))],
  ['num rpe', ([value], { ahead }) => (ahead()?.tag === 'num' ? null : asTerm(ofRpe(bandOf(value!))))],
  [
    "num slash '10' rpe|'effort'?",
    ([value, , , word], { hasAmount }) => (word || hasAmount ? asTerm(ofRpe(bandOf(value!))) : null),
  ],
  ["num 'out' of '10'", ([value]) => asTerm(ofRpe(bandOf(value!)))],
  ...PACE_RULES,
  [
    'num',
    ([value], { before, context, ahead }) => {
      if (
        context.sport !== 'bike' ||
        !isLead(before, 'at') ||
        ['unit', 'figure'].includes(ahead()?.tag ?? '') ||
        isBreakWord(ahead())
      )
        return null
      return value!.value! > 150 ? asTerm(ofTarget('power', bandOf(value!), context)) : NOTE
    },
  ],
  // "Effort: 10k"
  [
    "'effort'|'intensity' colon",
    (_, { hasSet, hasAmount, ahead }) =>
      hasSet && !hasAmount && ahead(1)?.text === 'k' ? { type: 'lead', lead: 'at' } : null,
  ],
  // "Recovery: 90 s"
  [
    'intensity colon',
    ([word], { ahead, hasLength, hasAmount }) =>
      isBreakWord(word) &&
      hasLength &&
      !hasAmount &&
      ['num', 'clock'].includes(ahead()?.tag ?? '') &&
      ahead(1)?.tag !== 'x'
        ? asTerm(word!.intensity!)
        : null,
  ],
  [
    "intensity pace|'effort'|'intensity'?",
    ([word], { context }) =>
      asTerm(word!.intensity!.raceM ? ofRace(word!.intensity!.raceM, context) : word!.intensity!),
  ],
])
