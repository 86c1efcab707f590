import { plausibleRunSeconds, RUN_METRES } from '@coach/engine/race'
import { isTriathlon, RUN_DISTANCES } from '@coach/engine/records'
import type { Day } from '@coach/engine/records'
import type { Message } from '../language'
import { daysNamedIn } from '../language/dates'
import { anywhere } from '../language/pattern'
import type { Situation } from '../situation'
import { BOUND } from './cues'
import { runNamedWith, runsNamedIn } from './races'
import { isWithin, secondsOf } from './readings'
import type { Judged } from './judged'

export type ResultIntent =
  | { kind: 'result'; distanceM: number; timeSec: number; /** Null for "last spring". */ date: Day | null }
  | { kind: 'resultDistance'; options: { distanceM: number; timeSec: number }[] }

const LONG_AGO = anywhere(
  'last (?:year|season|spring|autumn|fall|summer|winter|month|time)|(?:months?|years?) ago|back in|in (?:NUMBER|college|school)|my (?:\\w+ )?(?:pb|best)|once|used to',
)
const NO_RACE = anywhere(
  'easy|long run|recovery|jog|jogged|training run|goal|target|swam|swim|rode|bike|biked|cycled|ride|triathlon|ironman|olympic|sprint',
)

function dateOf({ text, skeleton }: Message, today: Day): Day | null {
  const named = daysNamedIn(text, today, 'past').findLast(({ days }) => days.length === 1)?.days[0]
  return named ?? (LONG_AGO.test(skeleton) || /\blast week\b/.test(skeleton) ? null : today)
}

/** A run that the athlete reports having raced, to offer for the forecast. */
export function resultIntent(judged: Judged[], message: Message, situation: Situation): ResultIntent | null {
  const reported = judged.find(({ role, isChange, mention }) => {
    const isBareReport =
      role !== 'past' &&
      /^(?:DISTANCE|parkrun|half|marathon)\b.*(?: in|:)?$/.test(mention.before) &&
      role === 'otherRace'
    return (
      (role === 'past' || isBareReport) &&
      !isChange &&
      mention.clause.mood === 'plain' &&
      !BOUND.test(mention.before)
    )
  })
  const quantity = reported?.mention.quantity
  if (!reported || quantity?.kind !== 'TIME' || NO_RACE.test(reported.mention.clause.text)) return null
  const elsewhere = message.clauses.flatMap((clause) => runsNamedIn(clause, message)).at(-1)
  const named = runNamedWith(reported.mention, message) ?? elsewhere?.metres
  if (!named && isTriathlon(situation.distance)) return null
  const options = (named ? [named] : RUN_DISTANCES.map((distance) => RUN_METRES[distance])).flatMap(
    (distanceM) => {
      const readings = secondsOf(quantity)
      const isExact = named && readings.length === 1
      const timeSec = readings.find((sec) => isExact || isWithin(sec, plausibleRunSeconds(distanceM)))
      return timeSec ? [{ distanceM, timeSec: Math.round(timeSec) }] : []
    },
  )
  const [first] = options
  if (!first) return null
  return named
    ? { kind: 'result', ...first, date: dateOf(message, situation.today) }
    : { kind: 'resultDistance', options }
}
