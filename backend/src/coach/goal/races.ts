import { RUN_METRES } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { Distance } from '@coach/engine/records'
import { isTimed } from '../language'
import type { Mention, Message } from '../language'
import type { Clause } from '../language/clauses'

const NAMED_RUN = new RegExp(
  `\\b(?:${[
    '(?<half>half marathon|(?<!second |back |and a |other )half(?! ironman| iron| distance| way))',
    '(?<full>marathon|(?<!a )full(?! ironman| iron| distance))',
    '(?<parkrun>parkrun)',
    'DISTANCE',
  ].join('|')})\\b`,
  'g',
)

/** Each run that a clause names, and where. */
export function runsNamedIn(clause: Clause, { mentions }: Message): { metres: number; index: number }[] {
  // matchAll copies its pattern, which costs more than a search that finds nothing.
  if (clause.text.search(NAMED_RUN) < 0) return []
  return [...clause.text.matchAll(NAMED_RUN)].map(({ groups = {}, index }) => {
    const quantity = mentions.find(
      (mention) => mention.clause === clause && mention.index === index,
    )?.quantity
    if (quantity?.kind === 'DISTANCE') return { metres: quantity.metres, index }
    return { metres: RUN_METRES[groups.half ? 'half' : groups.full ? 'marathon' : '5k'], index }
  })
}

/** The metres of the run that goes with a time: the nearest in its clause that no other time is nearer to. */
function runNamedWith(mention: Mention, message: Message): number | null {
  const times = message.mentions.filter((other) => other.clause === mention.clause && isTimed(other))
  const gap = (a: { index: number }, b: { index: number }): number => Math.abs(a.index - b.index)
  const own = runsNamedIn(mention.clause, message).filter((run) =>
    times.every((time) => gap(time, run) >= gap(mention, run)),
  )
  return own.sort((a, b) => gap(a, mention) - gap(b, mention))[0]?.metres ?? null
}

const NAMED_TRIATHLONS: [RegExp, Distance[]][] = [
  [/\bhalf (?:ironman|iron|distance)\b/, ['half_ironman']],
  [/\bironman\b/, ['half_ironman', 'full_ironman']],
  [/\bolympic\b/, ['olympic']],
  [/\bsprint triathlon\b/, ['sprint']],
]
const SAME_RUN = 0.04

/** Whether a time is for another distance than the goal's: "a sub 20 5K" from a marathoner. */
export function isOtherRace(mention: Mention, message: Message, distance: Distance): boolean {
  const triathlons = NAMED_TRIATHLONS.find(([name]) => name.test(mention.clause.text))?.[1]
  if (triathlons) return !triathlons.includes(distance)
  const metres = runNamedWith(mention, message)
  return metres !== null && (isTriathlon(distance) || Math.abs(metres / RUN_METRES[distance] - 1) > SAME_RUN)
}
